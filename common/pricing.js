import { priceFieldOf } from './documentTypes.js';
import { drawOnSources } from './draws.js';
import { ZERO, add, max, share, subtract, sum, sumOf, times } from './money.js';

// A return is always credited at what was charged. Elsewhere, naming another
// price is a decision to charge that one.
const inheritsPrice = (type, line, draws) =>
  draws.some(
    draw =>
      type === 'sale_return' ||
      line.unitPrice === null ||
      line.unitPrice === draw.unitPrice,
  );

function priceOf(draft, line, { draws, excess }) {
  const field = priceFieldOf(draft);
  if (!field) return { unitPrice: ZERO, discount: ZERO };
  if (!inheritsPrice(draft.type, line, draws)) {
    return {
      unitPrice: line.unitPrice ?? line.product[field],
      discount: line.discount,
    };
  }
  const unitPrice = draws.map(draw => draw.unitPrice).reduce(max);
  const amount = add(sumOf(draws, 'net'), times(unitPrice, excess));
  return {
    unitPrice,
    discount: subtract(times(unitPrice, line.qty), amount),
    isInherited: true,
  };
}

/**
 * Prices a draft whose lines carry their `product`. Each line gains its `seq`,
 * its `amount` after its own discount, and its `net` after the document's.
 */
export function priceDraft(draft, sources) {
  // An exchange follows its return for the credit, not for the goods.
  const withGoods = sources.filter(source => source.type !== 'sale_return');
  const lines = drawOnSources(draft.lines, withGoods).map((drawn, index) => {
    const line = draft.lines[index];
    const price = priceOf(draft, line, drawn);
    const amount = subtract(times(price.unitPrice, line.qty), price.discount);
    return { ...line, ...drawn, ...price, seq: index + 1, amount };
  });

  const amounts = lines.map(line => line.amount);
  const discounts = share(draft.discount, amounts);
  const subtotal = sum(amounts);
  return {
    ...draft,
    lines: lines.map((line, index) => ({
      ...line,
      net: subtract(line.amount, discounts[index]),
    })),
    subtotal,
    total: subtract(subtotal, draft.discount),
  };
}
