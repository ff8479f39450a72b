// Settles what a request measures, what it is limited to, and how it is broken down.
import { MEASURES } from '@nameplate/common/analytics';
import { groupBy, indexBy, unique } from '@nameplate/common/lists';
import { seesCost } from '@nameplate/common/roles';
import { misunderstood, onlyKey } from './misunderstood.js';
import { has, ofType } from './scan.js';

const USUAL_ROWS = 10;
const MOST_ROWS = 50;
const BEFORE_A_MONTH = [
  'in',
  'during',
  'since',
  'from',
  'between',
  'to',
  'until',
];
const BEFORE_A_BREAKDOWN = ['by', 'per', 'each', 'which'];
const SHOP_CHANNEL = { dimension: 'channel', key: 'shop', name: 'Shop' };

export const keysOf = (tokens, type) =>
  ofType(tokens, type).map(token => token.key);

const isChannel = ({ dimension }) => dimension === 'channel';

function meaningOf({ meanings, text }, amongChannels) {
  const { dimension } =
    (amongChannels && meanings.find(isChannel)) || meanings[0];
  const alike = meanings.filter(meaning => meaning.dimension === dimension);
  // "TV" and "Television" are one category spelled twice, but two Sams are two people.
  if (!['category', 'brand'].includes(dimension))
    onlyKey(
      alike.map(({ key }) => key),
      `“${text}” could mean more than one ${dimension}.`,
    );
  return alike;
}

/** Leaves each name with what it means here. Beside a channel, "phone" and "shop" are channels too. */
export function settleNames(tokens, user) {
  const amongChannels = ofType(tokens, 'name').some(({ meanings }) =>
    meanings.every(isChannel),
  );
  const named = (...meanings) => ({ type: 'name', meanings });
  return tokens.map((token, place) => {
    const previous = tokens[place - 1]?.text;
    if (
      token.type === 'period' &&
      token.couldBeName &&
      !BEFORE_A_MONTH.includes(previous)
    )
      throw misunderstood(
        `“${token.text}” could be a time or a name. Put “in” before it, or write the name in full.`,
      );
    if (
      token.text === 'shop' &&
      amongChannels &&
      !BEFORE_A_BREAKDOWN.includes(previous)
    )
      return named(SHOP_CHANNEL);
    if (token.type === 'mine')
      return named({ dimension: 'salesperson', key: user.id, name: user.name });
    return token.type === 'name'
      ? named(...meaningOf(token, amongChannels))
      : token;
  });
}

/** The `{ key, name }` of everything named, by dimension. */
export function namedIn(tokens) {
  const meanings = ofType(tokens, 'name').flatMap(token => token.meanings);
  return Object.fromEntries(
    [...groupBy(meanings, meaning => meaning.dimension)].map(
      ([dimension, all]) => [dimension, [...indexBy(all, 'key').values()]],
    ),
  );
}

/** The measure that leads comes first. */
export function measuresIn(tokens, user) {
  const asked = unique(keysOf(tokens, 'measure'));
  if (asked.some(measure => MEASURES[measure].showsCost) && !seesCost(user))
    throw misunderstood('Your role does not show profit.');
  if (
    asked.includes('returns') &&
    asked.some(key => ['units', 'orders'].includes(key))
  )
    throw misunderstood('Returns are reported by value, not counted.');
  return unique([...asked.filter(measure => measure !== 'sales'), 'sales']);
}

export function breakdownIn(tokens) {
  // In "the Riverside store", the noun only says what the name is.
  const isLabel = (token, place) =>
    [tokens[place - 1], tokens[place + 1]].some(
      next => next?.meanings?.[0].dimension === token.key,
    );
  const asked = keysOf(
    tokens.filter((token, place) => !isLabel(token, place)),
    'dimension',
  );
  return onlyKey(asked, 'Ask for one breakdown at a time.');
}

/** What a request implies a breakdown by, where it names none. */
export function impliedBreakdown(tokens, named) {
  if (has(tokens, 'who')) return 'salesperson';
  if (has(tokens, 'everywhere') && has(tokens, 'compare')) return 'store';
  const several = Object.keys(named).find(key => named[key].length > 1);
  return several ?? (has(tokens, 'rank', 'what') ? 'product' : undefined);
}

export function rankingIn(tokens) {
  const ONE_END = 'Ask for the top or for the bottom, one at a time.';
  const rank = onlyKey(keysOf(tokens, 'rank'), ONE_END);
  const moves = unique(keysOf(tokens, 'move'));
  const move = moves.length === 1 ? moves[0] : undefined;
  if (move && rank === 'least') throw misunderstood(ONE_END);
  const counts = ofType(tokens, 'rank').flatMap(token => token.count ?? []);
  const limit = Number(
    onlyKey(counts, ONE_END) ?? (rank ? USUAL_ROWS : MOST_ROWS),
  );
  if (limit > MOST_ROWS)
    throw misunderstood(`A list holds at most ${MOST_ROWS}.`);
  return { order: move ?? rank, limit };
}

/** Names that are set against each other must be the rows of the report. */
export function checkRivals(tokens, named, by) {
  const said = tokens.filter(token => token.type !== 'filler');
  const rivals = said
    .filter((_, place) => said[place - 1]?.type === 'against')
    .flatMap(({ type, meanings }) =>
      type === 'everywhere' ? type : (meanings?.[0].dimension ?? []),
    );
  const several = Object.keys(named).filter(key => named[key].length > 1);
  const isLost =
    has(tokens, 'compare') && several.length > 0 && !several.includes(by);
  if (isLost || rivals.some(dimension => dimension !== by))
    throw misunderstood(
      'Compare like with like, such as two stores, and with no other breakdown.',
    );
}
