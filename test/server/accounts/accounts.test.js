import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { accountRoutes } from '../../../server/accounts/routes.js';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import {
  ALL_TIME,
  countAccepted,
  ledgerOf,
  reverse,
  spend,
  tillOf,
} from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

test('an account is added and renamed, under a name that is free in its store', async () => {
  const shop = await openShop(server);
  const { id } = await shop.post('/accounts', {
    storeId: shop.storeId,
    name: 'Bank',
  });
  await assert.rejects(shop.patch(`/accounts/${id}`, { name: 'Cash' }), {
    status: 409,
    field: 'name',
  });
  await shop.patch(`/accounts/${id}`, { name: 'Card terminal' });
  assertFields(await shop.get(`/accounts/${id}`), {
    name: 'Card terminal',
    balance: '0.00',
  });
});

test('an account has one opening balance at a time, which is not profit', async () => {
  const shop = await openShop(server);
  const { id } = await tillOf(shop);
  const open = fields =>
    shop.post(`/accounts/${id}/opening-balance`, { amount: '500', ...fields });
  assert.equal(await countAccepted([open(), open(), open()]), 1);
  assert.equal(await shop.cash(), '500.00');

  const [opening] = await shop.list('/vouchers');
  await reverse(shop, opening);
  assert.match((await open({ isNegative: true })).number, /^OP-.*-0002$/);
  assert.equal(await shop.cash(), '-500.00');
  assert.equal((await shop.get('/profit', ALL_TIME)).profit, '0.00');
});

test('a ledger names what wrote each entry, and its balance runs on across pages', async () => {
  const { shop, cable } = await openStockedShop(server);
  const sale = await shop.sell(null, [line(cable, 4)], { paid: '100' });
  await reverse(shop, await spend(shop, 'Rent', '30'));
  await spend(shop, 'Recycling', '0.05', { kind: 'income' });

  const path = `/accounts/${sale.accountId}/ledger`;
  const first = await shop.get(path, { limit: 2 });
  const entries = [
    ...first.items,
    ...(await shop.list(path, { cursor: first.nextCursor })),
  ];
  assert.deepEqual(
    entries.map(entry => [
      entry.label,
      entry.isReversal,
      entry.amount,
      entry.balance,
    ]),
    [
      ['Income', false, '0.05', '100.05'],
      ['Expense', true, '30.00', '100.00'],
      ['Expense', false, '-30.00', '70.00'],
      ['Sale', false, '100.00', '100.00'],
    ],
  );
  assertFields(entries[3].cause, {
    type: 'document',
    id: sale.id,
    number: sale.number,
  });
});

test('a category keeps its first spelling, and entries are found by it or by their note', async () => {
  const shop = await openShop(server);
  await spend(shop, 'Van fuel', '10', { note: '送货车' });
  await spend(shop, 'VAN FUEL', '5');
  await spend(shop, 'rent', '7');
  await assert.rejects(spend(shop, 'Rent', '7', { date: '2199-01-01' }), {
    status: 400,
    field: 'date',
  });

  const offered = await shop.list('/cash-entries/categories', {
    kind: 'expense',
  });
  assert.deepEqual(offered.slice(0, 3), ['Van fuel', 'Rent', 'Wages']);
  assert.equal((await shop.list('/vouchers', { q: 'fuel' })).length, 2);
  assert.equal((await shop.list('/vouchers', { q: '货车' })).length, 1);
  assert.equal((await shop.list('/vouchers', { kind: 'income' })).length, 0);
});

test('a transfer to another store pays off what is owed to it, and shows none of its money', async () => {
  const { shop, cable } = await openStockedShop(server);
  const northgate = await shop.addStore();
  const manager = await shop.hire('manager', northgate);
  await shop.postDocument('transfer', [line(cable, 5)], {
    toWarehouseId: northgate.warehouseId,
  });
  const [riverside, own] = await manager.list('/accounts/destinations');
  assert.equal(riverside.balance, undefined);
  const send = (from, to, amount) =>
    manager.post('/accounts/transfers', {
      fromAccountId: from.id,
      toAccountId: to.id,
      amount,
    });
  const debt = async () => (await manager.list('/store-debts'))[0];

  await assert.rejects(send(riverside, own, '1'), { status: 404 });
  await assert.rejects(send(own, own, '1'), { status: 400 });
  await send(own, riverside, '20');
  assertFields(await debt(), { debtorName: 'Northgate', amount: '30.00' });
  const tooMuch = await send(own, riverside, '45');
  assertFields(await debt(), { debtorName: 'Riverside', amount: '15.00' });

  await assert.rejects(reverse(await shop.hire('manager'), tooMuch), {
    status: 403,
  });
  await reverse(manager, tooMuch);
  assert.equal((await ledgerOf(shop))[0].balance, '20.00');
});

test("a salesperson sees accounts' names and nothing else", async () => {
  const shop = await openShop(server);
  const seller = await shop.hire('sales');
  const till = await tillOf(seller);
  assertFields(till, { name: 'Cash', balance: undefined });

  for (const { route } of accountRoutes.slice(1)) {
    const [method, path] = route.replace(':id', till.id).split(' ');
    assert.equal((await seller.request(method, path)).status, 403, route);
  }
});

test("another store's or company's money is not found", async () => {
  const shop = await openShop(server);
  const rent = await spend(shop, 'Rent', '30');
  const [{ accountId }] = rent.parts;

  for (const outsider of [
    await shop.hire('manager', await shop.addStore()),
    await openShop(server),
  ]) {
    for (const call of [
      () => outsider.get(`/accounts/${accountId}/ledger`),
      () => outsider.patch(`/accounts/${accountId}`, { name: 'Mine' }),
      () => outsider.get(`/vouchers/${rent.id}`),
      () => reverse(outsider, rent),
      () => spend(outsider, 'Rent', '1', { accountId }),
    ])
      await assert.rejects(call, { status: 404 });
    assert.deepEqual(await outsider.list('/vouchers'), []);
    assert.equal((await outsider.get('/profit', ALL_TIME)).expenses, '0.00');
  }
});
