import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { sumOf } from '@nameplate/common/money';
import { sql } from '../../../server/db/sql.js';
import {
  assertBooksWhole,
  assertFields,
  debtBetween,
} from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('a purchase brings units into stock and is owed to the supplier', async () => {
  const shop = await openShop(server);
  const tv = await shop.addProduct({ serialTracked: true });
  const purchase = await shop.buy([line(tv, ['A1', 'A2'])], { paid: '1500' });

  assert.match(purchase.number, /^PU-RV-\d{8}-0001$/);
  assertFields(purchase, {
    status: 'posted',
    total: '4000.00',
    due: '2500.00',
  });
  assertFields(await shop.stockOf(tv), {
    qty: 2,
    available: 2,
    avgCost: '2000.00',
    value: '4000.00',
  });
  assert.equal((await shop.trace('A2')).status, 'in_stock');
  assert.equal(await shop.balanceOf(await shop.supplier()), '2500.00');
  assert.equal(await shop.cash(), '-1500.00');
});

test('purchases move the average cost, at their net price', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct();
  await shop.buy([line(fridge, 3, { unitPrice: '100' })]);
  await shop.buy([line(fridge, 1, { unitPrice: '230', discount: '10' })], {
    discount: '20',
  });
  assertFields(await shop.stockOf(fridge), {
    avgCost: '125.00',
    value: '500.00',
  });
});

test('a sale hands the unit to its buyer and shows in its trace', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, [' ａ1 '])], { paid: '1000' });

  assertFields(sale.lines[0], {
    serials: ['A1'],
    cost: '2000.00',
    net: '2999.00',
  });
  const unit = await shop.trace('a1');
  assertFields(unit, {
    status: 'sold',
    customerName: 'Chen Yu',
    storeName: 'Riverside',
    warehouseId: null,
  });
  assert.deepEqual(
    unit.events.map(event => event.kind),
    ['purchase', 'sale'],
  );
  assert.equal(unit.events[1].documentNumber, sale.number);
  assert.equal(await shop.balanceOf(chen), '1999.00');
  assert.equal((await shop.get('/home')).salesToday, '2999.00');
});

test('a shortage is summed over lines, and reported before a wrong serial count', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await assert.rejects(shop.sell(chen, [line(tv, 2), line(tv, 1)]), {
    code: 'stock_shortage',
    line: 1,
    message: 'Not enough stock of Vista TV: 3 needed, 2 available.',
  });
  await assert.rejects(shop.sell(chen, [line(tv, 2, { serials: ['A1'] })]), {
    code: 'serial_count',
  });
  assert.equal((await shop.stockOf(tv)).qty, 2);
});

test('a serial must be known, listed once, of that product and in that warehouse', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const washer = await shop.addProduct({ name: 'Washer', serialTracked: true });
  await shop.buy([line(washer, ['W1'])]);
  await shop.buy([line(tv, ['B1'])], await shop.addWarehouse());

  await assert.rejects(
    shop.sell(chen, [line(tv, ['Z9'])]),
    /No unit has the serial Z9/,
  );
  await assert.rejects(
    shop.sell(chen, [line(tv, ['A1', 'a1'])]),
    /listed twice/,
  );
  await assert.rejects(
    shop.sell(chen, [line(tv, ['W1'])]),
    /belongs to Washer/,
  );
  await assert.rejects(
    shop.sell(chen, [line(tv, ['B1'])]),
    /in another warehouse/,
  );
  await assert.rejects(shop.sell(chen, [line(cable, ['A1'])]), /not tracked/);
});

test('a purchase of a sold serial is refused, naming the sale', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  await assert.rejects(shop.buy([line(tv, ['A1'])]), {
    message: `A1 (Vista TV) is already sold, on ${sale.number}.`,
  });
});

test('a serial that looks like a range or a number stays as it is', async () => {
  const shop = await openShop(server);
  const tv = await shop.addProduct({ serialTracked: true });
  await shop.buy([line(tv, ['2401-2405']), line(tv, ['007', '7'])]);
  const units = await shop.list('/serials');
  assert.deepEqual(
    units.map(unit => unit.serial),
    ['007', '2401-2405', '7'],
  );
});

test('three cables bought for 100.00 cost 100.00 when sold singly', async () => {
  const shop = await openShop(server);
  const cable = await shop.addProduct({ price: '50' });
  await shop.buy([line(cable, 3, { unitPrice: '40', discount: '20' })]);
  const sold = [];
  for (let count = 0; count < 3; count += 1) {
    sold.push(...(await shop.sell(null, [line(cable)], { paid: '50' })).lines);
  }
  assert.equal(sumOf(sold, 'cost'), '100.00');
  assertFields(await shop.stockOf(cable), { qty: 0, value: '0.00' });
});

test('a walk-in pays in full and takes no serials, and nobody overpays', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  await assert.rejects(shop.sell(null, [line(cable)], { paid: '24.99' }), {
    code: 'party_needed',
  });
  await assert.rejects(shop.sell(null, [line(tv, ['A1'])], { paid: '2999' }), {
    code: 'party_needed',
  });
  await assert.rejects(shop.sell(chen, [line(cable)], { paid: '25.01' }), {
    code: 'overpaid',
  });
  await assert.rejects(shop.sell(chen, [line(cable)], { discount: '25.01' }), {
    field: 'discount',
  });
});

test('a disabled product cannot be sold, and an inactive store posts nothing', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  await shop.patch(`/products/${cable.id}`, { status: 'disabled' });
  await assert.rejects(shop.sell(chen, [line(cable)]), {
    code: 'product_disabled',
  });
  await shop.patch(`/stores/${shop.storeId}`, { isActive: false });
  await assert.rejects(shop.sell(chen, [line(tv, ['A1'])]), {
    code: 'store_inactive',
  });
});

test("a store that sells from another's warehouse takes the sale and owes the cost", async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const northgate = await shop.addStore();
  await shop.sell(chen, [line(tv, ['A1'])], {
    storeId: northgate.storeId,
    paid: '2999',
  });

  assert.equal((await shop.trace('A1')).storeName, 'Northgate');
  assert.equal(await shop.cash(northgate), '2999.00');
  assert.equal(await debtBetween(server, northgate, shop), '2000.00');
  const local = await shop.hire('sales', northgate);
  await assert.rejects(
    local.postDocument('sale', [line(tv, ['A2'])], {
      warehouseId: shop.warehouseId,
    }),
    { status: 403 },
  );
});

test('a draft changes nothing until it is posted, and then cannot be edited', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const path = `/documents/${randomUUID()}`;
  const draft = qty =>
    shop.draft('sale', [line(cable, qty)], { partyId: chen.id });
  await shop.put(path, draft(50));
  assertFields(await shop.put(path, draft(2)), {
    status: 'draft',
    number: null,
    total: '50.00',
  });
  assert.equal((await shop.stockOf(cable)).qty, 10);

  assertFields(await shop.post(`${path}/post`), { status: 'posted', qty: 2 });
  await assert.rejects(shop.put(path, draft(3)), { code: 'not_a_draft' });
  await assert.rejects(shop.post(`${path}/post`, draft(3)), {
    code: 'not_a_draft',
  });
  await assert.rejects(shop.delete(path), { code: 'not_a_draft' });
  assert.equal((await shop.stockOf(cable)).qty, 8);
});

test('the counter passes 9999', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(cable)]);
  await server.db.run(
    sql`update document_counters set last = 9999 where store_id = ${shop.storeId}`,
  );
  assert.match((await shop.sell(chen, [line(cable)])).number, /-10000$/);
});

test("numbers and figures follow the company's day", async () => {
  server.clock.set('2027-02-28T23:30:00Z');
  const { shop, cable, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(cable)]);

  assert.equal(sale.number, 'SA-RV-20270301-0001');
  assert.deepEqual((await shop.get('/home')).week.at(-1), {
    date: '2027-03-01',
    sales: '25.00',
  });
  assert.equal(
    (await shop.list('/documents', { type: 'sale', from: '2027-03-01' }))
      .length,
    1,
  );
  assert.equal(
    (await shop.list('/documents', { type: 'sale', to: '2027-02-28' })).length,
    0,
  );
});
