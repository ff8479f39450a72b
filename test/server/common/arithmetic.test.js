import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '@nameplate/common/currencies';
import { instantAt, localTime } from '@nameplate/common/dates';
import {
  add,
  exceeds,
  isNegative,
  negate,
  portion,
  share,
  sum,
  times,
} from '@nameplate/common/money';
import fc from 'fast-check';

const amount = fc.nat(10 ** 9).map(cents => times('0.01', cents));

test('a discount is shared out exactly, and never takes a line below zero', () => {
  const property = fc.property(
    fc.array(amount, { minLength: 1 }),
    fc.nat(1000),
    (lines, thousandths) => {
      const discount = portion(sum(lines), thousandths, 1000);
      const parts = share(discount, lines);
      assert.equal(sum(parts), discount);
      assert.ok(
        parts.every(
          (part, index) => !isNegative(part) && !exceeds(part, lines[index]),
        ),
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('rounding on many small lines does not pile up on the last', () => {
  const lines = [...Array(100).fill('0.40'), '3960.00'];
  assert.equal(share('40.00', lines).at(-1), '39.60');
});

test('amounts are exact, and are written as a shop writes them', () => {
  assert.deepEqual(
    [
      add('0.10', '0.20'),
      times('1.005', 1),
      negate('0.00'),
      portion('-0.01', 1, 3),
    ],
    ['0.30', '1.01', '0.00', '0.00'],
  );
  assert.equal(formatMoney('-12345678.00', 'CNY'), '−¥12,345,678.00');
  assert.equal(formatMoney('2999.50', 'SEK', { short: true }), 'SEK 2,999.50');
});

test('local times convert both ways, also across a change of clocks', () => {
  assert.equal(
    instantAt('2027-03-01', 'Asia/Shanghai'),
    '2027-02-28T16:00:00.000Z',
  );
  assert.equal(
    instantAt('2027-03-14T03:30', 'America/New_York'),
    '2027-03-14T07:30:00.000Z',
  );
  assert.equal(
    localTime('2027-01-07T18:30:00.000Z', 'Asia/Kolkata'),
    '2027-01-08T00:00',
  );
});

test('a day whose midnight is skipped starts at one o’clock', () => {
  for (const [date, zone] of [
    ['2023-09-03', 'America/Santiago'],
    ['2023-04-28', 'Africa/Cairo'],
  ])
    assert.equal(localTime(instantAt(date, zone), zone), `${date}T01:00`);
});
