// Computes everything that a report says.
import { formatDate } from '@nameplate/common/dates';
import { indexBy, unique } from '@nameplate/common/lists';
import { formatPeriod } from '@nameplate/common/periods';
import { sort } from 'd3-array';
import { readProfit } from '../../../accounts/profit.js';
import {
  RATIOS,
  nothingOf,
  readFigures,
  sumsBehind,
} from '../sales/figures.js';
import { daysIn } from '../sales/periods.js';
import { UNITS, cutInto } from './language/calendar.js';

const DRIVERS = 2;
const MOST_BARS = 31;

const PART_NAMES = {
  day: ({ from }) => formatDate(from, 'ddd D MMM'),
  week: formatPeriod,
  month: ({ from }) => formatDate(from, 'MMM YYYY'),
  quarter: ({ to }) => `Q${formatDate(to, 'M') / 3} ${formatDate(to, 'YYYY')}`,
  year: ({ from }) => formatDate(from, 'YYYY'),
};
const AXIS_PATTERNS = { month: 'MMM ’YY', quarter: 'MMM ’YY', year: 'YYYY' };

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
function breakdownOf(request) {
  const days = daysIn(request.period);
  if (request.by) return request;
  const unit = Object.keys(UNITS).find(
    key => days <= MOST_BARS * UNITS[key].days,
  );
  return {
    by: days < 3 ? driverOf(request) : (unit ?? 'year'),
    limit: request.limit,
  };
}

/** A row for every part of the period, also those in which nothing was sold. */
function rowsOverTime(parts, groups, { by, order, limit }, measures) {
  const found = indexBy(groups, 'key');
  const rows = parts.map((part, index) => ({
    key: part.from,
    name: part.isWhole ? PART_NAMES[by](part) : formatPeriod(part),
    label: formatDate(part.from, AXIS_PATTERNS[by] ?? 'D MMM'),
    isWhole: part.isWhole,
    ...Object.fromEntries(
      measures.map(measure => [
        measure,
        {
          now: found.get(String(index))?.[measure].now ?? nothingOf(measure),
          before: null,
        },
      ]),
    ),
  }));
  if (!order) return rows;
  const [lead] = measures;
  const sign = order === 'most' ? -1 : 1;
  const ranked = rows.filter(
    row => row[lead].now !== null && (row.isWhole || order === 'most'),
  );
  return sort(ranked, row => sign * row[lead].now).slice(0, limit);
}

/** Fees and expenses belong to a store as a whole, so only a report on whole stores can allow for them. */
async function readNetProfit(context, { measures, named, period }) {
  if (!measures.includes('grossProfit') || Object.keys(named).length > 0)
    return null;
  return (await readProfit(context, period)).profit;
}

export async function readFacts(context, request) {
  const { period, before, named } = request;
  const [lead] = request.measures;
  // A ratio is explained by what it is a ratio of.
  const cause = RATIOS[lead]?.of[0] ?? lead;
  const measures = unique([...request.measures, cause, 'units']);
  const { by, order, limit } = breakdownOf(request);
  const parts = UNITS[by] && cutInto(period, by);
  const drivers = { by: driverOf(request), measure: cause, limit: DRIVERS };
  const filters = Object.fromEntries(
    Object.entries(named).map(([dimension, all]) => [
      dimension,
      all.map(({ key }) => key),
    ]),
  );

  const [figures, netProfit] = await Promise.all([
    readFigures(
      context,
      {
        period,
        before,
        measures,
        filters,
        starts: parts?.map(part => part.from),
      },
      {
        rows: parts ? { by: 'part' } : { by, order, limit },
        risers: { ...drivers, order: 'rise' },
        fallers: { ...drivers, order: 'fall' },
      },
    ),
    readNetProfit(context, request),
  ]);
  const rows = parts
    ? rowsOverTime(parts, figures.rows, { by, order, limit }, measures)
    : figures.rows;
  return {
    ...figures,
    rows,
    period,
    before,
    measures,
    cause,
    by,
    order,
    netProfit,
    isOverTime: Boolean(parts) && !order,
  };
}
