import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import {
  assertBooksWhole,
  assertFields,
  debtBetween,
} from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('an order goes from deposit to reservation to delivery in parts, and uses its deposits once', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const terms = { partyId: chen.id, discount: '198', paid: '500' };
  const order = await shop.postDocument('sales_preorder', [line(tv, 2)], terms);
  assert.deepEqual(
    [await shop.balanceOf(chen), (await shop.get('/home')).salesToday],
    ['-500.00', '0.00'],
  );

  const outbound = await shop.follow(
    order,
    'pending_outbound',
    [line(tv, 2, { serials: ['A2'] })],
    { paid: '300' },
  );
  assertFields(outbound, { total: '5800.00', deposit: '800.00' });
  assertFields(await shop.stockOf(tv), { qty: 2, available: 0 });

  const first = await shop.follow(outbound, 'sale', [line(tv, ['A1'])], {
    paid: '2100',
  });
  assertFields(first, { total: '2900.00', creditUsed: '800.00', due: '0.00' });
  const rest = await shop.reread(outbound);
  assertFields(rest, { isOpen: true, leftQty: 1, deposit: '0.00' });
  assert.deepEqual(
    [rest.sources[0].id, rest.followers[0].id, rest.lines[0].leftSerials],
    [order.id, first.id, ['A2']],
  );

  await assert.rejects(shop.follow(outbound, 'sale', [line(tv, 2)]), {
    code: 'beyond_source',
  });
  assertFields(await shop.follow(outbound, 'sale', [line(tv, ['A2'])]), {
    creditUsed: '0.00',
    due: '2900.00',
  });
  assert.deepEqual(await shop.list('/documents', { status: 'open' }), []);
});

test('what is reserved for one customer is not available to another', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const dan = await shop.addCustomer('Dan Wu');
  await shop.buy([line(tv, ['A3'])]);
  await shop.postDocument(
    'pending_outbound',
    [line(tv, 2, { serials: ['A1'] })],
    { partyId: chen.id },
  );

  await assert.rejects(
    shop.sell(dan, [line(tv, ['A2', 'A3'])]),
    /2 needed, 1 available/,
  );
  await assert.rejects(
    shop.sell(dan, [line(tv, ['A1'])]),
    /A1 \(Vista TV\) is reserved/,
  );
  assertFields(await shop.sell(dan, [line(tv, ['A3'])]), { status: 'posted' });
});

test('delivering another unit frees the one that was reserved, and a void reserves it again', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const outbound = await shop.postDocument(
    'pending_outbound',
    [line(tv, ['A1'])],
    { partyId: chen.id },
  );
  const sale = await shop.follow(outbound, 'sale', [
    line(tv, ['A2']),
    line(cable),
  ]);
  assert.equal((await shop.trace('A1')).reservationId, null);

  await shop.voidDocument(sale);
  assert.equal((await shop.trace('A1')).reservationId, outbound.id);
  assert.equal((await shop.reread(outbound)).isOpen, true);
});

/** A1 is reserved at 3,000, and at 2,000 either `second` or any unit. */
async function reserveAtTwoPrices(second = 1) {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.buy([line(tv, ['A3'])]);
  const outbound = await shop.postDocument(
    'pending_outbound',
    [
      line(tv, ['A1'], { unitPrice: '3000' }),
      line(tv, second, { unitPrice: '2000' }),
    ],
    { partyId: chen.id },
  );
  async function deliver(...serials) {
    const { lines } = await shop.follow(
      outbound,
      'sale',
      serials.map(serial => line(tv, [serial])),
    );
    return lines.map(({ net }) => net);
  }
  return { shop, outbound, deliver };
}

test('a named unit keeps its own price, whatever is delivered before it', async () => {
  const together = await reserveAtTwoPrices();
  assert.deepEqual(await together.deliver('A2', 'A1'), ['2000.00', '3000.00']);

  const inParts = await reserveAtTwoPrices();
  assert.deepEqual(await inParts.deliver('A2'), ['2000.00']);
  assert.deepEqual(await inParts.deliver('A1'), ['3000.00']);
});

test('the unit that a delivery frees is the one whose line it used', async () => {
  const { shop, outbound, deliver } = await reserveAtTwoPrices(['A2']);
  assert.deepEqual(await deliver('A3'), ['3000.00']);
  assert.equal((await shop.trace('A1')).reservationId, null);
  assert.equal((await shop.trace('A2')).reservationId, outbound.id);
});

test('closing an order frees its goods, and leaves the deposit as credit', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const outbound = await shop.postDocument(
    'pending_outbound',
    [line(tv, ['A1'])],
    { partyId: chen.id, paid: '60' },
  );
  const sellOnCredit = () =>
    shop.sell(chen, [line(cable, 2)], { useCredit: true });
  assertFields(await sellOnCredit(), { creditUsed: '0.00' });

  assertFields(await shop.post(`/documents/${outbound.id}/close`), {
    isOpen: false,
    leftQty: 0,
  });
  await assert.rejects(shop.post(`/documents/${outbound.id}/close`), {
    code: 'not_open',
  });
  assertFields(await shop.stockOf(tv), { available: 2 });

  const sale = await sellOnCredit();
  assertFields(sale, { creditUsed: '50.00', due: '0.00' });
  assert.equal(
    (await shop.get(`/parties/${chen.id}`)).balances[0].credit,
    '10.00',
  );
  await assert.rejects(
    shop.voidDocument(outbound),
    new RegExp(`${sale.number} used its credit`),
  );
});

test("a following document keeps to its source's type, store, customer and status", async () => {
  const { shop, cable, chen, purchase } = await openStockedShop(server);
  const order = await shop.postDocument('sales_preorder', [line(cable)], {
    partyId: chen.id,
  });
  const deliver = fields => shop.follow(order, 'sale', [line(cable)], fields);

  await assert.rejects(deliver({ sourceDocumentId: purchase.id }), {
    field: 'sourceDocumentId',
  });
  await assert.rejects(deliver(await shop.addStore()), { code: 'other_store' });
  await assert.rejects(
    deliver({ partyId: (await shop.addCustomer('Dan')).id }),
    { code: 'other_party' },
  );
  await shop.voidDocument(order);
  await assert.rejects(deliver(), { code: 'source_not_posted' });
});

test("a transfer moves goods at the sender's average, which the receiver owes", async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  const northgate = await shop.addStore();
  const [sender, receiver] = [
    await shop.hire('manager'),
    await shop.hire('manager', northgate),
  ];
  const lines = [line(tv, ['A1']), line(cable, 4)];
  await assert.rejects(
    sender.postDocument('transfer', lines, { toWarehouseId: shop.warehouseId }),
    { field: 'toWarehouseId' },
  );
  const transfer = await sender.postDocument('transfer', lines, {
    toWarehouseId: northgate.warehouseId,
  });

  assertFields(await receiver.stockOf(cable), { qty: 4, value: '40.00' });
  assert.equal(await debtBetween(server, northgate, shop), '2040.00');
  assert.equal((await receiver.reread(transfer)).toStoreName, 'Northgate');
  await assert.rejects(receiver.voidDocument(transfer), { status: 403 });
});
