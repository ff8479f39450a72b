import { addMonths } from '@nameplate/common/dates';
import { groupBy, unique } from '@nameplate/common/lists';
import { jsonList, sql } from '../../db/sql.js';
import { withKind } from './appliances.js';
import { dayInSql } from './days.js';
import { purchasesOf } from './purchases.js';

const REPAIRS_COUNT_FOR_MONTHS = 24;

// A return or void carries its sale's id and day, so it cancels within the group.
// One JSON value is parsed several times faster than as many rows.
const keptLines = (storeIds, customerIds) =>
  sql`select ${jsonList(sql`
  select party_id as "partyId", sale_id as "saleId", product_id as "productId", store_id as "storeId",
    ${dayInSql(sql`purchased_on`)} as day, ${dayInSql(sql`min(date)`)} as "deliveryDay",
    sum(qty) as qty, sum(revenue)::text as spent, sum(revenue) as amount
  from sales_entries where party_id = any(${customerIds}) and store_id = any(${storeIds})
  group by party_id, sale_id, product_id, store_id, purchased_on having sum(qty) > 0
  order by min(date), min(id)`)} as all_lines`;

const repeatedRepairs = ({ storeIds, today }, customerIds) => sql`
  select u.customer_id, u.sale_id, u.product_id, u.serial,
    json_agg(json_build_object('id', j.id, 'number', j.number) order by j.ended_at) as jobs
  from service_jobs j join serial_units u on u.id = j.serial_unit_id and u.customer_id = j.customer_id
  where j.customer_id = any(${customerIds}) and j.store_id = any(${storeIds})
    and j.type = 'repair' and j.status = 'done'
    and j.ended_at > ${addMonths(today, -REPAIRS_COUNT_FOR_MONTHS)}
  group by u.id, u.company_id having count(*) > 1`;

async function addMissingProducts({ db }, products, lines) {
  const ids = unique(lines.map(line => line.productId)).filter(
    id => !products.has(id),
  );
  if (ids.length === 0) return;
  const missing = await db.rows(sql`
    select p.id, p.name, p.category, p.brand, p.price::float, p.is_accessory,
      p.warranty_months, life.years as own_years,
      array(select accessory_id from accessory_fits where product_id = p.id) as accessory_ids
    from products p left join service_lives life using (company_id, category)
    where p.id = any(${ids})`);
  for (const product of missing) products.set(product.id, withKind(product));
}

/**
 * What each customer bought and kept in the context's stores: `lines`, oldest
 * first and each with its `product`; those lines as `purchases`; and the units
 * with repeated `repairs`. A customer who kept nothing is left out. Calls may
 * share a map of `products`.
 */
export async function readHistories(
  context,
  customerIds,
  products = new Map(),
) {
  const { db, storeIds } = context;
  const [{ allLines }, repairs] = await Promise.all([
    db.row(keptLines(storeIds, customerIds), { replan: true }),
    db.rows(repeatedRepairs(context, customerIds), { replan: true }),
  ]);
  await addMissingProducts(context, products, allLines);
  for (const line of allLines) line.product = products.get(line.productId);

  const repairsOf = groupBy(repairs, unit => unit.customerId);
  return [...groupBy(allLines, line => line.partyId)].map(([id, lines]) => ({
    id,
    lines,
    purchases: purchasesOf(lines),
    repairs: repairsOf.get(id) ?? [],
  }));
}

export const isAppliance = line => !line.product.isAccessory;

/** A line's `amount` is its `spent` as a float, for models and comparisons only. */
export const unitPriceOf = line => line.amount / line.qty;

export const appliancesByKind = lines =>
  groupBy(lines.filter(isAppliance), line => line.product.kind);

export const accessoriesByProduct = lines =>
  groupBy(
    lines.filter(line => !isAppliance(line)),
    line => line.productId,
  );
