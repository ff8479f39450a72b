import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { createRandom } from '../../../dev/random.js';
import { withKind } from '../../../server/ai/insight/appliances.js';
import { buyerOn, splitAt } from '../../../server/ai/insight/model/buyers.js';
import { fitModel, predict } from '../../../server/ai/insight/model/model.js';
import { nextAmount } from '../../../server/ai/insight/model/spend.js';
import {
  chanceWithin,
  fitTiming,
  purchasesWithin,
} from '../../../server/ai/insight/model/timing.js';

const bought = (days, amount = 100) =>
  days.map(day => ({ day, amount, breadth: 1 }));
const many = (length, make) =>
  Array.from({ length }, (_, index) => make(index));
const assertNear = (actual, expected, margin) =>
  assert.ok(
    Math.abs(actual - expected) <= margin,
    `${actual} is not near ${expected}`,
  );

/** Customers as MBG/NBD imagines them, with r 1, alpha 150, a 1 and b 4. */
function simulate(count, lastDay) {
  const random = createRandom('customers');
  const exponential = mean => -mean * Math.log(1 - random.next());
  return many(count, () => {
    const rate = exponential(1 / 150);
    const leaves = 1 - random.next() ** (1 / 4);
    const days = [random.between(0, 600)];
    while (days.at(-1) <= lastDay && !random.chance(leaves))
      days.push(days.at(-1) + Math.ceil(exponential(1 / rate)));
    return bought(days, random.between(500, 5000));
  });
}

test('the formulas match figures worked out by hand', () => {
  const timing = { r: 1, alpha: 100, a: 1, b: 1, leavesAtOnce: true };
  const newcomer = buyerOn(0, bought([0]));
  // Half stay, and half of those have time to buy. The nth purchase has chance 1 / ((n + 1) × 2ⁿ).
  assertNear(chanceWithin(timing, newcomer, 100), 0.25, 1e-9);
  assertNear(purchasesWithin(timing, newcomer, 100), 2 * Math.LN2 - 1, 1e-6);
  assert.equal(
    nextAmount({ p: 2, q: 3, gamma: 100 }, { count: 3, average: 200 }),
    175,
  );
});

test('a fit recovers the habits of simulated customers, and foresees their next year', () => {
  const cases = splitAt(simulate(3000, 1265), 900, 365);
  const known = cases.map(({ before }) => before);
  const { r, alpha, a, b } = fitTiming(
    known.map(purchases => buyerOn(900, purchases)),
    { pull: 0 },
  );
  assertNear(alpha / r, 150, 15);
  assertNear(a / (a + b), 0.2, 0.04);

  const model = fitModel(known, 900);
  const predictions = known.map(purchases =>
    predict(model, purchases, 900, 365),
  );
  const ratio = (field, actual) =>
    sum(predictions, row => row[field]) / sum(cases, actual);
  assertNear(
    ratio('chanceOfBuying', row => row.bought > 0),
    1,
    0.15,
  );
  assertNear(
    ratio('expectedPurchases', row => row.bought),
    1,
    0.15,
  );
  assertNear(
    ratio('expectedSpend', row => row.spent),
    1,
    0.15,
  );
});

test('thin and odd histories give finite, modest figures', () => {
  const shops = {
    'one sale today': [bought([400])],
    'twenty who never came back': many(20, index => bought([index * 10])),
    'only gifts': many(5, index => bought([index, 200], 0)),
  };
  for (const [name, customers] of Object.entries(shops)) {
    const stored = JSON.parse(JSON.stringify(fitModel(customers, 400)));
    const prediction = predict(stored, customers[0], 400, 183);
    assert.ok(Object.values(prediction).every(Number.isFinite), name);
    if (name.startsWith('twenty'))
      assertNear(prediction.chanceOfBuying, 0, 0.05);
  }
});

test('one huge daily buyer is predicted without bending the forecast for the rest', () => {
  const households = many(60, index =>
    bought(
      index % 3 ? [index * 5] : [index * 5, 400 + index * 5],
      2000 + 20 * index,
    ),
  );
  const giant = bought(
    many(730, day => day),
    12_345_678,
  );
  const alone = predict(fitModel(households, 730), households[0], 730, 365);
  const model = fitModel([...households, giant], 730);
  const beside = predict(model, households[0], 730, 365);

  assertNear(predict(model, giant, 730, 365).expectedPurchases, 365, 120);
  assertNear(beside.expectedSpend / beside.expectedPurchases, 2000, 400);
  assertNear(beside.chanceOfBuying, alone.chanceOfBuying, 0.25);
});

test('a product is known by its name, or else by a category that names one thing', () => {
  const cases = [
    ['Tidal 14-place dishwasher', 'Kitchen', 'dishwasher', 9],
    ['Whisk hair dryer', 'Personal care', 'hair dryer', null],
    ['BCD-470', 'Refrigerators', 'fridge', 13],
    ['小天鹅滚筒洗衣机', '', 'washer', 10],
    ['Lumo speaker', 'TV and audio', 'TV and audio', null],
    ['Oak TV stand', 'Furniture', 'Furniture', null],
    ['Orbit headphones', 'Audio', 'Audio', null],
  ];
  for (const [name, category, ...expected] of cases) {
    const { kind, years } = withKind({ name, category });
    assert.deepEqual([kind, years], expected);
  }
});
