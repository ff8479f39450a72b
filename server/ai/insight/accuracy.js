import { groupThousands } from '@nameplate/common/currencies';
import { describeDays } from '@nameplate/common/insight';
import { formatPercent } from '@nameplate/common/prose';
import { NEEDED } from './model/backtest.js';

function summarise(model, test) {
  if (!model)
    return `There is too little history to predict from, so only the facts are shown. Predictions start at ${NEEDED.customers} customers, ${NEEDED.repeatCustomers} of whom came back, and ${NEEDED.days} days of sales.`;
  if (!test)
    return 'The history is still too short to test these predictions on, so take them as rough.';
  const [customers, expected, actual] = [
    test.customers,
    test.expectedBuyers,
    test.actualBuyers,
  ].map(groupThousands);
  return `As a test, we predicted your last ${describeDays(test.days)} from the sales before them. Of ${customers} customers we expected ${expected} to buy, and ${actual} did. Of the fifth that we rated likeliest, ${formatPercent(test.likeliestRate)} bought, against ${formatPercent(test.othersRate)} of the rest.`;
}

/** How far a study's predictions can be trusted. */
export const describeAccuracy = ({ model, accuracy }) => ({
  summary: summarise(model, accuracy),
  test: accuracy,
});
