import { labelPhoto } from '../support/labels.js';
import { openStockedShop } from '../support/stockedShop.js';
import { expect, server, test } from './support/fixtures.js';

async function pickPhoto(phone, symbols) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Photo');
  const buffer = await labelPhoto(symbols);
  await (
    await chooser
  ).setFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
}

test('Home opens whatever is scanned, by camera, photo or keyboard', async ({
  phone,
}) => {
  const { shop, cable, purchase } = await openStockedShop(server);
  await shop.patch(`/products/${cable.id}`, { barcode: '036000291452' });
  await phone.signIn(shop);

  await test.step('a code held in view is one read', async () => {
    await phone.tap('Scan');
    await phone.tap('Torch', 'switch');
    await expect(phone.control('switch', 'Torch')).toBeChecked();
    const start = Date.now();
    await phone.page.clock.setFixedTime(start);
    for (const code of ['ZZ-1', 'ZZ-1', 'ZZ-2']) await phone.showCamera(code);
    await phone.see('has the code ZZ-2');
    const reads = phone.page.getByText('has the code ZZ-1');
    await expect(reads).toHaveCount(1);

    await phone.page.clock.setSystemTime(start + 5000);
    await phone.showCamera('ZZ-1');
    await expect(reads).toHaveCount(2);
  });

  await test.step('a UPC-A barcode read as EAN-13 opens its product', async () => {
    await phone.showCamera('0036000291452');
    await phone.see('HDMI cable');
    await phone.tap('Back');
  });

  await test.step("a photo offers each of a label's codes", async () => {
    await phone.tap('Scan');
    await pickPhoto(phone, {});
    await phone.see('No code found in that photo');
    await pickPhoto(phone, { EAN13: '6901234567892', Code128: 'A2' });
    await phone.tap('A2');
    await phone.see('Bought from Frost Trading');
    await phone.tap('Back');
  });

  await test.step('with the camera denied, a keyboard-style scanner needs no tap', async () => {
    await phone.page.evaluate(() =>
      window.standIns.set({ deniesPermission: true }),
    );
    await phone.tap('Scan');
    await phone.see('The camera is not allowed');
    await phone.page.keyboard.type(`nothing\n${purchase.number}\n`);
    await phone.see('Frost Trading');
  });
});
