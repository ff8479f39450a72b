import { mean, range, sum, variance } from 'd3-array';

export const YEAR = 12;
export const NO_SEASON = Array(YEAR).fill(1);

// Each year counts for this much of the year after it.
const YEARLY_DECAY = 0.7;
// No month is ever ruled out.
const LEAST_FACTOR = 0.02;

/** The mean of the year around each month. Near either end, the nearest such mean, moved on by the usual growth. */
function trendOf(values) {
  const slope =
    mean(values.slice(YEAR), (value, index) => value - values[index]) / YEAR;
  const yearFrom = start => mean(values.slice(start, start + YEAR));
  return values.map((_, index) => {
    const centre = Math.min(Math.max(index, 6), values.length - 7);
    const level = (yearFrom(centre - 6) + yearFrom(centre - 5)) / 2;
    return Math.max(level + slope * (index - centre), level / 2);
  });
}

/** A calendar month's sales as a multiple of the trend, and the variance of that estimate. */
function factorOf(sameMonths) {
  const weightOf = ({ trend }, year) =>
    trend * YEARLY_DECAY ** (sameMonths.length - year);
  const weight = sum(sameMonths, weightOf);
  const ratios = sameMonths.map(({ value, trend }) => value / trend);
  const shares = sameMonths.map(
    (month, year) => weightOf(month, year) / weight,
  );
  return {
    factor: sum(ratios, (ratio, year) => ratio * shares[year]),
    noise: (variance(ratios) ?? Infinity) * sum(shares, share => share ** 2),
  };
}

/**
 * The seasonal pattern of two or more years of whole months: twelve `factors` that
 * average 1. Its `strength` is the part of the pattern that chance does not
 * explain, and the factors are drawn towards 1 by the rest.
 */
export function findSeason(months) {
  const trend = trendOf(months.map(month => month.value));
  const traded = months
    .map((month, place) => ({ ...month, trend: trend[place] }))
    .filter(month => month.trend > 0);
  const estimates = range(YEAR).map(index =>
    factorOf(traded.filter(month => month.index % YEAR === index)),
  );
  const factors = estimates.map(({ factor }) => factor);
  const strength =
    1 - mean(estimates, ({ noise }) => noise) / variance(factors);
  if (!(strength > 0)) return { strength: 0, factors: NO_SEASON };
  return {
    strength,
    factors: factors.map(factor =>
      Math.max(1 + strength * (factor / mean(factors) - 1), LEAST_FACTOR),
    ),
  };
}
