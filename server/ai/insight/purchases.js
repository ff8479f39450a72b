import { groupBy, unique } from '@nameplate/common/lists';
import { median, pairs, sort, sum } from 'd3-array';

/** One customer's lines as the models take them: a purchase for each day, oldest first. */
export const purchasesOf = lines =>
  sort(
    groupBy(lines, line => line.day),
    ([day]) => day,
  ).map(([day, ofDay]) => ({
    day,
    amount: sum(ofDay, line => line.spent),
    breadth: unique(
      ofDay.map(({ product }) => `${product.category}\n${product.brand}`),
    ).length,
  }));

/** The median days between purchases, or null for a single one. */
export const gapOf = purchases =>
  median(pairs(purchases, (earlier, later) => later.day - earlier.day)) ?? null;
