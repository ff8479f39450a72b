import { MAX_PHOTOS } from '@nameplate/common/schemas/photos';
import sharp from 'sharp';
import { column, sql, valuesOf } from '../db/sql.js';
import { atomically } from '../http/context.js';
import { conflict, found } from '../http/refusals.js';
import { beginChange, findOwner } from './owners.js';
import { readUploadedPhoto } from './upload.js';

// Enough to read a rating plate or an invoice.
const PICTURE_PIXELS = 1600;
const THUMBNAIL_PIXELS = 240;

/** sharp writes no metadata unless asked to, so the location is left behind here. */
async function shrink(image) {
  const picture = await image
    .resize(PICTURE_PIXELS, PICTURE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  const thumbnail = await sharp(picture)
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS)
    .toBuffer();
  return { picture, thumbnail };
}

const photosOf = (db, { field, id }) =>
  db.rows(
    sql`select id, created_at from photos where ${column(field)} = ${id} order by position`,
  );

export async function listPhotos(context, named) {
  return { items: await photosOf(context.db, await findOwner(context, named)) };
}

async function storePhoto(context, named, { picture, thumbnail }) {
  const { db, vault, company, now } = context;
  const owner = await beginChange(context, named);
  if ((await photosOf(db, owner)).length >= MAX_PHOTOS) {
    throw conflict(
      'too_many_photos',
      `A ${owner.noun} holds at most ${MAX_PHOTOS} photos. Remove one first.`,
    );
  }
  const photo = {
    ...named,
    companyId: company.id,
    picture: vault.seal(picture),
    thumbnail: vault.seal(thumbnail),
    createdAt: now,
  };
  return db.row(
    sql`insert into photos ${valuesOf(photo)} returning id, created_at`,
  );
}

/** The upload may be slow, so no transaction is open until it has arrived. */
export async function addPhoto(context, named, request) {
  await findOwner(context, named);
  const sizes = await readUploadedPhoto(request, shrink);
  return atomically(context, inner => storePhoto(inner, named, sizes));
}

export async function readPhoto(context, id, { thumbnail }) {
  const { db, vault, company } = context;
  const photo = await db.row(sql`
    select job_id, claim_id, ${column(thumbnail ? 'thumbnail' : 'picture')} as sealed
    from photos where id = ${id} and company_id = ${company.id}`);
  const { sealed, ...named } = found(photo, 'photo');
  await findOwner(context, named);
  return vault.open(sealed);
}

export async function removePhoto(context, id) {
  const { db, company } = context;
  const named = await db.row(sql`
    select job_id, claim_id from photos where id = ${id} and company_id = ${company.id}`);
  await beginChange(context, found(named, 'photo'));
  await db.run(sql`delete from photos where id = ${id}`);
}
