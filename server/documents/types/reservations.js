export function release({ stock }, reservation, qty) {
  if (qty > 0)
    stock.move(reservation, {
      reserved: -qty,
      reservationId: reservation.reservationId,
    });
}

export const unitsReservedBy = ({ units }, { reservationId, productId }) =>
  units.looseOf(productId).filter(unit => unit.reservationId === reservationId);

/** A reservation cannot name more units than it holds. */
export function freeUnitsBeyond(effects, reservation, qtyHeld) {
  for (const unit of unitsReservedBy(effects, reservation).slice(qtyHeld)) {
    effects.units.change(unit, 'released', { reservationId: null });
  }
}
