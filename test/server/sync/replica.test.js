import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Replica } from '../../../src/store/replica/Replica.js';
import { assertFields } from '../../support/assertions.js';
import { copyFor } from '../../support/replica.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
const { shop, tv, cable, chen } = await openStockedShop(server);
const north = await shop.addStore();
const seller = await shop.hire('sales');
const people = { headquarters: shop, 'a salesperson': seller };
const copies = new Map([shop, seller].map(person => [person, copyFor(person)]));
const syncAll = () =>
  Promise.all([...copies.values()].map(copy => copy.sync(3)));

const kit = await shop.addProduct({
  name: 'Café RF-28 套装',
  sku: 'KIT-1',
  barcode: '036000291452',
  category: 'Kits',
  brand: 'Vista',
  isAccessory: true,
  lowStockLevel: 2,
  fits: [{ productId: tv.id }],
  components: [{ productId: cable.id, qty: 2 }],
});
await syncAll();
await shop.patch(`/products/${cable.id}`, { name: 'HDMI lead' });
await shop.addProduct({ name: 'Old radio', status: 'disabled' });
await shop.buy([line(tv, ['n-1', 'N-2'])], north);
await shop.postDocument('pending_outbound', [line(tv, ['A2'])], {
  partyId: chen.id,
});
const sale = await shop.sell(chen, [line(cable, 2)], { paid: '50' });
await shop.follow(sale, 'sale_return', [line(cable, 1, { faulty: true })]);
await shop.addCustomer('Zhou Lan', {
  sharedAcrossStores: false,
  storeId: north.storeId,
});
await syncAll();

const CALLS = [
  ['/products'],
  ['/products', { status: 'all' }],
  ['/products', { q: 'rf28 CAFE' }],
  ['/products', { q: '套装' }],
  ['/products', { q: '100%' }],
  ['/products', { category: 'Kits' }],
  ['/products', { accessories: true }],
  ['/products', { bundles: true }],
  ['/products', { lowStock: true }],
  ['/products', { storeId: shop.storeId }],
  ['/products/labels'],
  [`/products/${tv.id}`],
  [`/products/${kit.id}`],
  ['/stock'],
  ['/stock', { q: 'vista' }],
  ['/stock', { productId: tv.id, warehouseId: shop.warehouseId }],
  ['/serials', { onHand: true }],
  ['/serials', { onHand: true, q: 'ｎ-' }],
  ['/serials', { productId: tv.id, status: 'in_stock', storeId: shop.storeId }],
  ['/parties'],
  ['/parties', { type: 'customer', storeId: shop.storeId }],
  ['/parties', { q: '13800138' }],
  [`/parties/${chen.id}`],
  ['/codes', { code: 'a2' }],
  ['/codes', { code: '0036000291452' }],
  ['/codes', { code: 'kit-1' }],
  ['/codes', { code: 'unknown' }],
];

// The server lists a product's warehouses in no set order.
const comparable = answer =>
  JSON.parse(JSON.stringify(answer), (field, value) =>
    field === 'stock' ? new Set(value) : value,
  );

for (const [role, person] of Object.entries(people)) {
  test(`the copy answers ${role} as the server does`, async () => {
    for (const call of CALLS) {
      assert.deepEqual(
        [call, comparable(copies.get(person).get(...call))],
        [call, comparable(await person.get(...call))],
      );
    }
  });
}

const copy = copies.get(shop);

test('paging through the copy gives every item once, in order', async () => {
  for (const path of ['/products', '/stock', '/serials', '/parties']) {
    const items = [];
    let cursor = null;
    do {
      const page = copy.get(path, { limit: 1, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(comparable(items), comparable(await shop.list(path)));
  }
});

test('a trace has its history only if it was opened before', async () => {
  const seen = await shop.trace('A2');
  assert.deepEqual(
    copy.get('/serials/trace', { serial: 'a2' }, { seen }),
    seen,
  );
  assert.deepEqual(copy.get('/serials/trace', { serial: 'a2' }), {
    ...seen,
    events: [],
    isPartial: true,
  });
});

test('the copy declines what it cannot know', () => {
  assert.equal(copy.get('/serials', { customerId: chen.id }), undefined);
  assert.equal(copy.get('/serials/trace', { serial: 'Z9' }), undefined);
  assert.equal(copy.get(`/parties/${randomUUID()}`), undefined);
  assert.equal(copy.get('/documents'), undefined);
});

test('an opened document is found by searching, and by scanning its number', () => {
  const opened = path => (path.startsWith('/documents') ? [sale] : []);
  const search = query => copy.get('/documents', query, { opened })?.items;
  assert.deepEqual(search({ type: 'sale', q: 'chen' }), [sale]);
  assert.equal(search({ type: 'purchase,transfer' }), undefined);
  assert.deepEqual(search({ q: 'zhou' }), []);

  const { document } = copy.get('/codes', { code: sale.number }, { opened });
  assertFields(sale, document);
});

test('a copy comes back whole from its pieces, and a sale rewrites few of them', async () => {
  const serials = Array.from({ length: 2500 }, (_, index) => `VT65-${index}`);
  await shop.buy([line(tv, serials)]);
  await copy.sync();
  const stored = copy.replica.unsavedPieces();
  copy.replica.markSaved();
  assert.ok(JSON.stringify(stored).length < 70 * serials.length);

  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  await copy.sync();
  const rewritten = copy.replica.unsavedPieces();
  assert.deepEqual(Object.keys(rewritten), [
    'levels.0',
    'units.0',
    'parties.0',
  ]);

  const restored = new Replica();
  for (const [key, piece] of Object.entries({ ...stored, ...rewritten }))
    restored.loadPiece(key, JSON.parse(JSON.stringify(piece)));
  for (const table of ['products', 'levels', 'units', 'parties']) {
    assert.equal(restored[table].size, copy.replica[table].size);
    copy.replica[table].forEach(row =>
      assert.deepEqual(restored[table].get(restored[table].idOf(row)), row),
    );
  }
});
