import { orderPhoto } from '../support/orderPhoto.js';
import { openShop } from '../support/shop.js';
import { leaveSheet } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

const NAMES = ['Fridge X', 'Tide 10 kg washer', 'HDMI cable', 'Vista 65" TV'];

async function signInToShop(phone) {
  const shop = await openShop(server);
  await Promise.all(NAMES.map(name => shop.addProduct({ name })));
  await phone.signIn(shop);
  return shop;
}

const seeQuantity = (phone, name, qty) =>
  expect(phone.control('textbox', `Quantity of ${name}`)).toHaveValue(
    String(qty),
  );

async function addToDocument(phone) {
  await phone.tap('Add to document');
  await phone.seeNo('Proposed lines');
}

test('an order is pasted, spoken and photographed into one sale', async ({
  phone,
}) => {
  const shop = await signInToShop(phone);
  await phone.tap('AI order');
  await phone.fill('Order message', '2 Fridge X, 1 washer zz');
  await phone.tap('Find products');
  await seeQuantity(phone, 'Fridge X', 2);
  await phone.see('No match for “washer zz”');
  await addToDocument(phone);
  await seeQuantity(phone, 'Fridge X', 2);
  await phone.seeNo('washer');

  await phone.tap('AI order');
  await phone.tap('Voice', 'tab');
  await phone.tap('Start listening');
  await phone.page.evaluate(() => window.standIns.say('three hdmi cables'));
  await expect(phone.control('textbox', 'Transcript')).toHaveValue(
    'three hdmi cables',
  );
  await phone.fill('Transcript', 'four hdmi cables one washer zz');
  await phone.tap('Find products');
  await phone.tap('Tide 10 kg washer');
  await phone.tap('More HDMI cable');
  await addToDocument(phone);
  await seeQuantity(phone, 'HDMI cable', 5);
  await seeQuantity(phone, 'Tide 10 kg washer', 1);

  await phone.tap('AI order');
  await phone.tap('Photo', 'tab');
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photo');
  const buffer = await orderPhoto([
    'Order for Maria',
    '3 x Vista 65 TV',
    '1 x washer zz',
  ]);
  await (
    await choosing
  ).setFiles({ name: 'order.jpg', mimeType: 'image/jpeg', buffer });
  await phone.control('button', 'Edit as text').waitFor();
  await phone.see('Picked by hand before');
  await phone.tap('Remove Tide 10 kg washer');
  await addToDocument(phone);
  await seeQuantity(phone, 'Vista 65" TV', 3);
  await seeQuantity(phone, 'Tide 10 kg washer', 1);
  await seeQuantity(phone, 'Fridge X', 2);
  expect(await shop.list('/documents', { status: 'posted' })).toEqual([]);
});

test('a denied microphone or camera leads to the paste tab', async ({
  phone,
}) => {
  await signInToShop(phone);
  await phone.page.evaluate(() =>
    window.standIns.set({ deniesPermission: true }),
  );
  await phone.tap('AI order');
  for (const [tab, button, permission] of [
    ['Voice', 'Start listening', 'microphone'],
    ['Photo', 'Take photo', 'camera'],
  ]) {
    await phone.tap(tab, 'tab');
    await phone.tap(button);
    await phone.see(`not allowed to use the ${permission}`);
    await expect(phone.control('tab', 'Paste text')).toHaveAttribute(
      'aria-selected',
      'true',
    );
  }

  await phone.fill('Order message', '2 big screens');
  await phone.tap('Find products');
  await expect(phone.control('button', 'Add to document')).toBeDisabled();
  await phone.tap('Pick a product');
  await leaveSheet(phone, 'Vista 65" TV');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await seeQuantity(phone, 'Vista 65" TV', 2);
});
