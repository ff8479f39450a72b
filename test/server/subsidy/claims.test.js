import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { CLAIM_STEPS } from '@nameplate/common/subsidy';
import { sql } from '../../../server/db/sql.js';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import {
  advance,
  countAccepted,
  ledgerOf,
  pay,
  reverse,
  undo,
} from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { openShop } from '../../support/shop.js';
import { sellFridge } from './fridgeSale.js';

const logged = [];
const server = await startTestServer({
  logger: { level: 'trace', stream: { write: text => logged.push(text) } },
});
afterEach(() => assertBooksWhole(server));

const SUBSIDISED = { subsidyAmount: '600', paid: '3400' };

test('the scheme owes the subsidy, and settling writes a receipt of exactly that', async () => {
  const { shop, claim, position } = await sellFridge(server, SUBSIDISED);
  assertFields(await position(), {
    customer: '0.00',
    scheme: '600.00',
    cash: '3400.00',
  });

  const settled = await advance(shop, claim, 'submit', 'approve', 'settle');
  assertFields(settled, {
    status: 'settled',
    subsidyAmount: '600.00',
    accountName: 'Cash',
    settledAt: settled.steps[2].createdAt,
  });
  assertFields((await ledgerOf(shop))[0], {
    kind: 'receipt',
    amount: '600.00',
    label: 'Subsidy',
  });
  assertFields(await position(), {
    customer: '0.00',
    scheme: '0.00',
    cash: '4000.00',
  });
});

test('a claim on a sale that was paid in full leaves the subsidy to refund', async () => {
  const { shop, chen, sale, claimFor, position } = await sellFridge(server, {
    withOthers: true,
    paid: '6100',
  });
  await assert.rejects(claimFor('6000.01'), {
    code: 'subsidy_too_large',
    field: 'subsidyAmount',
  });
  assert.equal(
    await countAccepted(
      ['1000', '1000', '1000'].map(amount => claimFor(amount)),
    ),
    1,
  );

  const [{ id }] = await shop.list('/subsidy-orders');
  const claim = await shop.get(`/subsidy-orders/${id}`);
  assert.equal(claim.customerDue, '-1000.00');
  assert.deepEqual(
    claim.lines.map(share => share.amount),
    ['666.67', '333.33'],
  );
  const refund = await pay(shop, chen, '1000', { kind: 'refund' });
  assertFields(await position(), {
    customer: '0.00',
    scheme: '1000.00',
    cash: '5100.00',
  });

  await assert.rejects(shop.voidDocument(sale), { message: /subsidy claim/ });
  await advance(shop, claim, 'withdraw');
  await assert.rejects(shop.voidDocument(sale), {
    message: new RegExp(refund.number),
  });
  await reverse(shop, refund);
  await shop.voidDocument(sale);
  assertFields(await position(), {
    customer: '0.00',
    scheme: '0.00',
    cash: '0.00',
  });
  await assert.rejects(claimFor('1'), { code: 'not_a_sale' });
  await assert.rejects(undo(shop, claim), { code: 'undo_blocked' });
});

test('each stage allows only its own steps', async () => {
  const { shop, claim } = await sellFridge(server, SUBSIDISED);
  async function assertOnly(...allowed) {
    for (const action of Object.keys(CLAIM_STEPS)) {
      const taken = advance(shop, claim, action);
      if (allowed.includes(action)) await undo(shop, await taken);
      else await assert.rejects(taken, { code: 'wrong_stage' });
    }
  }

  await assertOnly('submit', 'withdraw');
  await advance(shop, claim, 'submit');
  await assertOnly('approve', 'reject', 'withdraw');
  await advance(shop, claim, 'reject');
  await assertOnly('submit', 'bill', 'write-off', 'withdraw');
  await advance(shop, claim, 'submit', 'approve');
  await assertOnly('settle', 'reject', 'withdraw');
  await advance(shop, claim, 'settle');
  await assertOnly();
  await assert.rejects(
    shop.patch(`/subsidy-orders/${claim.id}`, { buyerName: 'Li' }),
    { code: 'wrong_stage' },
  );
});

test('only headquarters settles, and a settlement is made and undone once however many ask', async () => {
  const { shop, claim } = await sellFridge(server, SUBSIDISED);
  const [manager, seller] = [
    await shop.hire('manager'),
    await shop.hire('sales'),
  ];
  await advance(seller, claim, 'submit', 'approve');
  await assert.rejects(advance(manager, claim, 'settle'), { status: 403 });
  await assert.rejects(advance(seller, claim, 'withdraw'), { status: 403 });

  assert.equal(
    await countAccepted([1, 2, 3, 4].map(() => advance(shop, claim, 'settle'))),
    1,
  );
  assert.equal(await shop.cash(), '4000.00');

  await assert.rejects(undo(manager, claim), { status: 403 });
  const path = `/subsidy-orders/${claim.id}`;
  const stepId = (await shop.get(path)).steps.at(-1).id;
  assert.equal(
    await countAccepted(
      [1, 2, 3, 4].map(() => shop.post(`${path}/undo`, { stepId })),
    ),
    1,
  );
  assertFields(await shop.get(path), { status: 'approved', settledAt: null });
  assert.equal(await shop.cash(), '3400.00');
});

test('a rejected claim is billed to the customer or written off', async () => {
  const { shop, claim, claimFor, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  const listed = async status =>
    (await shop.list('/subsidy-orders', { status })).map(item => item.stage);
  await advance(shop, claim, 'submit', 'reject');
  assert.deepEqual(await listed('rejected'), ['rejected']);

  await advance(shop, claim, 'write-off');
  assertFields(await position(), {
    customer: '0.00',
    scheme: '0.00',
    expenses: '-600.00',
  });
  await undo(shop, claim);
  await advance(shop, claim, 'bill');
  assertFields(await position(), {
    customer: '600.00',
    scheme: '0.00',
    expenses: '0.00',
  });
  assert.deepEqual(
    [await listed('rejected'), await listed('closed')],
    [[], ['billed']],
  );

  await claimFor('500');
  await assert.rejects(undo(shop, claim), {
    message: 'This sale already has a subsidy claim.',
  });
  assertFields(await position(), { customer: '100.00', scheme: '500.00' });
});

test('an ID number is stored encrypted, and sent only when asked for by someone of its store', async () => {
  const idNumber = '11010519491231002X';
  const { shop, sale, claimFor } = await sellFridge(server, {});
  const claim = await claimFor('600', { idNumber, buyerName: '陈宇' });
  const path = `/subsidy-orders/${claim.id}`;
  const changed = await shop.patch(path, { applicationRef: 'GB-77' });
  assertFields(changed, { buyerName: '陈宇', idNumberEnding: '002X' });
  assert.deepEqual(await shop.get(`${path}/id-number`), { idNumber });

  const found = await Promise.all(
    ['gb-7', 'chen', sale.number, idNumber].map(q =>
      shop.list('/subsidy-orders', { q }),
    ),
  );
  assert.deepEqual(
    found.map(items => items.length),
    [1, 1, 1, 0],
  );
  const stored = await server.db.row(
    sql`select c::text, encode(sealed_id_number, 'escape') from subsidy_orders c where id = ${claim.id}`,
  );
  assert.ok(logged.length > 0);
  assert.doesNotMatch(
    JSON.stringify([claim, changed, found, stored, logged]),
    /19491231/,
  );

  for (const outsider of [
    await shop.hire('manager', await shop.addStore()),
    await openShop(server),
  ]) {
    await assert.rejects(outsider.get(`${path}/id-number`), { status: 404 });
    await assert.rejects(advance(outsider, claim, 'submit'), { status: 404 });
    assert.deepEqual(await outsider.list('/subsidy-orders'), []);
  }
  assert.equal((await shop.patch(path, { idNumber: '' })).idNumberEnding, null);
});
