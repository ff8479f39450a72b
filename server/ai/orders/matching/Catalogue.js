import { barcodeKey } from '@nameplate/common/text';
import { is } from '../language/tokens.js';
import { Postings } from './Postings.js';
import { brandKey, keysOf, pairKey } from './keys.js';

// Keeps weights sensible in a catalogue of a handful of products.
const IMAGINED_PRODUCTS = 20;

/** One company's products, indexed by the terms that they are described in. */
export class Catalogue {
  #products = [];
  #slots = new Map();
  #postings = new Postings();
  #wordsByInitial = new Map();
  #scores = new Float32Array();

  get size() {
    return this.#products.length;
  }

  put(product) {
    this.remove(product.id);
    const slot = this.#slots.get(product.id) ?? this.size;
    this.#slots.set(product.id, slot);
    this.#products[slot] = product;
    for (const key of keysOf(product)) {
      if (!this.has(key) && /^\p{L}{4,}$/u.test(key))
        this.#wordsByInitial.set(key[0], this.wordsLike(key).add(key));
      this.#postings.add(key, slot);
    }
  }

  remove(id) {
    const product = this.get(id);
    if (!product) return;
    const slot = this.#slots.get(id);
    this.#products[slot] = undefined;
    for (const key of keysOf(product)) {
      this.#postings.remove(key, slot);
      if (!this.has(key)) this.wordsLike(key).delete(key);
    }
  }

  get(id) {
    return this.#products[this.#slots.get(id)];
  }

  holdersOf(key) {
    return this.#postings.get(key).length;
  }

  has(key) {
    return this.holdersOf(key) > 0;
  }

  /** Whether the digits are a model number, SKU or barcode. */
  hasCode(digits) {
    return this.has(digits) || this.has(barcodeKey(digits));
  }

  /** Whether some product has all of these terms. */
  hasTogether(terms) {
    return this.#postings.overlap(terms.map(term => term.key));
  }

  /** Whether one term follows the other in some product that also has the `others`. */
  hasPair(first, second, others = []) {
    const keys = others.map(term => term.key);
    return this.#postings.overlap([pairKey(first, second), ...keys]);
  }

  isBrand(term) {
    return is(term, 'brand') || (is(term, 'word') && this.has(brandKey(term)));
  }

  /** The words in use that start with the same letter. */
  wordsLike(word) {
    return this.#wordsByInitial.get(word[0]) ?? new Set();
  }

  /** The rarer a key, the more it tells. */
  weightOf(key) {
    const holders = Math.max(this.holdersOf(key), 1);
    return Math.log(1 + (this.size + IMAGINED_PRODUCTS) / holders);
  }

  /** The products with most of the `clues`, which map a key to its share of a term. */
  search(clues, limit) {
    if (this.#scores.length < this.size)
      this.#scores = new Float32Array(this.size);
    const scores = this.#scores.fill(0);
    for (const [key, share] of clues) {
      const weight = share * this.weightOf(key);
      for (const slot of this.#postings.get(key)) scores[slot] += weight;
    }
    const best = [];
    let least = 0;
    for (let slot = 0; slot < scores.length; slot += 1) {
      if (scores[slot] <= least) continue;
      const product = this.#products[slot];
      // Among equals, the shortest name has the least that was not asked for.
      const score = scores[slot] - product.name.length / 1e4;
      if (score <= least) continue;
      const place = best.findLastIndex(other => other.score >= score) + 1;
      best.splice(place, 0, { product, score });
      if (best.length > limit) least = best.pop().score;
    }
    return best
      .filter(({ score }) => score > best[0].score / 3)
      .map(({ product }) => product);
  }
}
