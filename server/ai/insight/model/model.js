import { min } from 'd3-array';
import { buyerOn, splitAt } from './buyers.js';
import { fitCorrections, scalesOf, shiftOf, traitsOf } from './corrections.js';
import { fitSpend, nextAmount } from './spend.js';
import { chanceWithin, fitTiming, purchasesWithin } from './timing.js';

// MBG/NBD writes off for good whoever bought often and then fell silent.
const COMEBACK = 0.15;
const LONGEST_MEMORY = 365;
const NEAR_CERTAIN = 0.9999;

function uncorrected(model, buyer, days) {
  const chance = Math.max(
    Math.min(chanceWithin(model.timing, buyer, days), NEAR_CERTAIN),
    1 - NEAR_CERTAIN,
  );
  return {
    logOdds: Math.log(chance / (1 - chance)),
    expected: purchasesWithin(model.timing, buyer, days),
    traits: traitsOf(model, buyer),
  };
}

export const daysOfHistory = (customers, today) =>
  today - min(customers, purchases => purchases[0].day);

/** Learns from each customer's purchases up to `today`. The model is plain data. */
export function fitModel(customers, today) {
  const buyers = customers.map(purchases => buyerOn(today, purchases));
  const quarter = Math.round(daysOfHistory(customers, today) / 4);
  const model = {
    timing: { ...fitTiming(buyers), comeback: COMEBACK },
    spend: fitSpend(buyers),
    scales: scalesOf(buyers),
    memory: Math.min(Math.max(quarter, 1), LONGEST_MEMORY),
  };
  const trials = [model.memory, 2 * model.memory].flatMap(days =>
    splitAt(customers, today - days, days).map(({ before, bought }) => ({
      bought,
      ...uncorrected(model, buyerOn(today - days, before), days),
    })),
  );
  return { ...model, corrections: fitCorrections(trials) };
}

/** What one customer will do in the `days` after `today`. */
export function predict(model, purchases, today, days) {
  const { corrections, spend } = model;
  const buyer = buyerOn(today, purchases);
  const { logOdds, expected, traits } = uncorrected(model, buyer, days);
  const chanceOfBuying =
    1 / (1 + Math.exp(-logOdds - shiftOf(corrections.chance, traits)));
  const expectedPurchases = Math.max(
    expected * Math.exp(shiftOf(corrections.purchases, traits)),
    chanceOfBuying,
  );
  return {
    expectedPurchases,
    chanceOfBuying,
    expectedSpend: expectedPurchases * nextAmount(spend, buyer),
  };
}
