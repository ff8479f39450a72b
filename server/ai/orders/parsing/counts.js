// Tells a quantity from a size, a model number, a price or any other figure.
import { isEveryday } from '../language/talk.js';
import { is, isKind, mergeRuns } from '../language/tokens.js';
import { markedCountAt } from './markedCounts.js';
import {
  isNaming,
  isPlural,
  nameBeside,
  nearest,
  quantityOf,
  wordsAfter,
} from './words.js';

const LEAST_FIGURE = 20;
const MOST_UNMARKED = 1000;
const TV_INCHES = [
  24, 32, 40, 42, 43, 48, 49, 50, 55, 58, 65, 70, 75, 77, 85, 86, 98,
];
const POINTERS = ['the', 'a', 'that', 'this', 'which'];
const ARTICLE = { type: 'count', qty: 1, side: 'before', isArticle: true };

/** People order 150 or 200 of a thing, but 470 or 199 is its size or price. */
const isLikelyQuantity = value => value <= 100 || value % 50 === 0;

/** Whether a number sits where only a figure can: "two 470 fridges", "Tide 8 washer", "TW 10". */
function isInsideName(tokens, at, catalogue) {
  const [previous, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (is(previous, 'count')) return previous.side !== 'after' && isNaming(next);
  const mayJoin =
    token.isHyphenated || (is(previous, 'word') && previous.key.length < 4);
  if (mayJoin && catalogue.has(previous.text + token.key)) return true;

  const before = nameBeside(tokens, at, -1, catalogue);
  const [after] = nameBeside(tokens, at, 1, catalogue);
  const isUnfinished =
    before.length > 0 &&
    !before.some(word => isKind(word) || word.key === after?.key);
  return (
    isUnfinished &&
    after &&
    !isPlural(after) &&
    catalogue.hasTogether([...before, after])
  );
}

/** Whether a larger number is the size or model of the product beside it: "the 65 TV", "Haier 470". */
function isSizeOrModel(tokens, at, catalogue) {
  const token = tokens[at];
  const value = quantityOf(token) ?? Infinity;
  if (value < LEAST_FIGURE) return false;
  const [before, after] = [-1, 1].map(step =>
    nameBeside(tokens, at, step, catalogue),
  );
  const fits = name =>
    name.length > 0 && catalogue.hasTogether([...name, token]);
  if (fits(before) || tokens[at + 1]?.key === '的') return true;

  const ahead = wordsAfter(tokens, at);
  if (ahead.some(isPlural)) return !isLikelyQuantity(value) && fits(after);
  const kind = [...before, ...ahead].findLast(isKind);
  return (
    fits(after) ||
    (tokens[at - 1]?.key === 'the' && catalogue.has(token.key)) ||
    (kind?.key === 'tv' && TV_INCHES.includes(value)) ||
    (ahead.includes(kind) && is(kind, 'kind') && !isLikelyQuantity(value))
  );
}

/** "That one" and "the white one" count nothing. */
function isPronoun(tokens, at) {
  if (tokens[at].text !== 'one' || isNaming(tokens[at + 1])) return false;
  return POINTERS.includes(
    tokens.slice(0, at).findLast(token => !isNaming(token))?.key,
  );
}

function isQuantity(tokens, at) {
  const value = quantityOf(tokens[at]);
  if (!(value <= MOST_UNMARKED) || isPronoun(tokens, at)) return false;
  const [previous, next] = [nearest(tokens, at, -1), nearest(tokens, at, 1)];
  // "2 packs of 6"
  if (tokens[at - 1]?.key === 'of' && is(previous, 'count', 'counter'))
    return false;
  if (isNaming(next) || is(next, 'more')) return true;
  // "3 days" counts something else, but "fridge 3 by Friday" does not.
  if (is(next, 'chat') && next.text !== next.key) return false;
  // After a name, "49" and "350" are prices.
  if (isNaming(previous))
    return value < LEAST_FIGURE || (value <= 100 && value % 10 !== 9);
  return (
    isLikelyQuantity(value) &&
    !is(previous, 'chat', 'for', 'described', 'count')
  );
}

/** Makes each quantity a token of type `count`, and marks the figures that are part of a name. */
export function withCounts(words, catalogue) {
  const tokens = mergeRuns(words, markedCountAt);
  tokens.forEach((token, at) => {
    if (token.isInName || !is(token, 'article', 'number')) return;
    const next = tokens[at + 1];
    // In "3 kitchen hoods" the everyday word only describes.
    if (isEveryday(next) && isNaming(tokens[at + 2])) next.type = 'polite';

    if (is(token, 'article')) {
      if (isNaming(nearest(tokens, at, 1)) || is(next, 'number'))
        Object.assign(token, ARTICLE);
    } else if (
      isInsideName(tokens, at, catalogue) ||
      isSizeOrModel(tokens, at, catalogue)
    ) {
      token.isInName = true;
    } else if (isQuantity(tokens, at)) {
      Object.assign(token, { type: 'count', qty: quantityOf(token) });
    }
  });
  return tokens;
}
