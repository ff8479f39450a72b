import { barcodeKey } from '@nameplate/common/text';
import { agreementOf, isModel, spellingsOf } from './agreement.js';
import { coverage } from './coverage.js';
import { describe } from './keys.js';
import { modelEvidence } from './modelEvidence.js';
import { objections } from './objections.js';

/** The product's SKU and barcode as spellings, if the wording has them or their start. */
const codesIn = (wording, codes) =>
  wording.spellings.flatMap(spelling => {
    const key = codes.includes(barcodeKey(spelling.key).toLowerCase())
      ? spelling.key
      : isModel(spelling) && codes.find(code => code.startsWith(spelling.key));
    return key ? [{ key, terms: [{ type: 'code', key }] }] : [];
  });

/** `unmet` terms are only in the wording, and `unasked` ones only in the product's name. */
function compare(product, wording) {
  const { name, details, codes } = describe(product);
  const { credit, models } = agreementOf(wording.spellings, [
    ...spellingsOf(name),
    ...spellingsOf(details),
    ...codesIn(wording, codes),
  ]);
  const isLeft = term => !(credit.get(term) > 0.5);
  return {
    wording,
    name,
    details,
    credit,
    models,
    isLeft,
    unmet: wording.terms.filter(isLeft),
    unasked: name.filter(isLeft),
  };
}

/** What speaks for and against a product being the one that a wording means, each from 0 to 1. */
export function evidenceFor(product, wording, catalogue) {
  const comparison = compare(product, wording);
  const { allSaid, ...covered } = coverage(comparison, catalogue);
  const against = objections(comparison, catalogue);
  return {
    ...covered,
    ...modelEvidence(comparison, catalogue),
    ...against,
    allSaid: allSaid && !against.otherColour && !against.unaskedEdition,
  };
}
