// What each piece of evidence adds to the log-odds of a match. docs/order-entry.md
// says how these were fitted and what they score.
const BASE = -4.4;

export const WEIGHTS = {
  said: 3.9,
  named: 2.1,
  allSaid: 0.3,
  allNamed: 2,
  sameModel: 0.8,
  closeModel: 4.1,
  wholeModel: 2.5,
  letterModel: 3.4,
  variantModel: -0.8,
  siblingModel: -2.1,
  strangeModel: -1.9,
  otherKind: -1.5,
  otherRole: -3.1,
  otherBrand: -3.4,
  otherColour: -4.6,
  otherFigure: -1.2,
  otherSize: -2.2,
  onlyFitsModel: -4.5,
  unmetEdition: -3.1,
  unaskedEdition: -2.2,
};

export const scoreOf = evidence =>
  Object.entries(WEIGHTS).reduce(
    (score, [name, weight]) => score + weight * evidence[name],
    BASE,
  );
