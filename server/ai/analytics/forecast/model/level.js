import { least } from 'd3-array';
import { YEAR } from './season.js';

const SMOOTHINGS = [0.1, 0.2, 0.3, 0.5, 0.7, 0.9];
// One good day must not be taken for the rate of a whole month.
const LEAST_MONTHS = 0.25;

/**
 * Sales in an average month, by exponential smoothing. A month weighs as much as
 * its season and the share of it that has passed, so a quiet or unfinished one
 * says little. `error` tells how well this smoothing foresaw each next month.
 */
export function smooth(months, factors, smoothing) {
  let [sales, weight, error] = [0, 0, 0];
  for (const { index, value, share } of months) {
    const size = share * factors[index % YEAR];
    if (weight > 0) error += (value - (size * sales) / weight) ** 2;
    const kept = (1 - smoothing) ** share;
    sales = kept * sales + value;
    weight = kept * weight + size;
  }
  return { level: sales / Math.max(weight, LEAST_MONTHS), smoothing, error };
}

export const smoothBest = (months, factors) =>
  least(
    SMOOTHINGS.map(smoothing => smooth(months, factors, smoothing)),
    ({ error }) => error,
  );
