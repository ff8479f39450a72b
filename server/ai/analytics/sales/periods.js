import {
  addDays,
  addMonths,
  calendar,
  daysBetween,
} from '@nameplate/common/dates';

const isFirstOfMonth = date => date.endsWith('-01');

export const daysIn = ({ from, to }) => daysBetween(from, to) + 1;

export const daysEarlier = ({ from, to }, days) => ({
  from: addDays(from, -days),
  to: addDays(to, -days),
});

/** A period that ends with its month still does so afterwards. */
export function monthsEarlier({ from, to }, months) {
  const next = addDays(to, 1);
  return {
    from: addMonths(from, -months),
    to: isFirstOfMonth(next)
      ? addDays(addMonths(next, -months), -1)
      : addMonths(to, -months),
  };
}

/**
 * What a period is fairly compared with. One that starts with a year or a month
 * gets the same days of the year or months before; any other, the days just before it.
 */
export function periodBefore(period) {
  const { from, to } = period;
  if (!isFirstOfMonth(from)) return daysEarlier(period, daysIn(period));
  if (from === to) return daysEarlier(period, 1);
  const months = calendar(to).diff(calendar(from), 'month') + 1;
  const isYearSoFar = from.endsWith('-01-01') && months > 1;
  return monthsEarlier(
    period,
    isYearSoFar ? 12 * Math.ceil(months / 12) : months,
  );
}
