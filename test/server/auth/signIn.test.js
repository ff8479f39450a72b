import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from '../../../server/db/sql.js';
import { assertFields } from '../../support/assertions.js';
import { createClient } from '../../support/client.js';
import { startTestServer } from '../../support/server.js';
import { newLogin, openShop } from '../../support/shop.js';

const logLines = [];
const server = await startTestServer({
  logger: { level: 'info', stream: { write: line => logLines.push(line) } },
});
const stranger = createClient(server.url);
const password = 'a new password';

const signIn = (login, tried) =>
  stranger.request('POST', '/auth/sign-in', { login, password: tried });
const join = (login, code) =>
  stranger.post('/auth/join', { login, code, name: 'Sam', password });
const reset = (login, code) =>
  stranger.post('/auth/reset-password', { login, code, password });

async function invite(shop, login = newLogin()) {
  const { id } = await shop.post('/invites', {
    login,
    role: 'sales',
    storeIds: [shop.storeId],
  });
  return { id, login, code: server.codeSentTo(login) };
}

/** The code is sent after the answer, so it is waited for. */
async function askForCode(login) {
  const sent = server.outbox.messages.length;
  await stranger.post('/auth/send-code', { login });
  while (server.outbox.messages.length === sent) await sleep(5);
  return server.codeSentTo(login);
}

test('registering makes headquarters, with a store, a warehouse and a till', async () => {
  const { session } = await openShop(server, { storeName: '河滨店' });
  assertFields(session.user, { role: 'hq', storeIds: [session.stores[0].id] });
  assert.deepEqual(
    [
      session.stores[0].code,
      session.warehouses[0].name,
      session.accounts[0].name,
    ],
    ['S1', 'Main', 'Cash'],
  );
  await assert.rejects(
    openShop(server, { login: session.user.authUserId.toUpperCase() }),
    { field: 'login' },
  );
  await assert.rejects(openShop(server, { timeZone: 'Mars/Olympus' }), {
    field: 'timeZone',
  });
});

test('a phone number signs in however it is spaced, until signing out', async () => {
  const shop = await openShop(server, { login: '+86 138-0013-8000' });
  const again = createClient(
    server.url,
    (await signIn('＋８６13800138000', shop.password)).body.token,
  );
  await again.post('/auth/sign-out');
  await assert.rejects(again.get('/me'), { status: 401 });
  assert.equal((await shop.get('/me')).user.authUserId, '+8613800138000');
});

test('tries are limited alike whether or not the account exists', async () => {
  const shop = await openShop(server);
  const answersFor = async login => {
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => signIn(login, 'wrong')),
    );
    return answers.map(({ status, body }) => `${status} ${body.code}`).sort();
  };
  const known = await answersFor(shop.user.authUserId);
  assert.deepEqual(known, await answersFor(newLogin()));
  assert.deepEqual(known.slice(9), [
    '401 wrong_credentials',
    '429 too_many_tries',
    '429 too_many_tries',
  ]);

  assert.equal((await signIn(shop.user.authUserId, shop.password)).status, 429);
  server.clock.advance({ minutes: 16 });
  assert.equal((await signIn(shop.user.authUserId, shop.password)).status, 200);
  assert.deepEqual(
    await stranger.post('/auth/send-code', { login: newLogin() }),
    { ok: true },
  );
});

test('a burst of right passwords locks nobody out', async () => {
  const shop = await openShop(server);
  const attempt = () => signIn(shop.user.authUserId, shop.password);
  await Promise.all(Array.from({ length: 25 }, attempt));
  assert.equal((await attempt()).status, 200);
});

test('an invite works once, for its own login, within five tries and seven days', async () => {
  const shop = await openShop(server);
  const [good, guessed, withdrawn, late] = [
    await invite(shop),
    await invite(shop),
    await invite(shop),
    await invite(shop),
  ];
  const refused = { field: 'code' };

  await assert.rejects(join(late.login, good.code), refused);
  assertFields((await join(good.login, good.code)).user, {
    role: 'sales',
    storeIds: [shop.storeId],
  });
  await assert.rejects(join(good.login, good.code), refused);

  for (let tries = 0; tries < 5; tries += 1)
    await assert.rejects(join(guessed.login, '0'), refused);
  await assert.rejects(join(guessed.login, guessed.code), refused);
  await shop.delete(`/invites/${withdrawn.id}`);
  await assert.rejects(join(withdrawn.login, withdrawn.code), refused);
  server.clock.advance({ days: 8 });
  await assert.rejects(join(late.login, late.code), refused);
});

test('a sign-in code sets a new password once, and ends the other sign-ins', async () => {
  const shop = await openShop(server);
  const login = shop.user.authUserId;
  const stale = await askForCode(login);
  server.clock.advance({ minutes: 16 });
  await assert.rejects(reset(login, stale), { field: 'code' });

  const code = await askForCode(login);
  await reset(login, code);
  await assert.rejects(reset(login, code), { field: 'code' });
  await assert.rejects(shop.get('/me'), { status: 401 });
  assert.deepEqual(
    [
      (await signIn(login, shop.password)).status,
      (await signIn(login, password)).status,
    ],
    [401, 200],
  );
});

test('a change of role or a deactivation holds at once, but never leaves a company without headquarters', async () => {
  const shop = await openShop(server);
  const manager = await shop.hire('manager');
  const change = ({ user }, fields) =>
    shop.put(`/staff/${user.id}`, { ...user, ...fields });

  await change(manager, { role: 'sales' });
  await assert.rejects(manager.post('/products', { name: 'X', price: '1' }), {
    status: 403,
  });
  await change(manager, { isActive: false });
  assert.equal(
    (await signIn(manager.user.authUserId, shop.password)).status,
    401,
  );
  await change(manager, { isActive: true });
  await assert.rejects(manager.get('/me'), { status: 401 });
  await assert.rejects(change(shop, { role: 'manager' }), {
    code: 'last_headquarters',
  });
});

test('passwords, tokens and codes are in neither the database nor the log', async () => {
  const shop = await openShop(server);
  const secrets = [
    shop.password,
    shop.token,
    (await invite(shop)).code,
    await askForCode(shop.user.authUserId),
  ];
  const rows = await server.db.rows(sql`
    select t::text from users t union all select encode(token_hash, 'escape') from sessions
    union all select encode(code_hash, 'escape') from invites
    union all select encode(code_hash, 'escape') from sign_in_codes`);

  const kept = JSON.stringify(rows) + logLines.join('');
  assert.match(kept, /auth\/register/);
  assert.deepEqual(
    secrets.filter(secret => kept.includes(secret)),
    [],
  );
});
