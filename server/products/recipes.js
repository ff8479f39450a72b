import { insertAll, sql } from '../db/sql.js';
import { conflict, invalid } from '../http/refusals.js';

const COMPONENT = { childProductId: 'uuid', seq: 'int', qty: 'int' };

export async function saveRecipe({ db, company }, parentProductId, components) {
  if (
    new Set(components.map(part => part.productId)).size < components.length
  ) {
    throw invalid('components', 'List each part once, with its quantity.');
  }
  await db.run(
    sql`delete from bundle_components where parent_product_id = ${parentProductId}`,
  );
  if (components.length === 0) return;

  // Two recipes saved at once could each close half of a circle.
  await db.run(
    sql`select from companies where id = ${company.id} for no key update`,
  );
  const rows = components.map((part, seq) => ({
    childProductId: part.productId,
    seq,
    qty: part.qty,
  }));
  await db.run(
    insertAll('bundle_components', rows, COMPONENT, {
      companyId: company.id,
      parentProductId,
    }),
  );

  const containsItself = await db.row(sql`
    with recursive inside (id) as (
      select child_product_id from bundle_components where parent_product_id = ${parentProductId}
      union
      select child_product_id from bundle_components join inside on parent_product_id = inside.id)
    select from inside where id = ${parentProductId}`);
  if (containsItself) {
    throw conflict(
      'circular_recipe',
      'A bundle cannot contain itself, even through another bundle.',
      {
        field: 'components',
      },
    );
  }
}

/** A serial inside a bundle that has none could never be found again. */
export async function checkRecipes({ db }, productId) {
  const clash = await db.row(sql`
    select parent.name as bundle, part.name as part from bundle_components b
    join products parent on parent.id = b.parent_product_id
    join products part on part.id = b.child_product_id
    where (b.parent_product_id = ${productId} or b.child_product_id = ${productId})
      and part.serial_tracked and not parent.serial_tracked
    limit 1`);
  if (clash) {
    throw conflict(
      'untracked_bundle',
      `${clash.part} is serial-tracked, so ${clash.bundle} must be too.`,
      {
        field: 'serialTracked',
      },
    );
  }
}
