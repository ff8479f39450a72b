import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { pay, reverse } from '../../support/money.js';
import { textOf } from '../../support/pdf.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const goTo = date => server.clock.set(`${date}T04:00:00Z`);

/** Chen brought a debt of 500 from November, and buys a TV on 1 March for 2,999, paying 999. */
async function withOldDebt() {
  goTo('2027-03-01');
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const open = (party, amount, fields) =>
    shop.post(`/parties/${party.id}/opening-balance`, {
      storeId: shop.storeId,
      amount,
      ...fields,
    });
  await open(chen, '500', { date: '2026-11-30' });
  const sale = await shop.sell(chen, [line(tv, ['A1'])], { paid: '999' });
  return {
    shop,
    tv,
    cable,
    chen,
    sale,
    open,
    path: `/parties/${chen.id}/statement`,
  };
}

test('debts age from the day they arose, and credit is shown beside them', async () => {
  const { shop, cable, chen, open } = await withOldDebt();
  await open(await shop.addCustomer('Day 30'), '30', { date: '2027-01-30' });
  await open(await shop.addCustomer('Day 31'), '31', { date: '2027-01-29' });
  const even = await shop.addCustomer('Day 90');
  await open(even, '90', { date: '2026-12-01' });
  await shop.postDocument('sales_preorder', [line(cable, 4)], {
    partyId: even.id,
    paid: '90',
  });
  await reverse(shop, await pay(shop, chen, '600'));

  const type = 'customer';
  assert.deepEqual(await shop.get('/debts/ageing', { type }), {
    bands: ['2030.00', '31.00', '90.00', '500.00'],
    owed: '2651.00',
    credit: '90.00',
    balance: '2561.00',
  });
  const names = async query =>
    (await shop.list('/debts', { type, ...query })).map(debt => debt.name);
  const {
    items: [largest],
    nextCursor: cursor,
  } = await shop.get('/debts', { type, limit: 1 });
  assertFields(largest, {
    name: 'Chen Yu',
    owed: '2500.00',
    owedSince: '2026-11-30',
  });
  assert.deepEqual(await names({ cursor }), ['Day 90', 'Day 31', 'Day 30']);
  assert.deepEqual(await names({ band: 0 }), ['Chen Yu', 'Day 30']);
  assert.deepEqual(await names({ q: '0013' }), ['Chen Yu']);
  assert.deepEqual(await names({ type: 'supplier' }), ['Frost Trading']);
});

test('a statement runs from its opening balance through each movement to the closing one', async () => {
  const { shop, tv, chen, sale, path } = await withOldDebt();
  goTo('2027-03-10');
  await shop.follow(sale, 'sale_return', [line(tv, ['A1'])]);
  await pay(shop, chen, '200', { date: '2027-03-05', isAdvance: true });

  const statement = await shop.get(path, MARCH);
  assertFields(statement, {
    opening: '500.00',
    charged: '2999.00',
    credited: '4198.00',
    closing: await shop.balanceOf(chen),
  });
  assert.deepEqual(
    statement.movements.map(row => [
      row.date,
      row.label,
      row.amount,
      row.balance,
    ]),
    [
      ['2027-03-01', 'Sale', '2999.00', '3499.00'],
      ['2027-03-01', 'Payment', '-999.00', '2500.00'],
      ['2027-03-05', 'Payment', '-200.00', '2300.00'],
      ['2027-03-10', 'Goods returned', '-2999.00', '-699.00'],
    ],
  );
  const printed = await textOf(await shop.get(`${path}/pdf`, MARCH));
  for (const words of [
    'Chen Yu',
    sale.number,
    'Opening balance ¥500.00',
    'Closing credit ¥699.00',
  ])
    assert.ok(printed.includes(words), words);

  const elsewhere = await shop.hire('manager', await shop.addStore());
  assertFields(await elsewhere.get(path, MARCH), {
    opening: '0.00',
    movements: [],
  });
  await assert.rejects(shop.get(path, { from: MARCH.to, to: MARCH.from }), {
    status: 400,
  });
});

test('an agreed statement takes no backdated entry, and tells of a later one on its own day', async () => {
  const { shop, chen, path } = await withOldDebt();
  const agree = date => shop.post(`${path}/agree`, { date });
  const agreed = async () => (await shop.get(path, MARCH)).agreements[0];
  goTo('2027-03-10');
  await assert.rejects(agree('2027-03-11'), { status: 400, field: 'date' });

  await agree('2027-03-05');
  await assert.rejects(pay(shop, chen, '100', { date: '2027-03-05' }), {
    code: 'statement_agreed',
  });
  await pay(shop, chen, '100', { date: '2027-03-06' });
  assertFields(await agreed(), {
    date: '2027-03-05',
    balance: '2500.00',
    agreedByName: 'Mei Lin',
    hasChanged: false,
  });

  await agree('2027-03-10');
  await pay(shop, chen, '100');
  assertFields(await agreed(), { balance: '2400.00', hasChanged: true });
});
