// Days, weeks (from Monday), months, quarters and years as periods.
import { addDays, calendar, toDate } from '@nameplate/common/dates';
import { daysEarlier, daysIn, monthsEarlier } from '../../sales/periods.js';

export const UNITS = {
  day: { days: 1 },
  week: { days: 7 },
  month: { days: 30, months: 1 },
  quarter: { days: 90, months: 3 },
  year: { days: 365, months: 12 },
};

const MOST_BARS = 31;

export const unitsIn = (period, unit) => daysIn(period) / UNITS[unit].days;

/** The finest unit that gives few enough bars for a phone. */
export const unitToChart = period =>
  Object.keys(UNITS).find(unit => unitsIn(period, unit) <= MOST_BARS) ?? 'year';

export function unitsEarlier(period, unit, count = 1) {
  const { days, months } = UNITS[unit];
  return months
    ? monthsEarlier(period, months * count)
    : daysEarlier(period, days * count);
}

/** So many months, from a month of a year. January is 0. */
export const monthsFrom = (year, month, count) => ({
  from: toDate(calendar(Date.UTC(year, month))),
  to: toDate(calendar(Date.UTC(year, month + count, 0))),
});

/** The whole unit that a date lies in. */
export function unitAround(date, unit) {
  const { days, months } = UNITS[unit];
  const day = calendar(date);
  if (months)
    return monthsFrom(day.year(), day.month() - (day.month() % months), months);
  const from = addDays(date, -((day.day() + 6) % days));
  return { from, to: addDays(from, days - 1) };
}

/** Cuts a period into units, of which the first and last may not be whole. */
export function cutInto(period, unit) {
  const parts = [];
  for (let { from } = period; from <= period.to;) {
    const whole = unitAround(from, unit);
    const to = whole.to < period.to ? whole.to : period.to;
    parts.push({ from, to, isWhole: from === whole.from && to === whole.to });
    from = addDays(to, 1);
  }
  return parts;
}
