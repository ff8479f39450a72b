// One March of trade at Riverside, Northgate and Harbour. Each expected figure
// is worked out beside it from the events, not read from the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROFIT_FIGURES } from '@nameplate/common/accounts';
import { sumOf } from '@nameplate/common/money';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { tradeForAMonth } from './monthOfTrade.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

const server = await startTestServer();
const { shop, north, harbour, chen, li, wang } = await tradeForAMonth(server);

test("each store's cash", async () => {
  // 20,000 − 10,000 + 500 + 2,900 + 49.90 + 80 + 400 − 5,000 + 2,500 − 420.10 + 75.35
  assert.equal(await shop.cash(), '11085.15');
  // 5,000 + 5,100 + 900 − 319.31 − 2,500 + 300 − 310
  assert.equal(await north.cash(), '8170.69');
  // 2,000 + 2,000 − 1,809.41 + 1,250.50 − 250
  assert.equal(await harbour.cash(), '3191.09');
});

test('what customers, the supplier and the scheme owe or are owed', async () => {
  const balances = [
    [chen, '50.25'], // 350.25 + 4,000 − 500 − 600 − 2,900 + 180 − 80 − 400
    [li, '-300.00'], // 6,000 − 900 − 5,100 − 2,128.72 + 319.31 + 1,809.41 − 300
    [wang, '749.50'], // 4,000 − 600 − 2,000 + 600 − 1,250.50
    [await shop.supplier(), '4650.00'], // 21,100 − 10,000 − 1,450 − 5,000
  ];
  for (const [party, balance] of balances) {
    const statement = await shop.get(`/parties/${party.id}/statement`, MARCH);
    assertFields(statement, { opening: '0.00', closing: balance });
    assert.equal(await shop.balanceOf(party), balance);
  }
  assertFields(await shop.get('/debts/ageing', { type: 'customer' }), {
    owed: '799.75',
    credit: '300.00',
  });
  assert.equal((await shop.get('/subsidy-orders/totals')).owed, '600.00');
});

test('what the stores owe each other', async () => {
  const debts = await shop.list('/store-debts');
  assert.deepEqual(
    debts.map(debt => [debt.debtorName, debt.creditorName, debt.amount]),
    [
      ['Northgate', 'Riverside', '3500.00'], // 3,000 + 2 × 1,500 − 2,500
      ['Harbour', 'Riverside', '3000.00'],
      ['Northgate', 'Harbour', '309.41'], // 1,809.41 − 1,500
    ],
  );
  for (const { debtorId, creditorId, amount } of debts) {
    const entries = await shop.list('/store-debts/entries', {
      debtorId,
      creditorId,
    });
    assert.equal(sumOf(entries, 'amount'), amount);
  }
  const { debtorId, creditorId } = debts[1];
  assert.deepEqual(await north.list('/store-debts'), [debts[0], debts[2]]);
  assert.deepEqual(
    await north.list('/store-debts/entries', { debtorId, creditorId }),
    [],
  );
});

test('profit by store and for the company', async () => {
  const report = await shop.get('/profit', MARCH);
  assertFields(report.stores[0], {
    netSales: '4049.90',
    costOfGoods: '-3033.33', // 3,000 + 100 ÷ 3
    serviceFees: '180.00',
    otherIncome: '75.35',
    expenses: '-420.10',
    stockDifferences: '-50.00', // 1,450 − 1,500
    profit: '801.82',
  });
  assert.equal(report.stores[1].profit, '561.28'); // 3,871.28 − 3,000 − 310
  assert.equal(report.stores[2].profit, '750.00'); // 4,000 − 3,000 − 250

  // Also cash 22,446.93 + customers 499.75 + scheme 600 + stock 10,566.67
  // − supplier 4,650 − opening balances 27,350.25.
  assert.equal(report.profit, '2113.10');
  assert.equal(sumOf(await shop.list('/stock'), 'value'), '10566.67');
  assert.deepEqual(
    report.series.map(week => week.profit),
    ['2500.00', '1016.57', '-448.72', '-954.75', '0.00'],
  );
  assert.deepEqual(report.categories, [
    { figure: 'expenses', category: 'Rent', amount: '-980.10' },
    { figure: 'otherIncome', category: 'Recycling', amount: '75.35' },
  ]);
});

test('each figure opens entries that add up to it', async () => {
  const report = await shop.get('/profit', MARCH);
  const figures = Object.keys(PROFIT_FIGURES).map(figure => ({
    figure,
    amount: report[figure],
  }));
  for (const { amount, ...filter } of [...figures, ...report.categories]) {
    const entries = await shop.list('/profit/entries', { ...MARCH, ...filter });
    assert.equal(sumOf(entries, 'amount'), amount);
  }
});

test("a manager sees their own store's profit, and not another store's document in it", async () => {
  assert.equal((await north.get('/profit', MARCH)).profit, '561.28');
  const [latest] = await north.list('/profit/entries', {
    ...MARCH,
    figure: 'netSales',
  });
  assertFields(latest, {
    label: 'Sale return',
    amount: '-2128.72',
    cause: null,
  });
});

test('every running total agrees with its journal', () =>
  assertBooksWhole(server));
