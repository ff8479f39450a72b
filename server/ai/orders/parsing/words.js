// What a token of a message is, and what stands around it.
import { MAX_QTY } from '@nameplate/common/schemas/fields';
import { isTalk } from '../language/talk.js';
import { is, isKind } from '../language/tokens.js';
import { fragmentsOf } from '../matching/keys.js';

const CONTEXT = 3;
const REACH = 5;

/** May be part of a product's name. */
export const isNaming = token =>
  Boolean(token) &&
  (token.isInName || !(isTalk(token) || is(token, 'number', 'mark', 'count')));

/** Known to the trade or to the catalogue. A Chinese character is known only beside its neighbour. */
export function isGoods(token, catalogue) {
  if (is(token, 'word', 'feature'))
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

export const isPlural = token =>
  /[^s]s$/.test(token.text) &&
  !is(token, 'size', 'brand') &&
  token.text !== 'series';

/** The quantity that a token could stand for, if any. */
export const quantityOf = token =>
  is(token, 'number') &&
  !token.isInName &&
  !token.key.includes('.') &&
  token.key <= MAX_QTY
    ? Number(token.key)
    : undefined;

/** The closest token on one side that is neither punctuation nor politeness. */
export function nearest(tokens, at, step) {
  const isSkipped = token => is(token, 'mark', 'polite') && !token.isInName;
  let place = at + step;
  while (Math.abs(place - at) < REACH && isSkipped(tokens[place]))
    place += step;
  return tokens[place];
}

/** The first few words and figures of the name that follows. */
export function wordsAfter(tokens, at) {
  const words = tokens.slice(at + 1, at + 1 + REACH);
  const end = words.findIndex(
    token => !isNaming(token) && !is(token, 'number'),
  );
  return end < 0 ? words : words.slice(0, end);
}

/** The nearest tokens that the catalogue knows, of the name on one side. */
export function nameBeside(tokens, at, step, catalogue) {
  const name = [];
  for (let distance = 1; distance <= CONTEXT; distance += 1) {
    const token = tokens[at + step * distance];
    if (!isNaming(token)) break;
    if (catalogue.has(token.key)) name.push(token);
  }
  return name;
}
