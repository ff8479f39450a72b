import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from '../../../server/db/sql.js';
import { assertFields } from '../../support/assertions.js';
import { TODAY, daysAgo, openShopWithPast } from '../../support/insight.js';
import { listenAs } from '../../support/live.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const shop = await openShopWithPast(server);
const fridge = await shop.stock('Frost fridge', '3000', {
  category: 'Cooling',
  brand: 'Frost',
  qty: 2,
});
const kettle = await shop.stock('Kettle', '100', {
  category: 'Small',
  brand: 'Ember',
});

const filter = await shop.stock('Odour filter', '69', {
  isAccessory: true,
  fits: [{ productId: fridge.id }],
  qty: 9,
});

const PAST = {
  Hotel: [fridge, [130, 90, 50, 10]],
  Hostel: [kettle, [220, 180, 140, 100]],
  Closed: [kettle, [800, 760, 720, 680, 640]],
  Settled: [fridge, [730]],
  Newcomer: [kettle, [3]],
};
for (const [name, [product, days]] of Object.entries(PAST)) {
  const customer = await shop.addCustomer(name);
  for (const day of days) await shop.sellOn(daysAgo(day), customer, [product]);
}

const namesIn = async rules =>
  (await shop.list('/ai/customers', rules)).map(member => member.name);

test('each is judged by their own rhythm, and two quiet years do not lose a fridge buyer', async () => {
  const members = await shop.list('/ai/customers');
  assert.deepEqual(
    members.map(({ name, standing }) => [name, standing]),
    [
      ['Hotel', 'best'],
      ['Settled', 'regular'],
      ['Closed', 'quiet'],
      ['Hostel', 'slipping_away'],
      ['Newcomer', 'new'],
    ],
  );
});

test('the overview gives sizes, shares of sales and repeat rates by first year', async () => {
  const { everyone, standings, cohorts } = await shop.get(
    '/ai/customers/overview',
  );
  assertFields(everyone, {
    customers: 5,
    purchases: 15,
    spent: '16000.00',
    averageSpend: '3200.00',
    repeatPurchaseRate: 0.6,
    typicalGapDays: 40,
  });
  assert.deepEqual(
    standings.map(row => row.shareOfSales),
    [0.75, 0.1875, 0.00625, 0.025, 0.03125],
  );
  assert.deepEqual(cohorts, [
    { firstYear: 2024, customers: 1, repeatPurchaseRate: 1 },
    { firstYear: 2025, customers: 1, repeatPurchaseRate: 0 },
    { firstYear: 2026, customers: 2, repeatPurchaseRate: 1 },
    { firstYear: 2027, customers: 1, repeatPurchaseRate: 0 },
  ]);
});

test('rules pick customers by what they own, spent and last bought', async () => {
  assert.deepEqual(await namesIn({ category: 'Cooling' }), [
    'Hotel',
    'Settled',
  ]);
  assert.deepEqual(await namesIn({ brand: 'Ember', boughtWithinMonths: 4 }), [
    'Hostel',
    'Newcomer',
  ]);
  assert.deepEqual(await namesIn({ minSpend: '400', maxSpend: '500' }), [
    'Closed',
    'Hostel',
  ]);
  assert.deepEqual(await namesIn({ silentForMonths: 23 }), ['Settled']);
  assert.deepEqual(await namesIn({ firstYear: 2026, standing: 'best' }), [
    'Hotel',
  ]);

  const { nextCursor } = await shop.get('/ai/customers', { limit: 3 });
  assert.deepEqual(await namesIn({ cursor: nextCursor }), [
    'Hostel',
    'Newcomer',
  ]);
});

test('a saved segment is analysed against everyone', async () => {
  const { id } = await shop.post('/ai/segments', {
    name: 'Fridge owners',
    category: 'Cooling',
  });
  const insight = await shop.post('/ai/customer-insight', { segment: id });
  assertFields(insight, {
    name: 'Fridge owners',
    spent: '15000.00',
    repeatPurchaseRate: 0.5,
    preferredCategories: [
      { name: 'Cooling', spent: '15000.00', share: 1, everyoneShare: 0.9375 },
    ],
  });
  assertFields(insight.comparison.segment, {
    customers: 2,
    averageSpend: '7500.00',
  });
  assert.equal(insight.comparison.everyone.averageSpend, '3200.00');
  assertFields(insight.campaign.offer, {
    productId: filter.id,
    merits: 'Fits 5 of their appliances',
  });

  const slipping = await shop.post('/ai/customer-insight', {
    segment: 'slipping_away',
  });
  assert.deepEqual(
    slipping.suggestions.map(({ customer }) => customer.name),
    ['Hostel'],
  );
});

test('a segment of one store is hidden from the others, and a salesperson deletes only their own', async () => {
  const north = await shop.addStore();
  const seller = await shop.hire('sales');
  const hidden = await shop.post('/ai/segments', {
    name: 'North',
    storeId: north.storeId,
  });
  const shared = await shop.post('/ai/segments', { name: 'Anyone' });
  assert.deepEqual(await namesIn(hidden.rules), []);

  await assert.rejects(
    seller.post('/ai/customer-insight', { segment: hidden.id }),
    { status: 404 },
  );
  await assert.rejects(seller.delete(`/ai/segments/${shared.id}`), {
    status: 403,
  });
  await shop.delete(`/ai/segments/${shared.id}`);
  const left = await seller.list('/ai/segments');
  assert.deepEqual(
    left.filter(({ id }) => [hidden.id, shared.id].includes(id)),
    [],
  );
});

test('twenty customers with no repeats get facts and no prediction', async () => {
  const young = await openShopWithPast(server);
  const iron = await young.stock('Iron', '50');
  for (let day = 0; day < 200; day += 10)
    await young.sellOn(daysAgo(day), await young.addCustomer(), [iron]);

  const insight = await young.post('/ai/customer-insight', { segment: 'all' });
  assertFields(insight, {
    spent: '1000.00',
    repeatPurchaseRate: 0,
    prediction: null,
  });
  assertFields(insight.purchaseFrequency, {
    purchases: 20,
    typicalGapDays: null,
  });
});

test('an established shop is predicted, tested, and kept current between refits', async () => {
  const busy = await openShopWithPast(server);
  const basket = Array(9).fill(await busy.stock('Bulb', '10'));
  const customers = [];
  for (let index = 0; index < 30; index++) {
    customers.push(await busy.addCustomer());
    for (const day of index < 10 ? [600, 450, 300, 150] : [600])
      await busy.sellOn(daysAgo(day - index), customers[index], basket);
  }
  const overview = () => busy.get('/ai/customers/overview');
  const lastRefit = () =>
    server.db.row(
      sql`select made_at from customer_studies where company_id = ${busy.company.id}`,
    );

  const { accuracy } = await overview();
  assertFields(accuracy.test, {
    days: 183,
    customers: 30,
    actualBuyers: 10,
    likeliestRate: 1,
  });
  const loyal = (await busy.insightOn(customers[0])).prediction;
  const once = (await busy.insightOn(customers[29])).prediction;
  assert.ok(loyal.chanceOfBuying > 2 * once.chanceOfBuying);
  assert.ok(Math.abs(loyal.expectedSpend / loyal.expectedPurchases - 90) < 4);

  const refit = await lastRefit();
  const sale = await busy.sellOn(TODAY, await busy.addCustomer(), basket);
  assertFields((await overview()).everyone, {
    customers: 31,
    spent: '5490.00',
  });
  await busy.voidDocument(sale);
  assertFields((await overview()).everyone, {
    customers: 30,
    spent: '5400.00',
  });
  assert.deepEqual(await lastRefit(), refit);
});

test('a chain is answered from its last study while the next is made', async t => {
  const chain = await openShopWithPast(server);
  const iron = await chain.stock('Iron', '50');
  await chain.sellOn(TODAY, await chain.addCustomer(), [iron]);
  const count = async () =>
    (await chain.get('/ai/customers/overview')).everyone.customers;
  await count();
  await server.db.run(sql`
    insert into customer_profiles (study_id, party_id, events, standing, purchases, spent,
      first_purchase_on, last_purchase_on, categories, brands, reasons)
    select id, gen_random_uuid(), 0, 'new', 1, 50, made_on, made_on, '{}', '{}', '{}'
    from customer_studies, generate_series(1, 5000) where company_id = ${chain.company.id}`);

  server.clock.advance({ days: 1 });
  const socket = await listenAs(server, chain);
  t.after(socket.close);
  assert.equal(await count(), 5001);
  await socket.hear('insight');
  assert.equal(await count(), 1);
});
