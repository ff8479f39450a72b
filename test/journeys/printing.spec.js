import { readFile } from 'node:fs/promises';
import { textOf } from '../support/pdf.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { openDocument } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('a template is previewed, saved and printed with, which needs a connection', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  await phone.signIn(shop);
  await phone.tap('Documents');
  await phone.tap('Menu');
  await phone.tap('Settings');
  await phone.tap(/^Printer template/);
  await phone.tap('80 mm roll', 'radio');
  await phone.fill('Footer', '谢谢惠顾');
  await phone.see('¥3,079.00');
  await phone.tap('Show prices', 'switch');
  await phone.seeNo('¥3,079.00');
  await phone.tap('Save');
  await phone.see('Template saved');

  await phone.open();
  await openDocument(phone, sale);
  const printing = phone.page.waitForEvent('download');
  await phone.tap('Print');
  const file = await printing;
  const text = await textOf(await readFile(await file.path()));
  expect(file.suggestedFilename()).toBe(`${sale.number}.pdf`);
  expect(text).toMatch(/Serial: A1.*谢谢惠顾/);
  expect(text).not.toContain('¥');

  await phone.page.evaluate(() => window.standIns.set({ isOffline: true }));
  await phone.tap('Print');
  await phone.see('Printing needs a connection');
});
