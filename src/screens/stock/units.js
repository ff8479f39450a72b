const STATES = {
  in_stock: { label: 'In stock', tone: 'good' },
  sold: { label: 'Sold', tone: 'neutral' },
  loaned: { label: 'On loan', tone: 'waiting' },
  returned: { label: 'Returned', tone: 'quiet' },
  in_repair: { label: 'In repair', tone: 'waiting' },
  scrapped: { label: 'Scrapped', tone: 'quiet' },
};

/** A returned unit that is still in a warehouse waits for a manager's decision. */
export const isFaulty = unit =>
  unit.status === 'returned' && Boolean(unit.warehouseId);

/** The props of a unit's Pill. */
export function stateOf(unit) {
  if (unit.isVoid) return { label: 'Voided', tone: 'quiet' };
  if (isFaulty(unit)) return { label: 'Faulty', tone: 'bad' };
  if (unit.reservationId) return { label: 'Reserved', tone: 'waiting' };
  if (unit.parentId && unit.status === 'in_stock')
    return { label: 'In a bundle', tone: 'neutral' };
  return STATES[unit.status];
}

/** A sold unit's cover, which includes its last day. */
export function warrantyOf({ warrantyUntil }, format) {
  if (!warrantyUntil) return { value: 'None' };
  const day = format.date(warrantyUntil);
  return warrantyUntil < format.today()
    ? { value: `Ended ${day}`, sentence: `Warranty ended ${day}`, tone: 'bad' }
    : {
        value: `Until ${day}`,
        sentence: `Warranty until ${day}`,
        tone: 'good',
      };
}
