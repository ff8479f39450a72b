import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths } from '@nameplate/common/dates';
import { assertFields } from '../../support/assertions.js';
import { daysAgo, openShopWithPast } from '../../support/insight.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { figuresOf, openShopWithTwoMonths } from './twoMonths.js';

const server = await startTestServer();
const forecastFor = async (person, subject = {}) =>
  (await person.post('/ai/forecast', subject)).content;

test('a shop that has sold nothing is told so', async () => {
  const shop = await openShopWithPast(server);
  const { id, output, content } = await shop.post('/ai/forecast', {});
  assert.match(output, /^Nothing has been sold/);
  assertFields(content, {
    method: 'none',
    accuracy: null,
    past: [],
    season: [],
  });
  assert.deepEqual((await shop.get(`/ai/reports/${id}`)).content, content);
  assert.equal((await shop.get('/ai/allowance')).used, 1);
});

test('three weeks of trade are carried on, whatever was sold years before', async () => {
  const shop = await openShopWithPast(server);
  const kettle = await shop.stock('Kettle', '100', { qty: 6 });
  await shop.sellOn('2019-05-05', null, [kettle]);
  for (let days = 20; days >= 0; days -= 1)
    await shop.sellOn(daysAgo(days), null, [kettle]);

  const forecast = await forecastFor(shop);
  assertFields(forecast, {
    method: 'early',
    past: [{ month: '2026-12-01', actual: '1400.00' }],
    soFar: '700.00',
  });
  assertFields(forecast.coming[0], {
    month: '2027-01-01',
    expected: '3100.00',
    low: '1900.00',
    high: '4300.00',
  });
  // 24 days of January and 6 of a short February, with √30.6 to spare, less the 6 there are.
  assertFields(forecast.restock.items[0], { expected: '30.6', qty: 30 });
  const inUnits = await forecastFor(shop, { productId: kettle.id });
  assert.equal(inUnits.coming[0].expected, '31');
});

test('a category shows its season, and is not restocked out of it', async () => {
  const shop = await openShopWithPast(server);
  const fan = await shop.stock('Fan', '100', { qty: 2, category: 'Cooling' });
  for (let month = 0; month < 25; month += 1) {
    const date = addMonths('2025-01-01', month);
    await shop.sellOn(date, null, Array(month % 12 === 6 ? 13 : 1).fill(fan));
  }
  const { output, content } = await shop.post('/ai/forecast', {
    category: 'Cooling',
  });
  assert.match(output, /July is usually the busiest month/);
  assert.equal(content.season[6].percent, 550);
  assert.match(content.basis, /last 12 months, it was out by \d+%/);
  assert.equal(content.restock.count, 0);
});

test('the restock list allows for what is reserved and what is still promised', async () => {
  const shop = await openShopWithPast(server);
  const { id: partyId } = await shop.addCustomer();
  const oven = await shop.stock('Oven', '2000', { qty: 3 });
  await shop.stock('Hob', '9000', { qty: 1, lowStockLevel: 2 });
  await shop.stock('Old hob', '500', { lowStockLevel: 2, status: 'disabled' });
  const order = await shop.postDocument('sales_preorder', [line(oven, 7)], {
    partyId,
  });
  await shop.follow(order, 'pending_outbound', [line(oven, 2)]);

  const { count, items } = (await forecastFor(shop)).restock;
  assert.equal(count, 2);
  assertFields(items[0], { name: 'Oven', available: 1, promised: 5, qty: 4 });
  assertFields(items[1], { name: 'Hob', available: 1, promised: 0, qty: 1 });
});

test('slow stock leaves out newcomers, and its value is kept from salespeople', async () => {
  const shop = await openShopWithPast(server);
  const sam = await shop.hire('sales');
  await shop.on(daysAgo(90), () =>
    shop.stock('Juicer', '2999', { qty: 2, cost: '1873.41' }),
  );
  await shop.stock('Toaster', '200', { qty: 9 });

  const { id, content } = await shop.post('/ai/forecast', {});
  assert.equal(content.slowStock.count, 1);
  assertFields(content.slowStock.items[0], {
    name: 'Juicer',
    soldInYear: 0,
    value: '3746.82',
  });
  await assert.rejects(sam.get(`/ai/reports/${id}`), { status: 404 });
  const own = await sam.post('/ai/forecast', {});
  assert.equal(own.content.slowStock.count, 1);
  assert.doesNotMatch(JSON.stringify(own), /873\.41|746\.82/);
});

test('a forecast keeps to its stores, its subject and its company', async () => {
  const { shop, sam, northgate, fridge } = await openShopWithTwoMonths(server);
  const subject = { category: 'Refrigerator' };
  const own = await forecastFor(sam, subject);
  assert.equal(own.past.at(-1).actual, '6000.00');
  assert.deepEqual(figuresOf(own.bestSellers), [['Frost 470', '9000.00']]);
  assert.equal(
    (await forecastFor(shop, subject)).past.at(-1).actual,
    '9000.00',
  );
  await assert.rejects(
    sam.post(`/ai/forecast?storeId=${northgate.storeId}`, {}),
    { status: 403 },
  );

  const other = await openShopWithPast(server);
  for (const theirs of [subject, { productId: fridge.id }])
    await assert.rejects(forecastFor(other, theirs), { status: 404 });
  assert.equal((await other.get('/ai/allowance')).used, 0);
});
