import { groupBy } from './lists.js';
import { ZERO, portion, subtract } from './money.js';
import { codeKey } from './text.js';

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

const whatIsLeft = sources =>
  sources.flatMap(source =>
    source.lines.map(line => ({
      sourceDocumentId: source.id,
      sourceSeq: line.seq,
      productId: line.productId,
      unitPrice: line.unitPrice,
      serials: line.leftSerials,
      qty: line.leftQty,
      net: line.leftNet,
      cost: line.leftCost ?? ZERO,
    })),
  );

/**
 * Matches each line to what is left of the documents that it follows: a serial
 * to the line that holds it, and the rest to lines of the same product. Answers
 * each line's `draws`, and its `excess` over what is left of that product.
 */
export function drawOnSources(lines, sources) {
  const remainder = whatIsLeft(sources);
  const byProduct = groupBy(remainder, left => left.productId);
  const bySerial = new Map(
    remainder.flatMap(left =>
      left.serials.map(serial => [codeKey(serial), left]),
    ),
  );

  return lines.map(line => {
    const candidates = byProduct.get(line.productId);
    if (!candidates) return { draws: [], excess: 0 };

    const draws = [];
    let wanted = line.qty;
    const draw = (left, most) => {
      const qty = Math.min(most, wanted, left.qty);
      if (qty > 0) draws.push(take(left, qty));
      wanted -= qty;
    };

    const named = groupBy(line.serials, serial =>
      bySerial.get(codeKey(serial)),
    );
    for (const [left, serials] of named) {
      if (left?.productId === line.productId) draw(left, serials.length);
    }
    const samePrice = candidates.filter(
      left => left.unitPrice === line.unitPrice,
    );
    for (const left of [...samePrice, ...candidates]) draw(left, wanted);
    return { draws, excess: wanted };
  });
}
