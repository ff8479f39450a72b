import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes } from '@nameplate/common/dates';
import { assertFields } from '../../support/assertions.js';
import {
  TEN_IN_SHANGHAI,
  addJob,
  schedule,
  takeStep,
} from '../../support/jobs.js';
import { startTestServer } from '../../support/server.js';
import { openShop } from '../../support/shop.js';

const server = await startTestServer();

const afterTen = minutes => addMinutes(TEN_IN_SHANGHAI, minutes);

async function shopWithTechnician() {
  const shop = await openShop(server);
  const [chen, sam] = await Promise.all([
    shop.addCustomer(),
    shop.hire('sales'),
  ]);
  const book = async (minutesAfterTen, technician = sam) =>
    schedule(shop, await addJob(shop, chen), technician, {
      scheduledAt: afterTen(minutesAfterTen),
    });
  return { shop, chen, sam, book };
}

test('a manager dispatches, and only the technician or a manager does the work', async () => {
  const { shop, chen, sam } = await shopWithTechnician();
  const kim = await shop.hire('sales', shop.place, 'Kim Wu');
  const job = await addJob(sam, chen);
  await assert.rejects(schedule(sam, job), { status: 403 });
  await assert.rejects(takeStep(shop, job, 'start'), {
    message: 'You cannot start a job that is requested.',
  });

  await schedule(shop, job, sam);
  await assert.rejects(takeStep(kim, job, 'start'), { status: 403 });
  await assert.rejects(takeStep(sam, job, 'cancel', { reason: 'Rain' }), {
    status: 403,
  });
  assert.equal((await takeStep(sam, job, 'start')).status, 'in_progress');
  assertFields(await schedule(shop, job, kim), {
    status: 'in_progress',
    technicianName: 'Kim Wu',
  });
});

test('a job is closed to other stores and companies, and names none of their records', async () => {
  const { shop, chen } = await shopWithTechnician();
  const job = await addJob(shop, chen);
  const rival = await openShop(server);
  for (const outsider of [
    rival,
    await shop.hire('manager', await shop.addStore()),
  ]) {
    assert.deepEqual(await outsider.list('/jobs'), []);
    await assert.rejects(outsider.get(`/jobs/${job.id}`), { status: 404 });
    await assert.rejects(schedule(outsider, job), { status: 404 });
    await assert.rejects(schedule(shop, job, outsider), {
      field: 'technicianId',
    });
  }
  await assert.rejects(addJob(rival, chen), { status: 404 });
  await assert.rejects(addJob(shop, await shop.supplier()), { status: 404 });
});

test("the day view follows the company's time zone and marks visits that overlap", async () => {
  const { shop, book } = await shopWithTechnician();
  await book(0);
  const halfPastTen = await book(30);
  await book(90);
  await book(-9 * 60);
  await book(14 * 60);
  await book(0, shop);
  const clashes = async () =>
    (await shop.list('/jobs/day', { date: '2030-03-04' })).map(
      ({ name, jobs }) => [name, ...jobs.map(job => job.hasClash)],
    );

  assert.deepEqual(await clashes(), [
    ['Mei Lin', false],
    ['Sam Zhou', false, true, true, false],
  ]);
  await takeStep(shop, halfPastTen, 'cancel', { reason: 'Not at home' });
  assert.deepEqual((await clashes())[1], ['Sam Zhou', false, false, false]);
});

test('a dispatcher sees who is busy at a time before choosing', async () => {
  const { shop, chen, book } = await shopWithTechnician();
  const booked = await book(0);
  const job = await addJob(shop, chen);
  const samFor = async ({ id }, minutes) =>
    (
      await shop.list(`/jobs/${id}/technicians`, {
        scheduledAt: afterTen(-60),
        minutes,
      })
    )[0];

  assertFields(await samFor(job, 60), {
    hasClash: false,
    visits: [{ scheduledAt: TEN_IN_SHANGHAI, minutes: 60 }],
  });
  assertFields(await samFor(job, 90), { hasClash: true });
  assertFields(await samFor(booked, 90), { hasClash: false, visits: [] });
});

test('lists filter, search and page, with the soonest work first', async () => {
  const { shop, sam, book } = await shopWithTechnician();
  const [late, early] = [await book(300), await book(0)];
  const zhou = await shop.addCustomer('周兰', { phone: '139 0000 1111' });
  const washer = await addJob(shop, zhou, {
    appliance: 'Washer',
    serial: 'WM-100',
  });
  const idsOf = async query =>
    (await shop.list('/jobs', query)).map(job => job.id);

  const mine = { status: 'open', technicianId: sam.user.id };
  assert.deepEqual(await idsOf(mine), [early.id, late.id]);
  const { nextCursor } = await shop.get('/jobs', { ...mine, limit: 1 });
  assert.deepEqual(await idsOf({ ...mine, cursor: nextCursor }), [late.id]);
  assert.deepEqual(await idsOf({ customerId: zhou.id }), [washer.id]);
  for (const q of ['周', '00001111', 'wm100', 'washer', washer.number])
    assert.deepEqual(await idsOf({ q }), [washer.id]);
  assert.deepEqual(await idsOf({ q: '%' }), []);
});
