import { barcodeKey } from '@nameplate/common/text';
import { headOf, is, kindOf } from '../language/tokens.js';
import { describe } from './Catalogue.js';
import { agreementOf, isModel, spellingsOf } from './agreement.js';

// A Chinese word is about two characters, and names often leave adjectives out.
const SHARES = { han: 0.5, colour: 0.4, feature: 0.4 };
const SHORT_WORDING = 5;
const TELLING_MODEL_LENGTH = 6;

const isEdition = term => is(term, 'edition') || term.key === 'plus';
const isLetter = term => /^[a-z]$/.test(term.key);
const isAccessory = term => is(term, 'accessory');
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
  function shareAgreed(terms) {
    let [agreed, total] = [0, 0];
    for (const term of terms) {
      const weight = catalogue.weightOf(term.key) * (SHARES[term.type] ?? 1);
      agreed += weight * (credit.get(term) ?? 0);
      total += weight;
    }
    return agreed / total;
  }
  const said = shareAgreed(wording.terms);
  const allSaid =
    said > 0.5 && unmet.every(term => is(term, 'colour', 'feature'));
  // A name of one word is in many wordings that mean something else.
  const named = name.length > 1 ? shareAgreed(name) : said;
  return {
    said,
    allSaid,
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
    is(term, 'word') && term.isCapitals && catalogue.holdersOf(term.key) === 1;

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
  const clash = (...types) =>
    [unmet, unasked].every(terms => terms.some(term => is(term, ...types)));
  const brands = wording.terms.filter(term => catalogue.isBrand(term));
  const kind = kindOf(name) ?? kindOf(details);
  const kinds = kind && wording.kind ? [kind, wording.kind] : [];
  const accessories = [kind, wording.kind].filter(isAccessory);
  // Each word of a short wording was chosen; a long one is partly sales talk.
  const brevity = Math.min(1, SHORT_WORDING / wording.terms.length);
  return {
    otherColour: clash('colour'),
    otherKind: brevity * kinds.some(isLeft),
    otherRole:
      brevity *
      (accessories.length === 1 && isLeft(accessories[0])) *
      (wording.kind ? 1 : 0.5),
    otherBrand: brevity * (brands.length > 0 && brands.every(isLeft)),
    otherFigure: brevity * clash('number', 'size'),
    otherSize:
      brevity *
      unmet.some(
        ({ unit }) => unit && unasked.some(term => term.unit === unit),
      ),
    unmetEdition:
      brevity * unmet.some(term => isEdition(term) || isLetter(term)),
    unaskedEdition:
      brevity *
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
