// Decides, with the catalogue's help, which tokens of a message name products.
import { meaningOf } from '../language/lexicon.js';
import { isTalk } from '../language/talk.js';
import { is, isKind } from '../language/tokens.js';
import { fragmentsOf } from '../matching/Catalogue.js';

const CONTEXT = 3;
const LONGEST_SPELT = 5;

/** May be part of a product's name. */
export const isNaming = token =>
  Boolean(token) &&
  (token.isInName || !(isTalk(token) || is(token, 'number', 'mark', 'count')));

/** Known to the trade or to the catalogue. A Chinese character is known only beside its neighbour. */
export function isGoods(token, catalogue) {
  if (is(token, 'word'))
    return token.key.length > 1 && catalogue.has(token.key);
  if (is(token, 'code'))
    return [token.key, ...fragmentsOf(token.key)].some(key =>
      catalogue.has(key),
    );
  return (
    token.isInName ||
    isKind(token) ||
    is(token, 'brand', 'size', 'colour', 'edition')
  );
}

/** The nearest known tokens of the name that runs from `at` in the direction of `step`. */
export function nameFrom(tokens, at, step, catalogue) {
  const name = [];
  for (let place = at; Math.abs(place - at) < CONTEXT; place += step) {
    if (!isNaming(tokens[place])) break;
    if (catalogue.has(tokens[place].key)) name.push(tokens[place]);
  }
  return name;
}

function belongsToName(tokens, at, catalogue) {
  const [token, next] = [tokens[at], tokens[at + 1]];
  const previous =
    tokens[
      tokens[at - 1]?.key === ',' && tokens[at - 1].isInName ? at - 2 : at - 1
    ];
  const follows =
    isNaming(previous) &&
    catalogue.hasPair(previous, token, nameFrom(tokens, at - 1, -1, catalogue));
  if (is(token, 'number'))
    return (
      follows &&
      (!is(next, 'counter') ||
        (next.text === next.key &&
          catalogue.hasPair(token, next, [token, previous])))
    );
  // "Drum cleaner, 6 pack"
  if (token.key === ',') {
    const name = nameFrom(tokens, at - 1, -1, catalogue);
    return (
      name.length > 1 &&
      is(next, 'number') &&
      catalogue.hasPair(previous, next, [...name, next])
    );
  }
  const leads =
    isNaming(next) &&
    catalogue.hasPair(token, next, nameFrom(tokens, at + 1, 1, catalogue));
  if (token.key === 'plus') return follows && !is(next, 'number', 'article');
  if (is(token, 'and', 'with', 'for'))
    return follows && leads && catalogue.hasPair(previous, token, [next]);
  return follows || (leads && !is(token, 'article', 'times', 'counter'));
}

/** Marks the small words and numbers that are part of a name: "Fridge X", "Black and Decker", "iPhone 15". */
export function markNames(tokens, catalogue) {
  // Beside a name, four digits are likelier to be its price than another product's SKU.
  const shortestCode = tokens.some(isNaming) ? 5 : 4;
  tokens.forEach((token, at) => {
    if (is(token, 'number') && token.key.length >= shortestCode)
      token.isInName ||= catalogue.hasCode(token.key);
    if (isTalk(token) || is(token, 'number', 'han'))
      token.isInName ||= belongsToName(tokens, at, catalogue);
  });
  // One unknown Chinese character is a particle or a verb, not a product.
  const isUnknown = token => is(token, 'han') && !token.isInName;
  const strays = tokens.filter(
    (token, at) =>
      isUnknown(token) && ![tokens[at - 1], tokens[at + 1]].some(isUnknown),
  );
  for (const stray of strays) stray.type = 'polite';
}

/** "x2" is a sign and a number, unless it is the X2 of a name. */
export const splitMultipliers = (tokens, catalogue) =>
  tokens.flatMap((token, at) => {
    const [, before, after] = /^(?:(\d+)x|x(\d+))$/.exec(token.key) ?? [];
    if (!before && !after) return [token];
    const name = nameFrom(tokens, at - 1, -1, catalogue);
    const isRepeat = name.some(other => other.key === token.key);
    if (name.length > 0 && !isRepeat && catalogue.hasTogether([...name, token]))
      return [token];
    const number = { ...token, type: 'number', key: before ?? after };
    const sign = { ...token, type: 'times', key: 'x', text: 'x' };
    return before
      ? [number, sign]
      : [{ ...sign, end: token.start + 1 }, number];
  });

/** A reader for `mergeRuns` that joins letters said one by one, as in "w m 3900". */
export const lettersReader = catalogue => (tokens, at) => {
  const run = tokens.slice(at, at + LONGEST_SPELT + 1);
  const end = run.findIndex(token => !/^[a-z]$/.test(token.text));
  const key = run
    .slice(0, end < 0 ? undefined : end)
    .map(token => token.text)
    .join('');
  const isKnown =
    key.length > 1 && catalogue.has(key) && !isTalk(meaningOf(key) ?? {});
  return (
    isKnown && { type: 'word', key, ...meaningOf(key), length: key.length }
  );
};

/** A reader for `mergeRuns` that joins a figure said in parts, as in "Frost four seventy". */
export const figureReader = catalogue => (tokens, at) => {
  let [key, figure] = ['', undefined];
  for (let length = 1; length <= LONGEST_SPELT; length += 1) {
    const token = tokens[at + length - 1];
    if (!is(token, 'number') || /\d/.test(token.text)) break;
    key += token.key;
    if (length > 1 && key.length > 2 && catalogue.has(key))
      figure = { key, length, isInName: true };
  }
  return figure;
};
