// What each piece of evidence adds to the log-odds of a match. docs/order-entry.md
// says how these were fitted and what they score.
const BASE = -4.5;

const WEIGHTS = {
  muchSaid: 3.9,
  variantInColour: 2.3,
  said: 3,
  named: 1.9,
  allSaid: 2.3,
  allNamed: 2.2,
  sameModel: 1,
  closeModel: 3.2,
  wholeModel: 2.7,
  letterModel: 3,
  variantModel: -1.1,
  siblingModel: -1.3,
  strangeModel: -2.7,
  otherKind: -1.5,
  otherRole: -3.1,
  otherBrand: -3.3,
  otherColour: -3.4,
  otherFigure: -2.1,
  otherSize: -0.6,
  onlyFitsModel: -4.4,
  unmetEdition: -3.1,
  unaskedEdition: -2.7,
};

export const scoreOf = evidence =>
  Object.entries(WEIGHTS).reduce(
    (score, [name, weight]) => score + weight * evidence[name],
    BASE,
  );
