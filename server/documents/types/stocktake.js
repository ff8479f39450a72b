import { indexBy } from '@nameplate/common/lists';
import { ZERO, portion, subtract, sum, times } from '@nameplate/common/money';
import { codeKey } from '@nameplate/common/text';
import { conflict } from '../../http/refusals.js';
import { describeUnit, placeOf, requireSerialCount } from './goods.js';
import { release, unitsReservedBy } from './reservations.js';

const countAgain = line =>
  conflict(
    'count_again',
    `The stock of ${line.product.name} was adjusted after it was counted. Count it again.`,
    {
      line: line.seq,
    },
  );

function compareQuantities({ effects, document }, line, bookQty) {
  const { qty, held } = effects.stock.level(placeOf(line, document));
  const lost = Math.max(bookQty - line.qty, 0);
  if (lost > qty) throw countAgain(line);
  return {
    lost,
    gained: Math.max(line.qty - bookQty, 0),
    heldLost: Math.max(held - (qty - lost), 0),
    flags: [],
  };
}

function compareSerials({ effects, document }, line) {
  const { units } = effects;
  const isHere = unit =>
    unit.warehouseId === document.warehouseId && !unit.parentId;
  const hasMovedSince = unit => unit.movedAt > line.countedAt;

  const counted = new Set(line.serials.map(codeKey));
  const missing = units
    .looseOf(line.productId)
    .filter(
      unit =>
        isHere(unit) && !hasMovedSince(unit) && !counted.has(unit.serialKey),
    );
  for (const unit of missing) {
    units.change(unit, 'missing', {
      status: 'scrapped',
      warehouseId: null,
      reservationId: null,
    });
  }

  // Whoever opens this count later may belong to this store alone.
  const reader = { role: 'manager', storeIds: [document.storeId] };
  const found = [];
  const flags = [];
  for (const serial of line.serials) {
    const unit = units.find(serial);
    const isOurs = unit?.productId === line.productId;
    if (isOurs && !unit.isVoid && (isHere(unit) || hasMovedSince(unit)))
      continue;
    if (
      !unit ||
      unit.isVoid ||
      (isOurs && unit.status === 'scrapped' && !unit.parentId)
    ) {
      found.push(
        units.receive(serial, 'found', line.productId, document.warehouse)
          .serial,
      );
    } else {
      flags.push({
        serial: unit.serial,
        message: describeUnit(unit, document, reader),
      });
    }
  }

  return {
    lost: missing.length,
    gained: found.length,
    heldLost: missing.filter(unit => unit.status === 'returned').length,
    missing: missing.map(unit => unit.serial),
    found,
    flags,
  };
}

function valueOfGain({ effects, document }, line, gained) {
  if (document.isOpening) return portion(line.net, gained, line.qty);
  const { qty, value } = effects.stock.level(placeOf(line, document));
  return qty > 0
    ? portion(value, gained, qty)
    : times(line.product.cost, gained);
}

/** Newest first. What a reservation holds by serial is still here, so it keeps that. */
function releaseUncovered({ effects, document, state }, line) {
  const flags = [];
  for (const reservation of state.reservations.filter(
    other => other.productId === line.productId,
  )) {
    const unnamed =
      reservation.qty - unitsReservedBy(effects, reservation).length;
    const qty = Math.min(unnamed, -effects.stock.available(reservation));
    if (qty <= 0) continue;
    release(effects, reservation, qty);
    flags.push(
      reservation.storeId === document.storeId
        ? {
            documentId: reservation.reservationId,
            message: `${qty} no longer reserved for ${reservation.number}.`,
          }
        : { message: `${qty} no longer reserved for another store's order.` },
    );
  }
  return flags;
}

function adjust(posting, line, changesSince) {
  const { effects, document } = posting;
  const place = placeOf(line, document);
  if (changesSince?.isStale) throw countAgain(line);
  requireSerialCount(line);

  const bookQty = effects.stock.level(place).qty - (changesSince?.qty ?? 0);
  const compare = line.product.serialTracked
    ? compareSerials
    : compareQuantities;
  const { lost, gained, heldLost, flags, ...serials } = compare(
    posting,
    line,
    bookQty,
  );

  const gain = valueOfGain(posting, line, gained);
  const loss =
    lost > 0 ? effects.stock.takeOut(place, lost, { held: -heldLost }) : ZERO;
  if (gained > 0) effects.stock.move(place, { qty: gained, value: gain });

  const cost = subtract(gain, loss);
  const outcome = {
    bookQty,
    difference: gained - lost,
    ...serials,
    flags: [...flags, ...releaseUncovered(posting, line)],
  };
  effects.lineResults.set(line.seq, { cost, outcome });
  return cost;
}

export function stocktake(posting) {
  const { effects, document, state } = posting;
  const changes = indexBy(state.changesSinceCount, 'productId');
  const lastLines = indexBy(document.lines, 'productId');
  const repeated = document.lines.find(
    line => lastLines.get(line.productId) !== line,
  );
  if (repeated) {
    throw conflict(
      'product_repeated',
      `${repeated.product.name} is counted on two lines.`,
      { line: repeated.seq },
    );
  }

  const differences = document.lines.map(line =>
    adjust(posting, line, changes.get(line.productId)),
  );
  if (!document.isOpening)
    effects.stockDifference(document.storeId, sum(differences));
}
