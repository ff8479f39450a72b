import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  MOST_PHOTOS_WAITING,
  pixelsOf,
  readText,
} from '../../../server/ai/orders/photo/reader.js';
import { sql } from '../../../server/db/sql.js';
import { assertFields } from '../../support/assertions.js';
import { photoForm } from '../../support/client.js';
import { orderPhoto } from '../../support/orderPhoto.js';
import { startTestServer } from '../../support/server.js';
import { openShop } from '../../support/shop.js';

const server = await startTestServer();

const propose = async (person, body) =>
  (await person.post('/ai/order-lines', body)).lines;
const summarise = lines => lines.map(line => [line.productId, line.qty]);
const productFor = async (person, text) =>
  (await propose(person, { text }))[0].productId;
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } }).png();

test('a pasted or spoken order is proposed, with no cost and no document', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct({ cost: '1873.41' });
  const washer = await shop.addProduct({ name: 'Tide 10 kg washer' });
  const seller = await shop.hire('sales');
  const lines = await propose(seller, { text: '2 Fridge X, 1 washer zz' });

  assertFields(lines[0], { name: 'Fridge X', productId: fridge.id, qty: 2 });
  assertFields(lines[1], { name: 'washer zz', productId: null, qty: 1 });
  assert.equal(lines[1].closest[0].id, washer.id);
  assert.doesNotMatch(JSON.stringify(lines), /cost|1873\.41/);
  assert.deepEqual(
    summarise(await propose(seller, { transcript: 'three fridge x' })),
    [[fridge.id, 3]],
  );
  assert.deepEqual(await shop.list('/documents'), []);
});

test('a SKU or barcode calls up its product', async () => {
  const shop = await openShop(server);
  const { id } = await shop.addProduct({
    sku: 'COLD-7',
    barcode: '036000291452',
  });
  for (const text of ['2 cold-7', '036000291452 x2', '2 x 0036000291452'])
    assert.deepEqual(summarise(await propose(shop, { text })), [[id, 2]], text);
});

test('products are matched as they are now, and only in their own company', async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  assert.equal(await productFor(shop, '1 Fridge X'), null);
  const { id } = await shop.addProduct();
  assert.equal(await productFor(shop, '1 Fridge X'), id);
  assert.equal(await productFor(other, '1 Fridge X'), null);

  await shop.patch(`/products/${id}`, { name: 'Polar freezer' });
  assert.equal(await productFor(shop, '1 Fridge X'), null);
  assert.equal(await productFor(shop, '1 freezer'), id);
  await shop.patch(`/products/${id}`, { status: 'disabled' });
  assertFields((await propose(shop, { text: '1 freezer' }))[0], {
    productId: null,
    closest: [],
  });
});

test('a change that commits after a later one is not missed', async () => {
  const shop = await openShop(server);
  const { id } = await shop.addProduct();
  await server.db.transaction(async db => {
    await db.run(
      sql`update products set name = 'Polar freezer' where id = ${id}`,
    );
    await shop.addProduct({ name: 'Toaster' });
    assert.equal(await productFor(shop, '1 freezer'), null);
  });
  assert.equal(await productFor(shop, '1 freezer'), id);
});

test('a product picked by hand is remembered for that wording in that company', async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  const [wrong, right] = await Promise.all(
    ['Tide washer', 'Alpen washer'].map(name => shop.addProduct({ name })),
  );
  const remember = (person, { id }) =>
    person.put('/ai/order-wordings', { name: 'washer zz', productId: id });
  await remember(shop, wrong);
  await remember(await shop.hire('sales'), right);

  const [line] = await propose(shop, { text: 'Washing machine ZZ x4' });
  assertFields(line, {
    productId: right.id,
    qty: 4,
    confidence: 1,
    isRemembered: true,
  });
  assert.equal(await productFor(other, '1 washer zz'), null);
  await assert.rejects(remember(other, right), { status: 404 });
  await shop.patch(`/products/${right.id}`, { status: 'disabled' });
  assert.equal(await productFor(shop, '1 washer zz'), null);
});

test('a photo is read whichever way up it lies', async () => {
  const shop = await openShop(server);
  const washer = await shop.addProduct({
    name: 'LG washer',
    model: 'WM3900HWA',
  });
  const fridge = await shop.addProduct({ name: '海尔冰箱 BCD-470' });
  const note = [
    'Phone 415-555-0132',
    '2 x LG washer $899.00',
    '海尔冰箱 3台 3299元',
  ];
  for (const angle of [6, 90, 180]) {
    const lines = await propose(shop, photoForm(await orderPhoto(note, angle)));
    assert.deepEqual(
      summarise(lines),
      [
        [washer.id, 2],
        [fridge.id, 3],
      ],
      `${angle}°`,
    );
  }
});

test('photos beyond the queue are turned away', async () => {
  const pixels = await pixelsOf(blank(40, 40));
  const waiting = Array.from({ length: MOST_PHOTOS_WAITING }, () =>
    readText(pixels),
  );
  await assert.rejects(readText(pixels), { status: 429 });
  assert.equal((await Promise.all(waiting)).join(''), '');
});

test('bad input is refused and free, and the free plan stops at twenty calls', async () => {
  const shop = await openShop(server);
  const refused = [
    [undefined, 400],
    [{ text: ' ' }, 400],
    [{ text: 'a', transcript: 'b' }, 400],
    [{ text: 'x'.repeat(20_001) }, 400],
    [photoForm('not a photo'), 400],
    [photoForm(await blank(20_000, 2).toBuffer()), 400],
    [photoForm(Buffer.alloc(16 * 1024 * 1024)), 413],
  ];
  for (const [body, status] of refused)
    await assert.rejects(propose(shop, body), { status });

  await propose(shop, { text: '2 TVs, '.repeat(2857) });
  for (let call = 2; call <= 20; call += 1)
    await propose(shop, { text: '1 TV' });
  await assert.rejects(propose(shop, { text: '1 TV' }), {
    code: 'quota_exceeded',
  });
});
