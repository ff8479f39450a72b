import { formatDate } from '@nameplate/common/dates';
import { toAmount } from '@nameplate/common/money';
import { nothingOf } from '../sales/measures.js';
import { forecastYear } from './model/forecast.js';
import { NO_SEASON, YEAR } from './model/season.js';
import { firstDayOf, monthsIn, withValues } from './months.js';

// An estimate claims three digits of an amount, or tenths of a unit. The ends
// of a range of units are taken `outwards` to whole ones.
const ROUNDINGS = {
  sales: estimate => toAmount(Math.round(estimate.toPrecision(3))),
  units: (estimate, outwards) =>
    outwards
      ? String(outwards(estimate))
      : estimate.toFixed(estimate < 10 ? 1 : 0),
};

/** The past year and the coming one for a series. The current month is what has been sold plus what its days left should bring. */
export function outlookOf({ measure, sold, borrowed }, months, today) {
  const [current] = monthsIn({
    from: formatDate(today, 'YYYY-MM-01'),
    to: today,
  });
  const { method, accuracy, factors, ...year } = forecastYear(
    withValues(months, sold),
    current.index,
    borrowed,
  );
  const actualIn = ({ index }) => String(sold.get(index) ?? nothingOf(measure));
  const soFar = actualIn(current);

  function estimates({ index, expected, low, high }) {
    const written = (estimate, outwards) =>
      ROUNDINGS[measure](
        index === current.index
          ? Number(soFar) + estimate * (1 - current.share)
          : estimate,
        outwards,
      );
    return {
      month: firstDayOf(index),
      expected: written(expected),
      low: written(low, Math.floor),
      high: written(high, Math.ceil),
    };
  }
  const january = current.index - (current.index % YEAR);
  const hasSeason = factors !== NO_SEASON && method !== 'none';
  return {
    measure,
    method,
    accuracy,
    soFar,
    past: months.slice(-YEAR - 1, -1).map(month => ({
      month: firstDayOf(month.index),
      actual: actualIn(month),
    })),
    coming: year.months.map(estimates),
    season: (hasSeason ? factors : []).map((factor, index) => ({
      month: firstDayOf(january + index),
      percent: Math.round(100 * factor) - 100,
    })),
  };
}
