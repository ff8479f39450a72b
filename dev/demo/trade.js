// An ordinary day's selling.
import { calendar, daysBetween } from '@nameplate/common/dates';
import { portion, subtract, sum, times } from '@nameplate/common/money';
import { ACCESSORIES, CATEGORIES, GOES_WITH } from './catalogue.js';
import { HOUSEHOLD_COUNT, TRADE_CUSTOMERS, household } from './people.js';
import { fromShelf, post, restock } from './stockroom.js';

// January to December: the New Year, the June sales, summer heat and the November sales.
const SEASON = [
  1.2, 0.65, 0.85, 0.85, 1.05, 1.35, 1.15, 1, 0.9, 1.05, 1.45, 1.05,
];
const WEEKEND = [0, 6];

const totalOf = lines =>
  sum(lines.map(line => times(line.unitPrice, line.qty)));
const pickStore = ({ random, stores }) =>
  random.weighted(stores, store => store.share);

/** Cheaper models sell more often. */
export const pickProduct = ({ random, products }, category) =>
  random.weighted(
    products.filter(product => product.category === category),
    product => product.price ** -0.5,
  );

function pickCategory({ random, date }) {
  const month = calendar(date).month() + 1;
  return random.weighted(
    Object.keys(CATEGORIES),
    name =>
      CATEGORIES[name].demand *
      (CATEGORIES[name].peak?.includes(month) ? 2.5 : 1),
  );
}

/** Newcomers grow rarer as the town comes to know the shop. */
export async function pickHousehold(day, store) {
  const known = day.customers.filter(
    ({ name }) => !TRADE_CUSTOMERS.some(firm => firm.name === name),
  );
  const isNew =
    day.isLongAgo ||
    day.random.chance(0.9 * (1 - known.length / HOUSEHOLD_COUNT));
  if (!isNew)
    return day.random.weighted(known, ({ phone }) =>
      phone.at(-1) > '6' ? 6 : 1,
    );
  const customer = await store.seller.post('/parties', {
    type: 'customer',
    ...household(known.length),
  });
  day.customers.push(customer);
  return customer;
}

/** A sale to a household, of an appliance and whatever goes with it. */
export async function sellAppliance(day, category = pickCategory(day)) {
  const { random, products } = day;
  const store = pickStore(day);
  const customer = await pickHousehold(day, store);

  const basket = [pickProduct(day, category)];
  if (GOES_WITH[category] && random.chance(0.12))
    basket.push(pickProduct(day, GOES_WITH[category]));
  if (ACCESSORIES[category] && random.chance(0.35)) {
    const [, model] = random.pick(ACCESSORIES[category]);
    basket.push(products.find(product => product.model === model));
  }
  return sellBasket(day, store, customer, basket);
}

async function sellBasket(day, store, customer, basket) {
  const { random } = day;
  const lines = [];
  for (const product of basket.filter(Boolean))
    lines.push(await fromShelf(day, store, product));
  const subtotal = totalOf(lines);
  const discount =
    subtotal > 2000 && random.chance(0.3) ? random.pick([50, 100, 200]) : 0;
  const total = subtract(subtotal, discount);
  return post(day, store, 'sale', lines, {
    by: random.chance(0.75) ? store.seller : store.manager,
    partyId: customer?.id,
    discount,
    paid:
      customer && day.daysAgo < 120 && random.chance(0.08)
        ? portion(total, 1, 2)
        : total,
    accountId: random.chance(0.85) ? store.bankId : store.cashId,
    channel: customer
      ? random.pick(['shop', 'shop', 'shop', 'shop', 'phone', 'online'])
      : 'shop',
  });
}

/** Someone who bought lately comes back for what goes with it, or for a refill. */
async function sellFollowUp(day) {
  const { random, products } = day;
  const category = random.pick([
    ...Object.keys(GOES_WITH),
    'Hob',
    'Water purifier',
    'Air purifier',
  ]);
  const sales = await day.hq.list('/documents', {
    type: 'sale',
    productId: pickProduct(day, category).id,
    limit: 6,
  });
  const sale = random.pick(sales);
  if (!sale) return;
  const product = GOES_WITH[category]
    ? pickProduct(day, GOES_WITH[category])
    : products.find(({ model }) => model === ACCESSORIES[category][0][1]);
  const store =
    day.stores.find(({ id }) => id === sale.storeId) ?? pickStore(day);
  await sellBasket(day, store, { id: sale.partyId }, [product]);
}

const sellToWalkIn = day =>
  sellBasket(day, pickStore(day), null, [
    day.random.pick(day.products.filter(product => !product.serialTracked)),
  ]);

async function sellToTrade(day) {
  const dayNumber = daysBetween('2000-01-01', day.date);
  for (const [
    index,
    { name, every, stoppedDaysAgo = 0, buys },
  ] of TRADE_CUSTOMERS.entries()) {
    const customer = day.customers.find(party => party.name === name);
    // The day within each round wanders, so that the rhythm is not exact.
    const isDue =
      (dayNumber + index * 11) % every ===
      (Math.floor(dayNumber / every) * 5) % 9;
    if (!customer || !isDue || day.daysAgo < stoppedDaysAgo) continue;
    const store = day.stores[index % day.stores.length];
    const line = await fromShelf(
      day,
      store,
      pickProduct(day, day.random.pick(buys)),
      day.random.between(1, 3),
    );
    await post(day, store, 'sale', [line], {
      by: store.manager,
      partyId: customer.id,
      channel: 'trade',
      discount: 100 * line.qty,
    });
  }
}

const KINDS_OF_SALE = new Map([
  [sellAppliance, 7],
  [sellFollowUp, 1],
  [sellToWalkIn, 2],
]);

export async function trade(day) {
  const { random, daysAgo } = day;
  const date = calendar(day.date);
  for (const [index, store] of day.stores.entries()) {
    if (
      day.isFirst ||
      (date.date() === 12 + index * 3 && date.month() % 2 === index % 2)
    )
      await restock(day, store);
  }

  const growth = 1.7 * 0.7 ** (daysAgo / 365);
  const expected =
    growth * SEASON[date.month()] * (WEEKEND.includes(date.day()) ? 1.5 : 0.8);
  for (let count = random.about(expected); count > 0; count -= 1) {
    await random.weighted([...KINDS_OF_SALE.keys()], kind =>
      KINDS_OF_SALE.get(kind),
    )(day);
  }
  if (daysAgo < 7) await sellAppliance(day);
  await sellToTrade(day);
}
