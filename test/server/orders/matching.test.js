import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { evaluate } from '../../../bench/evaluate/matching.js';
import {
  ACCESSORIES,
  CATEGORIES,
  SMALL_GOODS,
} from '../../../dev/demo/catalogue.js';
import { linesIn } from '../../../server/ai/orders/lines.js';
import { matchProduct } from '../../../server/ai/orders/matching/match.js';
import { readTerms } from '../../../server/ai/orders/matching/spelling.js';
import { catalogueOf, shopCatalogue } from './catalogue.js';

const match = (wording, catalogue = shopCatalogue) =>
  matchProduct(readTerms(wording, catalogue), catalogue);

test('another brand, model, size, colour or edition is not the product', () => {
  const wordings = [
    'miele dishwasher',
    'RF23T5001SR',
    'tide 9 kg washer',
    'red kettle',
    'iphone 15 pro max',
    'fridge y',
    'ps5 controller',
    '海尔洗衣机',
  ];
  assert.deepEqual(
    wordings.filter(wording => match(wording).product),
    [],
  );
});

test('one difference outweighs a long name that otherwise agrees', () => {
  const name = 'Apple iPhone 15 Pro Max 256GB Black Titanium';
  const catalogue = catalogueOf({ phone: [name] });
  assert.equal(match(name, catalogue).product.id, 'phone');
  for (const change of [
    ['15', '14'],
    ['256', '512'],
    ['Black', 'Blue'],
    ['Apple', 'Sony'],
  ])
    assert.equal(
      match(name.replace(...change), catalogue).product,
      null,
      change.join(' to '),
    );
});

test('two equally good products leave a wording unmatched, however long their names', () => {
  const catalogue = catalogueOf({
    short: ['Frost fridge 200'],
    long: ['Frost French door refrigerator with ice maker 600'],
    other: ['Tide washer'],
  });
  const { product, confidence, closest } = match('frost fridge', catalogue);
  assert.equal(product, null);
  assert.ok(confidence < 0.5);
  assert.deepEqual(
    closest.map(({ id }) => id),
    ['short', 'long'],
  );
});

test('a model picks its own edition, and not the accessory named after it', () => {
  const catalogue = catalogueOf({
    s24: ['Samsung Galaxy S24 256GB'],
    's24+': ['Samsung Galaxy S24+ 256GB'],
    's24 ultra': ['Samsung Galaxy S24 Ultra 256GB'],
    's24 cover': ['Galaxy S24 case'],
  });
  for (const wording of ['s24', 's24+', 's24 ultra', 's24 cover'])
    assert.equal(match(`galaxy ${wording}`, catalogue).product?.id, wording);
});

test('every demo product is ordered by its own name', async () => {
  const goods = [
    ...Object.values(CATEGORIES).map(({ items }) => items),
    ...Object.values(SMALL_GOODS),
    ...Object.values(ACCESSORIES),
  ];
  const names = goods.flat().map(([name]) => name);
  const catalogue = catalogueOf(
    Object.fromEntries(names.map(name => [name, [name]])),
  );
  for (const write of [name => `3 ${name}`, name => `${name} x3`]) {
    const lines = await linesIn(names.map(write).join('\n'), catalogue);
    assert.deepEqual(
      lines.map(line => [line.productId, line.qty]),
      names.map(name => [name, 3]),
    );
  }
});

test('the evaluation prints a row for each query, or scores beside the baseline', async t => {
  const folder = await mkdtemp(join(tmpdir(), 'nameplate-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(
    join(folder, 'catalogue.csv'),
    'id,name\n1,Frost fridge FR470\n2,Tide washer TW100',
  );
  await writeFile(
    join(folder, 'queries.csv'),
    'query,expected_id\nFR-470,1\nlaundry thing,2\n???,',
  );
  const log = t.mock.method(console, 'log', () => {});
  const table = t.mock.method(console, 'table', () => {});

  await evaluate(folder, { rows: true });
  const rows = log.mock.calls.map(call => JSON.parse(call.arguments[0]));
  assert.deepEqual(
    rows.map(row => row.productId),
    ['1', null, null],
  );

  await evaluate(folder, {});
  const [scores] = table.mock.calls[0].arguments;
  assert.deepEqual(scores.Nameplate, {
    cutOff: 0.6,
    precision: 1,
    recall: 0.5,
    F1: 0.667,
  });
  assert.equal(scores['Character TF-IDF'].recall, 0.5);
});
