import { groupBy, totalOf } from '@nameplate/common/lists';
import { invalid } from '../../http/refusals.js';

export function release({ stock }, reservation, qty) {
  if (qty > 0)
    stock.move(reservation, {
      reserved: -qty,
      reservationId: reservation.reservationId,
    });
}

export const unitsReservedBy = ({ units }, { reservationId, productId }) =>
  units.looseOf(productId).filter(unit => unit.reservationId === reservationId);

export function freeUnits({ units }, reserved) {
  for (const unit of reserved)
    units.change(unit, 'released', { reservationId: null });
}

/** Makes what a pending outbound holds available to its sale. Answers the reservations as that leaves them. */
export function spendReservations({ effects, document, state }, outbound) {
  if (outbound.warehouseId !== document.warehouseId) {
    throw invalid(
      'warehouseId',
      `The goods of ${outbound.number} are reserved in ${outbound.warehouseName}.`,
    );
  }
  const linesOf = groupBy(document.lines, line => line.productId);
  return state.reservations
    .filter(({ reservationId }) => reservationId === outbound.id)
    .map(reservation => {
      const sold = totalOf(linesOf.get(reservation.productId), 'qty');
      const spent = Math.min(reservation.qty, sold);
      release(effects, reservation, spent);
      return { ...reservation, qty: reservation.qty - spent };
    });
}

/** After a sale of other units, neither a line nor a reservation may name more than is left of it. */
export function freeReplacedUnits(
  { effects, document },
  outbound,
  reservations,
) {
  const drawsOn = groupBy(
    document.lines.flatMap(line => line.draws),
    draw => draw.sourceSeq,
  );
  for (const [seq, draws] of drawsOn) {
    const { serials, leftQty } = outbound.lines[seq - 1];
    const named = serials
      .map(serial => effects.units.find(serial))
      .filter(unit => unit?.reservationId === outbound.id);
    freeUnits(effects, named.slice(leftQty - totalOf(draws, 'qty')));
  }
  for (const reservation of reservations)
    freeUnits(
      effects,
      unitsReservedBy(effects, reservation).slice(reservation.qty),
    );
}
