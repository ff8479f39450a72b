import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatPeriod,
  periodNamed,
  splitPeriod,
} from '@nameplate/common/periods';

test('last month is whole, even from a day that it did not have', () => {
  assert.deepEqual(periodNamed('lastMonth', '2028-03-31'), {
    from: '2028-02-01',
    to: '2028-02-29',
  });
});

test('a period names a shared month or year once', () => {
  assert.deepEqual(
    ['2027-03-09', '2027-03-03', '2027-02-03', '2026-03-03'].map(from =>
      formatPeriod({ from, to: '2027-03-09' }),
    ),
    [
      '9 Mar 2027',
      '3 – 9 Mar 2027',
      '3 Feb – 9 Mar 2027',
      '3 Mar 2026 – 9 Mar 2027',
    ],
  );
});

test('the parts of a period cover it exactly', () => {
  const parts = splitPeriod({ from: '2026-11-20', to: '2027-03-02' });
  assert.deepEqual(parts.map(formatPeriod), [
    '20 – 30 Nov 2026',
    '1 – 31 Dec 2026',
    '1 – 31 Jan 2027',
    '1 – 28 Feb 2027',
    '1 – 2 Mar 2027',
  ]);
});
