import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SIGNED_OUT, TOPICS } from '@nameplate/common/live';
import { buildServer } from '../../../server/app.js';
import { sql } from '../../../server/db/sql.js';
import { listenAs, openSocket } from '../../support/live.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();

test('a new socket is told to catch up on everything', async () => {
  const socket = await openSocket(server, (await openShop(server)).token);
  assert.deepEqual(await socket.hear('stock'), TOPICS);
});

test('a socket without a good token is closed', async () => {
  const socket = await openSocket(server, 'not a token');
  assert.equal(await socket.closed, SIGNED_OUT);
});

test('a sale on one server reaches a phone on another', async t => {
  const second = await buildServer(server.services);
  t.after(() => second.close());
  const url = await second.listen({ host: '127.0.0.1', port: 0 });
  const { shop, cable, chen } = await openStockedShop(server);
  const socket = await listenAs({ url }, await shop.hire('sales'));

  await shop.sell(chen, [line(cable)]);
  assert.deepEqual(await socket.hear('stock'), ['documents', 'stock']);
});

test('people hear only of what they may see', async () => {
  const { shop, cable } = await openStockedShop(server);
  const rival = await openShop(server);
  const seller = await shop.hire('sales');
  const neighbour = await shop.hire('manager', await shop.addStore());
  const sockets = await Promise.all(
    [seller, neighbour, rival].map(person => listenAs(server, person)),
  );

  await shop.buy([line(cable, 5)]);
  // Everyone in a company hears of a new product, which marks the end.
  await Promise.all([shop.addProduct(), rival.addProduct()]);
  assert.deepEqual(
    await Promise.all(sockets.map(socket => socket.hear('products'))),
    [['products', 'stock'], ['products'], ['products']],
  );
});

test('a socket follows its user to another store, and closes when they leave', async () => {
  const { shop, cable, chen } = await openStockedShop(server);
  const north = await shop.addStore();
  const sam = await shop.hire('sales');
  const socket = await listenAs(server, sam);

  await shop.put(`/staff/${sam.user.id}`, {
    ...sam.user,
    storeIds: [north.storeId],
  });
  await socket.hear('access');
  await shop.sell(chen, [line(cable)]);
  await shop.addProduct();
  assert.deepEqual(await socket.hear('products'), ['products']);

  await shop.put(`/staff/${sam.user.id}`, { ...sam.user, isActive: false });
  assert.equal(await socket.closed, SIGNED_OUT);
});

test('signing out closes that socket and disturbs no colleague', async () => {
  const shop = await openShop(server);
  const sam = await shop.hire('sales');
  const [own, colleagues] = await Promise.all(
    [shop, sam].map(person => listenAs(server, person)),
  );
  await shop.post('/auth/sign-out', {});
  assert.equal(await own.closed, SIGNED_OUT);

  await sam.post('/parties', { type: 'customer', name: 'Chen Yu' });
  assert.deepEqual(await colleagues.hear('parties'), ['parties']);
});

test('phones catch up after the server loses its database connection', async () => {
  const shop = await openShop(server);
  const socket = await listenAs(server, shop);

  await server.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'nameplate live'`);
  assert.deepEqual(await socket.hear('stock'), TOPICS);

  await shop.addProduct();
  assert.deepEqual(await socket.hear('products'), ['products']);
});
