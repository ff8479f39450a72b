import { calendar, formatDate, toDate } from '@nameplate/common/dates';
import { formatPeriod } from '@nameplate/common/periods';

const WHOLE_UNITS = { month: 'MMMM YYYY', year: 'YYYY' };

const spans = ({ from, to }, unit) =>
  from === toDate(calendar(from).startOf(unit)) &&
  to === toDate(calendar(from).endOf(unit));

/** A period within a sentence: "on 7 Jan 2027", "in December 2026", "over 2 – 8 Jan 2027". */
export function during(period) {
  const unit = Object.keys(WHOLE_UNITS).find(each => spans(period, each));
  if (unit) return `in ${formatDate(period.from, WHOLE_UNITS[unit])}`;
  return `${period.from === period.to ? 'on' : 'over'} ${formatPeriod(period)}`;
}
