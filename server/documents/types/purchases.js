import { negate, subtract, sum } from '@nameplate/common/money';
import { codeKey } from '@nameplate/common/text';
import { conflict } from '../../http/refusals.js';
import { isHeld } from '../../serials/UnitChanges.js';
import {
  isFreeIn,
  namedUnits,
  placeOf,
  receiveUnits,
  requireAvailable,
  requireNoExcess,
  requireSerialCount,
  shortage,
} from './goods.js';
import { bank, clearDebts, owe } from './money.js';

export function purchase(posting) {
  const { effects, document } = posting;
  for (const line of document.lines) {
    receiveUnits(posting, line);
    effects.stock.move(placeOf(line, document), {
      qty: line.qty,
      value: line.net,
    });
    effects.lineResults.set(line.seq, { cost: line.net });
  }
  owe(posting, 'purchase', document.total);
  owe(posting, 'payment', negate(document.paid));
  bank(posting, negate(document.paid));
}

/** A tracked unit is known to be faulty; for other goods the line says so. */
function faultyQty({ effects, document }, line) {
  if (!line.product.serialTracked) return line.faulty ? line.qty : 0;
  const units = line.serials.map(serial => effects.units.find(serial));
  return units.filter(unit => unit && isHeld(unit, document.warehouseId))
    .length;
}

function requireBoughtOn(source, lines) {
  const bought = new Set(
    source.lines.flatMap(line => line.leftSerials).map(codeKey),
  );
  for (const { product, serials, draws, seq } of lines) {
    const stranger =
      draws.length === 0
        ? product.name
        : serials.find(serial => !bought.has(codeKey(serial)));
    if (stranger)
      throw conflict(
        'beyond_source',
        `${stranger} was not bought on ${source.number}.`,
        { line: seq },
      );
  }
}

function sendBack(posting, line) {
  const { effects, document } = posting;
  const place = placeOf(line, document);
  const faulty = faultyQty(posting, line);
  const { held } = effects.stock.level(place);
  if (faulty > held) throw shortage(line, faulty, held, 'held as faulty');

  requireSerialCount(line);
  const units = namedUnits(
    posting,
    line,
    unit => isFreeIn(document)(unit) || isHeld(unit, document.warehouseId),
  );
  for (const unit of units)
    effects.units.change(unit, document.type, {
      status: 'returned',
      warehouseId: null,
    });

  const cost = effects.stock.takeOut(place, line.qty, { held: -faulty });
  effects.lineResults.set(line.seq, { cost });
  return cost;
}

export function purchaseReturn(posting) {
  const { effects, document, state } = posting;
  const sound = document.lines.map(line => ({
    ...line,
    qty: line.qty - faultyQty(posting, line),
  }));
  requireAvailable(effects.stock, document, sound);
  requireNoExcess(document.lines, state.sources);

  const cost = sum(document.lines.map(line => sendBack(posting, line)));
  for (const source of state.sources) requireBoughtOn(source, document.lines);
  effects.stockDifference(document.storeId, subtract(document.total, cost));

  owe(posting, 'purchase_return', negate(document.total));
  clearDebts(posting, document.total);
  owe(posting, 'refund', document.paid);
  bank(posting, document.paid);
}
