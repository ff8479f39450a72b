import { openShop } from '../support/shop.js';
import { leaveSheet } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('a post is written, edited, copied, saved and reopened', async ({
  phone,
}) => {
  const shop = await openShop(server);
  await shop.addProduct({ warrantyMonths: 36 });
  await phone.signIn(shop, await shop.hire('sales'));
  await phone.tap('Marketing');
  await phone.tap(/^Product:/);
  await leaveSheet(phone, 'Fridge X');
  await phone.tap('Friendly', 'radio');
  await phone.tap('Generate');

  const text = phone.control('textbox', 'Text');
  await expect(text).toHaveValue(/Fridge X.*¥2,999.*3-year warranty/s);
  const first = await text.inputValue();
  await phone.tap('Generate again');
  await expect(text).not.toHaveValue(first);

  const edited = 'Fridge X is in the window until Sunday.';
  await text.fill(edited);
  await phone.tap('Copy');
  await phone.see('Copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    edited,
  );
  await phone.tap('Save');
  await phone.see('Text saved');
  await phone.see('18 of 20 free AI calls');

  await phone.tap('Saved texts', 'tab');
  await phone.tap(/^Social post: Fridge X/);
  await phone.see('Saved by Sam Zhou');
  await phone.tap('Use again');
  await expect(text).toHaveValue(edited);
});
