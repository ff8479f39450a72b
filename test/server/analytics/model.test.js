import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { forecastYear } from '../../../server/ai/analytics/forecast/model/forecast.js';

const SUMMER = [20, 20, 40, 80, 160, 240, 280, 200, 80, 40, 20, 20];
const WINTER = [30, 20, 5, 0, 0, 0, 0, 0, 0, 5, 25, 35];

const whole = values =>
  values.map((value, index) => ({ index, value, share: 1 }));
const repeated = (values, times) => Array(times).fill(values).flat();
const forecastOf = (values, borrowed) =>
  forecastYear(whole(values), values.length, borrowed);
const expectedOf = ({ months }) =>
  months.map(({ expected }) => Math.round(expected));

test('the method follows the length and sparseness of the history', () => {
  const histories = {
    none: [0, 0, 0],
    early: [9, 11, 10],
    recent: repeated([9, 11], 4),
    yearly: SUMMER,
    trend: repeated([10], 30),
    seasonal: repeated(SUMMER, 2),
    sparse: repeated([0, 0, 1, 0, 0], 8),
  };
  for (const [method, values] of Object.entries(histories))
    assert.equal(forecastOf(values).method, method);
});

test('a pattern is carried on, also one with months of nothing', () => {
  for (const year of [SUMMER, WINTER]) {
    const forecast = forecastOf(repeated(year, 3));
    assert.deepEqual(expectedOf(forecast), year);
    assert.ok(forecast.accuracy.error < 0.02);
  }
});

test('a few sales a year apart make no season', () => {
  const values = repeated([0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0], 3);
  assert.equal(forecastOf(values).method, 'sparse');
});

test('a newcomer takes the season of its category', () => {
  const factors = SUMMER.map(value => value / 100);
  const forecast = forecastOf([2, 2, 4, 8], factors);
  assert.deepEqual(expectedOf(forecast).slice(0, 4), [16, 24, 28, 20]);
});

test('an unfinished month is not taken for a fall', () => {
  for (const length of [2, 8, 14, 30]) {
    const history = [
      ...whole(repeated([100], length)),
      { index: length, value: 25, share: 0.25 },
    ];
    assert.deepEqual(
      expectedOf(forecastYear(history, length)),
      repeated([100], 12),
    );
  }
});

test('any history gives a finite forecast within its range', () => {
  const month = fc.oneof(fc.constant(0), fc.integer({ min: -50, max: 1e6 }));
  fc.assert(
    fc.property(fc.array(month, { maxLength: 50, size: 'max' }), values =>
      forecastOf(values).months.every(
        ({ low, expected, high }) =>
          low >= 0 && low <= expected && expected <= high && high < Infinity,
      ),
    ),
    { seed: 1, numRuns: 300 },
  );
});
