// "2 pcs", "两台", "x2", "2 x", "qty: 2" and "a pair" leave no doubt. A count's
// `side` says whether it stands before or after its product, where its form shows.
import { is } from '../language/tokens.js';
import { isNaming, quantityOf } from './words.js';

const LOOK_AHEAD = 7;

const count = (qty, length, side) =>
  qty !== undefined && { type: 'count', qty, length, side, isMarked: true };

const isSign = token => is(token, 'times') && !token.isInName;

function afterArticle([next, ...rest]) {
  const isTwo =
    next?.key === 'pair' && !rest.some(({ key }) => key === 'headphone');
  return is(next, 'counter') && count(isTwo ? 2 : 1, 2, 'before');
}

function afterNumber(qty, [next, third, fourth]) {
  if (is(next, 'counter')) return count(qty, 2);
  // In "Frost 520 x 2" the sign belongs to the second number.
  const second = quantityOf(third);
  const isSecondCounted = second && (!isNaming(fourth) || second < qty);
  return isSign(next) && !isSecondCounted && count(qty, 2, 'before');
}

/** A reader for `mergeRuns`. */
export function markedCountAt(tokens, at) {
  const [token, ...rest] = tokens.slice(at, at + LOOK_AHEAD);
  const [next, third] = rest;
  if (is(token, 'article')) return afterArticle(rest);
  if (is(token, 'number')) return afterNumber(quantityOf(token), rest);
  if (isSign(token))
    return count(quantityOf(next), is(third, 'counter') ? 3 : 2, 'after');
  if (!is(token, 'quantity')) return undefined;
  return is(next, 'mark', 'stop')
    ? count(quantityOf(third), 3)
    : count(quantityOf(next), 2);
}
