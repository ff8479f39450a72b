import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { addDoneJob, addJob, schedule, takeStep } from '../../support/jobs.js';
import {
  ALL_TIME,
  countAccepted,
  pay,
  reverse,
  tillOf,
} from '../../support/money.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';

const server = await startTestServer();
afterEach(() => assertBooksWhole(server));

async function shopThatSoldA1() {
  const stocked = await openStockedShop(server);
  const { shop, chen, tv } = stocked;
  const sale = await shop.sell(chen, [line(tv, ['A1'])], { paid: '2999' });
  return { ...stocked, sale };
}

async function startRepair(shop, customer, serial) {
  const job = await addJob(shop, customer, { serial, note: 'No picture' });
  await schedule(shop, job);
  return takeStep(shop, job, 'start');
}

test('a unit is in repair while the work goes on, and is never our stock', async () => {
  const { shop, chen, tv, sale } = await shopThatSoldA1();
  const job = await startRepair(shop, chen, ' ａ1 ');
  assert.match(job.number, /^JB-RV-\d{8}-0001$/);
  assertFields(job, {
    serial: 'A1',
    appliance: 'Vista TV',
    phone: '138 0013 8000',
  });
  assert.equal(job.sale.id, sale.id);
  assertFields(await shop.trace('A1'), {
    status: 'in_repair',
    warrantyUntil: job.warrantyUntil,
  });
  assert.equal((await shop.stockOf(tv)).qty, 1);
  assert.equal((await shop.get('/home')).openJobs, 1);
  await assert.rejects(shop.follow(sale, 'sale_return', [line(tv, ['A1'])]), {
    code: 'serial_unavailable',
  });
  await assert.rejects(shop.voidDocument(sale), { code: 'void_blocked' });

  await takeStep(shop, job, 'complete', { fee: '0', outcome: 'New panel' });
  const { status, events } = await shop.trace('A1');
  assert.equal(status, 'sold');
  assert.deepEqual(
    events.map(event => event.kind),
    ['purchase', 'sale', 'repair'],
  );
  assertFields(events[2], {
    jobId: job.id,
    jobStatus: 'done',
    note: 'New panel',
  });
  assert.equal((await shop.get('/home')).openJobs, 0);
  assert.equal((await shop.voidDocument(sale)).status, 'voided');
});

test('one job at a time holds a unit, and cancelling that one frees it', async () => {
  const { shop, chen } = await shopThatSoldA1();
  const first = await startRepair(shop, chen, 'A1');
  await assert.rejects(startRepair(shop, chen, 'A1'), {
    code: 'already_in_repair',
  });
  await assert.rejects(shop.patch(`/jobs/${first.id}`, { serial: 'B7' }), {
    code: 'job_started',
  });

  const [second] = await shop.list('/jobs', { status: 'scheduled' });
  await takeStep(shop, second, 'cancel', { reason: 'Entered twice' });
  assert.equal((await shop.trace('A1')).status, 'in_repair');
  await takeStep(shop, first, 'cancel', { reason: 'Beyond repair' });
  assert.equal((await shop.trace('A1')).status, 'sold');
});

test('a repair is guarded like a return: the store first, then the customer', async () => {
  const { shop, chen } = await shopThatSoldA1();
  const north = await shop.addStore();
  const zhou = await shop.addCustomer('Zhou Lan');
  const atNorth = { serial: 'A1', storeId: north.storeId };
  await assert.rejects(addJob(shop, zhou, atNorth), {
    message: 'Sold by another store',
    field: 'serial',
  });

  await shop.patch('/company', { crossStoreReturns: true });
  await assert.rejects(addJob(shop, zhou, atNorth), {
    message: 'Sold to another customer',
  });
  const job = await startRepair({ ...shop, ...north }, chen, 'A1');
  await shop.patch('/company', { crossStoreReturns: false });
  await takeStep(shop, job, 'complete', { fee: '0' });

  const { events } = await (await shop.hire('sales')).trace('A1');
  assert.deepEqual(Object.keys(events.at(-1)), [
    'id',
    'kind',
    'at',
    'storeName',
  ]);
});

test('a serial that we never sold is kept as text, and no unit is touched', async () => {
  const { shop, chen } = await shopThatSoldA1();
  for (const serial of ['ELSEWHERE-9', 'A2'])
    assertFields(await startRepair(shop, chen, serial), {
      serial,
      serialUnitId: null,
    });
  assert.equal((await shop.trace('A2')).status, 'in_stock');
});

test('a job stays in the trace of a unit that is returned before the work starts', async () => {
  const { shop, chen, tv, sale } = await shopThatSoldA1();
  const job = await schedule(shop, await addJob(shop, chen, { serial: 'A1' }));
  await shop.follow(sale, 'sale_return', [line(tv, ['A1'], { faulty: true })]);
  await assert.rejects(takeStep(shop, job, 'start'), { code: 'unit_returned' });
  await takeStep(shop, job, 'complete', { fee: '0', outcome: 'Taken back' });

  const { status, events } = await shop.trace('A1');
  assert.equal(status, 'returned');
  assertFields(events.at(-1), { jobId: job.id, note: 'Taken back' });
});

test('an installation leaves its unit sold, and a job taken off a unit leaves its trace', async () => {
  const { shop, chen, sale } = await shopThatSoldA1();
  const install = await addJob(shop, chen, {
    type: 'install',
    serial: 'A1',
    saleId: sale.id,
  });
  await schedule(shop, install);
  await takeStep(shop, install, 'start');
  const mistaken = await addJob(shop, chen, { serial: 'A1' });
  await shop.patch(`/jobs/${mistaken.id}`, { serial: 'B7' });

  const { status, events } = await shop.trace('A1');
  assert.equal(status, 'sold');
  assert.deepEqual(
    events.map(event => event.kind),
    ['purchase', 'sale', 'install'],
  );
});

test('completing books the fee once, and what is unpaid can be collected later', async () => {
  const { shop, chen } = await openStockedShop(server);
  const job = await schedule(shop, await addJob(shop, chen));
  const complete = fields =>
    takeStep(shop, job, 'complete', { fee: '180.50', ...fields });
  await assert.rejects(complete({ paid: '180.51' }), { field: 'paid' });
  await assert.rejects(complete({ paid: 'all' }), { field: 'paid' });
  const { id: accountId } = await tillOf(shop, await shop.addStore());
  await assert.rejects(complete({ accountId }), { field: 'accountId' });

  assert.equal(
    await countAccepted([complete({ paid: '100' }), complete({ paid: '100' })]),
    1,
  );
  assert.equal(await shop.cash(), '100.00');
  assert.equal(await shop.balanceOf(chen), '80.50');
  assert.equal((await shop.get('/profit', ALL_TIME)).profit, '180.50');

  await pay(shop, chen, '80.50');
  assertFields(await shop.get(`/jobs/${job.id}`), {
    paid: '100.00',
    due: '0.00',
  });
});

test('reopening reverses the fee, unless a later receipt stands against it', async () => {
  const { shop, chen } = await openStockedShop(server);
  const job = await addDoneJob(shop, chen, { fee: '1800', paid: '100' });
  const receipt = await pay(shop, chen, '50');
  await assert.rejects(takeStep(shop, job, 'reopen'), {
    code: 'receipt_stands',
  });

  await reverse(shop, receipt);
  assertFields(await takeStep(shop, job, 'reopen'), {
    status: 'scheduled',
    due: '0.00',
    ratingUrl: null,
  });
  assert.equal(await shop.cash(), '0.00');
  await takeStep(shop, job, 'complete', { fee: '180', paid: '100' });
  assert.equal(await shop.balanceOf(chen), '80.00');
});

test("parts are a sale that the job's own store links to it", async () => {
  const { shop, chen, cable } = await openStockedShop(server);
  const job = await addJob(shop, chen);
  const parts = await shop.sell(chen, [line(cable, 2)], { jobId: job.id });
  const { partsSales } = await shop.get(`/jobs/${job.id}`);
  assertFields(partsSales[0], { number: parts.number, total: '50.00' });

  const { storeId } = await shop.addStore();
  await assert.rejects(
    shop.sell(chen, [line(cable)], { jobId: job.id, storeId }),
    { status: 404 },
  );
});
