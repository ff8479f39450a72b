// A trade-in every few days, each moving on with age, so that every stage has a claim.
import { daysBetween, localDate } from '@nameplate/common/dates';
import { portion, subtract } from '@nameplate/common/money';
import { TIME_ZONE } from '../people.js';
import { fromShelf, post } from '../stockroom.js';
import { pickHousehold } from '../trade.js';

const SCHEME_DAYS = 64;
const EVERY_DAYS = 4;
const PERCENT = 15;

// The step that a claim at each stage takes, and at what age in days.
const SUCCESS = {
  draft: ['submit', 8],
  submitted: ['approve', 16],
  approved: ['settle', 28],
};
const FAILURE = {
  ...SUCCESS,
  submitted: ['reject', 16],
  rejected: ['write-off', 36],
};
const NOTES = { reject: 'The serial on the invoice could not be read.' };

const roundOf = date => daysBetween('2000-01-01', date) / EVERY_DAYS;

async function sellTradeIn(day) {
  const { random, date } = day;
  const store = random.pick(day.stores);
  const customer = await pickHousehold(day, store);
  const product = random.pick(
    day.products.filter(other => other.subsidyEligible),
  );
  const subsidyAmount = portion(product.price, PERCENT, 100);
  const { claim } = await post(
    day,
    store,
    'sale',
    [await fromShelf(day, store, product)],
    {
      partyId: customer.id,
      subsidyAmount,
      paid: subtract(product.price, subsidyAmount),
      accountId: store.bankId,
    },
  );
  await store.seller.patch(`/subsidy-orders/${claim.id}`, {
    buyerName: customer.name,
    // No region has the code 000000, so this is nobody's number.
    idNumber: `00000019800101${random.between(1000, 9999)}`,
    invoiceNumber: String(random.between(10_000_000, 99_999_999)),
    applicationRef: `TI-${date.slice(0, 4)}-${random.between(10_000, 99_999)}`,
    oldAppliance: `${product.category}, ${random.between(8, 15)} years old`,
  });
}

async function moveClaimsOn({ hq, stores, date }) {
  for (const claim of await hq.list('/subsidy-orders')) {
    const openedOn = localDate(claim.createdAt, TIME_ZONE);
    const course = roundOf(openedOn) % 5 === 0 ? FAILURE : SUCCESS;
    const [action, age] = course[claim.stage] ?? [];
    if (action && daysBetween(openedOn, date) >= age)
      await hq.post(`/subsidy-orders/${claim.id}/${action}`, {
        accountId: stores.find(store => store.id === claim.storeId)?.bankId,
        note: NOTES[action],
      });
  }
}

export async function eachDay(day) {
  if (day.daysAgo >= SCHEME_DAYS || !Number.isInteger(roundOf(day.date)))
    return;
  await moveClaimsOn(day);
  await sellTradeIn(day);
}
