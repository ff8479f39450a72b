import { pairs } from 'd3-array';
import { medianSorted } from 'simple-statistics';

const isSameSort = (a, b) => a.category === b.category && a.brand === b.brand;

/** One customer's lines as the models take them: a purchase for each day, oldest first. */
export function purchasesOf(lines) {
  const purchases = [];
  let sorts;
  for (const { day, amount, product } of [...lines].sort(
    (a, b) => a.day - b.day,
  )) {
    if (purchases.at(-1)?.day !== day) {
      purchases.push({ day, amount: 0, breadth: 0 });
      sorts = [];
    }
    if (!sorts.some(other => isSameSort(other, product))) sorts.push(product);
    const purchase = purchases.at(-1);
    purchase.amount += amount;
    purchase.breadth = sorts.length;
  }
  return purchases;
}

export const gapsOf = purchases =>
  pairs(purchases, (earlier, later) => later.day - earlier.day);

/** The median days between purchases, or null for a single one. */
export const gapOf = purchases =>
  purchases.length > 1
    ? medianSorted(gapsOf(purchases).sort((a, b) => a - b))
    : null;
