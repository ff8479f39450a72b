import { ZERO } from '@nameplate/common/money';
import { sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { lockUnits } from '../serials/units.js';
import { lockLevels, readReservations } from '../stock/levels.js';
import { lockPosted } from './posted.js';
import { Effects } from './posting/Effects.js';
import { getDocument } from './read.js';
import { freeUnits, release, unitsReservedBy } from './types/reservations.js';
import { announceDocument, writeEffects } from './write.js';

/** Gives up what is left of an order. Its reservation is freed, and its deposit stays as credit. */
export async function closeOrder(context, id) {
  const { db, now } = context;
  const { document, storeIds } = await lockPosted(context, id);
  if (document.type === 'loan_out')
    throw conflict('not_an_order', 'A loan ends by a loan return or a sale.');
  if (!document.isOpen)
    throw conflict(
      'not_open',
      `Nothing is left of ${document.number} to close.`,
    );

  const productIds = document.lines.map(line => line.productId);
  const [levels, units, reservations] = await Promise.all([
    lockLevels(context, productIds, [document.warehouseId]),
    lockUnits(context, sql`u.reservation_id = ${id}`),
    readReservations(context, productIds, document.warehouseId),
  ]);

  const effects = new Effects(document, { levels, units, now });
  for (const reservation of reservations.filter(
    other => other.reservationId === id,
  )) {
    release(effects, reservation, reservation.qty);
    freeUnits(effects, unitsReservedBy(effects, reservation));
  }
  effects.uses = document.lines
    .filter(line => line.leftQty > 0)
    .map(line => ({
      sourceDocumentId: id,
      sourceSeq: line.seq,
      qty: line.leftQty,
      net: line.leftNet,
      cost: ZERO,
    }));

  await writeEffects(context, document, effects, 'close');
  await db.run(sql`update documents set closed_at = ${now} where id = ${id}`);
  announceDocument(context, document, storeIds);
  return getDocument(context, id);
}
