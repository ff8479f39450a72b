// Staff who work the call list, and the two stories that ordinary trade does not tell.
import { instantAt } from '@nameplate/common/dates';
import { TIME_ZONE } from '../people.js';
import { fromShelf, post } from '../stockroom.js';

const OUTCOMES = [
  ['interested', 'Will come in at the weekend'],
  ['not_interested', 'Happy with what they have'],
  ['no_answer', ''],
  ['interested', 'Wants to talk it over at home'],
];

/** Rings some way down the list, so that its best calls are left for whoever tries the demo. */
async function makeCalls(day, store) {
  const calls = await store.seller.list('/ai/calls');
  const chosen = calls.filter(call => call.offer).slice(-OUTCOMES.length);
  for (const [index, { customer }] of chosen.entries()) {
    const [outcome, note] = OUTCOMES[index];
    await store.seller.post(`/ai/customers/${customer.id}/calls`, {
      storeId: store.id,
      outcome,
      note,
    });
  }
  const [{ customer, offer }] = chosen;
  const product = day.products.find(({ id }) => id === offer.productId);
  await post(day, store, 'sale', [await fromShelf(day, store, product)], {
    partyId: customer.id,
    paid: offer.price,
    channel: 'phone',
  });
}

function bookRepair(store, customerId, serial, note) {
  const job = { type: 'repair', storeId: store.id, customerId, serial, note };
  return store.manager.post('/jobs', job);
}

const FAULT = 'Cuts out after a few minutes';

async function repair(day, store, customerId, serial) {
  const { id } = await bookRepair(store, customerId, serial, FAULT);
  await store.manager.post(`/jobs/${id}/schedule`, {
    technicianId: store.seller.user.id,
    scheduledAt: instantAt(`${day.date}T10:00`, TIME_ZONE),
  });
  await store.seller.post(`/jobs/${id}/complete`, {
    outcome: 'Control board replaced',
    fee: 260,
    paid: 260,
  });
}

/** Does something about the unit behind the best call for a reason, if there is one. */
const withUnit = (reason, act) => async (day, store) => {
  const [call] = await store.manager.list('/ai/calls', { reason });
  const unit = call?.evidence.find(({ type }) => type === 'serial');
  if (unit) await act(day, store, call.customer.id, unit.id);
};

const repairOldUnit = withUnit('replacement', repair);

const leaveJobOpen = withUnit('together', (_, ...unit) =>
  bookRepair(...unit, 'Makes a rattling noise'),
);

async function repairItAgain(day, store) {
  const jobs = await store.manager.list('/jobs', { status: 'done' });
  const first = jobs.find(({ note }) => note === FAULT);
  if (first) await repair(day, store, first.customerId, first.serial);
}

async function saveSegment({ hq }) {
  const { id } = await hq.post('/ai/segments', {
    name: 'Big spenders with a fridge',
    category: 'Refrigerator',
    minSpend: 10_000,
  });
  await hq.post('/ai/customer-insight', { segment: id });
  const [{ customer }] = await hq.list('/ai/calls');
  await hq.post('/ai/customer-insight', { customerId: customer.id });
}

// [days ago, store, what happens]
const EVENTS = [
  [70, 0, makeCalls],
  [41, 1, makeCalls],
  [18, 0, repairOldUnit],
  [18, 0, makeCalls],
  [0, 0, repairItAgain],
  [0, 0, leaveJobOpen],
  [0, 0, saveSegment],
];

export async function eachDay(day) {
  const due = EVENTS.filter(
    ([daysAgo]) => daysAgo === day.daysAgo && !day.isTopUp,
  );
  for (const [, store, happen] of due) await happen(day, day.stores[store]);
}
