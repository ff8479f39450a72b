import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { countAccepted, pay, reverse, tillOf } from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

/** Chen owes 100 on one sale and then 50 on another. */
async function withTwoDebts() {
  const { shop, cable, chen, purchase } = await openStockedShop(server);
  const older = await shop.sell(chen, [line(cable, 4)]);
  const newer = await shop.sell(chen, [line(cable, 2)]);
  const dues = async () => [
    (await shop.reread(older)).due,
    (await shop.reread(newer)).due,
  ];
  return { shop, cable, chen, purchase, older, newer, dues };
}

test('a receipt pays the oldest debt first, and may come over several accounts', async () => {
  const { shop, chen, older, newer, dues } = await withTwoDebts();
  const bank = await shop.post('/accounts', {
    storeId: shop.storeId,
    name: 'Bank',
  });
  const receipt = await pay(shop, chen, null, {
    parts: [
      { accountId: (await tillOf(shop)).id, amount: '20.01' },
      { accountId: bank.id, amount: '90' },
    ],
  });

  assert.match(receipt.number, /^RC-RV-\d{8}-0001$/);
  assertFields(receipt, { kind: 'receipt', amount: '110.01' });
  assert.deepEqual(
    receipt.setAgainst.map(({ cause, amount }) => [cause.number, amount]),
    [
      [older.number, '100.00'],
      [newer.number, '10.01'],
    ],
  );
  assert.deepEqual(await dues(), ['0.00', '39.99']);
  assert.equal(await shop.cash(), '20.01');
  assert.equal((await shop.get(`/accounts/${bank.id}`)).balance, '90.00');
});

test('a receipt set against a chosen document pays that one only', async () => {
  const { shop, chen, newer, dues } = await withTwoDebts();
  const chosen = { againstIds: [newer.id] };
  await assert.rejects(pay(shop, chen, '50.01', chosen), {
    message: 'Only ¥50.00 is due. Enter less, or keep the rest as credit.',
  });
  await pay(shop, chen, '50', chosen);
  assert.deepEqual(await dues(), ['100.00', '0.00']);
  await assert.rejects(pay(shop, chen, '1', chosen), {
    code: 'already_settled',
  });
});

test('a supplier is paid out of an account, and refunds into it', async () => {
  const { shop, cable, purchase } = await withTwoDebts();
  const supplier = await shop.supplier();
  assert.equal((await pay(shop, supplier, '4100')).kind, 'payment');
  await shop.follow(purchase, 'purchase_return', [line(cable, 3)]);

  await assert.rejects(
    pay(shop, supplier, '30.01', { kind: 'refund', isAdvance: true }),
    {
      message: 'Only ¥30.00 of credit is left to refund.',
    },
  );
  await pay(shop, supplier, '30', { kind: 'refund' });
  assert.equal(await shop.balanceOf(supplier), '0.00');
  assert.equal(await shop.cash(), '-4070.00');
});

test('a deposit can be refunded only once its order is closed', async () => {
  const { shop, cable, chen } = await withTwoDebts();
  const order = await shop.postDocument('sales_preorder', [line(cable, 4)], {
    partyId: chen.id,
    paid: '60',
  });
  await assert.rejects(pay(shop, chen, '60', { kind: 'refund' }), {
    code: 'overpaid',
  });
  await shop.post(`/documents/${order.id}/close`, {});
  await pay(shop, chen, '60', { kind: 'refund' });
  assert.equal(await shop.cash(), '0.00');
});

test('an advance is credit, and cannot be reversed while something has used it', async () => {
  const { shop, cable, chen, older, dues } = await withTwoDebts();
  const receipt = await pay(shop, chen, '160', {
    againstIds: [older.id],
    isAdvance: true,
  });
  assert.equal(receipt.advance, '60.00');
  const sale = await shop.sell(chen, [line(cable)], { useCredit: true });
  const offset = await pay(shop, chen, null, { kind: 'offset', parts: [] });
  assert.equal(offset.amount, '35.00');
  assert.deepEqual(await dues(), ['0.00', '15.00']);
  await assert.rejects(pay(shop, chen, null, { kind: 'offset', parts: [] }), {
    code: 'nothing_to_offset',
  });

  await reverse(shop, offset);
  await assert.rejects(reverse(shop, receipt), {
    code: 'reversal_blocked',
    message: new RegExp(sale.number),
  });
  await shop.voidDocument(sale);
  await reverse(shop, receipt);
  assert.deepEqual(await dues(), ['100.00', '50.00']);
  assert.equal(await shop.cash(), '0.00');
});

test('a receipt blocks the void of its sale until it is reversed, which happens once', async () => {
  const { shop, chen, older } = await withTwoDebts();
  const receipt = await pay(shop, chen, '40');
  await assert.rejects(shop.voidDocument(older), {
    code: 'void_blocked',
    message: new RegExp(receipt.number),
  });

  assert.equal(
    await countAccepted([1, 2, 3, 4].map(() => reverse(shop, receipt))),
    1,
  );
  assertFields(await shop.get(`/vouchers/${receipt.id}`), {
    reversedByName: 'Mei Lin',
    reversalReason: 'Wrong amount',
  });
  await shop.voidDocument(older);
  assert.equal(await shop.balanceOf(chen), '50.00');
  assert.equal(await shop.cash(), '0.00');
});

test('calls made at once cannot collect a debt twice, or collect a voided one', async () => {
  const { shop, chen, older, newer } = await withTwoDebts();
  const payOff = sale => pay(shop, chen, sale.total, { againstIds: [sale.id] });
  assert.equal(
    await countAccepted([older, older, older, older].map(payOff)),
    1,
  );
  assert.equal(
    await countAccepted([shop.voidDocument(newer), payOff(newer)]),
    1,
  );
  assert.equal(await shop.balanceOf(chen), '0.00');
});

test('a store collects only its own debts, into its own accounts, while it is active', async () => {
  const { shop, chen } = await withTwoDebts();
  const northgate = await shop.addStore();
  const { storeId } = northgate;
  await assert.rejects(pay(shop, chen, '10', { storeId }), {
    code: 'overpaid',
  });
  const parts = [
    { accountId: (await tillOf(shop, northgate)).id, amount: '10' },
  ];
  await assert.rejects(pay(shop, chen, null, { parts }), {
    status: 400,
    field: 'accountId',
  });

  await shop.patch(`/stores/${storeId}`, { isActive: false });
  await assert.rejects(pay(shop, chen, '10', { storeId, isAdvance: true }), {
    code: 'store_inactive',
  });
});
