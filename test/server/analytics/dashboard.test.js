import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodBefore } from '../../../server/ai/analytics/sales/periods.js';
import { assertFields } from '../../support/assertions.js';
import { TODAY } from '../../support/insight.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { DECEMBER, figuresOf, openShopWithTwoMonths } from './twoMonths.js';

const server = await startTestServer();
const { shop, northgate, sam, chen, fridge, tv } =
  await openShopWithTwoMonths(server);
const dashboardOf = (person, query) =>
  person.get('/ai/dashboard', { ...DECEMBER, ...query });

test('a month is set against the one before, in all and in parts', async () => {
  const dashboard = await dashboardOf(shop);
  assertFields(dashboard, {
    before: { from: '2026-11-01', to: '2026-11-30' },
    sales: { now: '10000.00', before: '5000.00' },
    units: { now: '4', before: '3' },
    orders: { now: '3', before: '1' },
    averageSale: { now: '3333.33', before: '5000.00' },
    profit: { now: '3779.77', before: '1926.59' },
    stockValue: '3673.41',
  });
  const expected = {
    bestSellers: { 'Frost 470': '9000.00', 'Vista 65': '1000.00' },
    categories: { Refrigerator: '9000.00', TV: '1000.00' },
    stores: { Riverside: '7000.00', Northgate: '3000.00' },
    salespeople: { 'Sam Zhou': '6000.00', 'Mei Lin': '4000.00' },
    channels: { Shop: '6000.00', Trade: '3000.00', Online: '1000.00' },
  };
  for (const [list, figures] of Object.entries(expected))
    assert.deepEqual(figuresOf(dashboard[list]), Object.entries(figures));
  assert.deepEqual(
    [5, 9, 30].map(index => dashboard.running[index]),
    [
      { date: '2026-12-06', now: '8000.00', before: '0.00' },
      { date: '2026-12-10', now: '7000.00', before: '5000.00' },
      { date: '2026-12-31', now: '10000.00', before: '5000.00' },
    ],
  );
});

test('profit is that of the accounts, and goods on loan keep their value', async () => {
  const [{ id: accountId }] = await shop.list('/accounts');
  await shop.on('2026-12-30', () =>
    shop.post('/cash-entries', {
      kind: 'expense',
      category: 'Rent',
      accountId,
      amount: '779.77',
    }),
  );
  await shop.postDocument('loan_out', [line(tv)], { partyId: chen.id });
  const { profit, stockValue } = await dashboardOf(shop);
  assert.equal(profit.now, '3000.00');
  assert.equal(profit.now, (await shop.get('/profit', DECEMBER)).profit);
  assert.equal(stockValue, '3673.41');
});

test('what is returned or voided the same day comes to nothing', async () => {
  const sale = await shop.sell(chen, [line(fridge)]);
  await shop.follow(sale, 'sale_return', [line(fridge)]);
  await shop.voidDocument(await shop.sell(chen, [line(tv)]));
  assertFields(await dashboardOf(shop, { from: TODAY, to: TODAY }), {
    sales: { now: '0.00', before: '0.00' },
    units: { now: '0', before: '0' },
    orders: { now: '1', before: '0' },
    bestSellers: [],
  });
  const { content } = await shop.post('/ai/reports', { prompt: 'sales today' });
  assert.equal(content.total.sales.now, '0.00');
});

test('a salesperson sees their own store, without profit or stock value', async () => {
  const dashboard = await dashboardOf(sam);
  assert.deepEqual(figuresOf(dashboard.stores), [['Riverside', '7000.00']]);
  assertFields(dashboard, { profit: undefined, stockValue: undefined });
  const { storeId } = northgate;
  await assert.rejects(dashboardOf(sam, { storeId }), { status: 403 });
  assert.equal((await dashboardOf(shop, { storeId })).sales.now, '3000.00');
});

test('an empty company has a dashboard for any dates, and it is free', async () => {
  const empty = await openShop(server);
  assertFields(
    await dashboardOf(empty, { from: '1970-01-01', to: '2199-12-31' }),
    {
      sales: { now: '0.00', before: '0.00' },
      averageSale: { now: null, before: null },
      stores: [],
    },
  );
  assert.equal((await empty.get('/ai/allowance')).used, 0);
});

test('the period before is like for like', () => {
  const expected = {
    '2027-03-01 2027-03-01': '2027-02-28 2027-02-28',
    '2027-03-09 2027-03-15': '2027-03-02 2027-03-08',
    '2027-03-01 2027-03-15': '2027-02-01 2027-02-15',
    '2027-03-01 2027-03-30': '2027-02-01 2027-02-28',
    '2027-02-01 2027-02-28': '2027-01-01 2027-01-31',
    '2027-01-01 2027-03-15': '2026-01-01 2026-03-15',
  };
  for (const [period, before] of Object.entries(expected)) {
    const [from, to] = period.split(' ');
    assert.equal(Object.values(periodBefore({ from, to })).join(' '), before);
  }
});
