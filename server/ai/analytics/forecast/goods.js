import { addDays, instantAt } from '@nameplate/common/dates';
import { join, sql, when } from '../../../db/sql.js';
import { inStores } from '../../../stock/queries.js';
import { firstDayOf, monthIndex } from './months.js';

const NEW_FOR_DAYS = 60;

// A pending outbound has reserved its goods, so they are already not available.
const promises = ({ company, storeIds }) => sql`
  select l.product_id, sum(l.qty - (
    select coalesce(sum(qty), 0) from line_uses where source_document_id = d.id and source_seq = l.seq)) as qty
  from documents d join document_lines l on l.document_id = d.id
  where d.company_id = ${company.id} and d.store_id = any(${storeIds}) and d.is_open and d.type = 'sales_preorder'
  group by 1`;

/** Each product of a subject with its stock, what is promised of it, and the units `sold` in each of the `months`. */
export function readGoods(context, { category, productId }, months) {
  const { db, company, storeIds } = context;
  const monthly = months.map(
    ({ index }) =>
      sql`sum(qty) filter (where date >= ${firstDayOf(index)} and date < ${firstDayOf(index + 1)})`,
  );
  return db.rows(
    sql`
      select p.id as product_id, p.name, p.category, p.price, p.low_stock_level, p.status = 'active' as is_active,
        coalesce(stock.available, 0)::bigint as available, stock.value,
        coalesce(promises.qty, 0)::bigint as promised, coalesce(sales.sold, '[]') as sold
      from products p
      left join (
        select product_id, sum(qty - reserved - held) as available, sum(value) as value
        from stock_levels where ${inStores(context.storeIds)} group by 1) stock on stock.product_id = p.id
      left join (${promises(context)}) promises on promises.product_id = p.id
      left join (
        select product_id, json_build_array(${join(monthly)}) as sold from sales_entries
        where store_id = any(${storeIds}) and date >= ${firstDayOf(months[0].index)}
        group by 1) sales on sales.product_id = p.id
      where p.company_id = ${company.id}
        ${when(category, sql`and p.category = ${category}`)}
        ${when(productId, sql`and p.id = ${productId}`)}`,
    { replan: true },
  );
}

export const historyOf = ({ sold }, months) =>
  months.map(({ index, share }, place) => ({
    index,
    share,
    value: sold[place] ?? 0,
  }));

/** The goods that have been here for long enough to be called slow. An early sale proves it without asking. */
export async function withoutNewcomers(context, goods, months) {
  const { db, company, today } = context;
  const newSince = addDays(today, -NEW_FOR_DAYS);
  const early = months.filter(({ index }) => index < monthIndex(newSince));
  const unproven = goods
    .filter(({ sold }) => !sold.slice(0, early.length).some(Boolean))
    .map(product => product.productId);
  const rows = await db.rows(
    sql`
      select given.id from unnest(${unproven}::uuid[]) as given (id) where not exists (
        select from stock_movements
        where product_id = given.id and ${inStores(context.storeIds)} and moved_at < ${instantAt(newSince, company.timeZone)})`,
    { replan: true },
  );
  const newcomers = new Set(rows.map(row => row.id));
  return goods.filter(product => !newcomers.has(product.productId));
}
