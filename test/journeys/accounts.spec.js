import { readFile } from 'node:fs/promises';
import { textOf } from '../support/pdf.js';
import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { expect, server, test } from './support/fixtures.js';

test('a credit sale is paid in two instalments, and its statement agreed', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.post('/accounts', { storeId: shop.storeId, name: 'Bank' });
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  await phone.signIn(shop);
  await phone.tap('Accounts');
  await phone.tap('Receivable', 'tab');
  await phone.tap(/^Chen Yu/);

  await phone.tap('Record payment');
  await phone.fill('Amount', '3000');
  await phone.tap('Save');
  await phone.see('Only ¥2,999.00 is due');
  await phone.fill('Amount', '1000');
  await phone.tap('Save');
  await phone.see('Balance ¥1,999.00');

  await phone.tap('Record payment');
  await expect(phone.control('textbox', 'Amount')).toHaveValue('1999.00');
  await phone.fill('Amount', '499');
  await phone.tap('Another account');
  await phone.fill('Amount 2', '1500');
  await phone.tap('Save');
  await phone.see('Balance ¥0.00');

  await phone.tap('Mark agreed');
  await phone.tap('Agreed');
  await phone.see('at ¥0.00 (Mei Lin, Riverside)');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share PDF');
  const printed = await textOf(await readFile(await (await download).path()));
  expect(printed).toContain(sale.number);
  expect(printed).toContain('Closing balance ¥0.00');

  const accounts = await shop.list('/accounts');
  expect(accounts.map(account => account.balance)).toEqual([
    '1499.00',
    '1500.00',
  ]);
});

test('a manager keeps the cash book, and reverses a wrong expense from the profit', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  await phone.signIn(shop, await shop.hire('manager'));
  await phone.tap('Accounts');

  await phone.tap('Add an account');
  await phone.fill('Name', 'Bank');
  await phone.tap('Save');
  await phone.tap('Opening balance');
  await phone.fill('Amount', '10000');
  await phone.tap('Save');
  await phone.tap('Transfer');
  await phone.fill('Amount', '500');
  await phone.tap(/^To:/);
  await phone.tap('Cash');
  await phone.tap('Transfer');
  await phone.see('Balance ¥9,500.00');
  await phone.tap('Back');

  await phone.tap('New entry');
  await phone.tap(/^Expense/);
  await phone.fill('Amount', '1200');
  await phone.tap('Rent', 'radio');
  await phone.tap('Save');
  await phone.tap('Profit', 'tab');
  await phone.see('−¥201.00');

  await phone.tap(/^Rent/);
  await phone.tap(/EX-RV/);
  await phone.tap('Reverse this entry');
  await phone.fill('Reason', 'Paid by headquarters');
  await phone.tap('Reverse');
  await phone.see(/Sam Zhou reversed this/);
  await phone.tap('Back');
  await phone.see('Expense, reversed');
  await phone.tap('Back');
  await phone.see('¥999.00');
  expect(await shop.cash()).toBe('3499.00');
});

test('one store pays another for its goods, and each has its own profit', async ({
  phone,
}) => {
  const { shop, tv } = await openStockedShop(server);
  const north = await shop.addStore();
  await shop.postDocument('transfer', [line(tv, ['A1'])], {
    toWarehouseId: north.warehouseId,
  });
  await phone.signIn(shop);
  await phone.tap('Accounts');
  await phone.tap(/^Northgate owes Riverside/);
  await phone.tap('Pay by transfer');
  await phone.see('Transfer money');
  await phone.tap('Transfer');
  await phone.see('Settled');
  expect(await shop.cash()).toBe('2000.00');

  await phone.tap('Back');
  await phone.tap('Profit', 'tab');
  await phone.tap(/^Northgate Sales/);
  await phone.see('Profit: Northgate');
});
