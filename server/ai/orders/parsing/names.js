// Finds, with the catalogue's help, the small words and numbers that are part of
// a name: "Fridge X", "Black and Decker", "iPhone 15".
import { isTalk } from '../language/talk.js';
import { is } from '../language/tokens.js';
import { isNaming, nameBeside } from './words.js';

function isNumberOfName(name, [token, next], catalogue) {
  if (name.length === 0 || !catalogue.hasPair(name[0], token, name))
    return false;
  // "Cleaner 6 pack" may be a name, but "cleaner 6 packs" is not.
  if (is(next, 'counter'))
    return (
      next.text === next.key && catalogue.hasPair(token, next, [...name, token])
    );
  const fits = other => catalogue.hasTogether([...name, other]);
  const countsNext = isNaming(next) && catalogue.has(next.key) && !fits(next);
  return fits(token) || !countsNext;
}

function belongsToName(tokens, at, catalogue) {
  const [previous, token, next] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  const before = nameBeside(tokens, at, -1, catalogue);
  if (is(token, 'number'))
    return isNumberOfName(before, [token, next], catalogue);
  if (token.key === ',')
    return (
      before.length > 1 &&
      is(next, 'number') &&
      catalogue.hasPair(previous, next, [...before, next])
    );

  const follows =
    isNaming(previous) && catalogue.hasPair(previous, token, before);
  const leads =
    isNaming(next) &&
    catalogue.hasPair(token, next, nameBeside(tokens, at, 1, catalogue));
  if (token.key === 'plus') return follows && !is(next, 'number', 'article');
  if (is(token, 'and', 'with', 'for'))
    return follows && leads && catalogue.hasPair(previous, token, [next]);
  return follows || (leads && !is(token, 'article', 'times', 'counter'));
}

/** "x2" is a sign and a number, unless it is the X2 of a name. */
function splitMultiplier(tokens, at, catalogue) {
  const token = tokens[at];
  const [, before, after] = /^(?:(\d+)x|x(\d+))$/.exec(token.key) ?? [];
  if (!before && !after) return [token];
  const name = nameBeside(tokens, at, -1, catalogue);
  const isRepeat = name.some(other => other.key === token.key);
  if (name.length > 0 && !isRepeat && catalogue.hasTogether([...name, token]))
    return [token];

  const number = { ...token, type: 'number', key: before ?? after };
  // Only a capital may yet turn out to be the X of "Fridge X".
  const key = token.isCapitals ? 'x' : '×';
  const sign = { ...token, type: 'times', key, text: key };
  return before ? [number, sign] : [{ ...sign, end: token.start + 1 }, number];
}

/** One unknown Chinese character is a particle or a verb, not a product. */
function dismissStrays(tokens) {
  const isUnknown = token => is(token, 'han') && !token.isInName;
  return tokens.map((token, at) =>
    isUnknown(token) && ![tokens[at - 1], tokens[at + 1]].some(isUnknown)
      ? { ...token, type: 'polite' }
      : token,
  );
}

/** The tokens, with `isInName` set on those that would not otherwise be taken for part of one. */
export function withNames(words, catalogue) {
  const tokens = words.flatMap((_, at) =>
    splitMultiplier(words, at, catalogue),
  );
  // Beside a name, four digits are likelier to be its price than another product's SKU.
  const shortestCode = tokens.some(isNaming) ? 5 : 4;
  tokens.forEach((token, at) => {
    if (is(token, 'number') && token.key.length >= shortestCode)
      token.isInName ||= catalogue.hasCode(token.key);
    if (isTalk(token) || is(token, 'number', 'han'))
      token.isInName ||= belongsToName(tokens, at, catalogue);
  });
  return dismissStrays(tokens);
}
