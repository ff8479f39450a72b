import { groupBy, totalOf } from '@nameplate/common/lists';
import { ZERO, add, portion, subtract, sumOf } from '@nameplate/common/money';

/** The documents whose goods came in and were voided away again within these movements. */
function voidedArrivals(movements) {
  const isUndone = own =>
    totalOf(own, 'qty') === 0 &&
    own.some(({ kind, qty }) => kind === 'void' && qty < 0);
  return [...groupBy(movements, movement => movement.documentId)]
    .filter(([, own]) => isUndone(own))
    .map(([id]) => id);
}

/**
 * What a level would be worth now had a document's goods never arrived. Its
 * `recent` movements are run again without them: goods leave or are found at the
 * average of that time, and come back at the cost that they would have left with.
 */
export function valueWithout(level, documentId, recent) {
  const undone = new Set([documentId, ...voidedArrivals(recent)]);
  let qty = level.qty - totalOf(recent, 'qty');
  let value = subtract(level.value, sumOf(recent, 'value'));
  const departures = new Map();

  /** A quantity and a value, whose ratio is the unit cost of an arrival. */
  function basisOf(arrival) {
    if (arrival.isFound && qty > 0) return { qty, value };
    return (
      (arrival.leftWithId && departures.get(arrival.leftWithId)) ?? arrival
    );
  }

  for (const movement of recent.filter(
    other => !undone.has(other.documentId),
  )) {
    const after = qty + movement.qty;
    if (movement.qty < 0) {
      if (qty > 0) departures.set(movement.documentId, { qty, value });
      value =
        after > 0 ? subtract(value, portion(value, -movement.qty, qty)) : ZERO;
    } else if (after > 0) {
      const basis = basisOf(movement);
      // Without the arrival, some of these would have gone to cover earlier sales.
      value = add(
        value,
        portion(basis.value, Math.min(movement.qty, after), basis.qty),
      );
    }
    qty = after;
  }
  return value;
}
