// The keys under which a product is filed in a Catalogue.
import { barcodeKey, fold } from '@nameplate/common/text';
import { isTalk } from '../language/talk.js';
import { is, termsOf } from '../language/tokens.js';

const FRAGMENT = 4;

const plainCode = code => fold(code).replace(/[^\p{L}\d]/gu, '');

/** A product's `name` and `details` as terms, and the `codes` that call it up. */
export const describe = ({ name, brand, model, category, sku, barcode }) => ({
  name: termsOf(name),
  details: termsOf([brand, model, category].filter(Boolean).join(' | ')),
  codes: [sku, barcode]
    .filter(Boolean)
    .map(code => plainCode(barcodeKey(plainCode(code)))),
});

/** The overlapping pieces by which part of a model number finds the whole. */
export const fragmentsOf = code =>
  Array.from(
    { length: code.length - FRAGMENT + 1 },
    (_, at) => `~${code.slice(at, at + FRAGMENT)}`,
  );

// "iPhone 15" teaches that two digits after "iPhone" belong to the name.
const shapeOf = term =>
  is(term, 'number') || (is(term, 'size') && term.key.length > 1)
    ? term.key.replace(/\d/g, '#')
    : term.text;

export const pairKey = (first, second) => `${first.key} ${shapeOf(second)}`;
export const brandKey = term => `^${term.key}`;

/** Pairs are kept only where one term could as well be small talk or a quantity. */
function pairKeys(terms) {
  const isAmbiguous = term => isTalk(term) || is(term, 'number', 'size', 'han');
  return terms
    .slice(1)
    .map((term, at) => [terms[at], term])
    .filter(pair => pair.some(isAmbiguous))
    .map(pair => pairKey(...pair));
}

function termKeys({ type, key }) {
  if (type !== 'code') return key;
  return [key, ...fragmentsOf(key), ...(key.match(/\d{2,}|\D{2,}/g) ?? [])];
}

export function keysOf(product) {
  const { name, details, codes } = describe(product);
  return new Set([
    ...codes,
    ...fragmentsOf(plainCode(product.sku ?? '')).slice(0, 1),
    ...[...name, ...details].flatMap(termKeys),
    ...[name, details].flatMap(pairKeys),
    // With no brand on record, a name mostly starts with one.
    ...(product.brand ? details : name).slice(0, 1).map(brandKey),
  ]);
}
