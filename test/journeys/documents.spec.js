import { line, openShop } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import {
  addProduct,
  chooseParty,
  leaveSheet,
  post,
  postAndView,
  scanCodes,
  startDocument,
} from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('units are bought by serial, cannot be oversold, and are sold and traced', async ({
  phone,
}) => {
  const shop = await openShop(server);
  const tv = await shop.addProduct({ name: 'Vista TV', serialTracked: true });
  await shop.addProduct({ name: 'Old radio', status: 'disabled' });
  await shop.supplier();
  await phone.signIn(shop);

  await startDocument(phone, 'Purchase');
  await chooseParty(phone, 'Frost Trading');
  await addProduct(phone, 'Vista TV');
  await phone.tap('Add 1 serial to Vista TV');
  await phone.fill('Type or paste serials', 'A1，A2\na1');
  await leaveSheet(phone);
  await postAndView(phone);
  await phone.see('¥4,000.00 due');
  const units = await shop.list('/serials', { status: 'in_stock' });
  expect(units.map(unit => unit.serial)).toEqual(['A1', 'A2']);

  await phone.open();
  await phone.tap('New sale');
  await phone.tap('Search');
  await phone.see('Vista TV');
  await phone.seeNo('Old radio');
  await leaveSheet(phone, 'Vista TV');
  await phone.fill('Quantity of Vista TV', '3');
  await post(phone);
  const shortage = 'Not enough stock of Vista TV: 3 needed, 2 available.';
  // In the toast, and on the line.
  await expect(phone.page.getByText(shortage)).toHaveCount(2);
  expect((await shop.stockOf(tv)).qty).toBe(2);

  await phone.fill('Quantity of Vista TV', '1');
  await phone.tap('Add 1 serial to Vista TV');
  await phone.tap('A1', 'checkbox');
  await leaveSheet(phone);
  await phone.tap('Post');
  await phone.tap('New customer');
  await phone.fill('Name', 'Chen Yu');
  await phone.tap('Add customer');
  await phone.tap('Confirm');
  await phone.tap('View');
  await phone.see('Paid in full');
  await phone.tap('A1');
  await phone.see(/PU-RV-/);
  await phone.see(/SA-RV-/);
  expect(await shop.trace('A1')).toMatchObject({
    status: 'sold',
    customerName: 'Chen Yu',
  });
});

test('headquarters sells a scanned unit in seven taps, and no other store takes it back', async ({
  phone,
}) => {
  const { shop, tv } = await openStockedShop(server);
  const westfield = await shop.addStore('Westfield');
  await shop.buy([line(tv, ['W1'])], westfield);
  await phone.signIn(shop);
  await phone.see('All stores');

  await phone.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await phone.tap('New sale');
  await scanCodes(phone, ['W1']);
  await phone.tap('Post');
  await phone.tap('Name or phone', 'searchbox');
  await phone.page.keyboard.type('8000');
  await phone.tap(/^Chen Yu/);
  await phone.tap('Confirm');
  await phone.see('Sale posted');
  expect(await phone.page.evaluate(() => window.taps)).toBe(7);
  const [sale] = await shop.list('/documents', { type: 'sale' });
  expect(sale).toMatchObject({
    ...westfield,
    partyName: 'Chen Yu',
    paid: '2999.00',
  });

  await phone.open();
  await phone.tap(/^Store:/);
  await phone.tap('Riverside');
  await startDocument(phone, 'Return');
  await leaveSheet(phone, 'Sale return');
  await scanCodes(phone, ['W1']);
  await post(phone);
  await phone.see('Sold by another store');
  expect((await shop.trace('W1')).status).toBe('sold');
});

test('fifty units are received with no tap between scans, kept as a draft, and voided', async ({
  phone,
}) => {
  const shop = await openShop(server);
  const barcode = '036000291452';
  const tv = await shop.addProduct({ serialTracked: true, barcode });
  const serials = Array.from({ length: 50 }, (_, index) => `FX-${index + 1}`);
  await phone.signIn(shop);

  await startDocument(phone, 'Purchase');
  await scanCodes(phone, [barcode, ...serials]);
  await phone.see('and 44 more');
  await phone.tap('Save draft');
  await phone.tap(/^Purchase, not yet numbered Draft/);
  await postAndView(phone);
  expect((await shop.stockOf(tv)).qty).toBe(50);

  await phone.tap('Void');
  await phone.fill('Reason', 'Wrong delivery');
  await phone.tap('Confirm');
  await phone.tap('Done');
  await phone.see(/Voided by Mei Lin .* Wrong delivery/);
  expect((await shop.stockOf(tv)).qty).toBe(0);
});

test('bundles are assembled from scanned parts under made-up serials, and taken apart', async ({
  phone,
}) => {
  const shop = await openShop(server);
  const handset = await shop.addProduct({ name: 'Phone', serialTracked: true });
  const cover = await shop.addProduct({ name: 'Case' });
  const bundle = await shop.addProduct({
    name: 'Starter kit',
    serialTracked: true,
    components: [line(handset), line(cover)],
  });
  await shop.buy([
    line(handset, ['P1', 'P2', 'P3', 'P4', 'P5']),
    line(cover, 5),
  ]);
  await phone.signIn(shop);

  await startDocument(phone, 'Assembly');
  await addProduct(phone, 'Starter kit');
  await phone.tap('More Starter kit');
  await phone.see('2 × Phone · 2 × Case');
  await phone.tap('Make up serials');
  await scanCodes(phone, ['P2', 'P4']);
  await postAndView(phone);

  const levels = await Promise.all(
    [handset, cover, bundle].map(product => shop.stockOf(product)),
  );
  expect(levels.map(level => level.qty)).toEqual([3, 3, 2]);
  const { insideOf } = await shop.trace('P4');
  expect(insideOf.productName).toBe('Starter kit');

  await phone.tap('P4');
  await phone.see('In a bundle');
  await phone.tap(`${insideOf.serial} Starter kit`);
  await phone.see('Inside it');
  await expect(phone.control('button', 'P4 Phone')).toBeVisible();

  await phone.open();
  await startDocument(phone, 'Disassembly');
  await scanCodes(phone, [insideOf.serial]);
  await postAndView(phone);
  expect((await shop.trace('P4')).insideOf).toBeNull();
});

test('a count survives trade and a restart, and a line that another count adjusted is counted again', async ({
  phone,
}) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const plug = await shop.addProduct({ name: 'Plug' });
  await shop.buy([line(plug, 10)]);
  await phone.signIn(shop);

  await startDocument(phone, 'Stocktake');
  await scanCodes(phone, ['A1', 'A9', cable.sku, plug.sku]);
  await phone.fill('Quantity of HDMI cable', '10');
  await phone.fill('Quantity of Plug', '8');
  await shop.sell(chen, [line(cable, 2)]);
  await shop.postDocument('stocktake', [line(plug, 8)]);

  await phone.open();
  await phone.tap('Documents');
  await phone.tap('Stocktake', 'tab');
  await phone.tap(/^Stocktake, not yet numbered/);
  await phone.tap('Review');
  await phone.tap('Count again');
  await phone.fill('Quantity of Plug', '8');
  await phone.tap('Review');
  await phone.see('3 products counted, 1 difference');
  await expect(phone.page.getByRole('dialog')).toContainText(
    /Missing\s*A2\s*Found\s*A9/,
  );
  await postAndView(phone);

  const levels = await Promise.all(
    [tv, cable, plug].map(product => shop.stockOf(product)),
  );
  expect(levels.map(level => level.qty)).toEqual([2, 8, 8]);
  expect((await shop.trace('A2')).status).toBe('scrapped');
});
