import { groupBy } from '@nameplate/common/lists';
import { median, pairs, sum } from 'd3-array';

const breadthOf = lines =>
  lines.length === 1
    ? 1
    : new Set(
        lines.map(({ product }) => `${product.category}\n${product.brand}`),
      ).size;

/** One customer's lines as the models take them: a purchase for each day, oldest first. */
export const purchasesOf = lines =>
  [...groupBy(lines, line => line.day).values()]
    .map(ofDay => ({
      day: ofDay[0].day,
      amount: sum(ofDay, line => line.spent),
      breadth: breadthOf(ofDay),
    }))
    .sort((a, b) => a.day - b.day);

export const gapsOf = purchases =>
  pairs(purchases, (earlier, later) => later.day - earlier.day);

/** The median days between purchases, or null for a single one. */
export function gapOf(purchases) {
  const gaps = gapsOf(purchases);
  return gaps.length > 1 ? median(gaps) : (gaps[0] ?? null);
}
