import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { restart, setOffline, signInWithCopy } from './support/connection.js';
import {
  chooseParty,
  leaveSheet,
  post,
  postAndView,
  scanCodes,
  startDocument,
} from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

test('a subsidised sale takes amounts however they are spelled, and its code finds it and fills its return', async ({
  phone,
}) => {
  const { shop, tv } = await openStockedShop(server);
  await phone.signIn(shop, await shop.hire('sales'));
  await phone.tap('New sale');
  await scanCodes(phone, [tv.sku]);
  await phone.tap('Post');
  await phone.see('Vista TV needs 1 more serial.');
  await scanCodes(phone, ['A1']);
  await chooseParty(phone, 'Chen Yu');
  await phone.tap(/^Vista TV/);
  await phone.fill('Unit price', '¥3,299.00');
  await leaveSheet(phone);
  await phone.page
    .getByLabel('Discount', { exact: true })
    .pressSequentially('1,299');
  await phone.see('Enter an amount such as 2999 or 29.90.');
  await phone.see(/^Total¥3,299.00$/);
  await phone.fill('Discount', '99,5');
  await phone.fill('Subsidy', '400');
  await phone.tap('Post');
  await phone.see('Total¥3,199.50Subsidy−¥400.00Paid¥2,799.50');
  await phone.tap('Confirm');
  await phone.see('Sale posted');
  const [sale] = await shop.list('/documents', { type: 'sale' });
  expect(await shop.reread(sale)).toMatchObject({
    total: '3199.50',
    subsidyAmount: '400.00',
    paid: '2799.50',
  });

  await phone.open();
  await phone.tap('Documents');
  await phone.tap('Filters');
  await phone.tap('Voided', 'radio');
  await phone.tap('From: Any day');
  await leaveSheet(phone, /^15 /);
  await leaveSheet(phone);
  await phone.see('Nothing matches');
  await phone.tap('Scan');
  await phone.showCamera(sale.number);
  await phone.see('Made bySam Zhou');
  await phone.tap('Back');
  await phone.tap('Return', 'tab');
  await phone.tap('New return');
  await scanCodes(phone, [sale.number]);
  await phone.see(`From sale${sale.number}`);
  await post(phone);
  await phone.see('Sale return posted');
  expect(await shop.cash()).toBe('0.00');
});

test('a set that was bought whole is taken apart into new units', async ({
  phone,
}) => {
  const { shop, tv, cable } = await openStockedShop(server);
  const set = await shop.addProduct({
    name: 'Cinema set',
    serialTracked: true,
    components: [line(tv), line(cable, 2)],
  });
  await shop.buy([line(set, ['SET1'])]);
  await phone.signIn(shop);
  await startDocument(phone, 'Disassembly');
  await scanCodes(phone, ['SET1', 'A7']);
  await postAndView(phone);
  await phone.tap('A7');
  await phone.see('Taken apart');
  await phone.see('In stock');
  const levels = await Promise.all(
    [set, tv, cable].map(product => shop.stockOf(product)),
  );
  expect(levels.map(level => level.qty)).toEqual([0, 3, 12]);
});

test('a count made offline is right though the phone’s clock is an hour out', async ({
  newPhone,
}) => {
  for (const error of [HOUR_MS, -HOUR_MS]) {
    const { shop, cable } = await openStockedShop(server);
    const phone = await newPhone();
    await phone.page.clock.setSystemTime(Date.now() + error);
    await signInWithCopy(phone, shop);
    await setOffline(phone, true);
    await restart(phone);
    await startDocument(phone, 'Stocktake');
    const before = Date.now();
    await scanCodes(phone, [cable.sku]);
    await phone.fill('Quantity of HDMI cable', '9');
    const after = Date.now();
    await phone.tap('Save and post when online');
    await setOffline(phone, false);
    await phone.see(/0001 posted/);

    const [count] = await shop.list('/documents', { type: 'stocktake' });
    const countedAt = Date.parse((await shop.reread(count)).lines[0].countedAt);
    expect(countedAt).toBeGreaterThan(before - MINUTE_MS);
    expect(countedAt).toBeLessThan(after + MINUTE_MS);
    expect((await shop.stockOf(cable)).qty).toBe(9);
  }
});
