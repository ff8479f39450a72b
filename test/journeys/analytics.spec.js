import { readFile } from 'node:fs/promises';
import { textOf } from '../support/pdf.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { expect, server, test } from './support/fixtures.js';

test('the dashboard follows a sale, and a forecast becomes a draft purchase', async ({
  phone,
}) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  await phone.signIn(shop, await shop.hire('manager'));
  await phone.tap('Insights');
  await phone.see('No sales in these dates');
  await shop.sell(chen, [line(tv, ['A1'])]);
  await phone.see('¥2,999.00');
  await phone.see('¥999');

  await shop.postDocument('sales_preorder', [line(cable, 25)], {
    partyId: chen.id,
  });
  await phone.tap('Forecast');
  await phone.tap('Make the forecast');
  await phone.see('10 available · 25 promised');
  await phone.see('Buy 15');
  await phone.tap('Draft the purchase');
  await phone.see('Purchase draft');

  const [draft] = await shop.list('/documents', { status: 'draft' });
  expect((await shop.reread(draft)).lines).toMatchObject([
    { productId: cable.id, qty: 15 },
    { productId: tv.id },
  ]);
});

test('a salesperson asks for a report, shares it, and sees a colleague’s arrive', async ({
  phone,
}) => {
  const { shop, cable, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(cable, 4)], { channel: 'online' });
  await phone.signIn(shop, await shop.hire('sales'));
  await phone.tap('Insights');
  await phone.see('Average sale');
  await phone.seeNo(/Profit|Stock value/);

  await phone.tap('Reports');
  await phone.fill('What would you like to know?', 'sales at Westfield');
  await phone.tap('Write the report');
  await phone.see('“westfield” was not understood');
  await phone.tap('Weekly sales brief', 'radio');
  await phone.tap('Write the report');
  await phone.see('Understood as');
  await phone.see('Net sales came to ¥100');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share as PDF');
  const pdf = await readFile(await (await download).path());
  expect(await textOf(pdf)).toContain('Net sales came to ¥100');

  await phone.tap('Back');
  await phone.see('19 of 20 free AI calls');
  await phone.tap('Saved reports', 'tab');
  await phone.see('Net sales came to ¥100');
  await shop.post('/ai/reports', { prompt: 'Compare channels' });
  await phone.tap(/^Compare channels/);
  await phone.see('Net sales by channel');
});
