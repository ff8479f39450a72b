// Months are numbered from January of the year 0, so that the remainder by 12 is the calendar month.
import { calendar, toDate } from '@nameplate/common/dates';
import { range } from 'd3-array';
import { YEAR } from './model/season.js';

export const monthIndex = date =>
  YEAR * date.slice(0, 4) + Number(date.slice(5, 7)) - 1;

export const firstDayOf = index =>
  toDate(calendar(Date.UTC(Math.floor(index / YEAR), index % YEAR)));

/** The months that a period touches, each with the `share` of it that is covered. */
export function monthsIn({ from, to }) {
  const [first, last] = [from, to].map(monthIndex);
  return range(first, last + 1).map(index => {
    const days = calendar(firstDayOf(index)).daysInMonth();
    const start = index === first ? calendar(from).date() : 1;
    const end = index === last ? calendar(to).date() : days;
    return { index, share: (end - start + 1) / days };
  });
}

/** The `months` with the value that a Map holds for each index, or else none. */
export const withValues = (months, values) =>
  months.map(({ index, share }) => ({
    index,
    share,
    value: Number(values.get(index) ?? 0),
  }));
