import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { assertFields } from '../../support/assertions.js';
import { addDoneJob, schedule, takeStep, visit } from '../../support/jobs.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
// Every test visits from the same address, whose allowance is by the hour.
beforeEach(() => server.clock.advance({ minutes: 61 }));

const MARKUP = '"></textarea><script>alert(1)</script>';
const REQUEST = {
  name: 'Zhou Lan',
  phone: '139 0000 1111',
  address: '8 Lake Road',
  appliance: 'Washer',
  note: 'It does not spin',
};

const repairUrlOf = async shop =>
  (await shop.get(`/stores/${shop.storeId}/repair-link`)).url;
const request = async (shop, fields) =>
  visit(server, await repairUrlOf(shop), { ...REQUEST, ...fields });

test('a request arrives as one job for one new customer, even if sent twice at once', async () => {
  const shop = await openShop(server);
  const answers = await Promise.all([request(shop), request(shop)]);
  for (const { html } of answers) assert.match(html, /We have your request/);

  const jobs = await shop.list('/jobs');
  assert.equal(jobs.length, 1);
  assertFields(jobs[0], {
    type: 'repair',
    status: 'requested',
    customerName: 'Zhou Lan',
    address: '8 Lake Road',
    note: 'It does not spin',
  });
  assert.equal((await shop.list('/parties')).length, 1);
});

test('the answer is the same whoever and whatever a request matches', async () => {
  const { shop, tv, chen } = await openStockedShop(server);
  await shop.sell(chen, [line(tv, ['A1'])]);
  const answers = [
    await request(shop, { phone: '13800138000', serial: 'a1' }),
    await request(shop, { serial: 'A1' }),
    await request(shop, { serial: 'UNKNOWN' }),
  ];
  assert.equal(
    new Set(answers.map(({ status, html }) => status + html)).size,
    1,
  );

  const [owners, strangers] = await shop.list('/jobs', { status: 'requested' });
  assertFields(owners, {
    customerId: chen.id,
    requestedBy: 'Zhou Lan',
    serial: 'A1',
  });
  assertFields(await shop.get(`/parties/${chen.id}`), {
    name: 'Chen Yu',
    address: '',
  });
  assertFields(await shop.get(`/jobs/${strangers.id}`), {
    serialUnitId: null,
    objection: 'Sold to another customer',
  });
  await assert.rejects(schedule(shop, strangers), { code: 'other_party' });
  assert.equal(
    (await takeStep(shop, strangers, 'cancel', { reason: 'Not theirs' }))
      .status,
    'cancelled',
  );
});

test('a sixth request within an hour is turned away, with what was typed kept', async () => {
  const shop = await openShop(server);
  for (const note of 'abcde') await request(shop, { note });
  const { status, html } = await request(shop);
  assert.equal(status, 429);
  assert.match(html, /Try again in 60 minutes.*It does not spin/s);
  assert.equal((await shop.list('/jobs')).length, 5);
});

test('markup stays text on the pages and in the API', async () => {
  const shop = await openShop(server, {
    name: MARKUP,
    companyName: MARKUP,
    storeName: MARKUP,
  });
  const typed = { name: MARKUP, appliance: MARKUP, note: MARKUP };
  await request(shop, typed);
  assertFields((await shop.list('/jobs'))[0], {
    customerName: MARKUP,
    note: MARKUP,
  });

  const job = await addDoneJob(shop, await shop.addCustomer());
  const pages = [
    await request(shop, { ...typed, phone: 'none' }),
    await visit(server, job.ratingUrl, { rating: MARKUP, comment: MARKUP }),
  ];
  for (const { status, headers, html } of pages) {
    assert.equal(status, 400);
    assert.match(headers.get('content-security-policy'), /^default-src 'none'/);
    assert.match(html, /&lt;script&gt;/);
    assert.doesNotMatch(html, /<script/);
  }
});

test('a rating link survives being opened, takes one rating and leaves the job read-only', async () => {
  const { shop, chen } = await openStockedShop(server);
  const job = await addDoneJob(shop, chen);
  const { html } = await visit(server, job.ratingUrl);
  assert.match(html, /How was your repair/);
  assert.doesNotMatch(html, /Chen|138/);

  const first = await visit(server, job.ratingUrl, {
    rating: 4,
    comment: 'Quick',
  });
  const second = await visit(server, job.ratingUrl, { rating: 1 });
  assert.deepEqual([first.status, second.status], [200, 409]);
  assertFields(await shop.get(`/jobs/${job.id}`), {
    rating: 4,
    ratingComment: 'Quick',
    ratingUrl: null,
  });
  await assert.rejects(takeStep(shop, job, 'reopen'), { code: 'read_only' });
  await assert.rejects(shop.patch(`/jobs/${job.id}`, { note: 'x' }), {
    code: 'read_only',
  });
});

test('of five ratings sent at once, one is taken', async () => {
  const shop = await openShop(server);
  const job = await addDoneJob(shop, await shop.addCustomer());
  const statuses = await Promise.all(
    [1, 2, 3, 4, 5].map(
      async rating => (await visit(server, job.ratingUrl, { rating })).status,
    ),
  );
  assert.deepEqual(statuses.toSorted(), [200, 409, 409, 409, 409]);
  assert.equal(
    (await shop.get(`/jobs/${job.id}`)).rating,
    statuses.indexOf(200) + 1,
  );
});

test('ratings add up per technician, and a salesperson sees only their own', async () => {
  const shop = await openShop(server);
  const [chen, sam] = [await shop.addCustomer(), await shop.hire('sales')];
  for (const rating of [5, 5, 4]) {
    const job = await addDoneJob(shop, chen, { technician: sam });
    await visit(server, job.ratingUrl, { rating });
  }
  await addDoneJob(shop, chen);

  const [sams, meis] = await shop.list('/jobs/ratings');
  assertFields(sams, {
    done: 3,
    rated: 3,
    average: 4.7,
    counts: [0, 0, 0, 1, 2],
  });
  assertFields(meis, { done: 1, rated: 0, average: null });
  assert.deepEqual(await sam.list('/jobs/ratings'), [sams]);
});

test('a wrong link gets a page that says so', async () => {
  for (const path of [
    `repair/${randomUUID()}`,
    'repair/x',
    `rating/${'0'.repeat(32)}`,
    'rating/%00',
  ]) {
    const { status, html } = await visit(
      server,
      `${server.url}/public/${path}`,
    );
    assert.equal(status, 404);
    assert.match(html, /This link does not work/);
  }
});

test('an inactive store takes no requests', async () => {
  const shop = await openShop(server);
  await shop.addStore();
  await shop.patch(`/stores/${shop.storeId}`, { isActive: false });
  assert.equal((await request(shop)).status, 410);
  assert.deepEqual(await shop.list('/jobs'), []);
});
