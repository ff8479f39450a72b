import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { TODAY, daysAgo, openShopWithPast } from '../../support/insight.js';
import { addJob, schedule, takeStep, visit } from '../../support/jobs.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

/** Each customer has a worn TV of that price, and one like it is in stock. */
async function openWithOldTvs(...prices) {
  const shop = await openShopWithPast(server);
  const customers = [];
  for (const price of prices) {
    const tv = await shop.stock('Vista TV', price, {
      qty: 1,
      serialTracked: true,
    });
    const customer = await shop.addCustomer(`Paid ${price}`);
    const { lines } = await shop.sellOn('2019-01-07', customer, [tv]);
    customers.push({ ...customer, tv, serial: lines[0].serials[0] });
  }
  return {
    shop,
    customers,
    listed: async (query, field = 'kind') =>
      (await shop.list('/ai/calls', query)).map(call => call[field]),
    record: ({ id }, outcome, date = TODAY) =>
      shop.on(date, () =>
        shop.post(`/ai/customers/${id}/calls`, {
          storeId: shop.storeId,
          outcome,
        }),
      ),
  };
}

test('the list is ranked by expected value, and costs no AI call', async () => {
  const { shop, listed } = await openWithOldTvs('1000', '5000', '2000');
  assert.deepEqual(await listed({}, 'expectedValue'), [
    '1000.00',
    '400.00',
    '200.00',
  ]);
  assert.deepEqual(await listed({ reason: 'refill' }), []);
  await shop.get('/ai/customers/overview');
  assert.equal((await shop.get('/ai/allowance')).used, 0);
});

test('a snooze ends after 30 days, and do-not-contact only when it is lifted', async () => {
  const {
    shop,
    customers: [chen],
    listed,
    record,
  } = await openWithOldTvs('2000');
  await record(chen, 'snoozed', daysAgo(30));
  assert.deepEqual(await listed(), ['replacement']);

  await record(chen, 'do_not_contact', daysAgo(900));
  assert.deepEqual(await listed(), []);
  const insight = await shop.insightOn(chen);
  assert.deepEqual(
    [insight.customer.doNotContact, insight.suggestions],
    [true, []],
  );

  await shop.delete(`/ai/customers/${chen.id}/do-not-contact`);
  assert.deepEqual(await listed(), ['replacement']);
  await record(chen, 'snoozed', daysAgo(29));
  assert.deepEqual(await listed(), []);
});

test('a call counts as a success if a sale that stands follows within 30 days', async () => {
  const { shop, customers, record } = await openWithOldTvs(
    '100',
    '200',
    '300',
    '400',
    '500',
  );
  const [inTime, late, earlier, voided, unreached] = customers;
  const sellTo = (customer, days) =>
    shop.sellOn(daysAgo(days), customer, [customer.tv]);
  for (const customer of [inTime, inTime, late, earlier, voided])
    await record(customer, 'interested', daysAgo(40));
  await record(unreached, 'no_answer', daysAgo(40));
  await sellTo(inTime, 11);
  await sellTo(late, 9);
  await sellTo(earlier, 41);
  await shop.voidDocument(await sellTo(voided, 20));
  await sellTo(unreached, 20);

  const { results } = await shop.get('/ai/calls');
  assert.deepEqual(results, { contacted: 4, bought: 1, sales: '100.00' });
});

test('a second repair suggests a replacement, but an open job or a poor rating comes first', async () => {
  const { shop, listed } = await openWithOldTvs();
  const washer = await shop.stock('Washer', '3000', {
    qty: 1,
    serialTracked: true,
  });
  const chen = await shop.addCustomer();
  const sale = await shop.sellOn(daysAgo(400), chen, [washer]);
  const [serial] = sale.lines[0].serials;
  async function finish(job) {
    await schedule(shop, job);
    return takeStep(shop, job, 'complete', { fee: '0' });
  }

  const first = await finish(await addJob(shop, chen, { serial }));
  assert.deepEqual(await listed(), []);
  const second = await finish(await addJob(shop, chen, { serial }));
  const [call] = await shop.list('/ai/calls');
  assertFields(call, { kind: 'repairs', expectedValue: '900.00' });
  assert.deepEqual(
    call.evidence.map(({ id }) => id),
    [sale.id, serial, first.id, second.id],
  );

  const withWarranty = warrantyMonths =>
    shop.patch(`/products/${washer.id}`, { warrantyMonths });
  await withWarranty(36);
  assert.deepEqual(await listed(), []);
  await withWarranty(12);

  const installation = await addJob(shop, chen, { type: 'install' });
  assertFields((await shop.list('/ai/calls', { reason: 'service' }))[0], {
    kind: 'service',
    summary: 'Their installation is not finished yet.',
    offer: null,
  });
  const { ratingUrl } = await finish(installation);
  assert.deepEqual(await listed(), ['repairs']);

  await visit(server, ratingUrl, { rating: 2 });
  assert.deepEqual(await listed({}, 'summary'), [
    'Rated their installation 2 of 5.',
  ]);
  const amends = await finish(await addJob(shop, chen, { type: 'install' }));
  await visit(server, amends.ratingUrl, { rating: 5 });
  assert.deepEqual(await listed(), ['repairs']);

  await shop.sellOn(TODAY, chen, [washer]);
  assert.deepEqual(await listed(), []);
});
