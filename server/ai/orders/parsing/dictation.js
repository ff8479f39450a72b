// Mends what a speech recogniser makes of model numbers and quantities.
import { meaningOf } from '../language/lexicon.js';
import { isTalk } from '../language/talk.js';
import { is, isKind, mergeRuns } from '../language/tokens.js';
import { isPlural, wordsAfter } from './words.js';

const LONGEST_RUN = 5;
const SOUND_ALIKES = new Map(Object.entries({ to: '2', too: '2', for: '4' }));
const BEFORE_A_QUANTITY = ['need', 'want', 'and', 'like', 'get', 'take'];

/** The longest run of parts that the catalogue knows when written as one. */
function knownRunAt(tokens, at, isPart, catalogue) {
  let [key, run] = ['', undefined];
  for (let length = 1; length <= LONGEST_RUN; length += 1) {
    const token = tokens[at + length - 1];
    if (!token || !isPart(token)) break;
    key += token.key;
    if (length > 1 && catalogue.has(key)) run = { key, length };
  }
  return run;
}

/** "w m 3900" */
function lettersAt(tokens, at, catalogue) {
  const run = knownRunAt(
    tokens,
    at,
    ({ text }) => /^[a-z]$/.test(text),
    catalogue,
  );
  const word = run && { type: 'word', ...run, ...meaningOf(run.key) };
  return word && !isTalk(word) && word;
}

/** "Frost four seventy" */
function figureAt(tokens, at, catalogue) {
  const isSaid = token => is(token, 'number') && !/\d/.test(token.text);
  const run = knownRunAt(tokens, at, isSaid, catalogue);
  return run?.key.length > 2 && { ...run, isInName: true };
}

/** "I need to fridges and for TVs" */
function soundAlikeAt(tokens, at) {
  const key = SOUND_ALIKES.get(tokens[at].key);
  const isQuantity =
    key &&
    BEFORE_A_QUANTITY.includes(tokens[at - 1]?.key) &&
    wordsAfter(tokens, at).filter(isKind).some(isPlural);
  return isQuantity && { type: 'number', key, length: 1 };
}

export const withDictationMended = (words, catalogue) =>
  mergeRuns(
    words,
    (tokens, at) =>
      lettersAt(tokens, at, catalogue) ||
      figureAt(tokens, at, catalogue) ||
      soundAlikeAt(tokens, at),
  );
