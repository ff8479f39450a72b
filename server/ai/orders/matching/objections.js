import { is, isAccessory, isColour, kindOf } from '../language/tokens.js';
import { isRival } from './agreement.js';

const FEW_DIFFERENCES = 2;

const isEdition = term => is(term, 'edition') || term.key === 'plus';

/** The "X" of "Fridge X", or the "V8" of "Dyson V8". */
const isLetter = term => /^[a-z]\d?$/.test(term.key);

/** "TV" is surely not the TV mount, and "iPhone" probably not its case, but "HDMI" may be the cable. */
function otherRole(kind, wording, isLeft) {
  const accessories = [kind, wording.kind].filter(isAccessory);
  if (accessories.length !== 1 || !isLeft(accessories[0])) return 0;
  if (wording.kind) return 1;
  return wording.terms.every(term => is(term, 'feature')) ? 0 : 0.5;
}

/** Signs that the wording means a sibling of the product, or something for it. */
export function objections(
  { wording, name, details, isLeft, unmet, unasked },
  catalogue,
) {
  const brands = wording.terms.filter(term => catalogue.isBrand(term));
  const kind = kindOf(name) ?? kindOf(details);
  const kinds = kind && wording.kind ? [kind, wording.kind] : [];
  // A lone difference is meant. One among many may be only sales talk.
  const force = Math.min(1, FEW_DIFFERENCES / unmet.length);
  return {
    otherColour: [unmet, unasked].every(terms => terms.some(isColour)),
    otherKind: force * kinds.some(isLeft),
    otherRole: force * otherRole(kind, wording, isLeft),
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
