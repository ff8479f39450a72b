import { addJob, schedule, takeStep } from '../support/jobs.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { post } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('a unit is found by part of its serial, corrected, followed to its owner and taken back', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.buy([line(tv, ['VT65-0O41'])]);
  const sale = await shop.sell(chen, [line(tv, ['VT65-0O41'])], {
    paid: '999',
  });
  const job = await addJob(shop, chen, { serial: 'VT65-0O41' });
  await schedule(shop, job);
  await takeStep(shop, job, 'complete', { fee: '0' });
  await phone.signIn(shop);
  await phone.tap('Stock lookup');
  await phone.fill('Name, model, SKU or serial', '0o4');
  await phone.tap(/^VT65-0O41/);
  await phone.see('Sold byRiverside');
  await phone.see(/^Until /);
  await phone.see('Bought from Frost Trading');
  await phone.tap(/^Repaired/);
  await phone.seeNo('Bought from Frost Trading');
  await phone.see(job.number);
  await phone.tap('Back');

  await phone.tap('Correct a mistyped serial');
  await phone.fill('Serial on the unit', 'VT65-0041');
  await phone.tap('Correct');
  await phone.see('From VT65-0O41 to VT65-0041, by Mei Lin');

  await phone.fill('Serial, or part of one', 'a');
  await phone.tap(/^A2/);
  await expect(phone.control('button', 'Sell')).toBeVisible();
  await phone.fill('Serial, or part of one', 'vt65-0041');
  await phone.page.keyboard.press('Enter');
  await phone.tap(/^Owner Chen Yu/);
  await phone.see('Owes us¥2,000.00');
  await phone.see(sale.number);
  await phone.tap('Edit customer');
  await phone.fill('Address', '12 Willow Lane');
  await phone.tap('Save');
  await phone.see('12 Willow Lane');
  await phone.tap(/^VT65-0041/);
  await phone.see('Sold to Chen Yu');
  await phone.tap('Take a return');
  await post(phone);
  await phone.see('Sale return posted');
  expect((await shop.trace('VT65-0041')).status).toBe('in_stock');
});

test('a manager restocks a faulty unit, scraps two cables and sends one back', async ({
  phone,
}) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const lines = [line(tv, ['A1']), line(cable, 3)];
  const sale = await shop.sell(chen, lines);
  await shop.follow(
    sale,
    'sale_return',
    lines.map(sold => ({ ...sold, faulty: true })),
  );
  await phone.signIn(shop, await shop.hire('manager'));
  await phone.tap('Stock lookup');
  await phone.see('3 faulty');

  await phone.tap(/^HDMI cable/);
  await phone.tap('Fewer faulty goods');
  await phone.tap('Scrap');
  await phone.see('Scrap 2 units?');
  await phone.tap('Scrap');
  await phone.see('8 on hand · 7 available');

  await phone.tap('Send back');
  await post(phone);
  await phone.see('Purchase return posted');
  expect(await shop.stockOf(cable)).toMatchObject({ qty: 7, held: 0 });

  await phone.open();
  await phone.tap('Stock lookup');
  await phone.tap(/^Vista TV/);
  await phone.tap(/^A1 .*Faulty$/);
  await phone.tap('Restock');
  await phone.see('Restock A1?');
  await phone.tap('Restock');
  await phone.see('Put back on sale');
  expect(await shop.stockOf(tv)).toMatchObject({ available: 2, held: 0 });
});

test('the first few units lead to all that match, and to all that a customer owns', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  const lines = [line(tv, ['TV-1', 'TV-2', 'TV-3', 'TV-4', 'TV-5'])];
  await shop.buy(lines);
  await shop.sell(chen, lines);
  const units = phone.page.getByRole('button', { name: /^TV-/ });
  await phone.signIn(shop);
  await phone.tap('Stock lookup');
  await phone.fill('Name, model, SKU or serial', 'tv');
  await expect(units).toHaveCount(3);
  await phone.tap('All matches');
  await expect(units).toHaveCount(5);
  await phone.tap(/^TV-5/);
  await phone.tap(/^Owner Chen Yu/);
  await expect(units).toHaveCount(4);
  await phone.tap('All units');
  await phone.see('Units of Chen Yu');
  await expect(units).toHaveCount(5);
});
