import { is } from '../language/tokens.js';
import { isRival } from './agreement.js';

const HALF_A_WORD = 0.5;
const ASIDE = 0.4;
const MANY_TERMS = 5;

/** How much of what was said the product has, and how much of its name was said. */
export function coverage({ wording, name, credit, unmet, unasked }, catalogue) {
  // Names often leave out an adjective or a size, so lacking one proves little.
  const isAside = term =>
    is(term, 'colour', 'feature', 'polite', 'for', 'with', 'and') ||
    (is(term, 'size') && !unasked.some(other => isRival(term, other)));
  const shareOf = term =>
    (is(term, 'han') ? HALF_A_WORD : 1) *
    (isAside(term) && !credit.get(term) ? ASIDE : 1);

  function shareAgreed(terms) {
    let [agreed, total] = [0, 0];
    for (const term of terms) {
      const weight = catalogue.weightOf(term.key) * shareOf(term);
      agreed += weight * (credit.get(term) ?? 0);
      total += weight;
    }
    return agreed / total;
  }
  const said = shareAgreed(wording.terms);
  const allSaid = said > 0.5 && unmet.every(isAside);
  // A name of one word is in many wordings that mean something else.
  const named = name.length > 1 ? shareAgreed(name) : said;
  return {
    said,
    allSaid,
    nothingUnmet: unmet.length === 0,
    muchSaid: Math.min(1, (wording.terms.length - unmet.length) / MANY_TERMS),
    named: allSaid ? 1 : named,
    allNamed: unasked.length === 0 && (name.length > 1 || allSaid),
  };
}
