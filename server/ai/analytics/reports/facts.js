// Computes everything that a report says.
import { unique } from '@nameplate/common/lists';
import { readProfit } from '../../../accounts/profit.js';
import { readFigures } from '../sales/figures.js';
import { RATIOS, sumsBehind } from '../sales/measures.js';
import { daysIn } from '../sales/periods.js';
import { UNITS, unitToChart } from './language/calendar.js';
import { readOverTime } from './overTime.js';

const DRIVERS = 2;
const LEAST_BARS = 3;

/** The dimension whose groups best explain a change. */
function driverOf({ by, named, measures }) {
  if (by && !UNITS[by]) return by;
  const candidates =
    sumsBehind(measures).includes('orders') || named.product
      ? ['channel', 'salesperson']
      : ['category', 'product'];
  return candidates.find(dimension => !named[dimension]) ?? 'store';
}

/** A brief runs through time, unless its period is too short to show anything that way. */
function listOf(request) {
  const { by, order, limit, period, measures } = request;
  if (!by) {
    const isShort = daysIn(period) < LEAST_BARS;
    return { by: isShort ? driverOf(request) : unitToChart(period), limit };
  }
  // Most groups have no returns, and ranking leaves those out.
  const needsRanking = !order && measures[0] === 'returns' && !UNITS[by];
  return { by, limit, order: needsRanking ? 'most' : order };
}

/** Fees and expenses belong to a store as a whole, so only a report on whole stores can allow for them. */
async function readNetProfit(context, { measures, named, period }) {
  if (!measures.includes('grossProfit') || Object.keys(named).length > 0)
    return null;
  return (await readProfit(context, period)).profit;
}

/** The `total`, the `rows` of a list, and the `risers` and `fallers` of `drivers`. */
async function readLists(context, question, list, drivers) {
  const movers = {
    risers: { ...drivers, order: 'rise' },
    fallers: { ...drivers, order: 'fall' },
  };
  if (!UNITS[list.by])
    return readFigures(context, question, { ...movers, rows: list });
  const [figures, rows] = await Promise.all([
    readFigures(context, question, movers),
    readOverTime(context, question, list),
  ]);
  return { ...figures, rows };
}

export async function readFacts(context, request) {
  const { period, before, named } = request;
  const [lead] = request.measures;
  // A ratio is explained by what it is a ratio of.
  const cause = RATIOS[lead]?.of[0] ?? lead;
  const measures = unique([...request.measures, cause, 'units']);
  const filters = Object.fromEntries(
    Object.entries(named).map(([dimension, all]) => [
      dimension,
      all.map(({ key }) => key),
    ]),
  );
  const question = { period, before, measures, filters };
  const list = listOf(request);
  const drivers = { by: driverOf(request), measure: cause, limit: DRIVERS };
  const [figures, netProfit] = await Promise.all([
    readLists(context, question, list, drivers),
    readNetProfit(context, request),
  ]);
  const isOverTime = list.by in UNITS && !list.order;
  return { ...question, ...list, ...figures, cause, netProfit, isOverTime };
}
