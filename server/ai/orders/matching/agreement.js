// Finds which terms of a wording and of a product stand for each other.
import { is } from '../language/tokens.js';
import { relationOf } from './models.js';

const LONGEST_JOIN = 4;
const SPECIFICATION = /^(\d+(p|i|k|x|st|nd|rd|th)|mp3)$/;
const CREDIT = {
  same: 1,
  part: 0.9,
  longer: 0.8,
  respelt: 0.8,
  variant: 0.4,
  sibling: 0,
};

const isModelPiece = term =>
  is(term, 'code', 'number') || (!is(term, 'han') && term.text.length <= 4);

/** Each term, and each run of terms written as one: "wm 3900" is also "wm3900". */
export function spellingsOf(terms) {
  return terms.flatMap((term, at) => {
    const spellings = [{ key: term.key, terms: [term] }];
    let key = '';
    terms.slice(at, at + LONGEST_JOIN).forEach((next, index) => {
      key += is(next, 'code', 'number') ? next.key : next.text;
      if (key !== term.key)
        spellings.push({ key, terms: terms.slice(at, at + index + 1) });
    });
    return spellings;
  });
}

/** Long and mixed enough to tell one product from the rest. */
export const isModel = ({ key, terms }) =>
  terms.some(term => is(term, 'code', 'number')) &&
  terms.every(isModelPiece) &&
  key.length >= (/[a-z]/.test(key) ? 3 : 5) &&
  !SPECIFICATION.test(key);

export const isModelTerm = term => isModel({ key: term.key, terms: [term] });

/** Whether two figures could be of the same thing, such as 55 and 65 inches. */
export const isRival = (one, other) =>
  [one, other].every(
    term => is(term, 'number', 'size') && !isModelTerm(term),
  ) &&
  (!one.unit || !other.unit || one.unit === other.unit);

const isWhole = ({ terms }) => terms.length === 1;
const isFigure = ({ key }) => /^\d{2,}$/.test(key);

/** A run of words is only guessed to be a model number, so it must agree well. */
function isSound(relation, ours, theirs) {
  if (!isWhole(theirs)) {
    const hasSize = ours.terms.some(term => is(term, 'size'));
    return (
      relation === 'same' &&
      (isWhole(ours) || (/^[a-z]+\d{3}/.test(ours.key) && !hasSize))
    );
  }
  return (
    relation === 'same' ||
    relation === 'part' ||
    (isModel(ours) && (isWhole(ours) || is(ours.terms.at(-1), 'code')))
  );
}

function* relatedModels(said, listed) {
  const models = listed.filter(isModel);
  for (const ours of said) {
    const mayBeModel = isModel(ours) || isFigure(ours);
    for (const theirs of models) {
      if (ours.key !== theirs.key && !(mayBeModel && isWhole(theirs))) continue;
      const relation = relationOf(ours.key, theirs.key);
      if (relation && isSound(relation, ours, theirs))
        yield { ours, theirs, relation };
    }
  }
}

/**
 * Compares two lists of spellings. `credit` maps each term of either to how well
 * the other side has it, from 0 to 1. `models` are the related model numbers.
 */
export function agreementOf(said, listed) {
  const credit = new Map();
  function agree(ours, theirs, amount) {
    for (const term of [...ours.terms, ...theirs.terms])
      credit.set(term, Math.max(credit.get(term) ?? 0, amount));
  }

  for (const ours of said) {
    const isShortened =
      isWhole(ours) && is(ours.terms[0], 'word') && ours.key.length > 2;
    for (const theirs of listed) {
      if (ours.key === theirs.key) agree(ours, theirs, CREDIT.same);
      else if (
        isShortened &&
        isWhole(theirs) &&
        (theirs.key.startsWith(ours.key) || theirs.key.endsWith(ours.key))
      )
        agree(ours, theirs, CREDIT.respelt);
    }
  }
  const models = [...relatedModels(said, listed)];
  for (const { ours, theirs, relation } of models)
    agree(ours, theirs, CREDIT[relation]);

  // The 42 of a 42-inch TV is in the model number of every such TV.
  return { credit, models: models.filter(({ ours }) => ours.key.length > 2) };
}
