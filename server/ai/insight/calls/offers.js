import { groupBy } from '@nameplate/common/lists';
import { jsonList, sql, tableOf } from '../../../db/sql.js';
import { withKind } from '../appliances.js';

// A category may hold several kinds, so more than one product is fetched for a want.
const CANDIDATES = 12;

const WANT = {
  index: 'int',
  productIds: 'uuid[]',
  category: 'text',
  brand: 'text',
  price: 'float',
  low: 'numeric',
  high: 'numeric',
  needsSubsidy: 'boolean',
};

const FIELDS = sql`id, name, category, brand, price, is_accessory, subsidy_eligible,
  brand is distinct from given.brand as is_other_brand, abs(price::float - given.price) as distance`;

function candidates({ company, storeIds }, wants) {
  const places = sql`
    select w.store_id as "storeId", w.id as "warehouseId", l.qty - l.reserved - l.held as available
    from stock_levels l join open_warehouses w on w.id = l.warehouse_id
    where l.product_id = p.id and l.qty > l.reserved + l.held`;
  const active = sql`company_id = ${company.id} and status = 'active'`;
  const numbered = wants.map((want, index) => ({ ...want, index }));
  return sql`
    with open_warehouses as (
      select w.id, w.store_id from warehouses w join stores s on s.id = w.store_id
      where s.id = any(${storeIds}) and s.is_active)
    select given.index, p.*, ${jsonList(places)} as places
    from ${tableOf(numbered, WANT)}, lateral (
      select * from (
        select ${FIELDS} from products where ${active} and id = any(given.product_ids) and price <= coalesce(given.high, price)
        union all
        select ${FIELDS} from products
        where ${active} and category = given.category and price between given.low and given.high
          and not is_accessory and (subsidy_eligible or given.needs_subsidy is not true)
        order by is_other_brand, distance, id offset 0
      ) p where exists (${places} offset 0) limit ${CANDIDATES}
    ) p order by given.index, is_other_brand, distance, id`;
}

/** Maps each want to the products that answer it and can be sold today, best first. */
export async function findProducts(context, wants) {
  const rows =
    wants.length > 0 ? await context.db.rows(candidates(context, wants)) : [];
  const found = groupBy(rows.map(withKind), row => row.index);
  return new Map(
    wants.map((want, index) => [
      want,
      (found.get(index) ?? []).filter(
        product => want.productIds || product.kind === want.kind,
      ),
    ]),
  );
}

/** The product as an offer from one warehouse: the customer's own store's, if it has any. */
export function toOffer(product, usualStoreId) {
  const isUsual = place => place.storeId === usualStoreId;
  const [place] = [...product.places].sort(
    (a, b) => isUsual(b) - isUsual(a) || b.available - a.available,
  );
  return { ...product, ...place, productId: product.id };
}
