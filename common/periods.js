// A period is `{ from, to }`: two dates, both of which it includes.
import {
  addDays,
  addMonths,
  calendar,
  daysBetween,
  formatDate,
  toDate,
} from './dates.js';

const startOf = (date, unit) => toDate(calendar(date).startOf(unit));
const endOf = (date, unit) => toDate(calendar(date).endOf(unit));
const lastDays = count => today => ({
  from: addDays(today, 1 - count),
  to: today,
});
const soFar = unit => today => ({ from: startOf(today, unit), to: today });

function lastMonth(today) {
  const day = addMonths(today, -1);
  return { from: startOf(day, 'month'), to: endOf(day, 'month') };
}

const NAMED_PERIODS = {
  today: { label: 'Today', on: lastDays(1) },
  last7Days: { label: '7 days', on: lastDays(7) },
  last30Days: { label: '30 days', on: lastDays(30) },
  thisMonth: { label: 'This month', on: soFar('month') },
  lastMonth: { label: 'Last month', on: lastMonth },
  thisYear: { label: 'This year', on: soFar('year') },
};

export const periodNamed = (name, today) => NAMED_PERIODS[name].on(today);

export const commonPeriods = today =>
  Object.values(NAMED_PERIODS).map(({ label, on }) => ({
    label,
    period: on(today),
  }));

export const isSamePeriod = (a, b) => a.from === b.from && a.to === b.to;

/** "3 – 9 Mar 2027", saying each of month and year once where both ends share it. */
export function formatPeriod({ from, to }) {
  if (from === to) return formatDate(to);
  const shares = unit => calendar(from).isSame(calendar(to), unit);
  const pattern = `D${shares('month') ? '' : ' MMM'}${shares('year') ? '' : ' YYYY'}`;
  return `${formatDate(from, pattern)} – ${formatDate(to)}`;
}

const STEPS = [
  { mostDays: 14, pattern: 'D MMM', end: from => from },
  { mostDays: 92, pattern: 'D MMM', end: from => addDays(from, 6) },
  { mostDays: 731, pattern: 'MMM', end: from => endOf(from, 'month') },
  { mostDays: Infinity, pattern: 'YYYY', end: from => endOf(from, 'year') },
];

/** Cuts a period into days, weeks, months or years: few enough to chart on a phone. */
export function splitPeriod({ from, to }) {
  const { pattern, end } = STEPS.find(
    step => daysBetween(from, to) < step.mostDays,
  );
  const parts = [];
  for (let start = from; start <= to; start = addDays(end(start), 1)) {
    parts.push({
      from: start,
      to: end(start) < to ? end(start) : to,
      label: formatDate(start, pattern),
    });
  }
  return parts;
}
