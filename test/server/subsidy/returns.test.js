import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { advance, undo } from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { sellFridge } from './fridgeSale.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

// The fridge's share is 600 and the washer's 300.
const SUBSIDISED = { withOthers: true, subsidyAmount: '900', paid: '5200' };

test('a return shrinks the claim, and is voided only once later steps are undone', async () => {
  const { shop, washer, claim, takeBack, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  await assert.rejects(takeBack(washer, '1700.01'), { code: 'overpaid' });
  const saleReturn = await takeBack(washer, '1700');
  const settled = await advance(shop, claim, 'submit', 'approve', 'settle');
  assert.equal(settled.subsidyAmount, '600.00');
  assertFields(await position(), { customer: '0.00', cash: '4100.00' });

  await assert.rejects(shop.voidDocument(saleReturn), { code: 'void_blocked' });
  await undo(shop, claim);
  await shop.voidDocument(saleReturn);
  assertFields(await position(), { scheme: '900.00', cash: '5200.00' });
});

test('a return after settling repays the scheme, and undoing takes back only the rest', async () => {
  const { shop, washer, claim, takeBack, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  await advance(shop, claim, 'submit', 'approve', 'settle');
  await takeBack(washer, '1700');
  assertFields(await position(), { scheme: '0.00', cash: '4100.00' });
  await undo(shop, claim);
  assertFields(await position(), { scheme: '600.00', cash: '3500.00' });
});

test('a return after a write-off gives that share back to the store', async () => {
  const { shop, washer, claim, takeBack, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  await advance(shop, claim, 'submit', 'reject', 'write-off');
  await takeBack(washer, '1700');
  assertFields(await position(), { customer: '0.00', expenses: '-600.00' });
  await undo(shop, claim);
  assert.equal((await position()).expenses, '0.00');
});

test('a customer who was billed is credited in full, so the bill stands until that return is voided', async () => {
  const { shop, washer, claim, takeBack, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  await advance(shop, claim, 'submit', 'reject', 'bill');
  const saleReturn = await takeBack(washer, '1100');
  assert.equal((await position()).customer, '0.00');

  await assert.rejects(undo(shop, claim), {
    message: new RegExp(saleReturn.number),
  });
  await shop.voidDocument(saleReturn);
  assertFields(await undo(shop, claim), {
    stage: 'rejected',
    customerDue: '0.00',
  });
});

test('a claim whose goods have all come back is closed, until the return is voided', async () => {
  const { shop, fridge, claim, takeBack } = await sellFridge(server, {
    subsidyAmount: '600',
    paid: '3400',
  });
  await advance(shop, claim, 'submit');
  const saleReturn = await takeBack(fridge, '3400');

  const [closed] = await shop.list('/subsidy-orders', { status: 'closed' });
  assertFields(closed, { stage: 'returned', subsidyAmount: '0.00' });
  await assert.rejects(advance(shop, claim, 'approve'), {
    code: 'wrong_stage',
  });
  await shop.voidDocument(saleReturn);
  assert.equal((await advance(shop, claim, 'approve')).subsidyAmount, '600.00');
});

test('a return and a settlement at once come to the same in either order', async () => {
  const { shop, washer, claim, takeBack, position } = await sellFridge(
    server,
    SUBSIDISED,
  );
  await advance(shop, claim, 'submit', 'approve');
  await Promise.all([advance(shop, claim, 'settle'), takeBack(washer, '1700')]);
  assertFields(await position(), {
    customer: '0.00',
    scheme: '0.00',
    cash: '4100.00',
  });
});
