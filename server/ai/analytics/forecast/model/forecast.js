import { range, sum } from 'd3-array';
import { fitForecast, isWhole, yearAgo } from './fit.js';
import { YEAR } from './season.js';

const LEAST_TRIALS = 3;
// Eight outcomes in ten lie within this many standard deviations.
const EIGHT_IN_TEN = 1.28;
// The variance of a forecast grows by this part with each month further ahead.
const WIDENING = 0.15;
const UNTRIED_SPREAD = 0.5;

/** Each of the last twelve whole months, as it would have been forecast on its eve. */
function trialsOn(history, borrowed) {
  return history
    .filter(isWhole)
    .slice(1)
    .slice(-YEAR)
    .map(({ index, value }) => {
      const past = history.filter(month => month.index < index);
      return {
        actual: value,
        expected: fitForecast(past, borrowed).expect(index),
        naive: (yearAgo(past, index) ?? past.at(-1)).value,
      };
    });
}

/** How far the trials were out, as a part of what was sold. */
function accuracyOf(trials) {
  const sold = sum(trials, ({ actual }) => Math.abs(actual));
  if (trials.length < LEAST_TRIALS || sold === 0) return null;
  const errorOf = guess =>
    sum(trials, trial => Math.abs(trial.actual - trial[guess])) / sold;
  return {
    months: trials.length,
    error: errorOf('expected'),
    naiveError: errorOf('naive'),
  };
}

/** As with counts, the variance is taken to grow in step with the amount expected. */
const dispersionOf = trials =>
  sum(trials, ({ actual, expected }) => (actual - expected) ** 2) /
  sum(trials, ({ actual, expected }) => (Math.abs(actual) + expected) / 2);

/** Twelve `months` from the index `from` on, each with its likely range, and the method's `accuracy` on this history. */
export function forecastYear(history, from, borrowed) {
  const { method, factors, expect } = fitForecast(history, borrowed);
  const trials = trialsOn(history, borrowed);
  const accuracy = accuracyOf(trials);
  const months = range(YEAR).map(ahead => {
    const expected = expect(from + ahead);
    const spread =
      Math.sqrt(1 + WIDENING * ahead) *
      (accuracy
        ? EIGHT_IN_TEN * Math.sqrt(dispersionOf(trials) * expected)
        : UNTRIED_SPREAD * expected);
    return {
      index: from + ahead,
      expected,
      low: Math.max(expected - spread, 0),
      high: expected + spread,
    };
  });
  return { method, factors, accuracy, months };
}
