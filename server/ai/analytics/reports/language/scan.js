// Cuts a request into tokens, taking the longest phrase or name at each place.
import { fold } from '@nameplate/common/text';
import { greatest, range } from 'd3-array';
import { termsOf, wordingKey } from '../../../orders/language/tokens.js';
import { MONTH, TIME_PHRASES } from './times.js';
import { PHRASES } from './vocabulary.js';

const LONGEST_NAME = 16;
const WORD = /\d{4}-\d\d(?:-\d\d)?(?!\d)|[\p{L}\p{M}\d]+|[<>=%\p{Sc}]/gu;
const DASH_IN_RANGE = new RegExp(
  String.raw`(?<!\d{4}(?:-\d\d)?)(?<=\d|\b${MONTH}) ?[-–] ?(?=\d|${MONTH}\b)|(?<=\d)(?: [-–] |–|-(?=\d{4}))(?=\d|${MONTH}\b)`,
  'g',
);

const READERS = [...TIME_PHRASES, ...PHRASES].map(([pattern, mean]) => ({
  pattern: new RegExp(`^(?:${pattern})(?= |$)`),
  mean,
}));

function inDigits(word) {
  const [term, ...more] = termsOf(word);
  const isNumeral = /^[a-z]+$/.test(word) && term?.type === 'number';
  return isNumeral && more.length === 0 ? term.key : word;
}

export const wordsOf = text =>
  (
    fold(text)
      .replace(/['’](s|d|re|ve)\b/g, '')
      .replace(/\b(\d{4})[/.](\d\d)[/.](\d\d)\b/g, '$1-$2-$3')
      .replace(/&/g, ' and ')
      .replace(DASH_IN_RANGE, ' to ')
      .match(WORD) ?? []
  ).map(inDigits);

/** The same for "fridges" and "Refrigerator". */
export const nameKey = words => wordingKey(termsOf(words.join(' ')));

function phrasesAt(words) {
  const text = words.join(' ');
  return READERS.flatMap(({ pattern, mean }) => {
    const [phrase, ...parts] = pattern.exec(text) ?? [];
    return phrase
      ? [{ ...mean(...parts), length: phrase.split(' ').length }]
      : [];
  });
}

const namesAt = (words, names) =>
  range(1, Math.min(words.length, LONGEST_NAME) + 1).flatMap(length => {
    const meanings = names.get(nameKey(words.slice(0, length)));
    return meanings ? [{ type: 'name', meanings, length }] : [];
  });

/** `names` maps a `nameKey` to what it may mean. A word that means nothing is a token of type 'unknown'. */
export function scan(text, names) {
  const tokens = [];
  for (let words = wordsOf(text); words.length > 0;) {
    const named = namesAt(words, names);
    const token = greatest(
      [...phrasesAt(words), ...named, { type: 'unknown', length: 1 }],
      ({ length }) => length,
    );
    tokens.push({
      ...token,
      text: words.slice(0, token.length).join(' '),
      couldBeName: named.some(({ length }) => length === token.length),
    });
    words = words.slice(token.length);
  }
  return tokens;
}

export const ofType = (tokens, type) =>
  tokens.filter(token => token.type === type);

export const has = (tokens, ...types) =>
  tokens.some(token => types.includes(token.type));
