import { openShop } from '../support/shop.js';
import { expect, server, test } from './support/fixtures.js';

async function openSubscription(phone) {
  await phone.tap('Settings');
  await phone.tap(/^Subscription/);
}

const setSwitches = (phone, switches) =>
  phone.page.evaluate(values => window.standIns.set(values), switches);

test('a declined payment changes nothing, and a purchase reaches every phone', async ({
  phone,
  newPhone,
}) => {
  const shop = await openShop(server);
  const otherPhone = await newPhone();
  await otherPhone.signIn(shop);
  await openSubscription(otherPhone);
  await otherPhone.see('0 of 20 free calls used');

  await phone.signIn(shop);
  await openSubscription(phone);
  await phone.see('0 of 20 free calls used');
  await setSwitches(phone, { failsPurchase: true });
  await phone.tap('Upgrade to Pro');
  await phone.see('The payment was declined.');
  expect((await shop.get('/subscription')).plan).toBe('free');

  await setSwitches(phone, { failsPurchase: false });
  await phone.tap('Upgrade to Pro');
  await phone.see(/^Renews on .* through the App Store$/);
  await phone.see('No limit');
  await otherPhone.see(/^Renews on/);
});

test('a purchase that the server missed is restored', async ({ phone }) => {
  await phone.signIn(await openShop(server));
  await openSubscription(phone);
  await phone.see('0 of 20 free calls used');
  await setSwitches(phone, { isFailing: true });
  await phone.tap('Upgrade to Pro');
  await phone.see('Tap Restore purchase');

  await setSwitches(phone, { isFailing: false });
  await phone.tap('Restore purchase');
  await phone.see(/^Renews on/);
});
