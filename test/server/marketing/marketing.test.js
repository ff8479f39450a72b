import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unique } from '@nameplate/common/lists';
import {
  MARKETING_TONES,
  MARKETING_TYPES,
} from '@nameplate/common/schemas/marketing';
import { CATEGORIES } from '../../../dev/demo/catalogue.js';
import { compose } from '../../../server/ai/marketing/compose.js';
import { seasonOf } from '../../../server/ai/marketing/seasons.js';
import { themeOf } from '../../../server/ai/marketing/themes/index.js';
import { assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';

const server = await startTestServer();

const TAKES = [0, 1, 2, 3, 4];
const BRIEFS = Object.keys(MARKETING_TYPES).flatMap(type =>
  Object.keys(MARKETING_TONES).map(tone => ({ type, tone })),
);

const write = async (person, product, brief) =>
  (
    await person.post('/ai/marketing', {
      productId: product.id,
      type: 'post',
      ...brief,
    })
  ).text;

const bareFacts = category => ({
  name: 'Model One',
  theme: themeOf({ name: 'Model One', category }),
  brand: '',
  category,
  company: 'Bright',
  shop: 'Bright',
  seller: 'Mei',
});

test('posts and scripts state the facts in every tone, and never the cost', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct({
    cost: '1873.41',
    price: '2999.50',
    warrantyMonths: 18,
    subsidyEligible: true,
  });
  const fitting = { isAccessory: true, fits: [{ productId: fridge.id }] };
  await shop.addProduct({ name: 'Odour filter', ...fitting });
  await shop.addProduct({ name: 'Egg tray', status: 'disabled', ...fitting });
  await shop.buy([line(fridge)]);

  for (const brief of BRIEFS.filter(({ type }) => type !== 'slogan')) {
    const text = await write(shop, fridge, brief);
    for (const fact of [
      'Fridge X',
      '¥2,999.50',
      'an 18-month warranty',
      'trade-in subsidy',
      'Odour filter',
    ])
      assert.ok(text.includes(fact), `${fact} is missing from: ${text}`);
    assert.doesNotMatch(text, /1,?873|Egg tray/);
  }
});

test('no text claims what the facts do not hold, and each take is different', () => {
  const invented =
    /\d|[{}%]|undefined|null|false|warranty|subsidy|stock|discount|sale\b|free\b|winter|spring|summer|autumn/i;
  for (const category of [
    ...Object.keys(CATEGORIES),
    'Kettle',
    'Heater',
    'Shaver',
    'Camera',
    'Cable',
    '',
  ]) {
    for (const brief of BRIEFS) {
      const texts = TAKES.map(take =>
        compose(bareFacts(category), { ...brief, take }),
      );
      assert.deepEqual(unique(texts), texts);
      for (const text of texts) {
        assert.match(text, /Model One/);
        assert.doesNotMatch(text, invented);
      }
    }
  }
});

test('the wording follows the category and the local season', () => {
  const posts = facts =>
    TAKES.map(take => compose(facts, { type: 'post', take })).join();
  assert.match(posts(bareFacts('洗衣机')), /laundry/);
  assert.match(
    posts({ ...bareFacts('Air conditioners'), season: 'summer' }),
    /Summer is here/,
  );
  assert.deepEqual(
    ['Asia/Shanghai', 'Australia/Sydney', 'Asia/Singapore'].map(zone =>
      seasonOf('2026-12-01', zone),
    ),
    ['winter', 'summer', undefined],
  );
});

test('an edited text is saved for free, and reopens for colleagues in any store', async () => {
  const shop = await openShop(server);
  const fridge = await shop.addProduct({ name: '{price} $& fridge' });
  const text = `${await write(shop, fridge)}\nOpen until nine.`;
  assert.ok(text.includes(fridge.name));
  await shop.post('/ai/marketing/saved', {
    productId: fridge.id,
    type: 'post',
    text,
  });
  assert.equal((await shop.get('/ai/allowance')).used, 1);

  const seller = await shop.hire('sales', await shop.addStore());
  const [{ id }] = await seller.list('/ai/reports', { kind: 'marketing' });
  assertFields(await seller.get(`/ai/reports/${id}`), {
    prompt: `Social post: ${fridge.name}`,
    output: text,
    content: {
      type: 'post',
      tone: null,
      product: { id: fridge.id, name: fridge.name },
    },
  });
});

test('a disabled or foreign product is refused, and so is a twenty-first text', async () => {
  const [shop, other] = await Promise.all([openShop(server), openShop(server)]);
  await assert.rejects(write(shop, await other.addProduct()), { status: 404 });
  await assert.rejects(
    write(shop, await shop.addProduct({ status: 'disabled' })),
    { status: 409 },
  );

  const fridge = await shop.addProduct();
  for (let take = 0; take < 20; take += 1) await write(shop, fridge, { take });
  await assert.rejects(write(shop, fridge), { code: 'quota_exceeded' });
});
