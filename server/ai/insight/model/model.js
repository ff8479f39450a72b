import { min } from 'd3-array';
import { buyerOn, splitAt } from './buyers.js';
import { fitCorrections, scalesOf, shiftOf, traitsOf } from './corrections.js';
import { fitSpend, nextAmount } from './spend.js';
import { chanceWithin, fitTiming, purchasesWithin } from './timing.js';

// MBG/NBD writes off for good whoever bought often and then fell silent.
const COMEBACK = 0.15;
const LONGEST_MEMORY = 365;
const NEAR_CERTAIN = 0.9999;

function logOddsOf({ timing }, buyer, days) {
  const chance = Math.max(
    Math.min(chanceWithin(timing, buyer, days), NEAR_CERTAIN),
    1 - NEAR_CERTAIN,
  );
  return Math.log(chance / (1 - chance));
}

// Where most people buy once, MBG/NBD alone expects too little of the few trade buyers.
const expectedOf = ({ timing, bgTiming }, buyer, days) =>
  (purchasesWithin(timing, buyer, days) +
    purchasesWithin(bgTiming, buyer, days)) /
  2;

export const daysOfHistory = (customers, today) =>
  today - min(customers, purchases => purchases[0].day);

/** Learns from each customer's purchases up to `today`. The model is plain data. */
export function fitModel(customers, today) {
  const buyers = customers.map(purchases => buyerOn(today, purchases));
  const quarter = Math.round(daysOfHistory(customers, today) / 4);
  const model = {
    timing: { ...fitTiming(buyers), comeback: COMEBACK },
    bgTiming: {
      ...fitTiming(buyers, { leavesAtOnce: false }),
      comeback: COMEBACK,
    },
    spend: fitSpend(buyers),
    scales: scalesOf(buyers),
    memory: Math.min(Math.max(quarter, 1), LONGEST_MEMORY),
  };
  const trials = [model.memory, 2 * model.memory].flatMap(days =>
    splitAt(customers, today - days, days).map(({ before, bought }) => {
      const buyer = buyerOn(today - days, before);
      return {
        bought,
        traits: traitsOf(model, buyer),
        logOdds: logOddsOf(model, buyer, days),
        expected: expectedOf(model, buyer, days),
      };
    }),
  );
  return { ...model, corrections: fitCorrections(trials) };
}

/** What one customer will do in the `days` after `today`. The chance may be of a shorter time. */
export function predict(model, purchases, today, days, chanceDays = days) {
  const { corrections, spend } = model;
  const buyer = buyerOn(today, purchases);
  const traits = traitsOf(model, buyer);
  const logOdds =
    logOddsOf(model, buyer, chanceDays) + shiftOf(corrections.chance, traits);
  const chanceOfBuying = 1 / (1 + Math.exp(-logOdds));
  const expectedPurchases = Math.max(
    expectedOf(model, buyer, days) *
      Math.exp(shiftOf(corrections.purchases, traits)),
    chanceOfBuying,
  );
  return {
    expectedPurchases,
    chanceOfBuying,
    expectedSpend: expectedPurchases * nextAmount(spend, buyer),
  };
}
