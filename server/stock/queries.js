import { page } from '../db/paging.js';
import { matches, sql, when } from '../db/sql.js';

/** For stock_levels under the name l. */
export const LEVEL_FIELDS = sql`
  l.product_id as "productId", l.warehouse_id as "warehouseId", l.qty, l.reserved, l.held, l.loaned,
  l.qty - l.reserved - l.held as available, l.value::text,
  round(l.value / greatest(l.qty, 1), 2)::text as "avgCost"`;

/** True for a row whose warehouse is in one of the stores. */
export const inStores = storeIds =>
  sql`warehouse_id = any(array(select id from warehouses where store_id = any(${storeIds})))`;

export function listStock({ db, company, storeIds }, query) {
  const { q, productId, warehouseId } = query;
  // A product asked for by id is shown even if it is disabled.
  const status = query.status ?? (productId ? null : 'active');
  const select = sql`
    select ${LEVEL_FIELDS}, p.name as product_name, p.sku, w.store_id, w.name as warehouse_name
    from products p
    join stock_levels l on l.product_id = p.id
    join warehouses w on w.id = l.warehouse_id
    where p.company_id = ${company.id} and w.store_id = any(${storeIds})
      and ${matches(sql`p.search_text`, q)}
      ${when(status, sql`and p.status = ${status}`)}
      ${when(productId, sql`and p.id = ${productId}`)}
      ${when(warehouseId, sql`and w.id = ${warehouseId}`)}`;
  return page(db, select, query, {
    orderBy: { productName: 'p.name', productId: 'p.id', warehouseId: 'w.id' },
  });
}
