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

test('a loan stays ours and open until it comes back or is sold', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const loan = await shop.postDocument('loan_out', [line(tv, ['A1', 'A2'])], {
    partyId: chen.id,
  });
  assertFields(await shop.stockOf(tv), { qty: 0, loaned: 2 });
  assertFields(await shop.trace('A1'), {
    status: 'loaned',
    customerName: 'Chen Yu',
  });
  assert.equal(await shop.balanceOf(chen), '0.00');

  server.clock.advance({ days: 15 });
  assert.equal((await shop.get('/home')).overdueLoans, 1);
  assert.equal(
    (await shop.list('/documents', { status: 'overdue' }))[0].id,
    loan.id,
  );

  await shop.postDocument('loan_return', [line(tv, ['A1'])]);
  await assert.rejects(shop.follow(loan, 'sale', [line(tv, ['A1'])]), {
    code: 'serial_unavailable',
  });
  const sale = await shop.follow(loan, 'sale', [line(tv, ['A2'])]);
  assertFields(sale.lines[0], { net: '2999.00', cost: '2000.00' });
  assertFields(await shop.stockOf(tv), { qty: 1, value: '2000.00', loaned: 0 });
  assert.equal((await shop.get('/home')).overdueLoans, 0);
});

test('a loan can come back to another warehouse, and that can be voided', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const backRoom = await shop.addWarehouse();
  const loan = await shop.postDocument('loan_out', [line(cable, 3)], {
    partyId: chen.id,
  });

  const back = await shop.follow(
    loan,
    'loan_return',
    [line(cable, 2)],
    backRoom,
  );
  assertFields(await shop.stockOf(cable), { qty: 7, loaned: 1 });
  assertFields(await shop.stockOf(cable, backRoom), { qty: 2, value: '20.00' });

  await shop.voidDocument(back);
  assertFields(await shop.stockOf(cable), { qty: 7, loaned: 3 });
});

test("a store owes nothing for its own lent goods, whoever's warehouse the sale names", async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const northgate = await shop.addStore();
  await shop.buy([line(cable)], northgate);
  const loan = await shop.postDocument('loan_out', [line(tv, ['A1'])], {
    partyId: chen.id,
  });

  await shop.follow(loan, 'sale', [line(tv, ['A1']), line(cable)], {
    warehouseId: northgate.warehouseId,
  });
  assert.equal(await debtBetween(server, shop, northgate), '10.00');
});
