import { line } from '../support/shop.js';
import { openStockedShop } from '../support/stockedShop.js';
import { restart, setOffline, signInWithCopy } from './support/connection.js';
import {
  chooseParty,
  leaveSheet,
  post,
  scanCodes,
  startDocument,
} from './support/editor.js';
import { expect, server, test } from './support/fixtures.js';

const POSTING = '**/documents/*/post';

/** From Home, and back to it. */
async function queueSale(phone, code, chooseCustomer) {
  await phone.tap('New sale');
  await scanCodes(phone, [code]);
  await chooseCustomer?.();
  await phone.tap('Save and post when online');
  await phone.tap('Done');
}

async function addCustomer(phone, name) {
  await phone.tap(/^Customer /);
  await leaveSheet(phone, 'New customer');
  await phone.fill('Name', name);
  await leaveSheet(phone, 'Add customer');
}

async function salesOf(shop) {
  const sales = await shop.list('/documents', { type: 'sale' });
  sales.sort((a, b) => a.number.localeCompare(b.number));
  return Promise.all(sales.map(shop.reread));
}

const serialsSold = async shop =>
  (await salesOf(shop)).flatMap(sale => sale.lines[0].serials);

/** Lets some postings through. The next reaches the server, but the signal goes before its answer. */
async function loseAnswerAfter(phone, count) {
  let left = count;
  const handle = async route => {
    if (left-- > 0) return route.continue();
    await route.fetch();
    await setOffline(phone, true);
    return route.abort();
  };
  await phone.page.route(POSTING, handle, { times: count + 1 });
}

test('five queued sales post once each and in order, through a drop and a restart', async ({
  phone,
}) => {
  const { shop, tv } = await openStockedShop(server);
  await shop.buy([line(tv, ['A3', 'A4', 'A5'])]);
  await signInWithCopy(phone, shop, await shop.hire('sales'));
  await setOffline(phone, true);

  await queueSale(phone, 'A1', () => addCustomer(phone, 'Zhou Lan'));
  for (const serial of ['A2', 'A3', 'A4', 'A5'])
    await queueSale(phone, serial, () => chooseParty(phone, 'Zhou Lan'));
  await phone.see('5 sales will post when you reconnect');

  await loseAnswerAfter(phone, 2);
  await setOffline(phone, false);
  await phone.see('3 sales will post when you reconnect');
  await restart(phone);
  await phone.tap(/3 sales will post/);
  await setOffline(phone, false);
  await phone.see('Nothing is waiting');

  expect(await serialsSold(shop)).toEqual(['A1', 'A2', 'A3', 'A4', 'A5']);
  expect(await shop.list('/parties', { q: 'Zhou' })).toHaveLength(1);
});

test('a refused sale keeps its reason and holds up no other, and a kept draft stays', async ({
  phone,
}) => {
  const { shop, tv, cable, chen } = await openStockedShop(server);
  const sam = await shop.hire('sales');
  await signInWithCopy(phone, shop, sam);
  await setOffline(phone, true);
  await queueSale(phone, 'A1', () => chooseParty(phone, 'Chen Yu'));
  await queueSale(phone, cable.sku);
  await queueSale(phone, cable.sku);

  await phone.tap('New sale');
  await scanCodes(phone, ['A1']);
  await chooseParty(phone, 'Chen Yu');
  await phone.tap('Save and post when online');
  await phone.see('A1 is already on a sale that is waiting to post.');
  await phone.tap('Keep as draft');

  // Meanwhile the unit is sold, and Sam's sign-in is ended.
  await shop.sell(chen, [line(tv, ['A1'])]);
  for (const isActive of [false, true])
    await shop.put(`/staff/${sam.user.id}`, { ...sam.user, isActive });
  await setOffline(phone, false);
  await phone.see('Forgot password?');
  await phone.signIn(shop, sam);

  await phone.tap(/1 sale could not be posted/);
  await phone.see('Drafts on this phone');
  await phone.seeNo('Waiting to post');
  await phone.see(/A1.*sold/);
  expect(await shop.stockOf(cable)).toMatchObject({ qty: 8 });

  await phone.page.getByRole('button', { name: 'Edit' }).first().click();
  await phone.tap('Remove A1');
  await scanCodes(phone, ['A2']);
  await post(phone);
  await phone.see('Sale posted');
  expect(await serialsSold(shop)).toEqual(['A1', 'A2']);
  expect((await salesOf(shop)).filter(sale => sale.queuedAt)).toHaveLength(3);
});

test('a sale whose answer was lost is not made twice by editing it, or by entering it again', async ({
  phone,
}) => {
  const { shop, cable } = await openStockedShop(server);
  await signInWithCopy(phone, shop);
  async function sellAndLoseAnswer() {
    await phone.tap('New sale');
    await scanCodes(phone, [cable.sku]);
    await loseAnswerAfter(phone, 0);
    await post(phone);
    await phone.tap('Done');
    await phone.tap(/1 sale will post/);
  }

  await sellAndLoseAnswer();
  await phone.tap('Edit');
  await scanCodes(phone, [cable.sku]);
  await phone.tap('Save and post when online');
  await phone.tap('Done');
  await setOffline(phone, false);
  await phone.see(/was posted as SA-.*0001, without your later changes/);
  await phone.tap('Dismiss');
  await phone.tap('Back');

  await sellAndLoseAnswer();
  await phone.tap('Discard');
  await phone.see('it may be posted already');
  await phone.tap('Discard');
  await phone.tap('Back');
  await queueSale(phone, cable.sku);
  await setOffline(phone, false);
  await phone.tap(/2 sales to check/);
  await phone.see('Post this only if it is another sale.');
  expect(await shop.stockOf(cable)).toMatchObject({ qty: 8 });

  await phone.tap('Try again');
  await phone.see(/0003 posted/);
});

test('a sale of goods on a refused purchase waits for that purchase', async ({
  phone,
}) => {
  const { shop } = await openStockedShop(server);
  const kettle = await shop.addProduct({ name: 'Kettle' });
  await signInWithCopy(phone, shop);
  await setOffline(phone, true);
  await startDocument(phone, 'Purchase');
  await scanCodes(phone, [kettle.sku]);
  await chooseParty(phone, 'Frost Trading');
  await phone.tap('Save and post when online');
  await phone.tap('Done');
  await phone.tap('Back');
  await queueSale(phone, kettle.sku);

  await shop.patch(`/products/${kettle.id}`, { status: 'disabled' });
  await setOffline(phone, false);
  await phone.tap(/1 purchase could not be posted/);
  await phone.see('This posts once an earlier purchase has gone through.');

  await shop.patch(`/products/${kettle.id}`, { status: 'active' });
  await phone.tap('Try again');
  await phone.see('Nothing is waiting');
  expect(await salesOf(shop)).toHaveLength(1);
});

test('a contact and a sale that the server fails on are set aside, and go through when tried again', async ({
  phone,
}) => {
  const { shop } = await openStockedShop(server);
  const fail = route =>
    route.fulfill({
      status: 500,
      json: { code: 'server_error', message: 'The server ran into a problem.' },
    });
  await signInWithCopy(phone, shop);
  await setOffline(phone, true);
  await queueSale(phone, 'A1', () => chooseParty(phone, 'Chen Yu'));
  await queueSale(phone, 'A2', () => addCustomer(phone, 'Zhou Lan'));

  await phone.page.route('**/api/parties', fail, { times: 2 });
  await phone.page.route(POSTING, fail, { times: 2 });
  await setOffline(phone, false);
  await phone.tap(/1 sale could not be posted/);
  await phone.see('This posts once Zhou Lan has gone through.');
  expect(await serialsSold(shop)).toEqual([]);

  await phone.tap('Try again');
  await phone.see(/0001 posted/);
  await phone.tap('Try again');
  await phone.see('Nothing is waiting');
  expect(await serialsSold(shop)).toEqual(['A2', 'A1']);
});
