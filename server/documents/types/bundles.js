import { groupBy } from '@nameplate/common/lists';
import { isZero, share, sum, times } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import { conflict } from '../../http/refusals.js';
import { onShelf, wasTakenApart } from '../../serials/UnitChanges.js';
import {
  isFreeIn,
  namedUnits,
  placeOf,
  receiveUnits,
  requireAvailable,
  requireSerialCount,
} from './goods.js';

/** The line's recipe as lines of its own, so that the usual checks apply to them. */
const partLinesOf = ({ product, qty, seq }) =>
  product.components.map(part => ({
    productId: part.productId,
    product: part,
    qty: part.qty * qty,
    seq,
  }));

function requireParts(parts, line) {
  if (parts.length > 0) return;
  throw conflict(
    'no_recipe',
    `${line.product.name} has no parts. Add them on the product first.`,
    { line: line.seq },
  );
}

const outcomeOf = parts => ({
  parts: parts.map(({ productId, product, qty }) => ({
    productId,
    name: product.name,
    qty,
  })),
});

function assemble(posting, line) {
  const { effects, document } = posting;
  const parts = partLinesOf(line);
  requireParts(parts, line);
  const bundles = receiveUnits(
    posting,
    line,
    unit => unit.productId === line.productId && wasTakenApart(unit),
  );

  const serialsByProduct = groupBy(
    line.componentSerials,
    serial => effects.units.find(serial)?.productId,
  );
  for (const [productId, [serial]] of serialsByProduct) {
    if (!parts.some(part => part.productId === productId)) {
      throw conflict(
        'serial_unavailable',
        `${serial} is not the serial of a part of ${line.product.name}.`,
        { line: line.seq },
      );
    }
  }

  const costs = parts.map(part => {
    const named = {
      ...part,
      serials: serialsByProduct.get(part.productId) ?? [],
    };
    requireSerialCount(named);
    // Serials fill the bundles in the order in which both were listed.
    namedUnits(posting, named, isFreeIn(document)).forEach((unit, index) => {
      effects.units.change(unit, document.type, {
        parentId: bundles[Math.floor(index / part.product.qty)].id,
      });
    });
    return effects.stock.takeOut(placeOf(part, document), part.qty);
  });

  const cost = sum(costs);
  effects.stock.move(placeOf(line, document), { qty: line.qty, value: cost });
  effects.lineResults.set(line.seq, { cost, outcome: outcomeOf(parts) });
}

export function assembly(posting) {
  const { effects, document } = posting;
  requireAvailable(
    effects.stock,
    document,
    document.lines.flatMap(partLinesOf),
  );
  for (const line of document.lines) assemble(posting, line);
}

/** The recipe, widened to cover units that went in under an earlier one. */
function partsComingOut(line, unitsInside) {
  const parts = new Map(
    partLinesOf(line).map(part => [part.productId, { ...part, known: 0 }]),
  );
  for (const [productId, units] of groupBy(
    unitsInside,
    unit => unit.productId,
  )) {
    const product = {
      name: units[0].productName,
      cost: units[0].productCost,
      serialTracked: true,
    };
    const qty = Math.max(units.length, parts.get(productId)?.qty ?? 0);
    parts.set(productId, {
      productId,
      product,
      qty,
      seq: line.seq,
      known: units.length,
    });
  }
  return [...parts.values()];
}

/** A set that was bought whole has parts that we have never seen. Their serials follow the recipe's order. */
function receiveUnknownParts(posting, line, parts) {
  const unknown = parts
    .filter(part => part.product.serialTracked)
    .map(part => ({ ...part, qty: part.qty - part.known }));
  const serials = [...line.componentSerials];
  for (const part of unknown)
    receiveUnits(posting, { ...part, serials: serials.splice(0, part.qty) });
  if (serials.length > 0) {
    const spare = countOf(serials.length, 'part serial');
    throw conflict(
      'serial_count',
      `${line.product.name} has ${spare} too many.`,
      { line: line.seq },
    );
  }
}

function takeApart(posting, line) {
  const { effects, document } = posting;
  requireSerialCount(line);
  const bundles = namedUnits(posting, line, isFreeIn(document));
  const unitsInside = bundles.flatMap(bundle => effects.units.partsOf(bundle));
  const parts = partsComingOut(line, unitsInside);
  requireParts(parts, line);

  for (const unit of unitsInside)
    effects.units.change(unit, document.type, onShelf(document.warehouse));
  for (const unit of bundles)
    effects.units.change(unit, document.type, {
      status: 'scrapped',
      warehouseId: null,
    });
  receiveUnknownParts(posting, line, parts);

  const cost = effects.stock.takeOut(placeOf(line, document), line.qty);
  const usualCosts = parts.map(part => times(part.product.cost, part.qty));
  const values = share(
    cost,
    isZero(sum(usualCosts)) ? parts.map(part => part.qty) : usualCosts,
  );
  parts.forEach((part, index) =>
    effects.stock.move(placeOf(part, document), {
      qty: part.qty,
      value: values[index],
    }),
  );
  effects.lineResults.set(line.seq, { cost, outcome: outcomeOf(parts) });
}

export function disassembly(posting) {
  const { effects, document } = posting;
  requireAvailable(effects.stock, document, document.lines);
  for (const line of document.lines) takeApart(posting, line);
}
