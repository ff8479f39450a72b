import { groupBy, indexBy } from '@nameplate/common/lists';
import { ZERO, max, negate, subtract } from '@nameplate/common/money';
import { placeKey } from '../../stock/StockChanges.js';
import { Effects } from '../posting/Effects.js';
import { remarkFor } from '../remarks.js';
import { remarkOnUnit } from '../types/goods.js';
import { cannotVoid } from './obstacles.js';
import { valueWithout } from './replay.js';

const NEVER_RECEIVED = {
  status: 'returned',
  warehouseId: null,
  lastDocumentId: null,
  isVoid: true,
};

function requireUnmoved(document, unit, user) {
  if (unit.lastDocumentId !== document.id) {
    const { message } = remarkFor(user, remarkOnUnit(unit, 'has moved since'));
    throw cannotVoid(document, message);
  }
  if (unit.status === 'in_repair')
    throw cannotVoid(
      document,
      `${unit.serial} is in repair. End that job first.`,
    );
}

function restoreUnits(effects, document, { units, formerStates, user }) {
  const byId = indexBy(units, 'id');
  for (const { unitId, before } of formerStates) {
    const unit = byId.get(unitId);
    requireUnmoved(document, unit, user);
    // A count frees reservations for good: their orders may have ended since.
    const lapsed = document.type === 'stocktake' && { reservationId: null };
    effects.units.set(unit, 'void', {
      ...(before ?? NEVER_RECEIVED),
      ...lapsed,
    });
  }
}

function restoreLevel(effects, document, moved, { recent, storeId }) {
  const level = effects.stock.level(moved);
  const plain = subtract(level.value, moved.value);
  const worth =
    moved.qty > 0 ? valueWithout(level, document.id, recent) : plain;
  const value = level.qty === moved.qty ? ZERO : max(worth, ZERO);
  effects.stock.move(moved, {
    qty: -moved.qty,
    value: subtract(value, level.value),
    held: -moved.held,
    loaned: -moved.loaned,
    loanedValue: negate(moved.loanedValue),
  });
  effects.stockDifference(storeId, subtract(value, plain));
}

/** The effects that undo a posted document, or a refusal if its goods have moved on. */
export function reversalEffects(document, state) {
  const effects = new Effects(document, state);
  effects.books = state.reversedBooks;
  effects.uses = state.uses.map(use => ({
    ...use,
    qty: -use.qty,
    net: negate(use.net),
    cost: negate(use.cost),
  }));
  restoreUnits(effects, document, state);

  if (document.type !== 'stocktake') {
    for (const { reservationId, reserved, ...place } of state.reserved) {
      effects.stock.move(place, { reservationId, reserved: -reserved });
    }
  }

  const warehouses = indexBy(state.warehouses, 'id');
  const recentByPlace = groupBy(state.recentMovements, placeKey);
  for (const moved of state.moved) {
    restoreLevel(effects, document, moved, {
      recent: recentByPlace.get(placeKey(moved)),
      storeId: warehouses.get(moved.warehouseId).storeId,
    });
    if (
      effects.stock.available(moved) < 0 ||
      effects.stock.level(moved).held < 0
    ) {
      throw cannotVoid(
        document,
        `its stock of ${moved.productName} is no longer available.`,
      );
    }
  }
  return effects;
}
