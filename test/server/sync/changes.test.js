import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARTIES_ON_PHONE } from '@nameplate/common/schemas/sync';
import { sql } from '../../../server/db/sql.js';
import { readPresent, sealCursor } from '../../../server/sync/cursor.js';
import { createVault } from '../../../server/vault.js';
import { copyFor } from '../../support/replica.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();

const serialsIn = copy => copy.get('/serials').items.map(unit => unit.serial);
const namesIn = (copy, path, query) =>
  copy.get(path, query).items.map(item => item.name);

async function syncedCopyFor(person) {
  const copy = copyFor(person);
  await copy.sync();
  return copy;
}

test('a later sync sends only what changed', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const copy = await syncedCopyFor(shop);
  const sizesOf = page =>
    Object.entries(page)
      .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
      .map(([name, rows]) => `${rows.length} ${name}`);

  await openStockedShop(server);
  assert.deepEqual(sizesOf(await copy.nextPage()), []);

  await shop.sell(chen, [line(tv, ['A1'])]);
  assert.deepEqual(sizesOf(await copy.nextPage()), [
    '1 levels',
    '1 goneUnits',
    '1 parties',
  ]);
  assert.deepEqual(serialsIn(copy), ['A2']);
  assert.equal(copy.get(`/parties/${chen.id}`).balance, '2999.00');
});

test('a slow transaction that commits after a later one is not missed', async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  const copy = await syncedCopyFor(shop);

  await server.db.transaction(async db => {
    await db.run(sql`update products set name = 'Slow' where id = ${tv.id}`);
    await shop.patch(`/products/${cable.id}`, { name: 'Quick' });
    await copy.sync();
    assert.deepEqual(namesIn(copy, '/products'), ['Quick', 'Vista TV']);
  });
  const { products } = await copy.nextPage();
  assert.deepEqual(
    products.map(product => product.name),
    ['Slow'],
  );
});

test('trading during a paged first sync leaves the copy equal to the server', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const serials = Array.from({ length: 8 }, (_, index) => `M${index}`);
  await shop.buy([line(tv, serials)]);
  const copy = copyFor(shop);

  for (const serial of serials) {
    await Promise.all([
      copy.nextPage(2),
      shop.sell(chen, [line(tv, [serial])]),
      shop.buy([line(tv, [`0${serial}`])]),
    ]);
  }
  // One to finish the round that is under way, and one for what it left.
  await copy.sync();
  await copy.sync();
  for (const path of ['/serials', '/stock', '/parties'])
    assert.deepEqual(copy.get(path), await shop.get(path, { onHand: true }));
});

test('units leave the copy when moved away or voided, and only those that were in it', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const north = await shop.addStore();
  const mistake = await shop.buy([line(tv, ['A3'])]);
  const copy = await syncedCopyFor(await shop.hire('sales'));

  await shop.voidDocument(mistake);
  const transfer = await shop.postDocument('transfer', [line(tv, ['A1'])], {
    toWarehouseId: north.warehouseId,
  });
  await shop.buy([line(tv, ['N1', 'N2'])], north);
  await shop.sell(chen, [line(tv, ['N1'])], north);
  assert.equal((await copy.nextPage()).goneUnits.length, 2);
  assert.deepEqual(serialsIn(copy), ['A2']);
  assert.equal(copy.get(`/parties/${chen.id}`).balance, '0.00');

  await shop.voidDocument(transfer);
  await copy.sync();
  assert.deepEqual(serialsIn(copy), ['A1', 'A2']);
});

test('a contact who becomes unshared leaves other stores’ copies', async () => {
  const { shop, chen } = await openStockedShop(server);
  const copy = await syncedCopyFor(
    await shop.hire('sales', await shop.addStore()),
  );
  assert.deepEqual(namesIn(copy, '/parties'), ['Chen Yu']);

  await shop.patch(`/parties/${chen.id}`, {
    sharedAcrossStores: false,
    storeId: shop.storeId,
  });
  await copy.sync();
  assert.deepEqual(namesIn(copy, '/parties'), []);
});

test('a manager who becomes a salesperson starts afresh, without cost or suppliers', async () => {
  const { shop, cable } = await openStockedShop(server);
  await shop.addProduct({ components: [{ productId: cable.id, qty: 2 }] });
  const sam = await shop.hire('manager');
  const copy = await syncedCopyFor(sam);
  const stored = () => JSON.stringify(copy.replica.unsavedPieces());
  const secrets = /cost|"value"|2000\.00|Frost Trading/i;
  assert.match(stored(), secrets);

  await shop.put(`/staff/${sam.user.id}`, { ...sam.user, role: 'sales' });
  assert.equal((await copy.nextPage()).startsAfresh, true);
  assert.doesNotMatch(stored(), secrets);
  assert.deepEqual(serialsIn(copy), ['A1', 'A2']);
});

test('a cursor from another state of the database starts afresh', async () => {
  const shop = await openShop(server);
  const present = await readPresent(server.db);
  const context = {
    user: shop.user,
    vault: createVault(server.services.dataKey),
  };
  const cursorFrom = state =>
    sealCursor(context, { ...present, ...state }, { since: present.snapshot });
  const startsAfresh = async cursor =>
    (await shop.get('/sync', { cursor })).startsAfresh;

  assert.equal(await startsAfresh(cursorFrom({})), false);
  assert.equal(await startsAfresh(cursorFrom({ lineage: 'restored' })), true);
  assert.equal(await startsAfresh(cursorFrom({ horizon: 2 ** 50 })), true);
  assert.equal(await startsAfresh('nonsense'), true);
});

test('the copy holds the contacts who were most recently added or traded with', async () => {
  const { shop, cable } = await openStockedShop(server);
  await server.db.run(sql`
    insert into parties (company_id, type, name, phone, address, note, shared_across_stores, search_text, created_at)
    select ${shop.company.id}, 'customer', 'Old ' || age, '', '', '', true, 'old' || age,
      '2020-01-01'::timestamptz - age * interval '1 hour'
    from generate_series(1, ${PARTIES_ON_PHONE}) age`);
  const copy = await syncedCopyFor(shop);
  const has = q => namesIn(copy, '/parties', { q }).length > 0;
  assert.deepEqual(['chen', 'old4998', 'old5000'].map(has), [
    true,
    true,
    false,
  ]);

  const [oldest] = await shop.list('/parties', { q: 'old5000' });
  await shop.sell(oldest, [line(cable)], { paid: '25' });
  await copy.sync();
  assert.deepEqual(['chen', 'old4998', 'old5000'].map(has), [
    true,
    false,
    true,
  ]);
});
