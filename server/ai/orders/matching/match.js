import { totalOf } from '@nameplate/common/lists';
import { barcodeKey } from '@nameplate/common/text';
import { kindOf } from '../language/tokens.js';
import { isModel, spellingsOf } from './agreement.js';
import { evidenceFor } from './evidence.js';
import { fragmentsOf } from './keys.js';
import { scoreOf } from './weights.js';

export const CUT_OFF = 0.6;

const CANDIDATES = 10;
const MAX_TERMS = 40;

function cluesIn(spellings) {
  const clues = new Map();
  for (const { key } of spellings.filter(isModel)) {
    const fragments = fragmentsOf(key);
    for (const fragment of fragments)
      clues.set(
        fragment,
        Math.max(clues.get(fragment) ?? 0, 1 / fragments.length),
      );
  }
  for (const { key } of spellings) clues.set(key, 1).set(barcodeKey(key), 1);
  return clues;
}

/** The products that are worth a close look, each with its evidence. */
function candidatesFor(allTerms, catalogue) {
  const terms = allTerms.slice(0, MAX_TERMS);
  const wording = { terms, spellings: spellingsOf(terms), kind: kindOf(terms) };
  return catalogue
    .search(cluesIn(wording.spellings), CANDIDATES)
    .map(product => ({
      product,
      evidence: evidenceFor(product, wording, catalogue),
    }));
}

/** Products that fit what was said equally well get equal odds, however long their names. */
function withOdds(candidates) {
  const scored = candidates.map(({ product, evidence }) => ({
    product,
    score: scoreOf(evidence),
    fit: scoreOf({ ...evidence, named: 0 }),
  }));
  scored.sort((a, b) => b.score - a.score);
  return scored.map(({ product, fit }) => ({
    product,
    odds: Math.exp(scored.find(other => other.fit === fit).score),
  }));
}

/**
 * Answers `{ product, confidence, closest }` for the terms of a wording. The
 * candidates share the confidence with each other and with "none of these", whose
 * odds are 1, so two equally good ones both stay under the cut-off.
 */
export function matchProduct(terms, catalogue) {
  const ranked = withOdds(candidatesFor(terms, catalogue));
  const chance = (ranked[0]?.odds ?? 0) / (1 + totalOf(ranked, 'odds'));
  const confidence = Math.floor(chance * 100) / 100;
  return {
    product: confidence >= CUT_OFF ? ranked[0].product : null,
    confidence,
    closest: ranked.map(({ product }) => product),
  };
}
