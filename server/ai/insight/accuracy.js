import { groupThousands } from '@nameplate/common/currencies';
import { describeDays } from '@nameplate/common/insight';
import { NEEDED } from './model/backtest.js';

export const percent = fraction => `${Math.round(100 * fraction)}%`;

function inWords(model, test) {
  if (!model)
    return `There is too little history to predict from, so only the facts are shown. Predictions start at ${NEEDED.customers} customers, ${NEEDED.repeatCustomers} of whom came back, and ${NEEDED.days} days of sales.`;
  if (!test)
    return 'The history is still too short to test these predictions on, so take them as rough.';
  const [customers, expected, actual] = [
    test.customers,
    test.expectedBuyers,
    test.actualBuyers,
  ].map(groupThousands);
  return `We hid your last ${describeDays(test.days)} and predicted them. Of ${customers} customers we expected ${expected} to buy, and ${actual} did. Of the fifth that we rated likeliest, ${percent(test.likeliestRate)} bought, against ${percent(test.othersRate)} of the rest.`;
}

/** How far a study's predictions can be trusted. */
export const describeAccuracy = ({ model, accuracy }) => ({
  summary: inWords(model, accuracy),
  test: accuracy,
});
