import { distance } from 'fastest-levenshtein';
import { TRADE_WORDS, meaningOf } from '../language/lexicon.js';
import { is, mergeRuns, termsOf } from '../language/tokens.js';

const lettersOf = word => [...word].sort().join('');

/** How many slips of the finger turn one word into the other. Swapping two letters is one. */
function slipsBetween(typed, word) {
  const edits = distance(typed, word);
  return edits === 2 && lettersOf(typed) === lettersOf(word) ? 1 : edits;
}

function slipsAllowed(typed, word) {
  const length = Math.max(typed.length, word.length);
  if (typed[0] !== word[0] || length < 5) return 0;
  return length < 8 ? 1 : 2;
}

function nearestWord(typed, words) {
  let nearest = { slips: Infinity };
  for (const word of words) {
    const allowed = slipsAllowed(typed, word);
    if (!allowed || Math.abs(word.length - typed.length) > allowed) continue;
    const slips = slipsBetween(typed, word);
    if (slips <= allowed && slips < nearest.slips) nearest = { word, slips };
  }
  return nearest.word;
}

/** "washng machne" */
function mendedCompound(first, second) {
  if (![first, second].every(token => is(token, 'word', 'kind')))
    return undefined;
  const compound = nearestWord(first.key + second.key, TRADE_WORDS);
  const isOfBoth =
    compound?.length > Math.max(first.key.length, second.key.length) + 2;
  return isOfBoth && { ...meaningOf(compound), length: 2 };
}

function mendedWord({ key }, catalogue) {
  const word =
    nearestWord(key, TRADE_WORDS) ?? nearestWord(key, catalogue.wordsLike(key));
  return word && { key: word, ...meaningOf(word), length: 1 };
}

/** "PS5s" */
function singularCode({ type, key, isCapitals }, catalogue) {
  const isPlural =
    type === 'code' && !isCapitals && key.endsWith('s') && !catalogue.has(key);
  const stem = key.slice(0, -1);
  return isPlural && catalogue.has(stem) && { key: stem, length: 1 };
}

/** Mends unknown words towards those of the trade and of the catalogue. */
export function withTyposMended(words, catalogue) {
  const isUnknown = token =>
    is(token, 'word') && token.key.length > 3 && !catalogue.has(token.key);
  return mergeRuns(words, (tokens, at) => {
    const [token, next] = [tokens[at], tokens[at + 1]];
    return (
      ([token, next].some(isUnknown) && mendedCompound(token, next)) ||
      (isUnknown(token) && mendedWord(token, catalogue)) ||
      singularCode(token, catalogue)
    );
  });
}

/** The terms of a wording that someone typed. */
export const readTerms = (text, catalogue) =>
  withTyposMended(termsOf(text), catalogue);
