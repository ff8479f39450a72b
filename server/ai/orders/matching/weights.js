// What each piece of evidence adds to the log-odds of a match. docs/order-entry.md
// says how these were fitted and what they score.
const BASE = -4.2;

const WEIGHTS = {
  muchSaid: 3.2,
  nothingUnmet: 0.4,
  variantInColour: 2.3,
  said: 2.8,
  named: 0.3,
  allSaid: 1.2,
  allNamed: 2.6,
  sameModel: 0.8,
  closeModel: 3.2,
  wholeModel: 2.7,
  letterModel: 3.4,
  variantModel: -0.9,
  siblingModel: -1.3,
  strangeModel: -2.5,
  otherKind: -2.5,
  otherRole: -3,
  otherBrand: -4.2,
  otherColour: -3.2,
  otherFigure: -3.2,
  otherSize: -1.2,
  onlyFitsModel: -4.2,
  unmetEdition: -3,
  unaskedEdition: -2.8,
};

export const scoreOf = evidence =>
  Object.entries(WEIGHTS).reduce(
    (score, [name, weight]) => score + weight * evidence[name],
    BASE,
  );
