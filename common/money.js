// An amount is a decimal string with two places, such as "2999.00", from the
// database to the screen. Big does the arithmetic, so no float touches it.
import Big from 'big.js';

export const ZERO = '0.00';
export const MAX_AMOUNT = '9999999999.99';

/** Rounds half away from zero, to the cent. */
export const toAmount = value => Big(value).round(2).toFixed(2);

export const sum = amounts =>
  toAmount(amounts.reduce((total, amount) => total.plus(amount), Big(0)));
export const sumOf = (items, field) => sum(items.map(item => item[field]));
export const add = (...amounts) => sum(amounts);
export const subtract = (from, ...amounts) =>
  toAmount(Big(from).minus(sum(amounts)));
export const times = (amount, factor) => toAmount(Big(amount).times(factor));
export const negate = amount => times(amount, -1);
export const abs = amount => toAmount(Big(amount).abs());

export const compare = (a, b) => Big(a).cmp(b);
export const exceeds = (a, b) => compare(a, b) > 0;
export const isZero = amount => compare(amount, 0) === 0;
export const isPositive = amount => compare(amount, 0) > 0;
export const isNegative = amount => compare(amount, 0) < 0;
export const min = (a, b) => toAmount(exceeds(a, b) ? b : a);
export const max = (a, b) => toAmount(exceeds(a, b) ? a : b);

/** The `part` in `whole` of an amount. Taking the whole leaves nothing behind. */
export const portion = (amount, part, whole) =>
  isZero(whole) ? ZERO : toAmount(Big(amount).times(part).div(whole));

/** Splits an amount by weight. The parts add up to it, and each is within a cent of exact. */
export function share(amount, weights) {
  const whole = sum(weights);
  let weightSoFar = ZERO;
  let sharedSoFar = ZERO;
  return weights.map(weight => {
    const sharedBefore = sharedSoFar;
    weightSoFar = add(weightSoFar, weight);
    sharedSoFar = portion(amount, weightSoFar, whole);
    return subtract(sharedSoFar, sharedBefore);
  });
}
