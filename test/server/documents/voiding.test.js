import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  assertBooksWhole,
  assertFields,
  stockDifferenceOf,
} from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

async function shopWithMistakenPurchase() {
  const shop = await openShop(server);
  const kettle = await shop.addProduct({ cost: '100' });
  await shop.buy([line(kettle, 10)]);
  const mistake = await shop.buy([line(kettle, 1, { unitPrice: '10000' })]);
  const sale = await shop.sell(await shop.addCustomer(), [line(kettle)]);
  return { shop, kettle, mistake, sale };
}

test('a sale is voided once, however often it is asked', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(cable, 2)], { paid: '50' });
  const sale = await shop.sell(chen, [line(cable, 2)], { paid: '20' });
  const results = await Promise.allSettled([
    shop.voidDocument(sale),
    shop.voidDocument(sale),
  ]);

  assert.deepEqual(
    results.map(result => result.value?.status ?? result.reason.code).sort(),
    ['already_voided', 'voided'],
  );
  assertFields(await shop.stockOf(cable), { qty: 8, value: '80.00' });
  assert.deepEqual(
    [await shop.cash(), await shop.balanceOf(chen)],
    ['50.00', '0.00'],
  );
});

test('a void needs a manager and a reason, and is dated today', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(cable)]);
  await assert.rejects((await shop.hire('sales')).voidDocument(sale), {
    status: 403,
  });
  await assert.rejects(
    shop.post(`/documents/${sale.id}/void`, { reason: ' ' }),
    { field: 'reason' },
  );

  server.clock.advance({ days: 1 });
  await shop.voidDocument(sale);
  const { week } = await shop.get('/home');
  assert.deepEqual(
    week.slice(-2).map(day => day.sales),
    ['25.00', '-25.00'],
  );
});

test('a voided transfer puts the unit back, and the trace shows both', async () => {
  const { shop, tv } = await openStockedShop(server);
  const { warehouseId: toWarehouseId } = await shop.addWarehouse();
  await shop.voidDocument(
    await shop.postDocument('transfer', [line(tv, ['A1'])], { toWarehouseId }),
  );

  const unit = await shop.trace('A1');
  assertFields(unit, { status: 'in_stock', warehouseId: shop.warehouseId });
  assert.deepEqual(
    unit.events.map(event => event.kind),
    ['purchase', 'transfer', 'void'],
  );
});

test('voiding a purchase leaves the stock at the value it would have had', async () => {
  const { shop, kettle, mistake } = await shopWithMistakenPurchase();
  await shop.voidDocument(mistake);
  assertFields(await shop.stockOf(kettle), { qty: 9, value: '900.00' });
  assert.equal(await stockDifferenceOf(server, shop), '900.00');
});

test('so it does when goods sold at the wrong average have come back', async () => {
  const { shop, kettle, mistake, sale } = await shopWithMistakenPurchase();
  await shop.follow(sale, 'sale_return', [line(kettle)]);
  await shop.voidDocument(mistake);
  assertFields(await shop.stockOf(kettle), { qty: 10, value: '1000.00' });
  assert.equal(await stockDifferenceOf(server, shop), '0.00');
});

test('so it does when a count has found more at the wrong average', async () => {
  const { shop, kettle, mistake } = await shopWithMistakenPurchase();
  await shop.postDocument('stocktake', [line(kettle, 12)]);
  await shop.voidDocument(mistake);
  assertFields(await shop.stockOf(kettle), { qty: 11, value: '1100.00' });
});

test('so it does for two mistakes, voided in either order', async () => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const { shop, kettle, mistake } = await shopWithMistakenPurchase();
    const mistakes = [
      mistake,
      await shop.buy([line(kettle, 2, { unitPrice: '5000' })]),
    ];
    await shop.sell(null, [line(kettle)], { paid: '2999' });
    for (const index of order) await shop.voidDocument(mistakes[index]);
    assertFields(await shop.stockOf(kettle), { qty: 8, value: '800.00' });
  }
});

test('a void names what stands in its way, and works once that is undone', async () => {
  const { shop, tv, chen, purchase } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  const credit = await shop.follow(sale, 'sale_return', [line(tv, ['A1'])]);

  await assert.rejects(
    shop.voidDocument(sale),
    new RegExp(`${credit.number} follows it`),
  );
  await assert.rejects(
    shop.voidDocument(purchase),
    new RegExp(`A1 .* has moved since, on ${credit.number}`),
  );
  for (const document of [credit, sale, purchase])
    await shop.voidDocument(document);
  assertFields(await shop.stockOf(tv), { qty: 0, value: '0.00' });

  const washer = await shop.addProduct({ name: 'Washer', serialTracked: true });
  await shop.buy([line(washer, ['A1'])]);
  assertFields(await shop.trace('A1'), {
    productName: 'Washer',
    status: 'in_stock',
  });
});

test('a purchase whose goods are sold or reserved cannot be voided', async () => {
  const { shop, cable, chen, purchase } = await openStockedShop(server);
  await shop.postDocument('pending_outbound', [line(cable)], {
    partyId: chen.id,
  });
  await assert.rejects(
    shop.voidDocument(purchase),
    /HDMI cable is no longer available/,
  );
  assert.equal((await shop.trace('A1')).status, 'in_stock');
});
