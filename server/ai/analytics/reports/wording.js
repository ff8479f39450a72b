// Puts computed facts into sentences. Nothing here works out a figure of its own but a difference or a share.
import {
  DIMENSION_LABELS,
  MEASURES,
  formatFigure,
  isCompared,
  percentChange,
} from '@nameplate/common/analytics';
import {
  abs,
  compare,
  isPositive,
  isZero,
  portion,
  subtract,
} from '@nameplate/common/money';
import { inWords, paragraphs, sentences } from '@nameplate/common/prose';
import { greatest, least } from 'd3-array';
import { daysIn } from '../sales/periods.js';
import { during } from './periodWording.js';

// Months and quarters differ by this much as a matter of course.
const USUAL_DAYS_APART = 3;

const labelOf = measure => MEASURES[measure].label.toLowerCase();
const directionOf = ({ now, before }) => compare(now, before);
const gapOf = ({ now, before }) => abs(subtract(now, before));
const isNothing = figure => figure === null || isZero(figure);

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

function peaks({ rows, by, measures: [lead] }, withFigure) {
  const known = rows.filter(row => row[lead].now !== null);
  const sizeOf = row => Number(row[lead].now);
  const highest = greatest(known, sizeOf);
  const lowest = least(
    known.filter(row => row.isWhole),
    sizeOf,
  );
  const standsOut = row =>
    row && !known.some(other => other !== row && sizeOf(other) === sizeOf(row));
  if (!standsOut(highest) || sizeOf(highest) <= 0) return null;
  const hasLow =
    standsOut(lowest) &&
    sizeOf(lowest) !== 0 &&
    sizeOf(lowest) < sizeOf(highest);
  return `The highest ${by} was ${withFigure(highest)}${hasLow ? ` and the lowest ${withFigure(lowest)}` : ''}.`;
}

function leaders(facts, write) {
  const {
    rows,
    total,
    by,
    order,
    measures: [lead],
  } = facts;
  const withFigure = row => `${row.name} (${write(lead, row[lead].now)})`;
  if (facts.isOverTime) return peaks(facts, withFigure);
  if (['rise', 'fall'].includes(order))
    return (
      rows.length === 0 &&
      `No ${DIMENSION_LABELS[by].toLowerCase()} saw a ${order}.`
    );

  const ranked = rows.filter(
    row => order === 'least' || !isNothing(row[lead].now),
  );
  const [first, ...next] = ranked.slice(0, 3);
  if (!first) return null;
  const rest =
    next.length > 0 ? `, followed by ${inWords(next.map(withFigure))}` : '';
  if ([first, ...next].every(row => isNothing(row[lead].now)))
    return `${inWords([first, ...next].map(row => row.name))} had no ${labelOf(lead)} at all.`;
  if (order === 'least')
    return `${isCompared(facts) ? 'Of those with sales in either period, the' : 'The'} lowest was ${withFigure(first)}${rest}.`;
  const hasShare =
    !MEASURES[lead].isRatio &&
    isPositive(first[lead].now) &&
    compare(first[lead].now, total[lead].now) <= 0;
  const share = hasShare
    ? ` (${Math.round(portion(100, first[lead].now, total[lead].now))}% of the total)`
    : '';
  return `${first.name} led with ${write(lead, first[lead].now)}${share}${rest}.`;
}

function drivers({ total, cause, risers, fallers, order }, write) {
  if (isNothing(total[cause].before)) return null;
  const withGaps = (groups, direction) =>
    inWords(
      groups.map(
        group =>
          `${group.name} (${direction} ${write(cause, gapOf(group[cause]))})`,
      ),
    );
  const both = [
    { noun: 'rise', count: risers.length, names: withGaps(risers, 'up') },
    { noun: 'fall', count: fallers.length, names: withGaps(fallers, 'down') },
  ].filter(({ count }) => count > 0);
  const isAboutFalls =
    order === 'fall' || (order !== 'rise' && directionOf(total[cause]) < 0);
  const [main, other] = isAboutFalls ? both.reverse() : both;
  return sentences(
    main &&
      `The biggest ${main.noun}${main.count > 1 ? 's' : ''} in ${labelOf(cause)} came from ${main.names}.`,
    other && `${other.names} went the other way.`,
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
