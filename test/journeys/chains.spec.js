import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import {
  chooseParty,
  leaveSheet,
  openDocument,
  post,
  postAndView,
  scanCodes,
  startDocument,
} from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('an order goes from deposit to reservation, part delivery and return', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await phone.signIn(shop, await shop.hire('sales'));

  await startDocument(phone, 'Sales pre-order');
  await chooseParty(phone, 'Chen Yu');
  await scanCodes(phone, [tv.sku]);
  await phone.tap('More Vista TV');
  await phone.fill('Discount', '198');
  await phone.fill('Deposit now', '1000');
  await postAndView(phone);

  await phone.tap('Reserve');
  await postAndView(phone);
  expect((await shop.stockOf(tv)).available).toBe(0);

  await phone.tap('Deliver');
  await phone.tap('Fewer Vista TV');
  await scanCodes(phone, ['A2']);
  await phone.see('Deposit already paid');
  await postAndView(phone);
  expect(await shop.cash()).toBe('2900.00');

  await phone.tap(/^OB-RV-/);
  await phone.see('1 of 2 delivered');
  await phone.tap('Back');
  await phone.tap('Return');
  await phone.tap('Faulty', 'checkbox');
  await postAndView(phone);
  await phone.see('Settled');
  expect(await shop.cash()).toBe('0.00');
  expect(await shop.balanceOf(chen)).toBe('0.00');
  expect((await shop.trace('A2')).status).toBe('returned');
});

test('an overdue loan is found, partly taken back, and the rest is sold', async ({
  phone,
}) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const lend = (lines, dueDate) =>
    shop.postDocument('loan_out', lines, { partyId: chen.id, dueDate });
  const overdue = await lend([line(tv, ['A1', 'A2'])], '2020-01-01');
  const current = await lend([line(cable)]);
  await phone.signIn(shop);

  await phone.tap('Documents');
  await phone.tap('Loan-out', 'tab');
  await phone.see(current.number);
  await phone.tap('Filters');
  await phone.tap('Overdue', 'radio');
  await leaveSheet(phone);
  await phone.seeNo(current.number);
  await phone.tap(new RegExp(overdue.number));

  await phone.tap('Take back');
  await phone.tap('Remove A1');
  await postAndView(phone);
  await phone.tap('Back');
  await phone.see('1 of 2 back or sold');
  await phone.tap('Convert to sale');
  await phone.fill('Subsidy', '600');
  await postAndView(phone);

  expect(await shop.cash()).toBe('2399.00');
  expect(await shop.balanceOf(chen)).toBe('0.00');
  expect((await shop.trace('A1')).status).toBe('sold');
  expect(await shop.stockOf(tv)).toMatchObject({ qty: 1, loaned: 0 });
});

test('in an exchange, only the difference changes hands', async ({ phone }) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const small = await shop.addProduct({
    name: 'Small TV',
    price: '2500',
    serialTracked: true,
  });
  await shop.buy([line(small, ['S1'])]);
  const sale = await shop.sell(chen, [line(tv, ['A1']), line(cable)], {
    paid: '3024',
  });
  await phone.signIn(shop);

  await openDocument(phone, sale);
  await phone.tap('Exchange');
  await phone.see('First list what comes back');
  await phone.tap(/^HDMI cable/);
  await leaveSheet(phone, 'Remove line');
  await post(phone);
  await phone.tap('Choose new goods');
  expect(await shop.cash()).toBe('3024.00');

  await phone.see('From sale return');
  await scanCodes(phone, ['S1']);
  await phone.see('¥499.00 is left over');
  await phone.tap('Refund the rest', 'switch');
  await postAndView(phone);
  await phone.see('Leftover credit refunded');
  expect(await shop.cash()).toBe('2525.00');
  expect(await shop.balanceOf(chen)).toBe('0.00');
});
