// The models see a customer as a list of purchases, oldest first. Each has a
// `day` number, an `amount` and a `breadth`: how many kinds of goods it held.
import { mean, sum } from 'd3-array';

/** What the models need to know of a customer on a day. */
export function buyerOn(day, purchases) {
  return {
    count: purchases.length,
    repeats: purchases.length - 1,
    span: purchases.at(-1).day - purchases[0].day,
    age: Math.max(day, purchases.at(-1).day) - purchases[0].day,
    average: mean(purchases, purchase => purchase.amount),
    breadth: mean(purchases, purchase => purchase.breadth),
    purchases,
  };
}

/** Each customer known at the cut-off, with what they went on to do in the next `days`. */
export function splitAt(customers, cutoff, days) {
  return customers
    .filter(purchases => purchases[0].day <= cutoff)
    .map(purchases => {
      const later = purchases.filter(
        ({ day }) => day > cutoff && day <= cutoff + days,
      );
      return {
        before: purchases.filter(({ day }) => day <= cutoff),
        bought: later.length,
        spent: sum(later, purchase => purchase.amount),
      };
    });
}
