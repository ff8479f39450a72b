import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { z } from 'zod';
import { asAiCall } from '../../../server/ai/allowance.js';
import { saveReport } from '../../../server/ai/saved.js';
import { buildServer } from '../../../server/app.js';
import { openDatabase } from '../../../server/db/database.js';
import { sql } from '../../../server/db/sql.js';
import { createContext } from '../../../server/http/context.js';
import { costOnly, money } from '../../../server/http/responses.js';
import { assertFields } from '../../support/assertions.js';
import { createClient } from '../../support/client.js';
import { openShopWithPast } from '../../support/insight.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const QUOTA = { status: 402, code: 'quota_exceeded' };

const ask = (person, headers) =>
  person.post('/ai/customer-insight', { segment: 'all' }, headers);
const askAtOnce = (people, count) =>
  Promise.allSettled(
    Array.from({ length: count }, (_, index) =>
      ask(people[index % people.length]),
    ),
  );
const contextOf = async person =>
  createContext(server.services, await person.get('/me'));

test('of thirty calls at once on two servers, exactly twenty are answered and saved', async t => {
  const shop = await openShopWithPast(server);
  const db = openDatabase(server.db.connection);
  const second = await buildServer({ ...server.services, db });
  t.after(() => second.close().then(db.close));
  const url = await second.listen({ host: '127.0.0.1', port: 0 });

  const calls = await askAtOnce([shop, createClient(url, shop.token)], 30);
  const refused = calls.filter(call => call.status === 'rejected');
  assert.deepEqual(
    refused.map(call => call.reason.code),
    Array(10).fill(QUOTA.code),
  );
  assertFields(await shop.get('/ai/allowance'), { used: 20, left: 0 });
  assert.equal((await shop.list('/ai/reports')).length, 20);
});

test('failures, retries and reopening are free', async () => {
  const shop = await openShopWithPast(server);
  const failing = () => Promise.reject(new Error('Unreadable'));
  await assert.rejects(asAiCall(await contextOf(shop), failing), /Unreadable/);
  await assert.rejects(shop.insightOn({ id: randomUUID() }), { status: 404 });

  const key = { 'idempotency-key': randomUUID() };
  const { id } = await ask(shop, key);
  assert.equal((await ask(shop, key)).id, id);
  await shop.get(`/ai/reports/${id}`);
  assertFields(await shop.get('/ai/allowance'), { used: 1, left: 19 });
});

test("the allowance renews at midnight in the company's zone", async () => {
  const shop = await openShopWithPast(server);
  server.clock.set('2027-01-31T15:50:00Z');
  await askAtOnce([shop], 20);
  await assert.rejects(ask(shop), QUOTA);

  server.clock.set('2027-01-31T16:00:00Z');
  await ask(shop);
  assertFields(await shop.get('/ai/allowance'), {
    left: 19,
    renewsOn: '2027-03-01',
  });
});

test('Pro has no limit until it lapses, and a lapse locks nothing else', async () => {
  const shop = await openShopWithPast(server);
  await server.db.run(sql`
    update companies set plan = 'pro', plan_expires_at = '2027-01-10' where id = ${shop.company.id}`);
  await askAtOnce([shop], 21);
  assertFields(await shop.get('/ai/allowance'), { used: 21, left: null });

  server.clock.advance({ days: 5 });
  await assert.rejects(ask(shop), QUOTA);
  assertFields(await shop.get('/ai/allowance'), { plan: 'free', left: 0 });
  assert.equal((await shop.list('/ai/reports')).length, 21);
  const kettle = await shop.stock('Kettle', '100', { qty: 1 });
  assert.equal((await shop.stockOf(kettle)).qty, 1);
});

test('a saved report is open only to those who may see all that it covers', async () => {
  const shop = await openShopWithPast(server);
  await shop.addStore();
  const [manager, seller] = await Promise.all([
    shop.hire('manager'),
    shop.hire('sales'),
  ]);
  const schema = z.object({ profit: costOnly(money) });
  const save = async (person, prompt, content = {}) =>
    saveReport(await contextOf(person), {
      kind: 'report',
      prompt,
      output: '',
      content,
      schema,
    });
  const listedFor = async person =>
    (await person.list('/ai/reports')).map(report => report.prompt);

  const everywhere = await save(shop, 'All stores');
  const withProfit = await save(manager, 'Profit', { profit: '5.00' });
  const plain = await save(manager, 'Sales');
  assert.deepEqual(await listedFor(shop), ['Sales', 'Profit', 'All stores']);
  assert.deepEqual(await listedFor(manager), ['Sales', 'Profit']);
  assert.deepEqual(await listedFor(seller), ['Sales']);
  assert.deepEqual(await listedFor(await openShopWithPast(server)), []);

  for (const { id } of [everywhere, withProfit])
    await assert.rejects(seller.get(`/ai/reports/${id}`), { status: 404 });
  await assert.rejects(seller.delete(`/ai/reports/${plain.id}`), {
    status: 403,
  });
  assert.deepEqual(
    (await save(seller, 'Mine', { profit: '5.00' })).content,
    {},
  );
});
