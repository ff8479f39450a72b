import { ZERO, add, portion, subtract, sumOf } from '@nameplate/common/money';
import { totalOf } from '@nameplate/common/lists';

/**
 * What a level would be worth now had `arrival` never happened. The later
 * movements are run again without it: goods leave at the average of that time,
 * and any that came back do so at the cost that they would have left with.
 */
export function valueWithout(level, arrival, later) {
  let qty = level.qty - totalOf(later, 'qty') - arrival.qty;
  let value = subtract(level.value, sumOf(later, 'value'), arrival.value);
  const departures = new Map();

  for (const movement of later) {
    const after = qty + movement.qty;
    if (movement.qty < 0) {
      if (qty > 0) departures.set(movement.documentId, { qty, value });
      value =
        after > 0 ? subtract(value, portion(value, -movement.qty, qty)) : ZERO;
    } else if (after > 0) {
      const basis =
        (movement.leftWithId && departures.get(movement.leftWithId)) ??
        movement;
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
