import { newLogin } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { expect, server, test } from './support/fixtures.js';

test('a new owner registers, adds a first product, and links an accessory and a bundle to it', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('Create a company');
  await phone.fill('Your name', 'Mei Lin');
  await phone.fill('Phone number or e-mail', newLogin());
  await phone.fill('Password', 'a long password');
  await phone.fill('Company name', 'Bright Home');
  await phone.fill('First store', 'Riverside');
  await phone.tap('Create company');

  await phone.tap('Add your first product');
  await phone.fill('Name', 'Fridge X');
  await phone.tap('Save');
  await phone.see('Enter an amount');
  await phone.fill('Price', '2999');
  await phone.fill('Category', 'Kitchen');
  await phone.tap('Scan the barcode');
  await phone.page.evaluate(() => window.standIns.scan('036000291452'));
  await phone.tap('Save');
  await phone.tap('Products');
  await expect(phone.control('button', /^Fridge X/)).toContainText(
    /Price¥2,999\.00.*Stock0$/,
  );

  await phone.tap('Add a product');
  await phone.fill('Name', 'Water filter');
  await phone.fill('Price', '99');
  await phone.tap('Kitchen');
  await phone.tap('Accessory', 'switch');
  await phone.tap('Add what it fits');
  await phone.tap(/^Fridge X/);
  await phone.tap('Save');

  await phone.tap('Add a product');
  await phone.fill('Name', 'Twin pack');
  await phone.fill('Price', '179');
  await phone.tap('Add a part');
  await phone.tap(/^Water filter/);
  await phone.tap('More Water filter');
  await phone.tap('Save');

  await phone.tap('Bundles', 'radio');
  await phone.seeNo('Fridge X');
  await phone.tap(/^Twin pack/);
  await phone.tap('Water filter × 2');
  await phone.see('Kitchen');
  await phone.tap('Fridge X');
  await phone.see('036000291452');
  await phone.see('Water filter');
});

test('a salesperson sees no cost, and a disabled product shows only under "Disabled only"', async ({
  phone,
  newPhone,
}) => {
  const { shop } = await openStockedShop(server);
  const seller = await newPhone();
  await seller.signIn(shop, await shop.hire('sales'));
  await seller.tap('Products');
  await seller.tap(/^Vista TV/);
  await seller.see('24 months');
  await seller.seeNo(/cost|value|[24],000/i);
  await expect(seller.control('button', 'Edit product')).toHaveCount(0);

  await phone.signIn(shop);
  await phone.tap('Products');
  await phone.tap(/^Vista TV/);
  await phone.see('Usual cost¥2,000.00');
  await phone.see('Stock value¥4,000.00');
  await phone.tap('Edit product');
  await expect(
    phone.control('switch', 'Track each unit by serial'),
  ).toBeDisabled();
  await phone.tap('Disabled', 'radio');
  await phone.tap('Save');
  await phone.see('Its documents');

  for (const list of ['Products', 'Stock lookup']) {
    await phone.tap('Menu');
    await phone.see('Go to');
    await phone.tap(list);
    await phone.see('HDMI cable');
    await phone.seeNo('Vista TV');
    await phone.tap('Disabled only', 'radio');
    await phone.see('Vista TV');
    await phone.seeNo('HDMI cable');
  }
});
