import { reversalOf } from '../../books/journals.js';
import { nameFrom, sql } from '../../db/sql.js';
import { lockUnits } from '../../serials/units.js';
import { lockLevels } from '../../stock/levels.js';
import { lockPosted } from '../posted.js';
import { getDocument } from '../read.js';
import { announceDocument, writeEffects } from '../write.js';
import { checkNothingDepends } from './obstacles.js';
import { reversalEffects } from './reversal.js';

/**
 * For each level that the document added to, the movements from then on. They
 * start earlier if an earlier arrival has been voided since, to take that in too.
 */
const readRecentMovements = (db, id) =>
  db.rows(sql`
    select m.product_id, m.warehouse_id, m.document_id, m.kind, m.qty, m.value,
      case m.kind when 'void' then d.id else d.source_document_id end as left_with_id,
      m.kind = 'stocktake' and not d.is_opening as is_found
    from (
      select product_id, warehouse_id, min(id) as id from stock_movements
      where document_id = ${id} group by 1, 2 having sum(qty) > 0) own
    cross join lateral (
      select least(own.id, min(arrival.id)) as id from stock_movements undoing
      join stock_movements arrival using (document_id, product_id, warehouse_id)
      where product_id = own.product_id and warehouse_id = own.warehouse_id
        and undoing.id > own.id and undoing.kind = 'void' and undoing.qty < 0) first
    join stock_movements m using (product_id, warehouse_id)
    left join documents d on d.id = m.document_id
    where m.id >= first.id and m.qty <> 0 order by m.id`);

/** What the document did, and how its stock and units stand now. */
async function lockStoredEffects(context, id) {
  const { db } = context;
  const moved = await db.rows(sql`
      select product_id, warehouse_id, ${nameFrom('products', 'product_id')} as product_name,
        sum(qty)::bigint as qty, sum(value) as value, sum(held)::bigint as held,
        sum(loaned)::bigint as loaned, sum(loaned_value) as loaned_value
      from stock_movements where document_id = ${id} group by 1, 2`);
  const [
    levels,
    units,
    formerStates,
    recentMovements,
    uses,
    reversedBooks,
    reserved,
  ] = await Promise.all([
    lockLevels(
      context,
      moved.map(place => place.productId),
      moved.map(place => place.warehouseId),
    ),
    lockUnits(
      context,
      sql`u.id = any(array(select unit_id from serial_events where document_id = ${id}))`,
    ),
    db.rows(sql`
      select distinct on (unit_id) unit_id, before from serial_events
      where document_id = ${id} order by unit_id, id`),
    readRecentMovements(db, id),
    db.rows(
      sql`select source_document_id, source_seq, qty, net, cost from line_uses where document_id = ${id}`,
    ),
    reversalOf(db, id),
    // For a pending outbound this is what it still holds, after any count freed some.
    db.rows(sql`
      select reservation_id, product_id, warehouse_id, sum(reserved)::bigint as reserved
      from stock_movements where document_id = ${id} or reservation_id = ${id}
      group by 1, 2, 3 having sum(reserved) <> 0`),
  ]);
  return {
    moved,
    reserved,
    levels,
    units,
    formerStates,
    recentMovements,
    uses,
    reversedBooks,
  };
}

export async function voidDocument(context, id, reason) {
  const { db, user, now } = context;
  const { document, warehouses, storeIds } = await lockPosted(context, id);
  await checkNothingDepends(context, document);
  const stored = await lockStoredEffects(context, id);
  const effects = reversalEffects(document, {
    ...stored,
    warehouses,
    user,
    now,
  });

  await db.run(sql`
    update documents
    set status = 'voided', is_open = false, voided_at = ${now}, voided_by = ${user.id}, void_reason = ${reason}
    where id = ${id}`);
  await writeEffects(context, document, effects, 'void');
  announceDocument(context, document, storeIds);
  return getDocument(context, id);
}
