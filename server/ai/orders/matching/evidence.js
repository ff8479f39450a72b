import { barcodeKey } from '@nameplate/common/text';
import { headOf, is, kindOf } from '../language/tokens.js';
import { agreementOf, isModel, spellingsOf } from './agreement.js';
import { describe } from './keys.js';

const HALF_A_WORD = 0.5;
const ASIDE = 0.4;
const MANY_TERMS = 5;
const FEW_DIFFERENCES = 2;
const TELLING_MODEL_LENGTH = 6;

const isEdition = term => is(term, 'edition') || term.key === 'plus';
const isLetter = term => /^[a-z]$/.test(term.key);
const isColour = term => is(term, 'colour');
const isAccessory = term => is(term, 'accessory');
const isRival = (one, other) =>
  [one, other].every(
    term => is(term, 'number', 'size') && !isModelTerm(term),
  ) &&
  (!one.unit || !other.unit || one.unit === other.unit);
const isModelTerm = term => isModel({ key: term.key, terms: [term] });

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

function coverage({ wording, name, credit, unmet, unasked }, catalogue) {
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
    muchSaid: Math.min(1, (wording.terms.length - unmet.length) / MANY_TERMS),
    named: allSaid ? 1 : named,
    allNamed: unasked.length === 0 && (name.length > 1 || allSaid),
  };
}

function modelEvidence(
  { wording, name, details, credit, models, isLeft, unmet },
  catalogue,
) {
  function strength(...relations) {
    const lengths = models
      .filter(({ relation }) => relations.includes(relation))
      .map(({ ours, theirs }) => Math.min(ours.key.length, theirs.key.length));
    return Math.min(1, Math.max(0, ...lengths) / TELLING_MODEL_LENGTH) ** 2;
  }
  const differsAs = wanted =>
    models.some(
      ({ ours, relation }) => relation === wanted && isLeft(ours.terms[0]),
    );
  const isExact = term => credit.get(term) === 1;
  const isOwnCode = term =>
    is(term, 'word') &&
    term.isCapitals &&
    term.key.length > 4 &&
    catalogue.holdersOf(term.key) === 1;

  const head = headOf(name);
  const [longest] = [...head, ...name.slice(-1), ...details]
    .filter(isModelTerm)
    .sort((a, b) => b.key.length - a.key.length);
  const fitted = name.slice(head.length).filter(isModelTerm);
  const closeModel = strength('same', 'part', 'longer', 'respelt');
  const variantModel = differsAs('variant');
  return {
    sameModel: strength('same'),
    closeModel,
    wholeModel: isExact(longest),
    letterModel: name.filter(isOwnCode).some(isExact),
    variantModel,
    variantInColour: variantModel && name.filter(isColour).some(isExact),
    siblingModel: !variantModel && differsAs('sibling'),
    strangeModel: !variantModel && !closeModel && unmet.some(isModelTerm),
    onlyFitsModel:
      fitted.some(isExact) && isLeft(longest) && !isAccessory(wording.kind),
  };
}

function objections(
  { wording, name, details, isLeft, unmet, unasked },
  catalogue,
) {
  const brands = wording.terms.filter(term => catalogue.isBrand(term));
  const kind = kindOf(name) ?? kindOf(details);
  const kinds = kind && wording.kind ? [kind, wording.kind] : [];
  const accessories = [kind, wording.kind].filter(isAccessory);
  // A lone difference is meant. One among many may be only sales talk.
  const force = Math.min(1, FEW_DIFFERENCES / unmet.length);
  return {
    otherColour: [unmet, unasked].every(terms => terms.some(isColour)),
    otherKind: force * kinds.some(isLeft),
    otherRole:
      force *
      (accessories.length === 1 && isLeft(accessories[0])) *
      (wording.kind ? 1 : 0.5),
    otherBrand: force * (brands.length > 0 && brands.every(isLeft)),
    otherFigure:
      force * unmet.some(term => unasked.some(other => isRival(term, other))),
    otherSize:
      force *
      unmet.some(
        ({ unit }) => unit && unasked.some(term => term.unit === unit),
      ),
    unmetEdition: force * unmet.some(term => isEdition(term) || isLetter(term)),
    unaskedEdition:
      force *
      (unasked.some(isEdition) &&
        !wording.terms.every(term => term === wording.kind)),
  };
}

/** What speaks for and against a product being the one that a wording means, each from 0 to 1. */
export function evidenceFor(product, wording, catalogue) {
  const comparison = compare(product, wording);
  return {
    ...coverage(comparison, catalogue),
    ...modelEvidence(comparison, catalogue),
    ...objections(comparison, catalogue),
  };
}
