// What a customer owns: how worn it is, and how long its warranty runs.
import { addMonths } from '@nameplate/common/dates';
import { DAYS_A_YEAR } from '@nameplate/common/insight';
import { sort } from 'd3-array';
import { LRUCache } from 'lru-cache';
import { dateOf, dayOf } from './days.js';
import { appliancesByKind } from './histories.js';

const MOST_SHOWN = 5;

// Calendar arithmetic is slow, and a refit asks the same few thousand sums of it.
const warrantyEnds = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _stale, { context: { deliveryDay, product } }) =>
    dayOf(addMonths(dateOf(deliveryDay), product.warrantyMonths)),
});

/** The days from `today` to the last of a line's warranty, or null if it has none by then. */
export function warrantyDaysLeft(line, today) {
  const { deliveryDay, product } = line;
  if (product.warrantyMonths === 0) return null;
  const key = `${deliveryDay}+${product.warrantyMonths}`;
  const days = warrantyEnds.memo(key, { context: line }) - today;
  return days >= 0 ? days : null;
}

/** The share of its service life that has passed. What has no such life never wears. */
export const wearOf = ({ deliveryDay, product: { years } }, today) =>
  years ? (today - deliveryDay) / DAYS_A_YEAR / years : 0;

/** The newest appliance of each kind, most worn first. */
export function appliancesOf({ lines }, today) {
  const newest = [...appliancesByKind(lines).values()].map(all => all.at(-1));
  return sort(newest, line => -wearOf(line, today))
    .slice(0, MOST_SHOWN)
    .map(line => {
      const daysLeft = warrantyDaysLeft(line, today);
      return {
        productId: line.productId,
        name: line.product.name,
        boughtOn: dateOf(line.deliveryDay),
        wear: line.product.years ? wearOf(line, today) : null,
        warrantyUntil: daysLeft === null ? null : dateOf(today + daysLeft),
      };
    });
}
