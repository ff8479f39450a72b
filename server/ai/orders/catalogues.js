// Keeps each company's Catalogue in memory, and brings it up to date before each use.
import { setImmediate as breathe } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { sql, when } from '../../db/sql.js';
import { Catalogue } from './matching/Catalogue.js';

const MOST_PRODUCTS_KEPT = 40_000;
const PRODUCTS_A_BREATH = 4;

const kept = new LRUCache({
  max: 500,
  maxSize: MOST_PRODUCTS_KEPT,
  // A catalogue larger than the limit is kept alone.
  sizeCalculation: ({ catalogue }) =>
    Math.min(catalogue.size + 1, MOST_PRODUCTS_KEPT),
});

const changedSince = snapshot => sql`
  and changed_in >= pg_snapshot_xmin(${snapshot}) and not pg_visible_in_snapshot(changed_in, ${snapshot})`;

async function catchUp({ db, company }, entry) {
  // Taken first, so that a change made in between is read twice and never missed.
  const { snapshot } = await db.row(
    sql`select pg_current_snapshot()::text as snapshot`,
  );
  const changed = await db.rows(
    sql`select id, name, brand, model, category, sku, barcode, status from products
      where company_id = ${company.id} ${when(entry.snapshot, changedSince(entry.snapshot))}`,
    { replan: true },
  );
  for (const [index, product] of changed.entries()) {
    if (product.status === 'active') entry.catalogue.put(product);
    else entry.catalogue.remove(product.id);
    if (index % PRODUCTS_A_BREATH === 0) await breathe();
  }
  entry.snapshot = snapshot;
}

/** The company's active products, with every change that any server has committed. */
export async function currentCatalogue(context) {
  const { id } = context.company;
  const entry = kept.get(id) ?? { catalogue: new Catalogue() };
  kept.set(id, entry);
  entry.updating = Promise.allSettled([entry.updating]).then(() =>
    catchUp(context, entry),
  );
  await entry.updating;
  // The cache measures only what is new to it.
  kept.delete(id);
  kept.set(id, entry);
  return entry.catalogue;
}
