import { labelPhoto } from '../support/labels.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { addProduct, openDocument, post } from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

const FAULT = '<b>No picture</b> & no sound';

const sharedLink = async phone =>
  /http\S+/.exec(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
  )[0];

test('a repair goes from an online request, through a visit with a photo, to a rating', async ({
  phone: manager,
  newPhone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  const sam = await shop.hire('sales');
  const [customer, technician] = [await newPhone(), await newPhone()];
  await Promise.all([manager.signIn(shop), technician.signIn(shop, sam)]);

  await manager.tap('After-sales');
  await manager.tap('Repair request link');
  await manager.tap('Share link');
  await manager.tap('Back');
  await customer.page.goto(await sharedLink(manager));
  await customer.fill('Your name', 'Mrs Chen');
  await customer.fill('Phone number', '13800138000');
  await customer.fill('Address', '8 Lake Road');
  await customer.fill('Appliance', 'Television');
  await customer.fill('Serial number (optional)', 'a1');
  await customer.fill('What is wrong?', FAULT);
  await customer.tap('Send request');
  await customer.see('We have your request');

  await manager.tap(/^Repair · Television/);
  await manager.see(/^Until \d/);
  await manager.see(FAULT);
  await manager.tap('Schedule');
  await manager.tap(/^Time:/);
  await manager.tap('14:30', 'radio');
  await manager.tap(/^Sam Zhou/, 'radio');
  await manager.tap('Save');
  await manager.see('14:30–15:30');

  await technician.tap(/^Open jobs/);
  await technician.tap('Day view');
  await technician.tap('Previous day');
  await technician.see('No visits on this day');
  await technician.tap('Back');
  await technician.tap('My jobs', 'checkbox');
  await technician.tap(/^Repair · Television/);
  await technician.tap('Start');
  await technician.tap('Complete');
  expect((await shop.trace('A1')).status).toBe('in_repair');
  const buffer = await labelPhoto({ Code128: 'A1' });
  technician.page.once('filechooser', camera =>
    camera.setFiles({ name: 'plate.jpg', mimeType: 'image/jpeg', buffer }),
  );
  await technician.fill('Work done', 'Replaced the power board');
  await technician.tap('Take photo');
  await expect(technician.control('button', 'Photo 1')).toBeVisible();
  await technician.fill('Fee', '180');
  await technician.tap('Paid in full');
  await technician.tap('Complete job');
  await technician.tap('Share rating link');
  expect(await shop.cash()).toBe('3179.00');

  const ratingLink = await sharedLink(technician);
  await customer.page.goto(ratingLink);
  await customer.tap('4 stars', 'radio');
  await customer.fill('Comment (optional)', '<i>Quick</i>');
  await customer.tap('Send rating');
  await customer.see('Thank you for your rating');
  await customer.page.goto(ratingLink);
  await customer.see('This visit has been rated');

  await manager.see('“<i>Quick</i>”');
  await manager.seeNo('Take photo');
  await manager.tap('Photo 1');
  await expect(manager.control('img', 'Photo 1 of 1')).toBeAttached();
  await manager.tap('Close');
  await manager.tap('Back');
  await manager.tap('Ratings');
  await manager.see('4.0');
});

test('an installation is booked from its sale, edited, cancelled, reopened and sold parts', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1', 'A2'])]);
  await phone.signIn(shop);
  await openDocument(phone, sale);
  await phone.tap('Book a job');
  await phone.tap('Vista TV · A2', 'radio');
  await phone.tap('Save');

  await phone.tap('Edit job');
  await phone.fill('Instructions', 'On the bedroom wall');
  await phone.tap('Save');
  await phone.tap('Cancel this job');
  await phone.fill('Reason', 'Moving house');
  await phone.tap('Cancel job');
  await phone.tap('Reopen this job');
  await phone.tap('Reopen');

  await phone.tap('Sell parts');
  await addProduct(phone, 'HDMI cable');
  await post(phone);
  await phone.see('Sale posted');
  const [{ id }] = await shop.list('/jobs');
  expect(await shop.get(`/jobs/${id}`)).toMatchObject({
    type: 'install',
    status: 'requested',
    serial: 'A2',
    note: 'On the bedroom wall',
    sale: { id: sale.id },
    partsSales: [{ total: '25.00' }],
  });
});
