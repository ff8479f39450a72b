import { indexBy } from '@nameplate/common/lists';
import { ZERO, portion, subtract, sum, times } from '@nameplate/common/money';
import { conflict } from '../../http/refusals.js';
import { compareSerials } from './countedSerials.js';
import { placeOf, requireSerialCount } from './goods.js';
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

function valueOfGain({ effects, document }, line, gained) {
  if (document.isOpening) return portion(line.net, gained, line.qty);
  const { qty, value } = effects.stock.level(placeOf(line, document));
  return qty > 0
    ? portion(value, gained, qty)
    : times(line.product.cost, gained);
}

/** Newest first. What a reservation holds by serial is still here, so it keeps that. */
function releaseUncovered({ effects, state }, line) {
  const flags = [];
  for (const reservation of state.reservations.filter(
    other => other.productId === line.productId,
  )) {
    const uncovered = -effects.stock.available(reservation);
    if (uncovered <= 0) break;
    const named = unitsReservedBy(effects, reservation).length;
    const qty = Math.min(reservation.qty - named, uncovered);
    if (qty === 0) continue;
    release(effects, reservation, qty);
    const { reservationId: id, number, storeId } = reservation;
    flags.push({
      text: `Released ${qty} that had been reserved`,
      document: { id, number, storeId, type: 'pending_outbound' },
    });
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

  // Whether a bundle is there decides whether its parts can be found by themselves.
  const isBundle = line => line.product.components.length > 0;
  const bundlesFirst = [...document.lines].sort(
    (a, b) => isBundle(b) - isBundle(a),
  );
  const differences = bundlesFirst.map(line =>
    adjust(posting, line, changes.get(line.productId)),
  );
  if (!document.isOpening)
    effects.stockDifference(document.storeId, sum(differences));
}
