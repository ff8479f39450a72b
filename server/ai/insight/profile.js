import { sumOf, toAmount } from '@nameplate/common/money';
import { dateOf } from './days.js';
import { findLeads } from './leads/leads.js';
import { predict } from './model/model.js';
import { gapOf } from './purchases.js';
import { standingOf } from './standing.js';

const SIX_MONTHS = 183;
const TWELVE_MONTHS = 365;
const NEVER_CERTAIN = 0.99;

function predictionOf(model, purchases, today) {
  const { chanceOfBuying, expectedPurchases, expectedSpend } = predict(
    model,
    purchases,
    today,
    TWELVE_MONTHS,
    SIX_MONTHS,
  );
  return {
    chanceOfBuying: Math.min(chanceOfBuying, NEVER_CERTAIN),
    expectedPurchases,
    expectedSpend: toAmount(expectedSpend),
  };
}

/** All that a study's findings say of one customer's history, on the day numbered `today`. */
export function profileOf(history, { model, habits }, today) {
  const { lines, purchases } = history;
  const standing = standingOf(history, habits, today);
  return {
    history,
    standing,
    purchases: purchases.length,
    spent: sumOf(lines, 'spent'),
    firstPurchaseOn: dateOf(purchases[0].day),
    lastPurchaseOn: dateOf(purchases.at(-1).day),
    typicalGapDays: gapOf(purchases),
    prediction: model && predictionOf(model, purchases, today),
    leads: findLeads(history, { habits, standing, today }),
  };
}
