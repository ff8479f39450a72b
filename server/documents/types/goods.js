// The checks on quantities and serials that several types share.
import { groupBy, totalOf } from '@nameplate/common/lists';
import { countOf } from '@nameplate/common/text';
import { conflict } from '../../http/refusals.js';
import {
  isInStock,
  isWithSupplier,
  wasTakenApart,
} from '../../serials/UnitChanges.js';
import { remarkFor } from '../remarks.js';

export const placeOf = (line, { warehouseId }) => ({
  productId: line.productId,
  warehouseId,
});

export const shortage = (line, need, there, state = 'available') =>
  conflict(
    'stock_shortage',
    `Not enough stock of ${line.product.name}: ${need} needed, ${there} ${state}.`,
    {
      line: line.seq,
    },
  );

/** Lines of one product count together. */
export function requireAvailable(stock, document, lines) {
  for (const same of groupBy(lines, line => line.productId).values()) {
    const need = totalOf(same, 'qty');
    const there = stock.available(placeOf(same[0], document));
    if (need > there) throw shortage(same[0], need, there);
  }
}

export function requireNoExcess(lines, sources) {
  const line = lines.find(({ excess }) => excess > 0);
  if (!line) return;
  const where =
    sources.length > 1 ? 'the documents that this follows' : sources[0].number;
  throw conflict(
    'beyond_source',
    `Too many of ${line.product.name}: ${line.qty} listed, ${line.qty - line.excess} left on ${where}.`,
    { line: line.seq },
  );
}

export function requireSerialCount(
  { product, qty, serials, seq },
  { mayBeFewer = false } = {},
) {
  const wanted = product.serialTracked ? qty : 0;
  if (serials.length === wanted || (mayBeFewer && serials.length < wanted))
    return;
  const message = product.serialTracked
    ? `${product.name} needs ${countOf(wanted, 'serial')}, and has ${serials.length}.`
    : `${product.name} is not tracked by serial.`;
  throw conflict('serial_count', message, { line: seq });
}

export function situationOf(unit, { warehouseId }) {
  if (unit.status === 'in_repair') return 'is in repair after its sale';
  if (unit.parentId) return 'is inside a bundle';
  if (unit.reservationId) return 'is reserved';
  if (unit.warehouseId && unit.warehouseId !== warehouseId)
    return 'is in another warehouse';
  if (isWithSupplier(unit)) return 'went back to the supplier';
  if (wasTakenApart(unit)) return 'was taken apart';
  return {
    in_stock: 'is already in stock',
    sold: 'is already sold',
    loaned: 'is on loan',
    returned: 'is held as faulty',
    scrapped: 'was scrapped',
  }[unit.status];
}

export const remarkOnUnit = (unit, situation) => ({
  text: `${unit.serial} (${unit.productName}) ${situation}`,
  document: unit.lastDocument,
});

/** Tells a user why a document cannot have this unit. */
export const describeUnit = (unit, document, user) =>
  remarkFor(user, remarkOnUnit(unit, situationOf(unit, document))).message;

/** The units that a line names, each of its product, outside any bundle, and `accepted`. */
export function namedUnits({ effects, document, state }, line, accepted) {
  return line.serials.map(serial => {
    const refusal = message =>
      conflict('serial_unavailable', message, { line: line.seq });
    const unit = effects.units.find(serial);
    if (!unit || unit.isVoid)
      throw refusal(`No unit has the serial ${serial}.`);
    if (unit.productId !== line.productId) {
      throw refusal(
        `${unit.serial} belongs to ${unit.productName}, not ${line.product.name}.`,
      );
    }
    if (unit.parentId || !accepted(unit))
      throw refusal(describeUnit(unit, document, state.user));
    return unit;
  });
}

export const isFreeIn =
  ({ warehouseId, sourceDocumentId }) =>
  unit =>
    isInStock(unit, warehouseId) &&
    [null, sourceDocumentId].includes(unit.reservationId);

/** Takes a line out of the document's warehouse, and answers its cost. */
export function takeLine(posting, line, unitState) {
  const { effects, document } = posting;
  requireSerialCount(line);
  for (const unit of namedUnits(posting, line, isFreeIn(document))) {
    effects.units.change(unit, document.type, unitState);
  }
  const cost = effects.stock.takeOut(placeOf(line, document), line.qty);
  effects.lineResults.set(line.seq, { cost });
  return cost;
}

/** Brings in a line's serials, which must be new or `reusable`. Answers their units. */
export function receiveUnits(
  { effects, document, state },
  line,
  reusable = isWithSupplier,
) {
  requireSerialCount(line);
  return line.serials.map(serial => {
    const known = effects.units.find(serial);
    if (known && !known.isVoid && !reusable(known)) {
      throw conflict(
        'serial_known',
        describeUnit(known, document, state.user),
        { line: line.seq },
      );
    }
    return effects.units.receive(
      serial,
      document.type,
      line.productId,
      document.warehouse,
    );
  });
}
