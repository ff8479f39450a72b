import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unique } from '@nameplate/common/lists';
import { subtract, times } from '@nameplate/common/money';
import { buildServer } from '../../../server/app.js';
import { join, raw, sql } from '../../../server/db/sql.js';
import { apiRoutes } from '../../../server/routes.js';
import { createClient } from '../../support/client.js';
import { textOf } from '../../support/pdf.js';
import { startTestServer } from '../../support/server.js';
import { openShop } from '../../support/shop.js';
import {
  COMPANY_SECRET,
  COST,
  STORE_SECRET,
  openBusyShop,
} from './busyShop.js';
import { walk } from './requests.js';

const server = await startTestServer();
const routesOf = calls => unique(calls.map(call => call.route));

/** The routes whose answer holds a secret that the request did not. */
async function revealing(calls, secrets) {
  const leaks = [];
  for (const call of calls) {
    const isPdf = call.status === 200 && call.produces === 'application/pdf';
    const text = (
      isPdf ? await textOf(call.answer) : JSON.stringify(call.answer)
    ).replace(/(\d),(?=\d{3})/g, '$1');
    if (
      secrets.some(
        secret => text.includes(secret) && !call.sent.includes(secret),
      )
    )
      leaks.push(call);
  }
  assert.deepEqual(routesOf(calls.filter(call => call.status >= 500)), []);
  return routesOf(leaks);
}

/** Every row in the database that mentions one of the ids. */
async function rowsNaming(ids) {
  const tables = await server.db.rows(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsOf = ({ tablename }) =>
    sql`select t::text as row from ${raw(tablename)} t where t::text ~ ${ids.join('|')}`;
  return server.db.rows(
    sql`${join(tables.map(rowsOf), ' union all ')} order by 1`,
  );
}

async function assertKeptOut(outsider, { ids, hiddenIds, secrets }) {
  const before = await rowsNaming(hiddenIds);
  const calls = await walk(outsider, ids);
  assert.deepEqual(await revealing(calls, [...hiddenIds, ...secrets]), []);
  assert.deepEqual(
    routesOf(
      calls.filter(
        call => call.status === 200 && call.produces === 'image/jpeg',
      ),
    ),
    [],
  );
  assert.deepEqual(await rowsNaming(hiddenIds), before);
}

test('without a token, only the ways in answer', async () => {
  const calls = await walk(
    createClient(server.url, 'made-up'),
    { id: 'x' },
    apiRoutes,
  );
  assert.deepEqual(
    routesOf(calls.filter(call => call.answer.code !== 'signed_out')),
    [
      'GET /health',
      'POST /auth/register',
      'POST /auth/sign-in',
      'POST /auth/join',
      'POST /auth/reset-password',
      'POST /auth/send-code',
    ],
  );
});

test('another company can neither read nor change anything', async () => {
  const { ids } = await openBusyShop(server);
  await assertKeptOut(await openShop(server), {
    ids,
    hiddenIds: Object.values(ids),
    secrets: [STORE_SECRET, COMPANY_SECRET],
  });
});

test("another store's manager can neither read nor change this store's records", async () => {
  const { shop, ids, storeIds } = await openBusyShop(server);
  const manager = await shop.hire('manager', await shop.addStore());
  // They may know where to send goods and money, and no more.
  const { storeId, warehouseId, accountId, ...hidden } = storeIds;
  const places = [storeId, warehouseId, accountId];
  const before = await rowsNaming(places);
  await assertKeptOut(manager, {
    ids,
    hiddenIds: Object.values(hidden),
    secrets: [STORE_SECRET, '-RV-'],
  });
  assert.deepEqual(await rowsNaming(places), before);
});

test('nothing sent to a salesperson holds the cost, a multiple of it, or the profit', async () => {
  const { shop, ids } = await openBusyShop(server);
  const figures = [1, 2, 3, 4, 5].flatMap(qty => [
    times(COST, qty),
    times(subtract('2999', COST), qty),
  ]);
  const calls = await walk(await shop.hire('sales'), ids);

  assert.deepEqual(await revealing(calls, figures), []);
  const closed = calls.filter(
    ({ access }) => access !== 'public' && !access.includes('sales'),
  );
  assert.deepEqual(unique(closed.map(call => call.status)), [403]);

  const reads = apiRoutes.filter(({ route }) => route.startsWith('GET'));
  assert.ok(
    (await revealing(await walk(shop, ids, reads), figures)).length > 8,
    'the same walk shows an owner the cost',
  );
});

test('a route that declares no rule is refused', async t => {
  const { token } = await openShop(server);
  const app = await buildServer(server.services);
  t.after(() => app.close());
  app.get('/forgotten', () => 'secret');
  const answer = await app.inject({
    url: '/forgotten',
    headers: { authorization: `Bearer ${token}` },
  });
  assert.equal(answer.statusCode, 403);
});

test('OpenAPI describes every route', async () => {
  const { paths } = await createClient(server.url).get('/openapi.json');
  const described = Object.values(paths)
    .flatMap(Object.values)
    .map(operation => operation.summary);
  assert.deepEqual(
    routesOf(
      apiRoutes.filter(
        ({ summary }) => !summary || !described.includes(summary),
      ),
    ),
    [],
  );
});
