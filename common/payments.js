// What a later payment settles: worked out alike for the form's preview and for the books.
import { isPositive, min, subtract, sumOf } from './money.js';

/** Spends an amount on items in their order. Answers their `shares` of it, and what is `left`. */
export function allocate(amount, items) {
  let left = amount;
  const shares = [];
  for (const item of items) {
    if (!isPositive(left)) break;
    shares.push({ ...item, amount: min(left, item.amount) });
    left = subtract(left, shares.at(-1).amount);
  }
  return { shares, left };
}

export const itemsFor = (kind, { debts, credits }) =>
  kind === 'refund' ? credits : debts;

/** A customer pays us, and a supplier refunds us. */
export const isMoneyIn = (party, kind) =>
  (party.type === 'customer') === (kind === 'payment');

/** Shares a payment over the chosen `open` items, or else all, which can take `most` between them. */
export function planPayment({ kind, parts, againstIds }, open) {
  const items = itemsFor(kind, open).filter(
    item => againstIds.length === 0 || againstIds.includes(item.againstId),
  );
  const most = sumOf(items, 'amount');
  const amount =
    kind === 'offset'
      ? min(most, sumOf(open.credits, 'amount'))
      : sumOf(parts, 'amount');
  return { items, most, amount, ...allocate(amount, items) };
}
