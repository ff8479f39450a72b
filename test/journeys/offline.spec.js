import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import {
  restart,
  setOffline,
  signInWithCopy,
  storedOn,
} from './support/connection.js';
import {
  chooseParty,
  openDocument,
  post,
  scanCodes,
} from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

test('two people see each other’s sales as they are posted', async ({
  phone,
  newPhone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sams = await newPhone();
  await Promise.all([
    phone.signIn(shop),
    sams.signIn(shop, await shop.hire('sales')),
  ]);
  await phone.tap('Documents');

  await sams.tap('New sale');
  await scanCodes(sams, ['A1']);
  await chooseParty(sams, 'Chen Yu');
  await post(sams);
  await phone.see(/^SA-.*0001$/);

  await restart(sams);
  await sams.tap('Stock lookup');
  await sams.tap(/^Vista TV/);
  await sams.see('A2');
  await shop.sell(chen, [line(tv, ['A2'])]);
  await sams.seeNo(/^A2$/);
});

test('lookups work after an offline restart, and leave the phone with the right to them', async ({
  phone,
}) => {
  const { shop, tv, chen } = await openStockedShop(server);
  const sale = await shop.sell(chen, [line(tv, ['A1'])]);
  const sam = await shop.hire('manager');
  await signInWithCopy(phone, shop, sam);
  await openDocument(phone, sale);
  await phone.tap(/A1/);
  await phone.see('Sold to Chen Yu');
  await expect.poll(() => storedOn(phone)).toContain('/serials/trace');

  await setOffline(phone, true);
  await restart(phone);
  await phone.see(/Offline\.\sStock as of today, \d\d:\d\d/);
  await openDocument(phone, sale);
  await phone.tap(/A1/);
  await phone.see('Sold to Chen Yu');
  await phone.tap(/^Owner Chen Yu/);
  await phone.see('Owes us¥2,999.00');

  await restart(phone);
  await phone.tap('Stock lookup');
  await phone.fill('Name, model, SKU or serial', 'vista');
  await phone.seeNo('HDMI cable');
  await phone.tap(/^Vista TV/);
  await phone.tap(/^A2/);
  await phone.see(/needs a connection/);

  expect(await storedOn(phone)).toContain('avgCost');
  await shop.put(`/staff/${sam.user.id}`, { ...sam.user, role: 'sales' });
  await setOffline(phone, false);
  await expect.poll(() => storedOn(phone)).not.toMatch(/cost|Frost Trading/i);
  await expect.poll(() => storedOn(phone)).toContain('Vista TV');

  await shop.put(`/staff/${sam.user.id}`, { ...sam.user, isActive: false });
  await phone.see('Forgot password?');
  await expect.poll(() => storedOn(phone)).not.toContain('Vista TV');
});
