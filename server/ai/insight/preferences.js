import { groupBy, totalOf } from '@nameplate/common/lists';
import { isZero, portion, sumOf } from '@nameplate/common/money';
import { sort } from 'd3-array';
import { isAppliance, unitPriceOf } from './histories.js';

const MOST_PREFERENCES = 5;
const USUAL_PRICES = { low: 0.1, typical: 0.5, high: 0.9 };

export const shareOf = (part, whole) => (isZero(whole) ? 0 : part / whole);

/** What was spent on each category or brand, largest first. */
function spendBy(label, lines) {
  const totals = [...groupBy(lines, line => line.product[label])].map(
    ([name, group]) => ({ name, spent: sumOf(group, 'spent') }),
  );
  const whole = sumOf(totals, 'spent');
  return sort(
    totals
      .filter(({ name }) => name)
      .map(total => ({ ...total, share: shareOf(total.spent, whole) })),
    ({ share }) => -share,
    ({ name }) => name,
  );
}

/** The prices paid for a unit, without the cheapest and dearest tenth. Accessories count only if they are all. */
function priceRangeOf(lines) {
  const priced = sort(
    lines.some(isAppliance) ? lines.filter(isAppliance) : lines,
    unitPriceOf,
  );
  if (priced.length === 0) return null;
  const priceAt = share => {
    let unitsLeft = share * totalOf(priced, 'qty');
    const line = priced.find(({ qty }) => (unitsLeft -= qty) <= 0);
    return portion(line.spent, 1, line.qty);
  };
  return Object.fromEntries(
    Object.entries(USUAL_PRICES).map(([name, share]) => [name, priceAt(share)]),
  );
}

export const preferencesOf = lines => ({
  preferredCategories: spendBy('category', lines).slice(0, MOST_PREFERENCES),
  preferredBrands: spendBy('brand', lines).slice(0, MOST_PREFERENCES),
  priceRange: priceRangeOf(lines),
});
