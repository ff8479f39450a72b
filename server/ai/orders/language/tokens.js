// Product names and messages are cut up alike. A token has a `type`, a `key` that
// is the same for every way of writing it, its folded `text`, and its place.
import { fold } from '@nameplate/common/text';
import { isHan, meaningOf, phraseAt, singular } from './lexicon.js';
import { numeralAt } from './numerals.js';

const LETTERS = String.raw`[[\p{L}\p{M}\d]--\p{sc=Han}]+`;
const CHUNK = new RegExp(
  String.raw`${LETTERS}(?:[\-.\/'’]${LETTERS}){0,7}|[\S\n]`,
  'gv',
);
const PART = /\d+\.\d+|[^-./]+/g;
const MEASURE = /^(\d+(?:\.\d+)?)-?([a-z]+)$/i;
const INITIALS = /^.([./].)+$/;
const HAS_WORD = /(^|[-./])[A-Za-z][a-z]{3,}([-./]|$)/;

function typeOf(text) {
  if (/^\d+(\.\d+)?$/.test(text)) return 'number';
  if (/\d/.test(text)) return 'code';
  if (isHan(text)) return 'han';
  return /\p{L}/u.test(text) ? 'word' : 'mark';
}

function atom(written, start) {
  const text = written === '+' ? 'plus' : fold(written);
  const type = typeOf(text);
  const isSpelt = type === 'code' || type === 'word';
  const key = isSpelt ? text.replace(/[-./'’]/g, '') : text.replace(/\.0$/, '');
  return {
    type,
    key,
    text,
    start,
    end: start + written.length,
    isCapitals: !/[a-z]/.test(written),
  };
}

/** "BCD-470WDPG" stays whole, while "10kg" and "front-load" come apart. */
function atomsOf({ 0: chunk, index }) {
  const [, number, unit] = MEASURE.exec(chunk) ?? [];
  if (unit && /^in$/i.test(unit)) {
    const inch = { ...atom(unit, index + chunk.length - 2), key: 'inch' };
    return [atom(number, index), inch];
  }
  if (
    unit &&
    (is(meaningOf(fold(unit)), 'unit', 'counter') || /^hp$/i.test(unit))
  ) {
    const measure = atom(unit, index + chunk.lastIndexOf(unit));
    return [
      atom(number, index),
      { ...measure, isHyphenated: chunk.includes('-') },
    ];
  }
  const isCode = /\d/.test(chunk) && !HAS_WORD.test(chunk);
  if (isCode || INITIALS.test(chunk) || !/.[-./]/.test(chunk))
    return [atom(chunk, index)];
  return [...chunk.matchAll(PART)].map(part => ({
    ...atom(part[0], index + part.index),
    isHyphenated: chunk[part.index - 1] === '-',
  }));
}

/** Makes one token of each run for which `readAt` answers `{ type, key, length }`. */
export function mergeRuns(tokens, readAt) {
  const merged = [];
  for (let at = 0; at < tokens.length; at += 1) {
    const found = readAt(tokens, at);
    if (found) {
      const { length, ...meaning } = found;
      const run = tokens.slice(at, at + length);
      const text = run.map(token => token.text).join('');
      merged.push({ ...run[0], text, end: run.at(-1).end, ...meaning });
      at += length - 1;
    } else merged.push(tokens[at]);
  }
  return merged;
}

function isUnitHere(tokens, at) {
  const [number, token] = [tokens[at - 1], tokens[at]];
  // "6-pack" is a size, where "6 packs" is a quantity.
  if (is(token, 'counter')) return token.isHyphenated;
  // "2 HP laptops" are not of two horsepower.
  if (token?.key === 'hp')
    return (
      number.key.includes('.') ||
      tokens
        .slice(Math.max(0, at - 3), at + 4)
        .some(({ key }) => key === 'aircon')
    );
  // Nobody says "one w" for a watt: that is a model number being spelt.
  return (
    is(token, 'unit') &&
    !(/^[a-z]/.test(number.text) && /^[a-z]$/.test(token.text))
  );
}

function sizeAt(tokens, at) {
  const [{ type, key, text }, next] = [tokens[at], tokens[at + 1]];
  if (type === 'number' && isUnitHere(tokens, at + 1))
    return {
      type: 'size',
      key,
      unit: next.key === 'hp' ? '匹' : next.key,
      length: 2,
    };
  // With nothing to measure, "door" is a word and a quotation mark is a mark.
  return type === 'unit' && { type: typeOf(text), key: text, length: 1 };
}

export function tokenise(text) {
  const atoms = [...text.matchAll(CHUNK)].flatMap(atomsOf);
  const tokens = [phraseAt, numeralAt, sizeAt].reduce(mergeRuns, atoms);
  for (const token of tokens) {
    if (token.type === 'word') token.key = singular(token.key);
  }
  return tokens;
}

/** Whether there is a token, and it has one of these types. */
export const is = (token, ...types) => types.includes(token?.type);

export const isKind = token => is(token, 'kind', 'accessory');

export const isAccessory = token => is(token, 'accessory');
export const isColour = token => is(token, 'colour');

export const isSpoken = token => /[\p{L}\d]/u.test(token.text);

/** The tokens of a name, without its punctuation. */
export const termsOf = text =>
  tokenise(text.normalize('NFKC')).filter(isSpoken);

/** A name without what the product is for, or comes with. */
export function headOf(terms) {
  const end = terms.findIndex(term => is(term, 'for', 'with'));
  return end > 0 ? terms.slice(0, end) : terms;
}

/** What sort of thing a name is: "TV mount" and "mount for TVs" are both mounts. */
export const kindOf = terms => headOf(terms).findLast(isKind);

/** The same for "Big fridges" and "big refrigerator". */
export const wordingKey = terms =>
  terms.map(term => term.key + (term.unit ?? '')).join(' ');
