import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('a return clears debt before anything is refunded', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])], { paid: '1000' });
  const refunding = paid =>
    shop.follow(sale, 'sale_return', [line(tv, ['A1'])], { paid });

  await assert.rejects(refunding('1000.01'), { code: 'overpaid' });
  await refunding('1000');
  assert.deepEqual(
    [
      await shop.balanceOf(chen),
      await shop.cash(),
      (await shop.reread(sale)).due,
    ],
    ['0.00', '0.00', '0.00'],
  );
});

test("what is left of a return clears the customer's other debts to that store, oldest first", async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const { storeId } = await shop.addStore();
  const unpaid = [
    await shop.sell(chen, [line(cable)], { storeId }),
    await shop.sell(chen, [line(cable)]),
    await shop.sell(chen, [line(cable, 2)]),
  ];
  const dues = () =>
    Promise.all(unpaid.map(async sale => (await shop.reread(sale)).due));
  const sale = await shop.sell(chen, [line(cable, 4)], { paid: '100' });
  const returnTwo = paid =>
    shop.follow(sale, 'sale_return', [line(cable, 2)], { paid });

  await assert.rejects(returnTwo('0.01'), /At most ¥0.00 can be refunded/);
  const first = await returnTwo('0');
  assert.deepEqual(await dues(), ['25.00', '0.00', '25.00']);
  assertFields(await returnTwo('25'), { creditUsed: '25.00', due: '0.00' });

  await assert.rejects(
    shop.voidDocument(unpaid[1]),
    new RegExp(`the credit of ${first.number} paid towards it`),
  );
  await shop.voidDocument(first);
  assert.deepEqual(await dues(), ['25.00', '25.00', '25.00']);
});

test('in an exchange only the difference changes hands, either way', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  async function exchange(old, replacement, unitPrice, money) {
    const credit = await shop.postDocument('sale_return', [line(tv, [old])]);
    return shop.follow(
      credit,
      'sale',
      [line(tv, [replacement], { unitPrice })],
      money,
    );
  }

  assertFields(await exchange('A1', 'A2', '3200', { paid: '201' }), {
    due: '0.00',
  });
  assertFields(await exchange('A2', 'A1', '3000', { refund: '200' }), {
    due: '0.00',
  });
  assert.deepEqual(
    [await shop.cash(), await shop.balanceOf(chen)],
    ['3000.00', '0.00'],
  );
  await assert.rejects(exchange('A1', 'A2', '2900', { refund: '100.01' }), {
    field: 'refund',
  });
});

test('an exchange leaves older debts as they are', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const older = await shop.sell(chen, [line(cable)]);
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  const takeBack = paid =>
    shop.postDocument('sale_return', [line(tv, ['A1'])], {
      isExchange: true,
      paid,
    });

  await assert.rejects(takeBack('2999'), { field: 'isExchange' });
  const sale = await shop.follow(await takeBack('0'), 'sale', [
    line(tv, ['A2']),
  ]);
  assert.deepEqual(
    [sale.due, (await shop.reread(older)).due],
    ['0.00', '25.00'],
  );
});

test('a saved return of goods sold at two prices posts at the total that it showed', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [
    line(cable, 2, { unitPrice: '20' }),
    line(cable, 2, { unitPrice: '30' }),
  ]);
  const draft = await shop.put(
    `/documents/${randomUUID()}`,
    shop.draft('sale_return', [line(cable, 3)], { sourceDocumentId: sale.id }),
  );
  const posted = await shop.post(`/documents/${draft.id}/post`);
  assert.deepEqual([draft.total, posted.total], ['80.00', '80.00']);
});
