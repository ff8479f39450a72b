// Settles which dates a request is about, and which it compares them with.
import { addDays } from '@nameplate/common/dates';
import { date } from '@nameplate/common/schemas/fields';
import { daysIn, periodBefore } from '../../sales/periods.js';
import { UNITS, unitAround, unitsEarlier } from './calendar.js';
import { misunderstood, onlyKey } from './misunderstood.js';
import { has, ofType } from './scan.js';

const UNCLEAR = 'Name one period, or two to compare.';
const TIME_TYPES = ['period', 'step', 'since', 'to', 'until', 'against'];

function upTo(today, { from, to }) {
  if (![from, to].every(day => date.safeParse(day).success) || from > to)
    throw misunderstood('Check those dates: they make no period.');
  if (from > today)
    throw misunderstood(
      'That period is still to come. Try a forecast instead.',
    );
  return { from, to: to < today ? to : today };
}

/** "October to December 2025" and "from May 2024 to June" each say the year once. */
function spanOf(first, second, today) {
  if (second.recurs && !first.recurs) {
    const { from } = first.on(today);
    return { from, to: second.on(addDays(from, UNITS.year.days - 1)).to };
  }
  const { to } = second.on(today);
  return { from: first.on(first.recurs ? to : today).from, to };
}

/** Whether `other` means the same days one unit earlier, as "last year" does after "May" or "this year". */
function stepsBackFrom(period, other, today) {
  if (other.steps !== 'fromToday') return other.steps === 'fromOther';
  return (
    period.to >= today ||
    (other.unit === 'year' && daysIn(period) < UNITS.year.days)
  );
}

function comparisonOf(pair, today) {
  // One that names no year takes the other's.
  const datesOf = (one, other) =>
    one.on(
      one.recurs && /\d{4}/.test(other.text) && !other.text.startsWith(one.text)
        ? unitAround(other.on(today).to, 'year').to
        : today,
    );
  const orders = [pair, [...pair].reverse()];
  for (const [one, other] of orders) {
    if (stepsBackFrom(one.on(today), other, today))
      return { period: one.on(today), unit: other.unit };
  }
  const [before, period] = orders
    .map(([one, other]) => datesOf(one, other))
    .sort((a, b) => a.from.localeCompare(b.from));
  return { period, before };
}

function fromTwo(tokens, [first, second], today) {
  const between = tokens.slice(tokens.indexOf(first), tokens.indexOf(second));
  const opener = tokens[tokens.indexOf(first) - 1]?.text;
  const isCompared =
    has(between, 'against', 'compare') ||
    (has(tokens, 'compare') && !has(between, 'until') && opener !== 'from');
  if (isCompared) return comparisonOf([first, second], today);

  const period = spanOf(first, second, today);
  const adjoin = addDays(first.on(today).to, 1) === second.on(today).from;
  if (has(between, 'to', 'until') || opener === 'between' || adjoin)
    return { period };
  throw misunderstood(UNCLEAR);
}

function fromOne(tokens, named, today) {
  const said = tokens.filter(token => token.type !== 'filler');
  const opener = said[said.indexOf(named) - 1]?.type;
  const { unit, count } = named;
  if (opener === 'since') return { period: { ...named.on(today), to: today } };
  if (!TIME_TYPES.includes(opener) || opener === 'step')
    return { period: named.on(today), unit, count };
  // "Against last month" leaves this month unsaid.
  if (named.steps && has(tokens, 'against', 'compare'))
    return { period: unitAround(today, unit), unit };
  throw misunderstood(UNCLEAR);
}

function datesIn(tokens, usual, today) {
  const named = ofType(tokens, 'period');
  if (named.length === 1) return fromOne(tokens, named[0], today);
  if (named.length > 2 || has(tokens, 'since')) throw misunderstood(UNCLEAR);
  return named.length === 2
    ? fromTwo(tokens, named, today)
    : { ...usual, period: usual.on(today) };
}

/** Answers `{ period, before }`. The `usual` period serves a request that names none. */
export function settleDates(tokens, usual, today) {
  const named = datesIn(tokens, usual, today);
  const step = onlyKey(
    ofType(tokens, 'step').map(({ unit }) => unit),
    UNCLEAR,
  );
  if (step && named.before) throw misunderstood(UNCLEAR);

  const period = upTo(today, named.period);
  const { unit, count } = step ? { unit: step } : named;
  const before = upTo(
    today,
    named.before ??
      (unit ? unitsEarlier(period, unit, count) : periodBefore(period)),
  );
  if (before.to >= period.from)
    throw misunderstood('The periods to compare must not overlap.');
  return { period, before };
}
