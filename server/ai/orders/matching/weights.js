// What each piece of evidence adds to the log-odds of a match. docs/order-entry.md
// says how these were fitted and what they score.
const BASE = -4.7;

const WEIGHTS = {
  muchSaid: 2.9,
  variantInColour: 2.5,
  said: 2.9,
  named: 1.7,
  allSaid: 3,
  allNamed: 2.5,
  sameModel: 1.3,
  closeModel: 3.9,
  wholeModel: 3.2,
  letterModel: 4,
  variantModel: -1,
  siblingModel: -1.9,
  strangeModel: -3.2,
  otherKind: -3.1,
  otherRole: -3.5,
  otherBrand: -4.9,
  otherColour: -4.7,
  otherFigure: -4.5,
  otherSize: -1.9,
  onlyFitsModel: -4.4,
  unmetEdition: -3.6,
  unaskedEdition: -4.2,
};

export const scoreOf = evidence =>
  Object.entries(WEIGHTS).reduce(
    (score, [name, weight]) => score + weight * evidence[name],
    BASE,
  );
