import { mean, sort, sum } from 'd3-array';
import { splitAt } from './buyers.js';
import { daysOfHistory, fitModel, predict } from './model.js';

const LONGEST_TEST_DAYS = 183;

export const NEEDED = { customers: 30, repeatCustomers: 10, days: 90 };

export const isEnoughHistory = (customers, today) =>
  customers.length >= NEEDED.customers &&
  sum(customers, purchases => purchases.length > 1) >= NEEDED.repeatCustomers &&
  daysOfHistory(customers, today) >= NEEDED.days;

/** Hides the last months, fits without them, and compares. Null if too little is left to fit. */
export function backtest(customers, today) {
  const third = Math.floor(daysOfHistory(customers, today) / 3);
  const days = Math.min(third, LONGEST_TEST_DAYS);
  const cutoff = today - days;
  const cases = splitAt(customers, cutoff, days);
  const known = cases.map(({ before }) => before);
  if (!isEnoughHistory(known, cutoff)) return null;

  const model = fitModel(known, cutoff);
  const ranked = sort(
    cases.map(({ before, bought }) => ({
      chance: predict(model, before, cutoff, days).chanceOfBuying,
      didBuy: bought > 0,
    })),
    ({ chance }) => -chance,
  );
  const fifth = Math.round(ranked.length / 5);
  return {
    days,
    customers: ranked.length,
    expectedBuyers: Math.round(sum(ranked, ({ chance }) => chance)),
    actualBuyers: sum(ranked, ({ didBuy }) => didBuy),
    likeliestRate: mean(ranked.slice(0, fifth), ({ didBuy }) => didBuy),
    othersRate: mean(ranked.slice(fifth), ({ didBuy }) => didBuy),
  };
}
