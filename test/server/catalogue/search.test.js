import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();

const listed = async (person, path, query, field = 'name') =>
  (await person.list(path, query)).map(item => item[field]);

test('a new product has a SKU and no stock, and shares its codes with no other', async () => {
  const shop = await openShop(server);
  const product = await shop.post('/products', {
    name: 'Fridge X',
    price: 2999,
    barcode: '036000291452',
  });
  assertFields(product, { price: '2999.00', qty: 0, status: 'active' });
  await assert.rejects(shop.addProduct({ sku: product.sku.toLowerCase() }), {
    field: 'sku',
  });
  await assert.rejects(shop.addProduct({ barcode: '0036000291452' }), {
    field: 'barcode',
  });
});

test('search finds part of a name, model or SKU in any script, and takes no wildcards', async () => {
  const shop = await openShop(server);
  const names = [
    '海尔冰箱',
    'Холодильник Север',
    'Cafetière 100%',
    '삼성 냉장고',
  ];
  for (const name of names)
    await shop.addProduct({
      name,
      sku: `K${name.length}-${names.indexOf(name)}`,
    });
  await shop.addProduct({ name: 'Frost fridge', model: 'BCD-470WDPG' });

  const expected = {
    冰箱: names[0],
    ХОЛОД: names[1],
    cafetiere: names[2],
    '%': names[2],
    냉장: names[3],
    'k4-0': names[0],
    bcd470: 'Frost fridge',
    'ＦＲＩＤＧＥ 470w': 'Frost fridge',
  };
  for (const [q, name] of Object.entries(expected))
    assert.deepEqual(await listed(shop, '/products', { q }), [name], q);
  assert.deepEqual(await listed(shop, '/products', { q: '_' }), []);
});

test('parties, units and documents are found by part of a phone, serial or number', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  const purchase = await shop.buy([line(tv, ['VT65-0041'])]);
  const sale = await shop.sell(chen, [line(tv, ['VT65-0041'])]);
  const numbersFor = q => listed(shop, '/documents', { q }, 'number');

  assert.deepEqual(await listed(shop, '/parties', { q: '00138' }), ['Chen Yu']);
  assert.deepEqual(await listed(shop, '/serials', { q: '65-004' }, 'serial'), [
    'VT65-0041',
  ]);
  assert.deepEqual(await listed(shop, '/serials', { q: 'a' }, 'serial'), [
    'A1',
    'A2',
  ]);
  assert.deepEqual(await numbersFor('t65-00'), [sale.number, purchase.number]);
  assert.deepEqual(await numbersFor('chen'), [sale.number]);
  assert.deepEqual(await numbersFor('sa-rv'), [sale.number]);
});

test('pages neither repeat nor skip records of the same name', async () => {
  const shop = await openShop(server);
  const products = await Promise.all(
    Array.from({ length: 7 }, () => shop.addProduct()),
  );
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await shop.get('/products', { limit: 3, cursor });
    seen.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  }
  assert.deepEqual(seen, products.map(product => product.id).sort());
});

test('a disabled product shows only when asked for, and is never low on stock', async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  await shop.patch(`/products/${tv.id}`, { lowStockLevel: 2 });
  await shop.patch(`/products/${cable.id}`, {
    lowStockLevel: 99,
    status: 'disabled',
  });

  assert.deepEqual(await listed(shop, '/products'), ['Vista TV']);
  assert.deepEqual(
    await listed(shop, '/stock', { status: 'disabled' }, 'productName'),
    ['HDMI cable'],
  );
  assert.deepEqual(await listed(shop, '/products', { lowStock: true }), [
    'Vista TV',
  ]);
  assert.equal((await shop.get('/home')).lowStock, 1);
  await assert.rejects(
    shop.patch(`/products/${tv.id}`, { serialTracked: false }),
    { code: 'tracking_fixed' },
  );
});

test("a store sees its own part of a shared customer, and nothing of another store's own", async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.addCustomer('Private', { sharedAcrossStores: false });
  const northgate = await shop.addStore();
  const clerk = await shop.hire('sales', northgate);
  await shop.sell(chen, [line(tv, ['A1'])]);

  assert.deepEqual(await listed(clerk, '/parties'), ['Chen Yu']);
  assert.deepEqual(
    [await clerk.balanceOf(chen), await shop.balanceOf(chen)],
    ['0.00', '2999.00'],
  );
  await assert.rejects(
    clerk.patch(`/parties/${chen.id}`, { sharedAcrossStores: false }),
    { code: 'trades_elsewhere' },
  );

  const unit = await clerk.trace('A1');
  assertFields(unit, {
    status: 'sold',
    storeName: 'Riverside',
    customerName: null,
  });
  assert.deepEqual(Object.keys(unit.events[1]), [
    'id',
    'kind',
    'at',
    'storeName',
  ]);
});
