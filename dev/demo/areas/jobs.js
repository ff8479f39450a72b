// Installations and repairs: a year of finished ones, and a few in each open status.
import { addDays, instantAt } from '@nameplate/common/dates';
import sharp from 'sharp';
import { photoForm } from '../../../test/support/client.js';
import { takeStep, visit } from '../../../test/support/jobs.js';
import { TIME_ZONE } from '../people.js';
import { sellAppliance } from '../trade.js';

const INSTALLED = ['Air conditioner', 'Washing machine', 'Water heater', 'TV'];

// By SKU: [what is wrong, what was done, fee]
const FAULTS = {
  FR47: ['Not cold enough', 'Replaced the fan and cleared the drain', 180],
  FR21: ['Ice builds up at the back', 'Fitted a new door seal', 120],
  TW08: ['Does not drain', 'Replaced the pump', 220],
  TW10: ['Loud on the spin cycle', 'Replaced both dampers', 260],
  AW09: ['Stops half-way with an error', 'Replaced the lid switch', 90],
};

const REVIEWS = [
  [5, 'On time, and left everything tidy.'],
  [5, '师傅很专业，半小时就好了。'],
  [5, ''],
  [4, 'Good work, though a little late.'],
  [4, ''],
];
const POOR_REVIEW = [2, 'The noise was back after two days.'];

async function photographPlate(technician, { id, serial }) {
  const plate = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#8C98A6"/>
    <rect x="130" y="150" width="540" height="300" rx="20" fill="#ECEFF2"/>
    <path d="M170 270h460" stroke="#111827" stroke-width="130" stroke-dasharray="8 6 16 6 4 10 12 4"/>
    <text x="170" y="400" font-family="monospace" font-size="40">${serial}</text></svg>`;
  const form = photoForm(await sharp(Buffer.from(plate)).jpeg().toBuffer());
  await technician.post(`/photos?jobId=${id}`, form);
}

async function newInstallation(day) {
  const sale = await sellAppliance(day, day.random.pick(INSTALLED));
  const job = await day.hq.post('/jobs', {
    type: 'install',
    storeId: sale.storeId,
    customerId: sale.partyId,
    saleId: sale.id,
    serial: sale.lines[0].serials[0],
    note: 'Take the old one away',
    fee: 80,
  });
  return { ...job, outcome: 'Installed and tested' };
}

/** Left to chance, unless it is the `firstOf` a model: the same unit each time. */
async function newRepair(day, { firstOf }) {
  const sku = firstOf ?? day.random.pick(Object.keys(FAULTS));
  const productId = day.products.find(product => product.sku === sku).id;
  const units = await day.hq.list('/serials', { productId, status: 'sold' });
  const { storeId, customerId, serial } = firstOf
    ? units[0]
    : day.random.pick(units);
  const [note, outcome, fee] = FAULTS[sku];
  const job = await day.hq.post('/jobs', {
    type: 'repair',
    storeId,
    customerId,
    serial,
    note,
    fee,
  });
  return { ...job, outcome };
}

const storeOf = (day, job) => day.stores.find(({ id }) => id === job.storeId);

function dispatch(day, job, { time = '10:00', inDays = 0, byOwner }) {
  const technician = byOwner ? day.hq : storeOf(day, job).seller;
  return takeStep(day.hq, job, 'schedule', {
    technicianId: technician.user.id,
    scheduledAt: instantAt(`${addDays(day.date, inDays)}T${time}`, TIME_ZONE),
  });
}

async function begin(day, job, how) {
  await dispatch(day, job, how);
  await takeStep(day.hq, job, 'start');
}

async function finish(
  day,
  job,
  { review = day.random.pick(REVIEWS), isUnpaid },
) {
  const { seller } = storeOf(day, job);
  const { fee, outcome } = job;
  await dispatch(day, job, {});
  if (day.daysAgo < 30) await photographPlate(seller, job);
  const { ratingUrl } = await takeStep(seller, job, 'complete', {
    outcome,
    fee,
    paid: isUnpaid ? 0 : fee,
  });
  if (review)
    await visit(day.stranger, ratingUrl, {
      rating: review[0],
      comment: review[1],
    });
}

const cancel = (day, job) =>
  takeStep(day.hq, job, 'cancel', { reason: 'It works again' });

async function requestOnline(day) {
  const { url } = await day.hq.get(`/stores/${day.stores[0].id}/repair-link`);
  const { name, phone, address } = day.random.pick(day.customers);
  await visit(day.stranger, url, {
    name,
    phone,
    address,
    appliance: 'Microwave oven',
    note: 'The plate turns but nothing gets warm.',
  });
}

// [days ago, the job, what becomes of it, how]
const EVENTS = [
  ...Array.from({ length: 24 }, (_, index) => [
    3 + Math.round(index ** 1.85),
    index % 3 ? newRepair : newInstallation,
    finish,
  ]),
  [120, newRepair, finish, { firstOf: 'TW08' }],
  [35, newRepair, finish, { firstOf: 'TW08' }],
  [14, newRepair, cancel],
  [8, newRepair, finish, { firstOf: 'TW10', review: POOR_REVIEW }],
  [1, newRepair, finish, { review: null, isUnpaid: true }],
  [0, newRepair, begin, { time: '09:00' }],
  [0, newInstallation, dispatch, { time: '11:00' }],
  [0, newRepair, dispatch, { time: '14:00', byOwner: true }],
  [0, newRepair, dispatch, { time: '14:30', byOwner: true }],
  [0, newInstallation, dispatch, { inDays: 1 }],
];

export async function eachDay(day) {
  if (day.isTopUp) return;
  for (const [daysAgo, open, proceed, how = {}] of EVENTS) {
    if (daysAgo === day.daysAgo) await proceed(day, await open(day, how), how);
  }
  if (day.daysAgo === 0) await requestOnline(day);
}
