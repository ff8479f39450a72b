// A want describes a product to offer: one of some `productIds`, or one of a `kind`
// and `category` from a `low` price. It costs no more than `high`, and
// is best near `price` and of `brand`.
import { max, median } from 'd3-array';
import { unitPriceOf } from '../histories.js';

const PRICE_RANGE = { low: 0.6, high: 1.5 };
const ACCESSORY_SHARE_OF_PRICE = { usual: 0.05, most: 0.5 };
const MOST_NEW_KINDS = 2;

const around = price => ({
  price,
  low: price * PRICE_RANGE.low,
  high: price * PRICE_RANGE.high,
});

export const anotherLike = line => ({
  kind: line.product.kind,
  category: line.product.category,
  brand: line.product.brand,
  // A gift says nothing of what they would pay.
  ...around(unitPriceOf(line) || line.product.price),
});

/** One that fits the line's product, and that the customer has not bought. */
export const accessoryFor = ({ lines }, { product }) => ({
  productIds: product.accessoryIds.filter(
    id => !lines.some(sold => sold.productId === id),
  ),
  price: product.price * ACCESSORY_SHARE_OF_PRICE.usual,
  high: product.price * ACCESSORY_SHARE_OF_PRICE.most,
});

/** Above 1 for someone who pays more than most for the same kinds of appliance. */
const priceLevelOf = ({ owned, habits }) =>
  median(
    habits.kinds.filter(({ kind, price }) => owned.has(kind) && price > 0),
    ({ kind, price }) => unitPriceOf(owned.get(kind).at(-1)) / price,
  ) || 1;

/** A dear kettle is no sign of a budget for a dear fridge, so their dearest purchase is a ceiling. */
const firstOfKind = (customer, { kind, category, price }) => ({
  kind,
  category,
  brand: customer.lines.at(-1).product.brand,
  ...around(
    Math.min(price * priceLevelOf(customer), max(customer.lines, unitPriceOf)),
  ),
});

const lacks = ({ owned, lines }, kind) =>
  !owned.has(kind) && !lines.some(({ product }) => product.secondKind === kind);

/** The kinds that the customer lacks, and that `followers` of the line's `buyers` went on to buy. */
export function followOnsFor(customer, { product }) {
  const habitOf = kind =>
    customer.habits.kinds.find(habit => habit.kind === kind);
  const { buyers, followOns = [] } = habitOf(product.kind) ?? {};
  return followOns
    .filter(({ kind }) => lacks(customer, kind))
    .map(followOn => ({
      ...firstOfKind(customer, habitOf(followOn.kind)),
      buyers,
      followers: followOn.buyers,
    }));
}

export const popularAndMissing = customer =>
  customer.habits.kinds
    .filter(({ kind }) => lacks(customer, kind))
    .slice(0, MOST_NEW_KINDS)
    .map(kind => firstOfKind(customer, kind));
