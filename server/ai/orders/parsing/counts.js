// Tells a quantity from a size, a model number, a price or any other figure.
import { MAX_QTY } from '@nameplate/common/schemas/fields';
import { isEveryday } from '../language/talk.js';
import { is, isKind, mergeRuns } from '../language/tokens.js';
import { isNaming, nameFrom } from './words.js';

const REACH = 5;
const LEAST_FIGURE = 20;
const MOST_UNMARKED = 1000;
const TV_INCHES = [
  24, 32, 40, 42, 43, 48, 49, 50, 55, 58, 65, 70, 75, 77, 85, 86, 98,
];

const SOUND_ALIKES = new Map(Object.entries({ to: 2, too: 2, for: 4 }));

const valueOf = ({ key, isInName }) =>
  !isInName && /^\d+$/.test(key) && key <= MAX_QTY ? Number(key) : undefined;

/** People order 150 or 200 of a thing, but 470 or 199 is its size or price. */
const isLikelyQuantity = value => value <= 100 || value % 50 === 0;

/** The closest token on one side that is neither punctuation nor politeness. */
function nearest(tokens, at, step) {
  const isSkipped = token => is(token, 'mark', 'polite') && !token.isInName;
  let place = at + step;
  while (Math.abs(place - at) < REACH && isSkipped(tokens[place]))
    place += step;
  return tokens[place];
}

const isPlural = word =>
  /[^s]s$/.test(word.text) &&
  !is(word, 'size', 'brand') &&
  word.text !== 'series';
const isSign = token => is(token, 'times') && !token.isInName;

/** "2 pcs", "两台", "x2", "2 x", "qty: 2" and "a pair of" leave no doubt. */
function markedCountAt(tokens, at) {
  const [token, next, third, fourth] = tokens.slice(at, at + 4);
  const count = (qty, length, side) =>
    qty !== undefined && { type: 'count', qty, length, side, isMarked: true };

  if (is(token, 'article') && next?.key === 'pair') {
    const isWorn = tokens
      .slice(at, at + REACH + 2)
      .some(({ key }) => key === 'headphone');
    return count(isWorn ? 1 : 2, 2, 'before');
  }
  if (is(token, 'article') && is(next, 'counter')) return count(1, 2, 'before');
  if (isSign(token) && is(next, 'number'))
    return count(valueOf(next), is(third, 'counter') ? 3 : 2, 'after');
  if (is(token, 'quantity')) {
    const number = is(next, 'mark', 'stop') ? third : next;
    return (
      is(number, 'number') && count(valueOf(number), number === next ? 2 : 3)
    );
  }
  if (!is(token, 'number')) return undefined;
  if (is(next, 'counter')) return count(valueOf(token), 2);
  // In "Frost 520 x 2" the sign belongs to the second number.
  const isSecondCounted =
    is(third, 'number') &&
    !third.isInName &&
    (!isNaming(fourth) || Number(third.key) < Number(token.key));
  return isSign(next) && !isSecondCounted && count(valueOf(token), 2, 'before');
}

function wordsAfter(tokens, at) {
  const words = tokens.slice(at + 1, at + 1 + REACH);
  const end = words.findIndex(
    token => !isNaming(token) && !is(token, 'number'),
  );
  return end < 0 ? words : words.slice(0, end);
}

/** Whether an unmarked number is a size or model: "the 65 TV", "Haier 470", "Tide 8 washer". */
function isFigure(tokens, at, catalogue) {
  const [previous, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const value = valueOf(token) ?? Infinity;
  const before = nameFrom(tokens, at - 1, -1, catalogue);
  const after = nameFrom(tokens, at + 1, 1, catalogue);
  const fits = (name, last = token) =>
    name.length > 0 && catalogue.hasTogether([...name, last]);

  if (is(previous, 'count') && previous.side !== 'after' && isNaming(next))
    return true;
  const isMidName =
    after.length > 0 &&
    !isPlural(after[0]) &&
    !before.some(word => isKind(word) || word.key === after[0].key);
  if (isMidName && fits(before, after[0])) return true;
  const mayJoin =
    token.isHyphenated || (is(previous, 'word') && previous.key.length < 4);
  if (mayJoin && catalogue.has(previous.text + token.key)) return true;
  if (value < LEAST_FIGURE) return false;
  if (fits(before) || next?.key === '的') return true;

  const ahead = wordsAfter(tokens, at);
  if (ahead.some(isPlural)) return !isLikelyQuantity(value) && fits(after);
  const kind = [...before, ...ahead].findLast(isKind);
  return (
    fits(after) ||
    (previous?.key === 'the' && catalogue.has(token.key)) ||
    (kind?.key === 'tv' && TV_INCHES.includes(value)) ||
    (ahead.includes(kind) && is(kind, 'kind') && !isLikelyQuantity(value))
  );
}

/** "That one" and "the white one" count nothing. */
function isPronoun(tokens, at) {
  if (tokens[at].text !== 'one') return false;
  const opener = tokens
    .slice(Math.max(0, at - REACH), at)
    .findLast(token => !isNaming(token));
  return (
    ['the', 'a', 'that', 'this', 'which'].includes(opener?.key) &&
    !isNaming(tokens[at + 1])
  );
}

function isQuantity(tokens, at) {
  const value = valueOf(tokens[at]);
  if (!(value <= MOST_UNMARKED) || isPronoun(tokens, at)) return false;
  const [previous, next] = [nearest(tokens, at, -1), nearest(tokens, at, 1)];
  if (tokens[at - 1]?.key === 'of' && is(previous, 'count', 'counter'))
    return false;
  if (isNaming(next) || is(next, 'more')) return true;
  // "3 days" counts something else, but "fridge 3 by Friday" does not.
  if (is(next, 'chat') && next.text !== next.key) return false;
  return (
    isLikelyQuantity(value) &&
    (isNaming(previous) || !is(previous, 'chat', 'for', 'described', 'count'))
  );
}

/** Dictation writes "I need to fridges and for TVs". */
function soundAlike(tokens, at) {
  const isOfSeveral = wordsAfter(tokens, at).filter(isKind).some(isPlural);
  const isPlaced =
    at === 0 ||
    ['need', 'want', 'and', 'like', 'get', 'take'].includes(tokens[at - 1].key);
  return isOfSeveral && isPlaced && SOUND_ALIKES.get(tokens[at].key);
}

/** Makes each quantity a token of type `count`, and marks the figures that are part of a name. */
export function withCounts(sentence, catalogue) {
  const tokens = mergeRuns(sentence, markedCountAt);
  tokens.forEach((token, at) => {
    if (token.isInName) return;
    if (
      is(token, 'article') &&
      (isNaming(nearest(tokens, at, 1)) || is(tokens[at + 1], 'number'))
    )
      Object.assign(token, {
        type: 'count',
        qty: 1,
        side: 'before',
        isArticle: true,
      });
    const heard = soundAlike(tokens, at);
    if (heard) Object.assign(token, { type: 'count', qty: heard });
    if (!is(token, 'number')) return;
    // In "3 kitchen hoods" the everyday word only describes.
    if (isEveryday(tokens[at + 1]) && isNaming(tokens[at + 2]))
      tokens[at + 1].type = 'polite';
    if (isFigure(tokens, at, catalogue)) token.isInName = true;
    else if (isQuantity(tokens, at))
      Object.assign(token, { type: 'count', qty: valueOf(token) });
  });
  return tokens;
}
