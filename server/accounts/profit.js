import { PROFIT_FIGURES } from '@nameplate/common/accounts';
import { groupBy } from '@nameplate/common/lists';
import { abs, compare, isZero, sumOf } from '@nameplate/common/money';
import { splitPeriod } from '@nameplate/common/periods';
import { listStores } from '../company/stores.js';
import { join, nameFrom, sql, when } from '../db/sql.js';
import { ENTRY_FIELDS, pageOfEntries } from './causes.js';

// Two figures are columns of sales_entries. The others are kinds of profit_entries.
const SALES_AMOUNTS = { netSales: sql`e.revenue`, costOfGoods: sql`-e.cost` };
const FIGURE_OF_KIND = sql`case e.kind
  when 'service_fee' then 'serviceFees' when 'income' then 'otherIncome'
  when 'expense' then 'expenses' when 'stock_difference' then 'stockDifferences' end`;

const within = ({ storeIds }, { from, to }) =>
  sql`e.store_id = any(${storeIds}) and e.date between ${from} and ${to}`;

/** Totals by store, figure, category and the index of a part of the period. */
function readTotals(context, period, parts) {
  const starts = parts.map(({ from }) => from);
  const part = sql`width_bucket(e.date, ${starts}::date[]) - 1`;
  return context.db.rows(
    sql`
      with sales as (
        select e.store_id, ${part} as part, sum(e.revenue) as revenue, sum(e.cost) as cost
        from sales_entries e where ${within(context, period)} group by 1, 2)
      select store_id, part, 'netSales' as figure, null as category, revenue as amount from sales
      union all
      select store_id, part, 'costOfGoods', null, -cost from sales
      union all
      select e.store_id, ${part}, ${FIGURE_OF_KIND}, e.category, sum(e.amount)
      from profit_entries e where ${within(context, period)} group by 1, 2, 3, 4`,
    { replan: true },
  );
}

const sumWhere = (totals, field, value) =>
  sumOf(
    totals.filter(total => total[field] === value),
    'amount',
  );

const figuresOf = totals => ({
  ...Object.fromEntries(
    Object.keys(PROFIT_FIGURES).map(figure => [
      figure,
      sumWhere(totals, 'figure', figure),
    ]),
  ),
  profit: sumOf(totals, 'amount'),
});

function categoriesOf(totals) {
  const groups = groupBy(
    totals.filter(total => total.category),
    total => total.figure + total.category,
  );
  return [...groups.values()]
    .map(group => ({ ...group[0], amount: sumOf(group, 'amount') }))
    .filter(category => !isZero(category.amount))
    .sort((a, b) => compare(abs(b.amount), abs(a.amount)));
}

/** Profit and its figures for the stores in scope: together, by store, by category and over time. */
export async function readProfit(context, period) {
  const parts = splitPeriod(period);
  const [totals, stores] = await Promise.all([
    readTotals(context, period, parts),
    listStores(context),
  ]);
  return {
    ...figuresOf(totals),
    stores: stores.map(({ id, name }) => ({
      storeId: id,
      name,
      ...figuresOf(totals.filter(total => total.storeId === id)),
    })),
    categories: categoriesOf(totals),
    series: parts.map((part, index) => ({
      ...part,
      profit: sumWhere(totals, 'part', index),
    })),
  };
}

/** Each store's entries come sorted from its index, so a page merges them and sorts no whole period. */
const latestSales = ({ storeIds }) =>
  join(
    storeIds.map(
      id =>
        sql`(select * from sales_entries where store_id = ${id} order by date desc)`,
    ),
    ' union all ',
  );

/** The entries that add up to one figure. */
export function listProfitEntries(context, query) {
  const { figure, category, from, to } = query;
  const select = SALES_AMOUNTS[figure]
    ? sql`
      select ${ENTRY_FIELDS}, ${SALES_AMOUNTS[figure]} as amount,
        abs(e.qty) || ' × ' || ${nameFrom('products', 'e.product_id')} as detail
      from (${latestSales(context)}) e where e.date between ${from} and ${to}`
    : sql`
      select ${ENTRY_FIELDS}, e.amount from profit_entries e
      where ${within(context, query)} and ${FIGURE_OF_KIND} = ${figure}
        ${when(category, sql`and e.category = ${category}`)}`;
  return pageOfEntries(context, select, query, { date: 'e.date', id: 'e.id' });
}
