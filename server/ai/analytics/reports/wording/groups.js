// Sentences on the groups of a report: which stood out, and which drove the change.
import {
  DIMENSION_LABELS,
  MEASURES,
  isCompared,
} from '@nameplate/common/analytics';
import { compare, isPositive, portion } from '@nameplate/common/money';
import { inWords, sentences } from '@nameplate/common/prose';
import { greatest, least } from 'd3-array';
import { directionOf, gapOf, isNothing, labelOf } from './figures.js';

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

export function leaders(facts, write) {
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

export function drivers({ total, cause, risers, fallers, order }, write) {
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
