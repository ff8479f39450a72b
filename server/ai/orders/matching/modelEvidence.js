import { headOf, is, isAccessory, isColour } from '../language/tokens.js';
import { isModelTerm } from './agreement.js';

const TELLING_MODEL_LENGTH = 6;

/** What the model numbers on the two sides say. A longer one says more. */
export function modelEvidence(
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
