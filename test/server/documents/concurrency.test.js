import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { sql } from '../../../server/db/sql.js';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

/** Answers what was posted. Anything else must have been refused by a rule. */
async function atOnce(count, post) {
  const results = await Promise.allSettled(
    Array.from({ length: count }, (_, index) => post(index)),
  );
  assert.deepEqual(
    results.filter(({ reason }) => reason && reason.status !== 409),
    [],
  );
  return results.flatMap(({ value }) => value ?? []);
}

test('twenty sales at once are numbered 1 to 20', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  await shop.buy([line(cable, 10)]);
  const sales = await atOnce(24, () => shop.sell(chen, [line(cable)]));
  const numbers = sales
    .map(sale => Number(sale.number.slice(-4)))
    .sort((a, b) => a - b);
  assert.deepEqual(
    numbers,
    Array.from({ length: 20 }, (_, index) => index + 1),
  );
});

test('of eight sales or eight purchases of one serial, one succeeds', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const places = [shop.place, await shop.addStore()];
  assert.equal(
    (await atOnce(8, () => shop.sell(chen, [line(tv, ['A1'])]))).length,
    1,
  );
  assert.equal(
    (await atOnce(8, index => shop.buy([line(tv, ['N1'])], places[index % 2])))
      .length,
    1,
  );
});

test('opposite transfers, and sales with lines in opposite orders, neither deadlock nor oversell', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const plug = await shop.addProduct({ name: 'Plug' });
  const places = [shop.place, await shop.addStore()];
  await shop.buy([line(plug, 10)]);
  await shop.buy([line(cable, 10), line(plug, 10)], places[1]);
  const lines = index =>
    index % 2 ? [line(cable), line(plug)] : [line(plug), line(cable)];

  const transfers = await atOnce(20, index =>
    shop.postDocument('transfer', lines(index), {
      ...places[index % 2],
      toWarehouseId: places[1 - (index % 2)].warehouseId,
    }),
  );
  const sales = await atOnce(16, index => shop.sell(chen, lines(index)));

  assert.deepEqual(
    [transfers.length, sales.length, (await shop.stockOf(plug)).qty],
    [20, 10, 0],
  );
  const stats = await server.db.row(
    sql`select deadlocks from pg_stat_database where datname = current_database()`,
  );
  assert.equal(stats.deadlocks, 0);
});

test('a posting whose answer was lost is posted and paid once', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const path = `/documents/${randomUUID()}/post`;
  const draft = shop.draft('sale', [line(tv, ['A1'])], {
    partyId: chen.id,
    paid: '2999',
  });
  const answers = await atOnce(4, () => shop.post(path, draft));
  answers.push(
    await shop.post(path, { ...draft, queuedAt: server.clock().toISOString() }),
    await shop.post(path),
  );

  assert.deepEqual(answers, Array(6).fill(answers[0]));
  assert.equal(await shop.cash(), '2999.00');
});

test('any write with an Idempotency-Key answers its repeats as it did the first', async () => {
  const { shop, purchase } = await openStockedShop(server);
  const add = name =>
    shop.post('/products', { name, price: '1' }, { 'Idempotency-Key': 'one' });
  const products = await atOnce(4, () => add('Kettle'));
  assert.deepEqual(products, Array(4).fill(products[0]));
  assert.equal((await shop.list('/products', { q: 'kettle' })).length, 1);
  await assert.rejects(add('Toaster'), { code: 'key_reused' });

  const voiding = () =>
    shop.post(
      `/documents/${purchase.id}/void`,
      { reason: 'Wrong' },
      { 'Idempotency-Key': 'two' },
    );
  await voiding();
  assertFields(await voiding(), { status: 'voided' });
});

test('the database itself refuses negative stock, a changed journal and a foreign record', async () => {
  const { shop, cable, purchase } = await openStockedShop(server);
  const other = await openStockedShop(server);
  const { run } = server.db;

  await assert.rejects(
    run(sql`update stock_levels set qty = -1 where product_id = ${cable.id}`),
    { code: '23514' },
  );
  await assert.rejects(
    run(sql`delete from stock_movements where company_id = ${shop.company.id}`),
    /is a journal/,
  );
  await assert.rejects(
    run(
      sql`update documents set party_id = ${other.chen.id} where id = ${purchase.id}`,
    ),
    { code: '23503' },
  );
});

test('queries sent behind a failed one report its cause', async () => {
  const secondOfTwo = async db => {
    const [, second] = await Promise.allSettled([
      db.run(sql`select 1 / 0`),
      db.run(sql`select 1`),
    ]);
    throw second.reason;
  };
  await assert.rejects(server.db.transaction(secondOfTwo), /division by zero/);
});
