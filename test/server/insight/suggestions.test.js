import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { TODAY, daysAgo, openShopWithPast } from '../../support/insight.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';

const server = await startTestServer();
const LAUNDRY = { category: 'Laundry', brand: 'Tidal', serialTracked: true };

async function openWithChen() {
  const shop = await openShopWithPast(server);
  const chen = await shop.addCustomer();
  const kindsFor = async (customer = chen) =>
    (await shop.suggestionsFor(customer)).map(({ kind }) => kind);
  return { shop, chen, kindsFor };
}

test('a worn washer is replaced by an available washer in the same price range', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const old = await shop.stock('Old washer', '3000', LAUNDRY);
  const sale = await shop.sellOn('2017-01-14', chen, [old], { paid: '2800' });
  const inStock = { ...LAUNDRY, qty: 1 };
  await shop.stock('Tidal dryer', '3000', inStock);
  await shop.stock('Luxury washer', '4501', inStock);
  await shop.stock('Basic washer', '1799', inStock);
  const disabled = await shop.stock('Disabled washer', '3000', inStock);
  await shop.patch(`/products/${disabled.id}`, { status: 'disabled' });
  const reserved = await shop.stock('Reserved washer', '3000', inStock);
  await shop.postDocument('pending_outbound', [line(reserved)], {
    partyId: (await shop.addCustomer('Wu')).id,
  });
  assert.deepEqual(await kindsFor(), []);

  await shop.stock('Alpen washer', '3000', { ...inStock, brand: 'Alpen' });
  const washer = await shop.stock('Tidal 10 kg washer', '3299', {
    ...LAUNDRY,
    qty: 4,
  });
  const [suggestion] = await shop.suggestionsFor(chen);
  assertFields(suggestion, {
    kind: 'replacement',
    summary: 'Washer bought 10 years ago.',
    expectedValue: '659.80',
    message:
      'Hello Chen Yu, it’s Mei Lin at Bright Home Riverside. Your washer is now about 10 years old, so you may be thinking of a new one. The Tidal 10 kg washer is ¥3,299. Shall I hold one for you?',
  });
  assertFields(suggestion.offer, { productId: washer.id, available: 4 });
  assert.deepEqual(
    suggestion.evidence.map(({ label }) => label),
    [sale.number, ...sale.lines[0].serials],
  );
  assert.equal(suggestion.customer.overdueDebt, '200.00');
});

test('nobody is offered a second fridge: bought here, at another store, in a bundle or on order', async () => {
  const { shop, kindsFor } = await openWithChen();
  const north = await shop.addStore();
  const seller = await shop.hire('sales');
  const fridge = await shop.stock('海尔冰箱', '3000', { qty: 1 });
  const kitchen = await shop.stock('Kitchen set', '5000', {
    components: [line(fridge)],
  });
  const waysToBuy = [
    customer => shop.sellOn(TODAY, customer, [kitchen]),
    customer => shop.sellOn(TODAY, customer, [fridge]),
    customer => shop.sellOn(TODAY, customer, [fridge], { place: north }),
    ({ id }) =>
      shop.postDocument('sales_preorder', [line(fridge)], { partyId: id }),
  ];
  for (const buy of waysToBuy) {
    const customer = await shop.addCustomer();
    await shop.sellOn('2014-01-07', customer, [fridge]);
    assert.equal((await seller.list('/ai/calls')).length, 1);
    await buy(customer);
    assert.deepEqual(await seller.list('/ai/calls'), []);
    assert.deepEqual(await kindsFor(customer), []);
  }
});

test('an ageing unit is upgraded only with a subsidy, and service lives can be edited', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const washer = await shop.stock('Washer', '3000', { ...LAUNDRY, qty: 1 });
  await shop.sellOn('2020-01-07', chen, [washer]);
  assert.deepEqual(await kindsFor(), []);
  await shop.patch(`/products/${washer.id}`, { subsidyEligible: true });
  assert.deepEqual(await kindsFor(), ['upgrade']);

  const callsWith = async years => {
    await shop.put('/ai/service-lives', {
      items: [{ category: 'Laundry', years }],
    });
    return (await shop.list('/ai/calls')).map(({ kind }) => kind);
  };
  assert.deepEqual(await callsWith(7), ['replacement']);
  assert.deepEqual(await callsWith(12), []);
  assert.deepEqual(await callsWith(0), []);
  assert.deepEqual(await callsWith(null), ['upgrade']);
  const seller = await shop.hire('sales');
  await assert.rejects(seller.put('/ai/service-lives', { items: [] }), {
    status: 403,
  });
});

test('a warranty is mentioned in its last 30 days only', async () => {
  const { shop } = await openWithChen();
  const tv = await shop.stock('TV with soundbar', '2000', {
    warrantyMonths: 24,
  });
  for (const date of ['2025-01-06', '2025-01-07', '2025-02-06', '2025-02-07'])
    await shop.sellOn(date, await shop.addCustomer(), [tv]);
  const calls = await shop.list('/ai/calls');
  assert.deepEqual(calls.map(call => call.summary).sort(), [
    'TV warranty ends on 6 Feb.',
    'TV warranty ends on 7 Jan.',
  ]);
});

test('an ending warranty offers only what goes with the unit and is still missing', async () => {
  const { shop, chen } = await openWithChen();
  const tv = await shop.stock('Vista TV', '2000', { warrantyMonths: 12 });
  const fridge = await shop.stock('Fridge', '2000', { qty: 1 });
  const forTv = { isAccessory: true, qty: 1, fits: [{ productId: tv.id }] };
  const mount = await shop.stock('Wall mount', '100', forTv);
  await shop.stock('Oak cabinet', '1001', forTv);
  await shop.sellOn(TODAY, await shop.addCustomer('Wu'), [fridge]);
  await shop.sellOn('2026-01-21', chen, [tv, mount]);
  assertFields((await shop.suggestionsFor(chen))[0], {
    kind: 'warranty',
    offer: null,
  });

  await shop.stock('HDMI cable, 2 m', '39', forTv);
  const [{ message }] = await shop.suggestionsFor(chen);
  assert.match(
    message,
    /ends on 21 January.* The HDMI cable \(2 m\) is ¥39\.$/,
  );
});

test('an accessory that fits is offered until one is bought or the unit is no longer new', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const tv = await shop.stock('Vista TV', '2000');
  const mount = await shop.stock('Wall mount', '150', {
    isAccessory: true,
    qty: 3,
    fits: [{ productId: tv.id }],
  });
  const earlier = await shop.addCustomer('Wu');
  await shop.sellOn(daysAgo(91), earlier, [tv]);
  await shop.sellOn(daysAgo(10), chen, [tv], { paid: '0' });

  const [{ kind, offer, customer }] = await shop.suggestionsFor(chen);
  assert.deepEqual(
    [kind, offer.productId, customer.overdueDebt],
    ['accessory', mount.id, '0.00'],
  );
  assert.deepEqual(await kindsFor(earlier), []);
  await shop.sellOn(TODAY, chen, [mount]);
  assert.deepEqual(await kindsFor(), []);
});

test("a refill is due after the customer's own interval, and a wall mount never is", async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const filter = await shop.stock('Filter', '299', {
    isAccessory: true,
    qty: 5,
  });
  const mount = await shop.stock('Wall mount', '999', {
    isAccessory: true,
    qty: 5,
  });
  await shop.sellOn(daysAgo(360), chen, [filter, mount]);
  assert.deepEqual(await kindsFor(), []);

  await shop.sellOn(daysAgo(180), chen, [filter, mount]);
  assertFields((await shop.suggestionsFor(chen))[0], {
    kind: 'refill',
    reason:
      'Filter last bought 6 months ago. They buy it about every 6 months.',
  });
  await shop.sellOn(TODAY, chen, [filter]);
  assert.deepEqual(await kindsFor(), []);
});

test('what goes together is learned from at least three other buyers', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const hob = await shop.stock('Ember hob', '1300', { category: 'Kitchen' });
  const hood = await shop.stock('Ember hood', '1900', {
    category: 'Kitchen',
    qty: 1,
  });
  await shop.sellOn(daysAgo(5), chen, [hob]);
  for (let others = 0; others < 3; others++) {
    assert.deepEqual(await kindsFor(), []);
    const other = await shop.addCustomer();
    await shop.sellOn(daysAgo(50), other, [hob]);
    await shop.sellOn(daysAgo(20), other, [hood]);
  }
  const calls = await shop.list('/ai/calls');
  assert.deepEqual(
    calls.map(call => [call.customer.id, call.summary, call.offer.productId]),
    [[chen.id, 'Bought a hob. 3 of 4 such buyers added a hood.', hood.id]],
  );
  assert.equal(calls[0].offer.merits, 'A step up in price');

  const thrifty = await shop.addCustomer('Wu');
  await shop.sellOn(TODAY, thrifty, [await shop.stock('Small hob', '1000')]);
  assert.deepEqual(await kindsFor(thrifty), []);
});

test('the buyer of a washer-dryer is offered no dryer', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const laundry = { category: 'Laundry', qty: 1 };
  const washer = await shop.stock('Washer', '3000', laundry);
  const dryer = await shop.stock('Dryer', '3000', laundry);
  const both = await shop.stock('Washer-dryer', '3000', laundry);
  for (let others = 0; others < 3; others++)
    await shop.sellOn(TODAY, await shop.addCustomer(), [washer, dryer]);
  const wu = await shop.addCustomer('Wu');
  await shop.sellOn(TODAY, wu, [washer]);
  await shop.sellOn(TODAY, chen, [both]);
  assert.deepEqual([await kindsFor(wu), await kindsFor()], [['together'], []]);
});

test('an insight shows the newest appliance of each kind, with its wear and warranty', async () => {
  const { shop, chen } = await openWithChen();
  const washer = await shop.stock('Washer', '3000', { warrantyMonths: 36 });
  const kettle = await shop.stock('Kettle', '99', { warrantyMonths: 12 });
  await shop.sellOn('2012-01-07', chen, [washer]);
  await shop.sellOn('2023-01-07', chen, [washer]);
  await shop.sellOn('2026-06-01', chen, [kettle]);
  assert.deepEqual((await shop.insightOn(chen)).appliances, [
    {
      productId: washer.id,
      name: 'Washer',
      boughtOn: '2023-01-07',
      wear: 0.4,
      warrantyUntil: null,
    },
    {
      productId: kettle.id,
      name: 'Kettle',
      boughtOn: '2026-06-01',
      wear: null,
      warrantyUntil: '2027-06-01',
    },
  ]);
});

test('a regular who misses two rounds is slipping away', async () => {
  const { shop, chen, kindsFor } = await openWithChen();
  const tv = await shop.stock('Vista TV', '2000', { qty: 1 });
  for (const day of [231, 189, 147, 105])
    await shop.sellOn(daysAgo(day), chen, [tv]);
  assert.deepEqual(await shop.on(daysAgo(21), kindsFor), []);

  const [suggestion] = await shop.suggestionsFor(chen);
  assertFields(suggestion, {
    kind: 'slipping_away',
    summary: 'Bought about every 6 weeks; nothing for 15 weeks.',
  });
  assert.equal(suggestion.offer.productId, tv.id);
});
