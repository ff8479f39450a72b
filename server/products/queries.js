import { totalOf } from '@nameplate/common/lists';
import { page } from '../db/paging.js';
import { jsonList, matches, sql, when } from '../db/sql.js';
import { found } from '../http/refusals.js';
import { LEVEL_FIELDS, inStores } from '../stock/queries.js';

// These fragments expect products under the name p.
const COMPONENTS = jsonList(sql`
  select part.id as "productId", part.name, b.qty,
    part.serial_tracked as "serialTracked", part.cost::text
  from bundle_components b join products part on part.id = b.child_product_id
  where b.parent_product_id = p.id order by b.seq`);

export const PRODUCT_ON_LINE = sql`
  p.id, p.name, p.sku, p.unit, p.cost::text, p.price::text, p.status,
  p.serial_tracked as "serialTracked", p.subsidy_eligible as "subsidyEligible",
  ${COMPONENTS} as components`;

export const PRODUCT_FIELDS = sql`
  ${PRODUCT_ON_LINE}, p.company_id, p.barcode, p.category, p.brand, p.model,
  p.is_accessory, p.subsidy_category, p.low_stock_level, p.warranty_months`;

export const HAS_MOVED = sql`exists (select from stock_movements m where m.product_id = p.id)`;

const stockIn = storeIds =>
  jsonList(
    sql`select ${LEVEL_FIELDS} from stock_levels l where l.product_id = p.id and ${inStores(storeIds)}`,
  );

/** The ids of active products that have fallen to their low-stock level. */
export const lowStockIds = ({ company, storeIds }) => sql`
  select p.id from products p
  left join stock_levels l on l.product_id = p.id and ${inStores(storeIds)}
  where p.company_id = ${company.id} and p.status = 'active' and p.low_stock_level > 0
  group by p.id having coalesce(sum(l.qty - l.reserved - l.held), 0) <= p.low_stock_level`;

const withTotals = product => ({
  ...product,
  qty: totalOf(product.stock, 'qty'),
  available: totalOf(product.stock, 'available'),
});

export async function listProducts(context, query) {
  const { db, company, storeIds } = context;
  const { q, status, category, accessories, bundles, lowStock } = query;
  const select = sql`
    select ${PRODUCT_FIELDS}, ${stockIn(storeIds)} as stock from products p
    where p.company_id = ${company.id} and ${matches(sql`p.search_text`, q)}
      ${when(status !== 'all', sql`and p.status = ${status}`)}
      ${when(category, sql`and p.category = ${category}`)}
      ${when(accessories, sql`and p.is_accessory`)}
      ${when(bundles, sql`and p.id in (select parent_product_id from bundle_components)`)}
      ${when(lowStock, sql`and p.id in (${lowStockIds(context)})`)}`;
  const { items, nextCursor } = await page(db, select, query, {
    orderBy: { name: 'p.name', id: 'p.id' },
  });
  return { items: items.map(withTotals), nextCursor };
}

const linkedProducts = (from, to) =>
  jsonList(sql`
    select other.id as "productId", other.name
    from accessory_fits f join products other on other.id = ${to}
    where ${from} = p.id order by other.name`);

export async function getProduct({ db, company, storeIds }, id) {
  const product = await db.row(sql`
    select ${PRODUCT_FIELDS}, ${stockIn(storeIds)} as stock, ${HAS_MOVED} as has_moved,
      ${linkedProducts(sql`f.accessory_id`, sql`f.product_id`)} as fits,
      ${linkedProducts(sql`f.product_id`, sql`f.accessory_id`)} as accessories
    from products p where p.id = ${id} and p.company_id = ${company.id}`);
  return withTotals(found(product, 'product'));
}

/** The categories and brands in use, commonest first. */
export function listProductLabels({ db, company }) {
  const commonest = label => sql`array(
    select ${label} from products where company_id = ${company.id} and ${label} <> ''
    group by 1 order by count(*) desc, 1 limit 500)`;
  return db.row(
    sql`select ${commonest(sql`category`)} as categories, ${commonest(sql`brand`)} as brands`,
  );
}
