import { formatFigure } from '@nameplate/common/analytics';
import { formatDate } from '@nameplate/common/dates';
import { isZero } from '@nameplate/common/money';
import { formatPercent, sentences } from '@nameplate/common/prose';
import { countOf } from '@nameplate/common/text';
import { greatest, least } from 'd3-array';

const METHODS = {
  none: 'Nothing has been sold yet, so there is nothing to forecast from.',
  early: 'With under six months of sales, it carries on the daily rate so far.',
  sparse:
    'Sales come only now and then, so it uses a long average that allows for the empty months.',
  recent: 'It follows the level of recent months.',
  yearly: 'It blends the recent average with the same month last year.',
  trend: 'It follows the level and trend of sales.',
  seasonal: 'It follows the level, trend and seasonal pattern of past years.',
};

const monthName = ({ month }) => formatDate(month, 'MMMM');

function trialWords(accuracy) {
  if (!accuracy)
    return 'There is too little history to test it on, so the range is wide.';
  const { months, error, naiveError } = accuracy;
  return `Tried a month ahead on your last ${months} months, it was out by ${formatPercent(error)} of what was sold. Simply repeating last year (or last month) was out by ${formatPercent(naiveError)}.`;
}

export const describeBasis = ({ method, accuracy, season }) =>
  sentences(
    METHODS[method],
    method !== 'seasonal' &&
      season.length > 0 &&
      'The seasonal pattern is that of the wider range it belongs to.',
    method !== 'none' && trialWords(accuracy),
  );

function outlookWords({ method, measure, coming: [, next] }, currency) {
  if (method === 'none') return METHODS.none;
  if (isZero(next.high)) return `Expect no sales in ${monthName(next)}.`;
  const [expected, low, high] = [next.expected, next.low, next.high].map(
    figure => formatFigure(measure, figure, currency),
  );
  if (measure === 'units')
    return `Expect ${low} to ${high} units in ${monthName(next)}, or ${expected} on average.`;
  return `Expect about ${expected} of sales in ${monthName(next)}, likely between ${low} and ${high}.`;
}

function seasonWords(season) {
  const [busiest, quietest] = [greatest, least].map(pick =>
    monthName(pick(season, month => month.percent)),
  );
  return `${busiest} is usually the busiest month and ${quietest} the quietest.`;
}

export function summarise(forecast, currency) {
  const { method, season, productId, restock, slowStock } = forecast;
  const those = ({ count }, one, many) =>
    productId
      ? `It ${one}`
      : countOf(count, `product ${one}`, `products ${many}`);
  return sentences(
    outlookWords(forecast, currency),
    method === 'seasonal' && seasonWords(season),
    restock.count > 0 && `${those(restock, 'needs', 'need')} restocking.`,
    slowStock.count > 0 && `${those(slowStock, 'is', 'are')} selling slowly.`,
  );
}
