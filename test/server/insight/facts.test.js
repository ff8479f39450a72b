import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { TODAY, daysAgo, openShopWithPast } from '../../support/insight.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';

const server = await startTestServer();

const NOTHING = {
  spent: '0.00',
  purchaseFrequency: {
    purchases: 0,
    firstPurchaseOn: null,
    lastPurchaseOn: null,
    typicalGapDays: null,
  },
  repeatPurchaseRate: null,
  preferredCategories: [],
  preferredBrands: [],
  priceRange: null,
  prediction: null,
  suggestions: [],
};

async function assertNothingBought(shop, customer) {
  assertFields(await shop.insightOn(customer), NOTHING);
  assertFields(
    await shop.post('/ai/customer-insight', { segment: 'all' }),
    NOTHING,
  );
  const overview = await shop.get('/ai/customers/overview');
  assertFields(overview.everyone, { customers: 0, repeatPurchaseRate: null });
  assert.deepEqual(
    overview.standings.map(row => row.shareOfSales),
    [0, 0, 0, 0, 0],
  );
  assert.deepEqual(await shop.list('/ai/calls'), []);
}

test('with no sales there are no figures', async () => {
  const shop = await openShopWithPast(server);
  await assertNothingBought(shop, await shop.addCustomer());
});

test('returned, voided and walk-in sales are no purchases', async () => {
  const shop = await openShopWithPast(server);
  const chen = await shop.addCustomer();
  const fridge = await shop.stock('Frost fridge', '2999');
  const returned = await shop.sellOn(TODAY, chen, [fridge]);
  assert.equal((await shop.insightOn(chen)).spent, '2999.00');

  await shop.follow(returned, 'sale_return', [line(fridge)]);
  await shop.voidDocument(await shop.sellOn(daysAgo(9), chen, [fridge]));
  await shop.sellOn(TODAY, null, [fridge]);
  await assertNothingBought(shop, chen);
});

test('one sale gives the facts, and says that nothing can be predicted', async () => {
  const shop = await openShopWithPast(server);
  const chen = await shop.addCustomer();
  const labels = { category: 'Kitchen', brand: 'Frost' };
  await shop.sellOn(TODAY, chen, [await shop.stock('Fridge', '2999', labels)]);

  const insight = await shop.insightOn(chen);
  assertFields(insight, {
    purchaseFrequency: {
      purchases: 1,
      firstPurchaseOn: TODAY,
      lastPurchaseOn: TODAY,
      typicalGapDays: null,
    },
    repeatPurchaseRate: 0,
    preferredCategories: [{ name: 'Kitchen', spent: '2999.00', share: 1 }],
    preferredBrands: [{ name: 'Frost', spent: '2999.00', share: 1 }],
    priceRange: { low: '2999.00', typical: '2999.00', high: '2999.00' },
    prediction: null,
  });
  assert.equal(insight.customer.standing, 'new');
  assert.match(insight.accuracy.summary, /too little history/);
});

test('a purchase is one customer-day, net of returns, and an order in parts counts once', async () => {
  const shop = await openShopWithPast(server);
  const chen = await shop.addCustomer();
  const fridge = await shop.stock('Fridge', '3000', { category: 'Kitchen' });
  const microwave = await shop.stock('Microwave', '1000', {
    category: 'Kitchen',
  });
  const tv = await shop.stock('TV', '2000', { category: 'TV', qty: 2 });
  const cable = await shop.stock('Cable', '300', {
    category: 'TV',
    isAccessory: true,
  });

  const first = await shop.sellOn(daysAgo(100), chen, [fridge, microwave], {
    discount: '400',
    paid: '3600',
  });
  await shop.sellOn(daysAgo(100), chen, [cable]);
  await shop.sellOn(daysAgo(70), chen, [microwave]);
  const order = await shop.postDocument('sales_preorder', [line(tv, 2)], {
    partyId: chen.id,
  });
  for (const date of [daysAgo(20), daysAgo(5)])
    await shop.on(date, () => shop.follow(order, 'sale', [line(tv)]));
  await shop.follow(first, 'sale_return', [line(microwave)]);

  // Kitchen: 2,700 + 1,000. TV: 300 + 2 × 2,000. Gaps: 30 and 50 days.
  assertFields(await shop.insightOn(chen), {
    spent: '8000.00',
    purchaseFrequency: {
      purchases: 3,
      firstPurchaseOn: daysAgo(100),
      lastPurchaseOn: daysAgo(20),
      typicalGapDays: 40,
    },
    repeatPurchaseRate: 2 / 3,
    preferredCategories: [
      { name: 'TV', spent: '4300.00', share: 0.5375 },
      { name: 'Kitchen', spent: '3700.00', share: 0.4625 },
    ],
    priceRange: { low: '1000.00', typical: '2000.00', high: '2700.00' },
  });
});

test('an insight is saved, and reopens as it was', async () => {
  const shop = await openShopWithPast(server);
  const chen = await shop.addCustomer();
  const tv = await shop.stock('TV', '2000', { category: 'TV' });
  await shop.sellOn(TODAY, chen, [tv]);
  const { id, createdAt, ...content } = await shop.insightOn(chen);
  await shop.sellOn(TODAY, chen, [tv]);

  assertFields(await shop.get(`/ai/reports/${id}`), {
    kind: 'insight',
    prompt: 'Chen Yu',
    output: '1 purchase for ¥2,000.00. Top category: TV (100%).',
    createdAt,
    content,
  });
  assert.equal((await shop.insightOn(chen)).spent, '4000.00');
});

test("insight covers only the caller's stores and customers", async () => {
  const shop = await openShopWithPast(server);
  const north = await shop.addStore();
  const seller = await shop.hire('sales');
  const tv = await shop.stock('TV', '2000', { cost: '1873.41', qty: 1 });
  const chen = await shop.addCustomer();
  const wu = await shop.addCustomer('Wu Fan');
  await shop.sellOn('2019-01-07', chen, [tv]);
  await shop.sellOn('2018-01-07', chen, [tv], { place: north });
  await shop.sellOn('2019-01-07', wu, [tv], { place: north });
  await shop.patch(`/parties/${wu.id}`, {
    sharedAcrossStores: false,
    storeId: north.storeId,
  });
  const ask = (person, body) => person.post('/ai/customer-insight', body);

  assert.equal((await shop.insightOn(chen)).spent, '4000.00');
  const answers = [
    await ask(seller, { customerId: chen.id }),
    await ask(seller, { segment: 'all' }),
  ];
  assert.deepEqual(
    answers.map(answer => answer.spent),
    ['2000.00', '2000.00'],
  );
  await ask(shop, { segment: { storeId: shop.storeId } });
  const saved = await seller.list('/ai/reports');
  assert.deepEqual(
    saved.map(report => report.prompt),
    ['At Riverside', 'All customers', 'Chen Yu'],
  );
  answers.push(
    await seller.get('/ai/calls'),
    await seller.get('/ai/customers'),
  );
  assert.doesNotMatch(JSON.stringify(answers), /1873|Wu Fan|SA-NG/);

  const stranger = await openShopWithPast(server);
  const refusals = [
    [seller, { customerId: wu.id }, 404],
    [seller, { segment: { storeId: north.storeId } }, 403],
    [stranger, { customerId: chen.id }, 404],
    [shop, { customerId: (await shop.supplier()).id }, 404],
    [shop, {}, 400],
    [shop, { customerId: chen.id, segment: 'all' }, 400],
    [shop, { segment: 'richest' }, 400],
    [shop, { segment: { colour: 'red' } }, 400],
    [shop, { segment: { minSpend: '9', maxSpend: '1' } }, 400],
    [shop, { segment: { minSpend: 'x', maxSpend: '1' } }, 400],
  ];
  for (const [person, body, status] of refusals)
    await assert.rejects(ask(person, body), { status });
});
