import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  assertBooksWhole,
  assertFields,
  debtBetween,
  stockDifferenceOf,
} from '../../support/assertions.js';
import { ALL_TIME } from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('a returned serial finds its latest sale, and only that buyer can return it', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const dan = await shop.addCustomer('Dan Wu');
  const returnBy = customer =>
    shop.postDocument('sale_return', [line(tv, ['A1'])], {
      partyId: customer.id,
    });

  await shop.sell(chen, [line(tv, ['A1'])]);
  await returnBy(chen);
  await assert.rejects(returnBy(chen), /already in stock/);
  const resale = await shop.sell(dan, [
    line(tv, ['A1'], { unitPrice: '2500' }),
  ]);
  await assert.rejects(returnBy(chen), {
    message: 'Sold to another customer',
    line: 1,
  });
  assertFields(await returnBy(dan), {
    sourceDocumentId: resale.id,
    total: '2500.00',
  });
});

test('a return is credited at the price charged, whatever it names', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct({ price: '3000' });
  const microwave = await shop.addProduct({ name: 'Microwave', price: '1000' });
  await shop.buy([line(fridge), line(microwave)]);
  const sale = await shop.sell(
    await shop.addCustomer(),
    [line(fridge), line(microwave)],
    { discount: '400' },
  );

  const credit = await shop.follow(sale, 'sale_return', [
    line(microwave, 1, { unitPrice: '5000' }),
  ]);
  assert.equal(credit.total, '900.00');
});

test('each serial is credited from its own line and its own sale', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.buy([line(tv, ['A3'])]);
  await shop.sell(chen, [
    line(tv, ['A1']),
    line(tv, ['A2'], { unitPrice: '1000' }),
  ]);
  await shop.sell(chen, [line(tv, ['A3'], { unitPrice: '2100' })]);

  const credit = await shop.postDocument('sale_return', [
    line(tv, ['A2', 'A3']),
  ]);
  assertFields(credit, { total: '3100.00', partyId: chen.id });
  assert.equal(credit.sources.length, 2);
  assert.equal(await shop.balanceOf(chen), '2999.00');
});

test('goods come back at the cost that they left with', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const backRoom = await shop.addWarehouse();
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  await shop.follow(sale, 'sale_return', [line(tv, ['A1'])], backRoom);

  assert.equal((await shop.stockOf(tv, backRoom)).value, '2000.00');
  assert.equal((await shop.get('/home')).salesToday, '0.00');
});

test('untracked goods name their sale, and come back in parts to the cent', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(cable, 3, { discount: '65' })]);
  await assert.rejects(
    shop.postDocument('sale_return', [line(cable)], { partyId: chen.id }),
    { code: 'source_needed' },
  );

  for (const total of ['3.33', '3.34', '3.33']) {
    assertFields(await shop.follow(sale, 'sale_return', [line(cable)]), {
      total,
    });
  }
  await assert.rejects(shop.follow(sale, 'sale_return', [line(cable)]), {
    code: 'beyond_source',
  });
  assert.equal(await shop.balanceOf(chen), '0.00');
});

test('another store takes a return only once headquarters allows it', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const northgate = await shop.addStore();
  const clerk = await shop.hire('sales', northgate);
  const stranger = await shop.addCustomer('Dan Wu');
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  const returnBy = customer =>
    clerk.postDocument('sale_return', [line(tv, ['A1'])], {
      partyId: customer.id,
      paid: '2999',
    });

  await assert.rejects(returnBy(chen), { message: 'Sold by another store' });
  await assert.rejects(returnBy(stranger), {
    message: 'Sold by another store',
  });
  await shop.patch('/company', { crossStoreReturns: true });
  assert.deepEqual((await returnBy(chen)).sources, []);

  assert.equal(
    (await shop.get('/home', { storeId: shop.storeId })).salesToday,
    '0.00',
  );
  assert.equal(await shop.cash(northgate), '-2999.00');
  assert.equal(await debtBetween(server, shop, northgate), '999.00');
});

test('no other store takes a return from a customer who is not shared', async () => {
  const { shop, tv } = await openStockedShop(server);
  const own = await shop.addCustomer('Dan Wu', { sharedAcrossStores: false });
  await shop.sell(own, [line(tv, ['A1'])]);
  await shop.patch('/company', { crossStoreReturns: true });
  const clerk = await shop.hire('sales', await shop.addStore());

  await assert.rejects(clerk.postDocument('sale_return', [line(tv, ['A1'])]), {
    message: 'Sold by another store',
  });
});

test("a refusal marks the line with the other buyer's unit", async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const lines = [line(tv, ['A1']), line(tv, ['A2'])];
  await shop.sell(chen, [lines[0]]);
  await shop.sell(await shop.addCustomer('Dan Wu'), [lines[1]]);

  await assert.rejects(
    shop.postDocument('sale_return', lines, { partyId: chen.id }),
    { code: 'other_party', line: 2 },
  );
});

test('faulty goods are held until they are restocked, scrapped or sent back', async () => {
  const { shop, tv, cable, chen, purchase } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1', 'A2']), line(cable, 2)]);
  await shop.follow(sale, 'sale_return', [
    line(tv, ['A1', 'A2'], { faulty: true }),
    line(cable, 2, { faulty: true }),
  ]);
  assertFields(await shop.stockOf(tv), { qty: 2, held: 2, available: 0 });
  await assert.rejects(shop.sell(chen, [line(tv, ['A1'])]), {
    code: 'stock_shortage',
  });

  const decide = (action, goods) =>
    shop.post('/stock/faulty', {
      action,
      warehouseId: shop.warehouseId,
      ...goods,
    });
  await decide('restock', line(tv, ['A1']));
  await assert.rejects(decide('scrap', line(tv, ['A1'])), { code: 'not_held' });
  await assert.rejects(shop.sell(chen, [line(tv, ['A2'])]), /held as faulty/);
  await decide('scrap', line(cable));
  await shop.follow(purchase, 'purchase_return', [
    line(tv, ['A2']),
    line(cable, 1, { faulty: true }),
  ]);

  assertFields(await shop.stockOf(tv), { qty: 1, available: 1 });
  assertFields(await shop.stockOf(cable), { qty: 8, available: 8 });
  assert.equal(await stockDifferenceOf(server, shop), '-10.00');
  const [loss] = await shop.list('/profit/entries', {
    ...ALL_TIME,
    figure: 'stockDifferences',
  });
  assertFields(loss, { label: 'Faulty goods scrapped', amount: '-10.00' });

  await shop.patch(`/stores/${shop.storeId}`, { isActive: false });
  await assert.rejects(decide('scrap', line(cable)), {
    code: 'store_inactive',
  });
});

test('goods go back to a supplier at the average, and the gap is a stock difference', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct();
  const dear = await shop.buy([line(fridge, 1, { unitPrice: '3000' })]);
  await shop.buy([line(fridge, 1, { unitPrice: '1000' })]);
  await shop.sell(await shop.addCustomer(), [line(fridge)]);
  await shop.follow(dear, 'purchase_return', [line(fridge)]);

  assertFields(await shop.stockOf(fridge), { qty: 0, value: '0.00' });
  assert.equal(await stockDifferenceOf(server, shop), '1000.00');
  assert.equal(await shop.balanceOf(await shop.supplier()), '1000.00');
});

test('a unit that went back to a supplier can be bought again, and keeps its history', async () => {
  const { shop, tv, purchase } = await openStockedShop(server);
  await shop.buy([line(tv, ['B1'])]);
  await assert.rejects(
    shop.follow(purchase, 'purchase_return', [line(tv, ['B1'])]),
    /B1 was not bought on/,
  );
  await shop.follow(purchase, 'purchase_return', [line(tv, ['A1'])]);
  assertFields(await shop.trace('A1'), {
    status: 'returned',
    warehouseId: null,
  });

  await shop.buy([line(tv, ['a1'])]);
  const { status, events } = await shop.trace('A1');
  assert.deepEqual([status, events.length], ['in_stock', 3]);
});

test('a corrected serial is returned under its new name', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  const correct = async serial =>
    shop.post(`/serials/${(await shop.trace('A1')).id}/correct`, { serial });

  await assert.rejects(correct('a2'), {
    code: 'already_exists',
    field: 'serial',
  });
  assert.equal(
    (await correct('AI-7')).events.at(-1).note,
    'From A1 to AI-7, by Mei Lin',
  );
  assert.deepEqual((await shop.reread(sale)).lines[0].serials, ['AI-7']);
  await assert.rejects(shop.trace('A1'), { status: 404 });
  assertFields(await shop.postDocument('sale_return', [line(tv, ['ai-7'])]), {
    total: '2999.00',
  });
});
