import { randomBytes } from 'node:crypto';
import { PRODUCT_DEFAULTS } from '@nameplate/common/schemas/products';
import { productSearchText } from '@nameplate/common/search';
import { barcodeKey, codeKey } from '@nameplate/common/text';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { conflict, found } from '../http/refusals.js';
import { HAS_MOVED, getProduct } from './queries.js';
import { checkRecipes, saveRecipe } from './recipes.js';

const madeUpSku = () => `P${randomBytes(5).toString('hex').toUpperCase()}`;

/** The columns by which a product is found and told from others. */
export function keysOf(product) {
  const sku = product.sku || madeUpSku();
  return {
    sku,
    skuKey: codeKey(sku),
    barcodeKey: barcodeKey(product.barcode) || null,
    searchText: productSearchText({ ...product, sku }),
  };
}

async function saveFits({ db, company }, accessoryId, fits) {
  await db.run(
    sql`delete from accessory_fits where accessory_id = ${accessoryId}`,
  );
  await db.run(sql`
    insert into accessory_fits (company_id, accessory_id, product_id)
    select ${company.id}, ${accessoryId}, unnest(${fits.map(fit => fit.productId)}::uuid[])
    on conflict do nothing`);
}

async function saveLinks(context, id, { fits, components }) {
  if (fits) await saveFits(context, id, fits);
  if (components) await saveRecipe(context, id, components);
  await checkRecipes(context, id);
  context.announce({ topic: 'products' });
  return getProduct(context, id);
}

export async function createProduct(context, { fits, components, ...form }) {
  const product = {
    ...PRODUCT_DEFAULTS,
    ...form,
    companyId: context.company.id,
  };
  const { id } = await context.db.row(sql`
    insert into products ${valuesOf({ ...product, ...keysOf(product) })} returning id`);
  return saveLinks(context, id, { fits, components });
}

export async function changeProduct(
  context,
  id,
  { fits, components, ...change },
) {
  const { db, company } = context;
  // This lock waits for any posting that has read the product.
  const before = found(
    await db.row(
      sql`select * from products where id = ${id} and company_id = ${company.id} for update`,
    ),
    'product',
  );
  const product = { ...before, ...change, sku: change.sku || before.sku };
  if (
    product.serialTracked !== before.serialTracked &&
    (await db.row(
      sql`select from products p where p.id = ${id} and ${HAS_MOVED}`,
    ))
  ) {
    throw conflict(
      'tracking_fixed',
      'Serial tracking cannot change once a product has been in stock.',
      {
        field: 'serialTracked',
      },
    );
  }
  await db.run(
    sql`update products set ${assignments({ ...product, ...keysOf(product) })} where id = ${id}`,
  );
  return saveLinks(context, id, { fits, components });
}
