// Leads for what goes with, or into, what a customer owns.
import { mayRunOut } from '../appliances.js';
import { accessoriesByProduct } from '../histories.js';
import { gapOf, purchasesOf } from '../purchases.js';
import { accessoryFor, followOnsFor } from './wants.js';

const ACCESSORY_WITHIN_DAYS = 90;
const FOLLOW_ON_WITHIN_DAYS = 183;
const SHORTEST_REFILL_DAYS = 14;
const REFILL_DUE = { fromGaps: 0.9, untilGaps: 3 };

const boughtWithin = (days, { lines, owned, today }) =>
  lines.filter(
    line =>
      today - line.deliveryDay <= days &&
      line === owned.get(line.product.kind)?.at(-1),
  );

export function findMissingAccessories(customer, add) {
  for (const line of boughtWithin(ACCESSORY_WITHIN_DAYS, customer)) {
    const { accessoryIds } = line.product;
    const hasOne = customer.lines.some(sold =>
      accessoryIds.includes(sold.productId),
    );
    if (accessoryIds.length > 0 && !hasOne)
      add({ kind: 'accessory', line, wants: [accessoryFor(customer, line)] });
  }
}

/** Due by the customer's own interval or, after a single purchase, by that of others. */
export function findDueRefills({ lines, habits, today }, add) {
  for (const [productId, bought] of accessoriesByProduct(lines)) {
    const line = bought.at(-1);
    if (!mayRunOut(line.product)) continue;
    const ownGap = gapOf(purchasesOf(bought));
    const gap = ownGap ?? habits.refillGaps[productId];
    const age = today - line.deliveryDay;
    const isDue =
      gap >= SHORTEST_REFILL_DAYS &&
      age >= REFILL_DUE.fromGaps * gap &&
      age <= REFILL_DUE.untilGaps * gap;
    if (!isDue) continue;
    const wants = [{ productIds: [productId], price: line.product.price }];
    add({ kind: 'refill', age, gap, ownGap, line, wants });
  }
}

export function findFollowOns(customer, add) {
  for (const line of boughtWithin(FOLLOW_ON_WITHIN_DAYS, customer)) {
    for (const want of followOnsFor(customer, line))
      add({ kind: 'together', line, wants: [want] });
  }
}
