// Puts computed facts into sentences. Nothing here works out a figure of its own but a difference or a share.
import {
  MEASURES,
  formatFigure,
  percentChange,
} from '@nameplate/common/analytics';
import { isPositive, isZero, portion } from '@nameplate/common/money';
import { paragraphs, sentences } from '@nameplate/common/prose';
import { daysIn } from '../../sales/periods.js';
import { directionOf, isNothing, labelOf } from './figures.js';
import { drivers, leaders } from './groups.js';
import { during } from './periods.js';

// Months and quarters differ by this much as a matter of course.
const USUAL_DAYS_APART = 3;

function headline({ total, measures: [lead], period, before, subject }, write) {
  const pair = total[lead];
  const earlier = during(before);
  const opening = sentences(
    MEASURES[lead].label,
    subject,
    `came to ${write(lead, pair.now)} ${during(period)}`,
  );
  if (pair.now === null)
    return `There were no sales ${during(period)} to work out the ${labelOf(lead)} from.`;
  if (pair.before === null || (isZero(pair.before) && !isZero(pair.now)))
    return `${opening}, against none ${earlier}.`;
  if (directionOf(pair) === 0) return `${opening}, the same as ${earlier}.`;
  const percent = lead !== 'margin' && percentChange(pair);
  const move = sentences(
    directionOf(pair) > 0 ? 'up' : 'down',
    percent && `${Math.abs(percent)}%`,
  );
  return `${opening}, ${move} from ${write(lead, pair.before)} ${earlier}.`;
}

function movement(measure, pair, write) {
  const [now, before] = [pair.now, pair.before].map(figure =>
    write(measure, figure),
  );
  if (pair.before === null || pair.now === null) return `stood at ${now}`;
  if (directionOf(pair) === 0) return `stayed at ${now}`;
  return `${directionOf(pair) > 0 ? 'rose' : 'fell'} from ${before} to ${now}`;
}

function otherMeasures({ total, measures }, write) {
  return measures
    .slice(1)
    .filter(measure => !Object.values(total[measure]).every(isNothing))
    .map(
      measure =>
        `${MEASURES[measure].label} ${movement(measure, total[measure], write)}.`,
    );
}

/** Beside the units, it tells selling more from selling dearer. */
function pricePerUnit({ total: { sales, units }, measures: [lead] }, write) {
  const figures = [sales, units].flatMap(Object.values);
  if (lead !== 'sales' || !figures.every(isPositive)) return null;
  const each = time => portion(sales[time], 1, units[time]);
  return `The average price of a unit ${movement('sales', { now: each('now'), before: each('before') }, write)}.`;
}

function unequalLengths({ period, before }) {
  const [days, daysBefore] = [period, before].map(daysIn);
  return (
    Math.abs(days - daysBefore) > USUAL_DAYS_APART &&
    `The periods differ in length: ${days} against ${daysBefore} days.`
  );
}

/**
 * Paragraphs on what changed, what stood out and what drove the change. Whoever asked
 * for a ranking gets that first. `facts.subject` says what the figures are limited to.
 */
export function writeProse(facts, currency) {
  const write = (measure, figure) => formatFigure(measure, figure, currency);
  const overall = sentences(
    headline(facts, write),
    unequalLengths(facts),
    facts.netProfit &&
      `With fees, other income, expenses and stock differences, profit was ${write('grossProfit', facts.netProfit)}.`,
    ...otherMeasures(facts, write),
    pricePerUnit(facts, write),
  );
  const [ranking, causes] = [leaders(facts, write), drivers(facts, write)];
  if (['rise', 'fall'].includes(facts.order))
    return paragraphs(ranking, causes, overall);
  return facts.order
    ? paragraphs(ranking, overall, causes)
    : paragraphs(overall, ranking, causes);
}
