import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PHOTOS } from '@nameplate/common/schemas/photos';
import sharp from 'sharp';
import { sql } from '../../../server/db/sql.js';
import { assertFields } from '../../support/assertions.js';
import { createClient, photoForm } from '../../support/client.js';
import { addDoneJob, addJob, visit } from '../../support/jobs.js';
import { advance, countAccepted } from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
const { shop, chen, tv } = await openStockedShop(server);

const image = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const SMALL = await image(40, 30).png().toBuffer();

function upload(person, owner, bytes = SMALL) {
  const form = photoForm(bytes);
  return person.post(`/photos?${new URLSearchParams(owner)}`, form);
}

const newOwner = async () => ({ jobId: (await addJob(shop, chen)).id });

test('a photo is turned upright, shrunk, rid of its location and stored sealed', async () => {
  const taken = await image(4000, 3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '31/1 14/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(taken).metadata()).exif);
  const { id } = await upload(shop, await newOwner(), taken);

  const picture = await shop.get(`/photos/${id}`);
  const thumbnail = await shop.get(`/photos/${id}`, { thumbnail: true });
  assertFields(await sharp(picture).metadata(), {
    format: 'jpeg',
    width: 1200,
    height: 1600,
    exif: undefined,
  });
  assertFields(await sharp(thumbnail).metadata(), {
    width: 240,
    height: 240,
    exif: undefined,
  });

  const stored = await server.db.row(
    sql`select picture, thumbnail from photos where id = ${id}`,
  );
  assert.ok(!stored.picture.includes(picture.subarray(0, 16)));
  assert.ok(!stored.thumbnail.includes(thumbnail.subarray(0, 16)));
});

test("photos are open only to the staff of their job's or claim's store", async () => {
  const { claim } = await shop.sell(chen, [line(tv, ['A1'])], {
    subsidyAmount: '400',
  });
  const colleague = await shop.hire('sales');
  const outsiders = [
    await openShop(server),
    await shop.hire('manager', await shop.addStore()),
  ];

  for (const owner of [await newOwner(), { claimId: claim.id }]) {
    const photo = await upload(shop, owner);
    const path = `/photos/${photo.id}`;
    await assert.rejects(createClient(server.url).get(path), { status: 401 });
    for (const outsider of outsiders) {
      await assert.rejects(outsider.get(path), { status: 404 });
      await assert.rejects(outsider.delete(path), { status: 404 });
      await assert.rejects(outsider.get('/photos', owner), { status: 404 });
      await assert.rejects(upload(outsider, owner), { status: 404 });
    }
    assert.deepEqual(await colleague.list('/photos', owner), [photo]);
    await colleague.delete(path);
    assert.deepEqual(await shop.list('/photos', owner), []);
  }
});

test('the limit on photos holds when they arrive at once', async () => {
  const owner = await newOwner();
  const uploads = Array.from({ length: MAX_PHOTOS + 3 }, () =>
    upload(shop, owner),
  );
  assert.equal(await countAccepted(uploads), MAX_PHOTOS);
});

test('the photos of a rated job and of a settled claim stay as they are', async () => {
  const job = await addDoneJob(shop, chen);
  const photo = await upload(shop, { jobId: job.id });
  await visit(server, job.ratingUrl, { rating: 5 });
  await assert.rejects(shop.delete(`/photos/${photo.id}`), {
    code: 'read_only',
  });

  const { claim } = await shop.sell(chen, [line(tv, ['A2'])], {
    subsidyAmount: '400',
  });
  await advance(shop, claim, 'submit', 'approve', 'settle');
  await assert.rejects(upload(shop, { claimId: claim.id }), {
    code: 'read_only',
  });
});

test('what is no photo, is too large or names no record is refused', async () => {
  const owner = await newOwner();
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await assert.rejects(upload(shop, owner, drawing), { status: 400 });
  await assert.rejects(
    upload(shop, owner, Buffer.alloc(15 * 1024 * 1024 + 1)),
    { status: 413 },
  );
  await assert.rejects(upload(shop, {}), { status: 400 });
});
