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

/** A reader for `mergeRuns` that mends typos, towards the trade's words and the catalogue's. */
export const typoReader = catalogue => (tokens, at) => {
  const isUnknown = token =>
    is(token, 'word') && token.key.length > 3 && !catalogue.has(token.key);
  const [token, next] = [tokens[at], tokens[at + 1]];

  if (
    [token, next].every(one => is(one, 'word', 'kind')) &&
    [token, next].some(isUnknown)
  ) {
    const compound = nearestWord(token.key + next.key, TRADE_WORDS);
    const isOfBoth =
      compound?.length > Math.max(token.key.length, next.key.length) + 2;
    if (isOfBoth) return { ...meaningOf(compound), length: 2 };
  }
  const stem = token.key.replace(/s$/, '');
  if (
    is(token, 'code') &&
    !token.isCapitals &&
    !catalogue.has(token.key) &&
    catalogue.has(stem)
  )
    return { key: stem, length: 1 };
  if (!isUnknown(token)) return undefined;
  const word =
    nearestWord(token.key, TRADE_WORDS) ??
    nearestWord(token.key, catalogue.wordsLike(token.key));
  return word && { key: word, ...meaningOf(word), length: 1 };
};

/** The terms of a wording that someone typed. */
export const readTerms = (text, catalogue) =>
  mergeRuns(termsOf(text), typoReader(catalogue));
