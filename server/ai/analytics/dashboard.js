import { addDays } from '@nameplate/common/dates';
import { isPositive, portion, sum } from '@nameplate/common/money';
import { seesCost } from '@nameplate/common/roles';
import { range } from 'd3-array';
import { readProfit } from '../../accounts/profit.js';
import { sql } from '../../db/sql.js';
import { inStores } from '../../stock/queries.js';
import { BEST_SELLERS, readFigures } from './sales/figures.js';
import { daysIn, periodBefore } from './sales/periods.js';

const MOST_POINTS = 31;
const MOST_GROUPS = 50;

/** The first days of equal steps through each period. The earlier one never has more of them. */
function stepsThrough({ period, before }) {
  const days = daysIn(period);
  const offsets = range(0, days, Math.ceil(days / MOST_POINTS));
  const startsIn = ({ from, to }) =>
    offsets.map(offset => addDays(from, offset)).filter(day => day <= to);
  return { earlier: startsIn(before), current: startsIn(period) };
}

/** Sales so far at the end of each step, in both periods. */
function runningTotals(parts, { earlier, current }, period) {
  const upTo = (index, time) =>
    sum(
      parts
        .filter(part => Number(part.key) <= index)
        .map(part => part.sales[time]),
    );
  return current.map((_, index) => ({
    date: current[index + 1] ? addDays(current[index + 1], -1) : period.to,
    now: upTo(earlier.length + index, 'now'),
    before: upTo(index, 'before'),
  }));
}

async function readSelling(context, periods) {
  const steps = stepsThrough(periods);
  const starts = [...steps.earlier, ...steps.current];
  const { parts, stores, salespeople, channels } = await readFigures(
    context,
    { ...periods, starts, measures: ['sales'] },
    {
      parts: { by: 'part' },
      stores: { by: 'store' },
      salespeople: { by: 'salesperson', limit: MOST_GROUPS },
      channels: { by: 'channel' },
    },
  );
  const running = runningTotals(parts, steps, periods.period);
  return { running, stores, salespeople, channels };
}

/** Ranks on this period's sales alone, and reads the other figures only for the few that lead. */
async function readBestSellers(context, question) {
  const { period } = question;
  const read = async narrowed =>
    (
      await readFigures(
        context,
        { ...question, ...narrowed },
        { products: BEST_SELLERS },
      )
    ).products;
  const leaders = await read({ before: period, measures: ['sales'] });
  return read({ filters: { product: leaders.map(leader => leader.key) } });
}

async function readGoods(context, periods) {
  const question = { ...periods, measures: ['sales', 'units'] };
  const [bestSellers, { total, categories }] = await Promise.all([
    readBestSellers(context, question),
    readFigures(context, question, {
      categories: { by: 'category', limit: MOST_GROUPS },
    }),
  ]);
  return { ...total, categories, bestSellers };
}

async function readCostFigures(context, { period, before }) {
  const [current, earlier, { stockValue }] = await Promise.all([
    readProfit(context, period),
    readProfit(context, before),
    context.db.row(sql`
      select coalesce(sum(value) + sum(loaned_value), 0.00) as stock_value from stock_levels
      where ${inStores(context.storeIds)}`),
  ]);
  return {
    profit: { now: current.profit, before: earlier.profit },
    stockValue,
  };
}

export async function readDashboard(context, { from, to }) {
  const periods = { period: { from, to }, before: periodBefore({ from, to }) };
  const [goods, selling, { total }, costFigures] = await Promise.all([
    readGoods(context, periods),
    readSelling(context, periods),
    readFigures(context, { ...periods, measures: ['orders'] }),
    seesCost(context.user) && readCostFigures(context, periods),
  ]);
  const { orders } = total;
  const average = time =>
    isPositive(orders[time])
      ? portion(goods.sales[time], 1, orders[time])
      : null;
  return {
    ...periods,
    ...goods,
    ...selling,
    ...costFigures,
    orders,
    averageSale: { now: average('now'), before: average('before') },
  };
}
