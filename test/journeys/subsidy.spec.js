import { labelPhoto } from '../support/labels.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { expect, server, test } from './support/fixtures.js';

const ID_NUMBER = '000000198001011234';

test('a subsidy goes from its sale, through a rejection, to settlement', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  async function takeStep(label, result) {
    await phone.tap(label);
    await phone.see(/^Mark as/);
    await phone.tap(label);
    await phone.see(result);
  }

  await phone.signIn(shop);
  await phone.tap('Subsidy');
  await phone.tap('Claim on a sale');
  await phone.tap(/^Chen Yu/);
  await phone.see('Eligible total');
  await phone.fill('Subsidy', '3000');
  await phone.fill('ID number', ID_NUMBER);
  await phone.tap('Save');
  await phone.see('The subsidy cannot exceed ¥2,999.00');
  await phone.fill('Subsidy', '450');
  await phone.tap('Save');

  await phone.tap(/overpaid by ¥450.00/);
  await phone.tap('Save');
  await phone.see('Refund recorded');
  expect(await shop.cash()).toBe('2549.00');

  const gallery = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose photo');
  const buffer = await labelPhoto({ Code128: 'A1' });
  await (
    await gallery
  ).setFiles({ name: 'old.jpg', mimeType: 'image/jpeg', buffer });
  await expect(phone.control('button', 'Photo 1')).toBeVisible();

  await takeStep('Submit', 'Awaiting approval');
  await takeStep('Reject', 'Needs a decision');
  await phone.tap('Edit details');
  await phone.fill('Reference', 'TI-2027-1');
  await phone.tap('Save');
  await phone.see('•••• 1234');
  await phone.tap('Show the ID number');
  await phone.see(ID_NUMBER);

  await takeStep(/^Write off/, 'Not paid by the scheme');
  await phone.tap('Undo');
  await phone.tap('Undo step');
  await takeStep('Resubmit', 'Awaiting approval');
  await takeStep('Approve', 'Awaiting payment');
  await takeStep('Settle', 'Claim settled');
  expect(await shop.cash()).toBe('2999.00');

  await phone.tap('Back');
  await phone.tap('Settled', 'tab');
  await phone.see('TI-2027-1');
  await phone.see('Paid by the scheme');
});
