import { least } from 'd3-array';
import { YEAR } from './season.js';

const SMOOTHINGS = [0.1, 0.2, 0.3, 0.5, 0.7, 0.9];
// One good day must not be taken for the rate of a whole month.
const LEAST_MONTHS = 0.5;

/**
 * Sales in an average month, by exponential smoothing. A month weighs as much as
 * its season and the share of it that has passed, so a quiet or unfinished one
 * says little. `error` tells how well this smoothing foresaw each next month.
 */
export function smooth(months, factors, smoothing) {
  let [sales, weight, seen, error] = [0, 0, 0, 0];
  for (const { index, value, share } of months) {
    const size = share * factors[index % YEAR];
    if (weight > 0) error += (value - (size * sales) / weight) ** 2;
    const kept = (1 - smoothing) ** Math.min(size, 1);
    sales = kept * sales + value;
    weight = kept * weight + size;
    seen += size;
  }
  const level = (sales / weight) * Math.min(seen / LEAST_MONTHS, 1);
  return { level, smoothing, error };
}

export const smoothBest = (months, factors) =>
  least(
    SMOOTHINGS.map(smoothing => smooth(months, factors, smoothing)),
    ({ error }) => error,
  );
