// Gathers the naming tokens of a clause into phrases, one for each product.
import { is, isKind, isSpoken } from '../language/tokens.js';
import { GAP } from './noise.js';
import { isGoods, isNaming } from './words.js';

const LONGEST_PHRASE = 40;
const LONGEST_PAUSE = 3;
const LOOK_AHEAD = 6;

const fitsWith = (terms, token, catalogue) =>
  catalogue.hasTogether([
    ...terms.filter(term => catalogue.has(term.key)),
    token,
  ]);

/** In "frost fridge tide washer", said without a pause, a second product starts at "tide". */
function startsAnother(terms, [token, ...ahead], catalogue) {
  const end = ahead.findIndex(other => !isNaming(other));
  const kind = [token, ...(end < 0 ? ahead : ahead.slice(0, end))].find(isKind);
  if (
    !kind ||
    !terms.some(isKind) ||
    is(token, 'accessory') ||
    !isGoods(token, catalogue)
  )
    return false;
  return (
    !fitsWith(terms, token, catalogue) &&
    !catalogue.hasTogether([terms.findLast(isKind), kind, token])
  );
}

/** Words after a pause may go on with the name: "the kettle in white", "a fridge from Samsung". */
function goesOn(terms, token, catalogue) {
  if (!terms.some(term => isGoods(term, catalogue))) return false;
  if (is(token, 'colour', 'size', 'brand', 'code'))
    return !terms.some(term => is(term, token.type));
  return isKind(token)
    ? !terms.some(isKind)
    : fitsWith(terms, token, catalogue);
}

function continues(terms, pause, rest, catalogue) {
  if (terms.length >= LONGEST_PHRASE || pause.length > LONGEST_PAUSE)
    return false;
  if (pause.every(token => is(token, 'mark') && token.key !== GAP))
    return !startsAnother(terms, rest, catalogue);
  const link = pause.find(token => is(token, 'for', 'with'));
  if (link) return catalogue.hasTogether([...terms, link, rest[0]]);
  return goesOn(terms, rest[0], catalogue);
}

/** Replaces each run of naming tokens by a token of type `phrase`, which holds them as `terms`. */
export function withPhrases(clause, catalogue) {
  const tokens = [];
  let phrase;
  let pause = [];

  clause.forEach((token, at) => {
    if (!isNaming(token)) {
      pause.push(token);
      if (
        !is(token, 'mark', 'polite', 'chat', 'for', 'with', 'number', 'counter')
      )
        phrase = undefined;
      return;
    }
    const rest = clause.slice(at, at + LOOK_AHEAD);
    if (!phrase || !continues(phrase.terms, pause, rest, catalogue)) {
      phrase = { type: 'phrase', terms: [], start: token.start };
      tokens.push(...pause, phrase);
    }
    if (isSpoken(token)) phrase.terms.push(token);
    phrase.end = token.end;
    phrase.isGoods ||= isGoods(token, catalogue);
    pause = [];
  });
  return [...tokens, ...pause].filter(token => !is(token, 'mark'));
}
