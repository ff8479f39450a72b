import { DAYS_A_YEAR } from '@nameplate/common/insight';
import { max, sum } from 'd3-array';
import { gapOf, gapsOf } from './purchases.js';

const HABIT = { purchases: 4, overDays: 90 };
const GAPS_OF_GRACE = 2;
const RECENT_GAPS = 5;
const LEAST_GRACE_DAYS = 60;
const SHARE_OF_LIFE = 1 / 3;
const NEW_FOR_DAYS = 183;

/** Kitting out a home over a few weekends is no habit. */
export const hasHabit = purchases =>
  purchases.length >= HABIT.purchases &&
  purchases.at(-1).day - purchases[0].day >= HABIT.overDays;

/** The last day on which a customer's silence is still normal. */
function expectedBackBy({ lines, purchases }, habits) {
  const after = (gap, atLeast = 0) =>
    purchases.at(-1).day +
    Math.max(GAPS_OF_GRACE * gap, LEAST_GRACE_DAYS, atLeast);
  if (hasHabit(purchases))
    return after(gapOf(purchases), max(gapsOf(purchases).slice(-RECENT_GAPS)));
  // Someone with a young fridge has no cause to come in.
  const wellEquippedUntil = max(
    lines,
    ({ day, product }) =>
      day + (product.years ?? 0) * DAYS_A_YEAR * SHARE_OF_LIFE,
  );
  return Math.max(after(habits.typicalGap ?? DAYS_A_YEAR), wellEquippedUntil);
}

/** One of STANDINGS, judged by the customer's own rhythm or else the shop's. */
export function standingOf(history, habits, today) {
  const { purchases } = history;
  const daysLate = today - expectedBackBy(history, habits);
  if (daysLate > DAYS_A_YEAR) return 'quiet';
  if (daysLate > 0) return 'slipping_away';
  const spent = sum(purchases, purchase => purchase.amount);
  if (purchases.length > 1 && spent >= habits.bestSpend) return 'best';
  return today - purchases[0].day <= NEW_FOR_DAYS ? 'new' : 'regular';
}
