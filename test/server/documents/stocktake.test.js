import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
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

const now = () => server.clock().toISOString();

/** Saves a count now, and answers how to post it later. */
async function count(shop, lines) {
  const { id } = await shop.put(
    `/documents/${randomUUID()}`,
    shop.draft('stocktake', lines),
  );
  return () => shop.post(`/documents/${id}/post`);
}

test('a count posts its difference at the average, or else at the usual cost', async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  const kettle = await shop.addProduct({ name: 'Kettle', cost: '70' });
  const posted = await shop.postDocument('stocktake', [
    line(cable, 7),
    line(kettle, 2),
  ]);

  assertFields(posted.lines[0].outcome, { bookQty: 10, difference: -3 });
  assert.equal(await stockDifferenceOf(server, shop), '110.00');
  assert.equal((await shop.stockOf(tv)).qty, 2);
});

test('a count is set against the book at the time of counting', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const post = await count(shop, [line(cable, 10)]);
  server.clock.advance({ minutes: 120 });
  await shop.sell(chen, [line(cable, 2)]);
  server.clock.advance({ minutes: 300 });

  assert.equal((await post()).lines[0].outcome.difference, 0);
  assert.equal((await shop.stockOf(cable)).qty, 8);
});

test('a sale that was queued before a count is not taken off twice', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const queuedAt = now();
  const post = await count(shop, [line(cable, 8), line(tv, ['A2'])]);
  await shop.sell(chen, [line(cable, 2), line(tv, ['A1'])], { queuedAt });

  assert.deepEqual(
    (await post()).lines.map(({ outcome }) => outcome.difference),
    [0, 0],
  );
  assert.equal((await shop.stockOf(cable)).qty, 8);
});

test('a queued sale whose goods a posted count has written off waits for that count to be voided', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const queuedAt = now();
  const sendSale = () => shop.sell(chen, [line(cable, 2)], { queuedAt });
  const posted = await shop.postDocument('stocktake', [line(cable, 8)]);

  await assert.rejects(sendSale(), { code: 'already_counted', line: 1 });
  await shop.voidDocument(posted);
  await sendSale();
  assert.deepEqual(
    [(await shop.stockOf(cable)).qty, await stockDifferenceOf(server, shop)],
    [8, '0.00'],
  );
});

test('of two people who count the same shelf, the second must count again', async () => {
  const { shop, cable } = await openStockedShop(server);
  const [first, second] = [
    await count(shop, [line(cable, 8)]),
    await count(shop, [line(cable, 8)]),
  ];
  await first();
  await assert.rejects(second(), { code: 'count_again', line: 1 });
  assert.equal((await shop.stockOf(cable)).qty, 8);
});

test('a count of serials scraps the missing, takes in the unknown and flags the rest', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.buy([line(tv, ['A3', 'A4'])]);
  const sale = await shop.sell(chen, [line(tv, ['A3'])]);
  const lines = [line(tv, ['A1', 'A3', 'A4', 'N1'], { countedAt: now() })];
  await shop.sell(chen, [line(tv, ['A4'])]);
  await shop.buy([line(tv, ['L1'])]);

  const preview = await shop.post(
    `/documents/${randomUUID()}/preview`,
    shop.draft('stocktake', lines),
  );
  assert.equal((await shop.trace('A2')).status, 'in_stock');
  const { outcome } = (await shop.postDocument('stocktake', lines)).lines[0];
  assert.deepEqual(preview.lines[0].outcome, outcome);
  assertFields(outcome, {
    missing: ['A2'],
    found: ['N1'],
    flags: [
      {
        serial: 'A3',
        message: `A3 (Vista TV) is already sold, on ${sale.number}.`,
        documentId: sale.id,
      },
    ],
  });
  assert.equal((await shop.trace('A2')).status, 'scrapped');

  await shop.postDocument('stocktake', [line(tv, ['A1', 'A2', 'N1', 'L1'])]);
  assert.equal((await shop.trace('A2')).status, 'in_stock');
});

test("a flag names another store's document only to those who may open it", async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  const manager = await shop.hire('manager', await shop.addStore());
  const posted = await manager.postDocument('stocktake', [line(tv, ['A1'])]);
  const messageOn = ({ lines }) => lines[0].outcome.flags[0].message;

  assert.equal(messageOn(posted), 'A1 (Vista TV) is already sold.');
  assert.equal(
    messageOn(await shop.reread(posted)),
    `A1 (Vista TV) is already sold, on ${sale.number}.`,
  );
});

test('a reservation that a count cannot cover is released and flagged', async () => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const reserve = lines =>
    shop.postDocument('pending_outbound', lines, { partyId: chen.id });
  const older = await reserve([line(cable, 5), line(tv, ['A1'])]);
  const newer = await reserve([line(cable, 4), line(tv, ['A2'])]);
  const { lines } = await shop.postDocument('stocktake', [
    line(cable, 6),
    line(tv, ['A2']),
  ]);

  assert.deepEqual(
    lines.flatMap(({ outcome }) => outcome.flags.map(flag => flag.message)),
    [
      `Released 3 that had been reserved, on ${newer.number}.`,
      `A1 (Vista TV) is missing and was reserved, on ${older.number}.`,
      `Released 1 that had been reserved, on ${older.number}.`,
    ],
  );
  await shop.voidDocument(newer);
  assertFields(await shop.stockOf(cable), { qty: 6, reserved: 5 });
});

test('opening stock takes a cost, is no profit, and can be entered afresh', async () => {
  const shop = await openShop(server);
  const tv = await shop.addProduct({ serialTracked: true });
  const open = unitPrice =>
    shop.postDocument('stocktake', [line(tv, ['A1', 'A2'], { unitPrice })], {
      isOpening: true,
    });
  await shop.voidDocument(await open('18000'));
  await open('1800');

  assertFields(await shop.stockOf(tv), { qty: 2, value: '3600.00' });
  assert.equal(await stockDifferenceOf(server, shop), '0.00');
});
