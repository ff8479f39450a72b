import { newLogin, openShop } from '../support/shop.js';
import { expect, server, test } from './support/fixtures.js';

test('an owner opens a store and invites a salesperson, who is signed out on being deactivated', async ({
  phone,
  newPhone,
}) => {
  const shop = await openShop(server);
  const login = newLogin();
  await phone.signIn(shop);
  await phone.tap('Settings');
  await phone.tap(/^Company/);
  await phone.tap('Cross-store returns', 'switch');
  await phone.tap('Save');

  await phone.tap(/^Stores/);
  await phone.tap('Add a store');
  await phone.fill('Store name', 'North Gate');
  await phone.tap('Save');
  await phone.see('CodeNG');
  expect((await shop.get('/me')).company.crossStoreReturns).toBe(true);
  await phone.tap('Back');

  await phone.tap(/^Staff and roles/);
  await phone.tap('Invite someone');
  await phone.fill('Phone number or e-mail', login);
  await phone.control('switch', 'Riverside').uncheck();
  await phone.tap('Send invite');
  await phone.see('Choose at least one store.');
  await phone.tap('North Gate', 'switch');
  await phone.tap('Send invite');
  await phone.see('Salesperson · North Gate · until');

  const newcomer = await newPhone();
  await newcomer.open();
  await newcomer.tap('Use an invite code');
  await newcomer.fill('Invite code', await server.codeSentTo(login));
  await newcomer.fill('Phone number or e-mail', login);
  await newcomer.fill('Your name', 'Sam Zhou');
  await newcomer.fill('Password', 'a long password');
  await newcomer.tap('Join');
  await newcomer.tap('Contacts');
  await newcomer.tap('Add a customer');
  await newcomer.fill('Name', '王芳');
  await newcomer.tap('Shared across stores', 'switch');
  await newcomer.tap('Save');
  await newcomer.see('Not shared');
  await newcomer.seeNo('Suppliers');

  await phone.tap('Back');
  await phone.tap(/^Staff and roles/);
  await phone.tap(/^Sam Zhou/);
  await phone.tap('Active', 'switch');
  await phone.tap('Save');
  await phone.see(/^Inactive$/);
  await newcomer.open();
  await newcomer.see('Forgot password?');
});

test('a forgotten password is replaced by code, and then changed in Settings', async ({
  phone,
}) => {
  const shop = await openShop(server);
  const login = shop.user.authUserId;
  await phone.open();
  await phone.fill('Phone number or e-mail', login);
  await phone.tap('Forgot password?');
  await phone.tap('Send me a code');
  await expect.poll(() => server.codeSentTo(login)).toBeTruthy();
  await phone.fill('Sign-in code', await server.codeSentTo(login));
  await phone.fill('New password', 'a second password');
  await phone.tap('Save and sign in');

  await phone.tap('Settings');
  await phone.tap('Change password');
  await phone.fill('Current password', shop.password);
  await phone.fill('New password', 'a third password');
  await phone.tap('Save');
  await phone.see('That is not your current password.');
  await phone.fill('Current password', 'a second password');
  await phone.tap('Save');
  await phone.tap('Sign out');
  await phone.see('Sign out of this phone?');
  await phone.tap('Sign out');
  await phone.see('Forgot password?');
  await phone.signIn({ ...shop, password: 'a third password' });
});

test('a warehouse is added and renamed, and a withdrawn invite lets nobody in', async ({
  phone,
}) => {
  const shop = await openShop(server);
  const login = newLogin();
  await shop.post('/invites', {
    login,
    role: 'sales',
    storeIds: [shop.storeId],
  });
  await phone.signIn(shop);
  await phone.tap('Settings');
  await phone.tap(/^Warehouses/);
  await phone.tap('Add a warehouse');
  await phone.fill('Warehouse name', 'Back rom');
  await phone.tap('Save');
  await phone.tap('Back rom');
  await phone.fill('Warehouse name', 'Back room');
  await phone.tap('Cancel');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.see('Back room');
  await phone.tap('Back');

  await phone.tap(/^Staff and roles/);
  await phone.tap(new RegExp(`^${login}`));
  await phone.tap('Withdraw the invite');
  await phone.see('Headquarters · All stores');
  await phone.seeNo(login);
  const code = await server.codeSentTo(login);
  await expect(
    shop.post('/auth/join', {
      login,
      code,
      name: 'Sam',
      password: shop.password,
    }),
  ).rejects.toThrow(/code/);
});
