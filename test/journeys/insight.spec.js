import { line, openShop } from '../support/shop.js';
import { leaveSheet, post, scanCodes } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

/** Three customers have a hob and a hood. Zhou Lan and Sun Hao have only the hob. */
async function openKitchenShop() {
  const shop = await openShop(server);
  const kitchen = { category: 'Kitchen', brand: 'Ember', cost: '900' };
  const hob = await shop.addProduct({
    ...kitchen,
    name: 'Ember hob',
    price: '1299',
  });
  const hood = await shop.addProduct({
    ...kitchen,
    name: 'Ember hood',
    price: '1899',
    serialTracked: true,
  });
  await shop.buy([line(hob, 5), line(hood, ['H1', 'H2', 'H3', 'H4', 'H5'])]);
  for (const serial of ['H1', 'H2', 'H3'])
    await shop.sell(await shop.addCustomer(`Owner of ${serial}`), [
      line(hob),
      line(hood, [serial]),
    ]);
  const zhou = await shop.addCustomer('Zhou Lan', { phone: '138 0013 8000' });
  const sale = await shop.sell(zhou, [line(hob)]);
  await shop.sell(await shop.addCustomer('Sun Hao'), [line(hob)]);
  return { shop, zhou, sale };
}

test('from Home to a suggestion to a posted sale', async ({ phone }) => {
  const { shop, zhou, sale } = await openKitchenShop();
  await phone.signIn(shop, await shop.hire('sales'));
  await phone.tap(/^2 customers worth a call this week/);

  await phone.tap(/^Sun Hao/);
  await phone.tap('Outcome');
  await phone.tap('Not interested', 'radio');
  await leaveSheet(phone, 'Save outcome');
  await phone.see('0 of 1 bought within 30 days');
  await phone.seeNo(/^Sun Hao/);

  await phone.tap(/^Zhou Lan/);
  await phone.see('Bought a hob. 3 of 5 such buyers added a hood.');
  await phone.see(sale.number);
  await phone.tap('Copy message');
  await phone.see('Copied');
  expect(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
  ).toContain('The Ember hood is ¥1,899.');

  await phone.tap('Start a sale');
  await scanCodes(phone, ['H4']);
  await post(phone);
  await phone.see('Sale posted');
  expect(await shop.trace('H4')).toMatchObject({
    status: 'sold',
    customerId: zhou.id,
  });
  expect(await shop.list('/ai/calls')).toEqual([]);
});

test('a segment is built and analysed, and the 21st free call leads to Pro', async ({
  phone,
}) => {
  const { shop, zhou } = await openKitchenShop();
  for (let call = 0; call < 19; call++)
    await shop.post('/ai/customer-insight', { customerId: zhou.id });
  await phone.signIn(shop);
  await phone.tap(/worth a call this week/);
  await phone.tap('Customer insight');
  await phone.tap('What the figures mean');
  await phone.see('The share of customers with two purchases or more.');
  await leaveSheet(phone, 'Close');

  await phone.tap(/^Service life/);
  await phone.fill('Kitchen', '12');
  await phone.tap('Save');
  await phone.see('Service life saved');

  await phone.tap(/^Build a segment/);
  await phone.fill('At least', '3000');
  await phone.fill('Name', 'Whole kitchens');
  await phone.tap('Save and show');
  await phone.see('3 customers');
  await phone.see('1 of 20 free AI calls left this month');
  await phone.tap('Analyse');
  await phone.see('¥9,594');
  await phone.see('Suggested campaign');

  await phone.tap('Back');
  await phone.tap('Analyse');
  await phone.see("This month's 20 free AI calls are used up.");
  await phone.tap('See the Pro plan');
  await phone.see('Subscription');

  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Saved insights');
  await phone.tap(/^Whole kitchens/);
  await phone.see(/^Saved by Mei Lin/);
  await phone.see('Preferred categories');
});
