// A history is a list of consecutive months `{ index, value, share }`. The index
// counts months from any January, and the share is how much of the month was traded.
import { linearRegression } from 'simple-statistics';
import { smooth, smoothBest } from './level.js';
import { NO_SEASON, YEAR, findSeason } from './season.js';

export const MOST_MONTHS = 10 * YEAR;
const FEW_MONTHS = 6;
const SPARSE_FROM = 0.15;
const OFF_SEASON = 0.25;
const SLOW_SMOOTHING = 0.14;
const EARLY_SMOOTHING = 0.3;
// What seldom sells tends to stop selling: models are replaced.
const MONTHLY_FADE = 0.05;
// A few scattered sales look like a pattern too easily.
const LEAST_STRENGTHS = { sparse: 0.8, dense: 0.3 };
// The weight of "the same as a year ago", beside a seasonal pattern and in place of one.
const LAST_YEAR_WEIGHTS = { seasonal: 0.25, yearly: 0.6 };

export const isWhole = month => month.share === 1;
const hasSales = month => month.value > 0;
const sinceFirstSale = months => months.slice(months.findIndex(hasSales));
const emptinessOf = months =>
  1 - months.filter(hasSales).length / months.length;

/** The latest whole month of the same name. */
export const yearAgo = (months, index) =>
  months.findLast(
    month => isWhole(month) && (index - month.index) % YEAR === 0,
  );

const blended = (months, weight, expect) => index =>
  (1 - weight) * expect(index) + weight * yearAgo(months, index).value;

const steady =
  ({ level }, factors) =>
  index =>
    level * factors[index % YEAR];

function fading(months, factors) {
  const expect = steady(smooth(months, factors, SLOW_SMOOTHING), factors);
  const kept = 1 - MONTHLY_FADE * emptinessOf(months.slice(-YEAR));
  return index => expect(index) * kept ** (index - months.at(-1).index);
}

/** The Theta method: the smoothed level goes on at half of the long-run slope. */
function trending(months, factors) {
  const { level, smoothing } = smoothBest(months, factors);
  const whole = months.filter(isWhole);
  // A month that is all but closed says nothing of the slope.
  const adjusted = whole
    .filter(({ index }) => factors[index % YEAR] > OFF_SEASON)
    .map(({ index, value }) => [index, value / factors[index % YEAR]]);
  const drift = linearRegression(adjusted).m / 2;
  // A smoothed level is where sales stood a little while ago.
  const levelAt = whole.at(-1).index + 1 - 1 / smoothing;
  return index =>
    Math.max(level + drift * (index - levelAt), level / 2) *
    factors[index % YEAR];
}

function isSparse(months) {
  const whole = months.filter(isWhole);
  const selling = sinceFirstSale(months).filter(isWhole);
  const judged = selling.length < FEW_MONTHS ? whole : selling;
  return (
    judged.length >= FEW_MONTHS &&
    emptinessOf(judged.slice(-2 * YEAR)) > SPARSE_FROM
  );
}

function seasonal(months) {
  const selling = sinceFirstSale(months);
  const whole = selling.filter(isWhole);
  if (whole.length < 2 * YEAR || whole.filter(hasSales).length < YEAR)
    return null;
  const { factors, strength } = findSeason(whole);
  if (strength < LEAST_STRENGTHS[isSparse(months) ? 'sparse' : 'dense'])
    return null;
  const weight = LAST_YEAR_WEIGHTS.seasonal * strength;
  const expect = blended(selling, weight, trending(selling, factors));
  return { method: 'seasonal', factors, expect };
}

function unseasonal(months, factors) {
  const model = (method, expect) => ({ method, factors, expect });
  const rateOf = (these, smoothing) =>
    steady(smooth(these, factors, smoothing), factors);
  const selling = sinceFirstSale(months);
  const age = selling.filter(isWhole).length;

  if (!months.some(hasSales)) return model('none', () => 0);
  if (isSparse(months)) return model('sparse', fading(months, factors));
  if (age < FEW_MONTHS) return model('early', rateOf(months, EARLY_SMOOTHING));
  if (age >= 2 * YEAR) return model('trend', trending(selling, factors));
  if (age < YEAR || factors !== NO_SEASON)
    return model('recent', steady(smoothBest(selling, factors), factors));
  const rate = rateOf(selling, SLOW_SMOOTHING);
  return model('yearly', blended(selling, LAST_YEAR_WEIGHTS.yearly, rate));
}

/**
 * Picks a method by how long and how sparse the history is. Answers the `method`,
 * the seasonal `factors` used, and `expect(index)`, the sales of a coming month.
 * `borrowed` factors serve a history that shows no pattern of its own.
 */
export function fitForecast(history, borrowed = NO_SEASON) {
  const months = history
    .slice(-MOST_MONTHS)
    .map(month => (month.value < 0 ? { ...month, value: 0 } : month));
  return seasonal(months) ?? unseasonal(months, borrowed);
}
