// Leads for what goes with, or into, what a customer owns.
import { accessoriesByProduct } from '../histories.js';
import { gapOf, purchasesOf } from '../purchases.js';
import { accessoryFor, firstOfKind } from './wants.js';

const ACCESSORY_WITHIN_DAYS = 90;
const FOLLOW_ON_WITHIN_DAYS = 183;
const SHORTEST_REFILL_DAYS = 14;
const REFILL_DUE = { fromGaps: 0.9, untilGaps: 3 };

const boughtWithin = (days, { owned, today }) =>
  [...owned.values()]
    .map(ofKind => ofKind.at(-1))
    .filter(line => today - line.deliveryDay <= days);

export const accessoryLeads = customer =>
  boughtWithin(ACCESSORY_WITHIN_DAYS, customer)
    .filter(
      ({ product: { accessoryIds } }) =>
        accessoryIds.length > 0 &&
        !customer.lines.some(line => accessoryIds.includes(line.productId)),
    )
    .map(line => ({
      kind: 'accessory',
      line,
      wants: [accessoryFor(line)],
    }));

/** Due by the customer's own interval or, after a single purchase, by that of others. */
export const refillLeads = ({ lines, habits, today }) =>
  [...accessoriesByProduct(lines)].flatMap(([productId, bought]) => {
    const ownGap = gapOf(purchasesOf(bought));
    const gap =
      ownGap ?? habits.refills.find(item => item.productId === productId)?.gap;
    const line = bought.at(-1);
    const age = today - line.deliveryDay;
    const isDue =
      gap >= SHORTEST_REFILL_DAYS &&
      age >= REFILL_DUE.fromGaps * gap &&
      age <= REFILL_DUE.untilGaps * gap;
    if (!isDue) return [];
    const wants = [{ productIds: [productId], price: line.product.price }];
    return { kind: 'refill', age, gap, ownGap, line, wants };
  });

export function togetherLeads(customer) {
  const { habits, owned } = customer;
  const habitOf = kind => habits.kinds.find(habit => habit.kind === kind);
  return boughtWithin(FOLLOW_ON_WITHIN_DAYS, customer).flatMap(line => {
    const { buyers, followOns = [] } = habitOf(line.product.kind) ?? {};
    return followOns
      .filter(({ kind }) => !owned.has(kind))
      .map(followOn => ({
        kind: 'together',
        buyers,
        followOn,
        line,
        wants: [firstOfKind(customer, habitOf(followOn.kind))],
      }));
  });
}
