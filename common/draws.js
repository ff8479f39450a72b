// What the lines of a document take of the documents that it follows.
import { groupBy } from './lists.js';
import { ZERO, compare, portion, subtract } from './money.js';
import { codeKey } from './text.js';

const whatIsLeft = sources =>
  sources.flatMap(source =>
    source.lines.map(line => ({
      sourceDocumentId: source.id,
      sourceSeq: line.seq,
      productId: line.productId,
      unitPrice: line.unitPrice,
      serialKeys: new Set(line.leftSerials.map(codeKey)),
      qty: line.leftQty,
      net: line.leftNet,
      cost: line.leftCost ?? ZERO,
    })),
  );

function take(left, qty) {
  const net = portion(left.net, qty, left.qty);
  const cost = portion(left.cost, qty, left.qty);
  Object.assign(left, {
    qty: left.qty - qty,
    net: subtract(left.net, net),
    cost: subtract(left.cost, cost),
  });
  const { sourceDocumentId, sourceSeq, unitPrice } = left;
  return { sourceDocumentId, sourceSeq, unitPrice, qty, net, cost };
}

function draw(need, left, most) {
  const qty = Math.min(most, need.qty, left.qty);
  if (qty <= 0) return;
  need.draws.push(take(left, qty));
  need.qty -= qty;
}

function drawBySerial(needs, remainder) {
  const holders = new Map(
    remainder.flatMap(left => [...left.serialKeys].map(key => [key, left])),
  );
  for (const need of needs) {
    const held = need.serials.map(codeKey).filter(key => holders.has(key));
    for (const [left, keys] of groupBy(held, key => holders.get(key))) {
      draw(need, left, keys.length);
      for (const key of keys) left.serialKeys.delete(key);
    }
  }
}

const unnamedQty = left => left.qty - left.serialKeys.size;
const anyQty = left => left.qty;
const atSamePrice = qtyOf => (left, need) =>
  left.unitPrice === need.unitPrice ? qtyOf(left) : 0;

/** How much of a source line is on offer in each round. A named unit is replaced last. */
const ROUNDS = [
  atSamePrice(unnamedQty),
  atSamePrice(anyQty),
  unnamedQty,
  anyQty,
];

/** Every line has its turn in each round, so that none takes what fits a later one better. */
function drawProduct(needs, remainder) {
  drawBySerial(needs, remainder);
  // Dearest first. A saved line shows its highest price, and must draw the same again.
  remainder.sort((a, b) => compare(b.unitPrice, a.unitPrice));
  for (const onOffer of ROUNDS) {
    for (const need of needs.filter(({ qty }) => qty > 0)) {
      for (const left of remainder) draw(need, left, onOffer(left, need));
    }
  }
}

/**
 * Answers each line's `draws` on the sources' lines of its product, and its
 * `excess` over what is left of them. A product that no source lists has neither.
 */
export function drawOnSources(lines, sources) {
  const remainders = groupBy(whatIsLeft(sources), left => left.productId);
  const needs = lines.map(line => ({ ...line, draws: [] }));
  for (const [productId, own] of groupBy(needs, need => need.productId)) {
    if (remainders.has(productId)) drawProduct(own, remainders.get(productId));
  }
  return needs.map(({ productId, draws, qty }) => ({
    draws,
    excess: remainders.has(productId) ? qty : 0,
  }));
}
