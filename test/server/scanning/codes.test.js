import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { photoForm } from '../../support/client.js';
import { labelPhoto } from '../../support/labels.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
const { shop, tv, cable, chen, purchase } = await openStockedShop(server);

const NOTHING = { unit: null, product: null, document: null };
const resolve = (code, person = shop) => person.get('/codes', { code });

async function codesIn(bytes) {
  const form = photoForm(bytes);
  return (await shop.post('/codes/photo', form)).codes.sort();
}

test('a serial gives its unit and product, in any case or width', async () => {
  const { unit, product, document } = await resolve(' ａ2\r');
  assertFields(unit, { serial: 'A2', status: 'in_stock' });
  assertFields(product, { id: tv.id, price: '2999.00' });
  assert.equal(document, null);
});

test('a barcode with or without leading zeros, or a SKU, gives the product', async () => {
  const kettle = await shop.addProduct({
    sku: 'KT-1',
    barcode: '036000291452',
  });
  for (const code of ['036000291452', '0036000291452', 'kt-1']) {
    const { unit, product } = await resolve(code);
    assert.deepEqual([unit, product.id], [null, kettle.id]);
  }
});

test("a serial wins over another product's SKU", async () => {
  await shop.addProduct({ sku: 'A2' });
  assert.equal((await resolve('A2')).product.id, tv.id);
});

test('a document number is found only by those who may open it', async () => {
  const { id, number } = purchase;
  assert.deepEqual((await resolve(number.toLowerCase())).document, {
    id,
    number,
    type: 'purchase',
  });
  assert.deepEqual(await resolve(number, await shop.hire('sales')), NOTHING);
});

test("another store's salesperson learns neither the buyer nor the cost", async () => {
  await shop.sell(chen, [line(tv, ['A1'])]);
  const outsider = await shop.hire('sales', await shop.addStore());
  const { unit, product } = await resolve('A1', outsider);
  assertFields(unit, { status: 'sold', customerId: null, saleId: null });
  assertFields(product, { cost: undefined, stock: [] });
});

test("another company's codes and a voided serial stand for nothing", async () => {
  const rival = await openShop(server);
  for (const code of ['A2', cable.sku, purchase.number])
    assert.deepEqual(await resolve(code, rival), NOTHING);

  await shop.voidDocument(await shop.buy([line(tv, ['V1'])]));
  assert.deepEqual(await resolve('V1'), NOTHING);
});

test('every code on a label is read once, at any angle', async () => {
  const symbols = {
    EAN13: '6901234567892',
    Code128: 'FR47-0906',
    QRCode: 'SA-RV-20260618-0031',
  };
  for (const angle of [0, 25, 45, 90, 160]) {
    assert.deepEqual(
      await codesIn(await labelPhoto(symbols, angle)),
      Object.values(symbols),
      `at ${angle}°`,
    );
  }
});

test('a blank photo has no codes, and a file that is no photo is refused', async () => {
  assert.deepEqual(await codesIn(await labelPhoto({})), []);
  await assert.rejects(codesIn('not a photo'), { status: 400, field: 'photo' });
});
