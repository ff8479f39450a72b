import { formatDate } from '@nameplate/common/dates';
import { indexBy } from '@nameplate/common/lists';
import { formatPeriod } from '@nameplate/common/periods';
import { sort } from 'd3-array';
import { readFigures } from '../sales/figures.js';
import { nothingOf } from '../sales/measures.js';
import { cutInto } from './language/calendar.js';

const PART_NAMES = {
  day: ({ from }) => formatDate(from, 'ddd D MMM'),
  week: formatPeriod,
  month: ({ from }) => formatDate(from, 'MMM YYYY'),
  quarter: ({ to }) => `Q${formatDate(to, 'M') / 3} ${formatDate(to, 'YYYY')}`,
  year: ({ from }) => formatDate(from, 'YYYY'),
};
const AXIS_PATTERNS = { month: 'MMM ’YY', quarter: 'MMM ’YY', year: 'YYYY' };

/** A part that is cut short may be the highest, but it is unfair to call it the lowest. */
function ranked(rows, measure, { order, limit }) {
  const sign = order === 'most' ? -1 : 1;
  const rivals = rows.filter(
    row => row[measure].now !== null && (row.isWhole || order === 'most'),
  );
  return sort(rivals, row => sign * row[measure].now).slice(0, limit);
}

/** A row for every day, week, month, quarter or year of the period, also those in which nothing was sold. */
export async function readOverTime(context, question, list) {
  const { period, measures } = question;
  const parts = cutInto(period, list.by);
  const { groups } = await readFigures(
    context,
    { ...question, starts: parts.map(part => part.from) },
    { groups: { by: 'part' } },
  );
  const found = indexBy(groups, 'key');
  const pairIn = (group, measure) => [
    measure,
    { now: group ? group[measure].now : nothingOf(measure), before: null },
  ];
  const rows = parts.map((part, index) => ({
    key: part.from,
    name: part.isWhole ? PART_NAMES[list.by](part) : formatPeriod(part),
    label: formatDate(part.from, AXIS_PATTERNS[list.by] ?? 'D MMM'),
    isWhole: part.isWhole,
    ...Object.fromEntries(
      measures.map(measure => pairIn(found.get(String(index)), measure)),
    ),
  }));
  return list.order ? ranked(rows, measures[0], list) : rows;
}
