import { nameFrom, sql, tableOf } from '../../db/sql.js';
import { conflict } from '../../http/refusals.js';

const MOVED = { productId: 'uuid', warehouseId: 'uuid', qty: 'bigint' };

/** A count that was posted while this waited on a phone may have booked the same goods as lost or found. */
export async function checkNotAlreadyCounted(
  { db },
  { type, queuedAt, lines },
  { movements },
) {
  if (!queuedAt || type === 'stocktake') return;
  const counted = await db.row(sql`
    select product_id, ${nameFrom('products', 'm.product_id')} as name
    from ${tableOf(movements, MOVED)}
    join stock_movements m using (product_id, warehouse_id)
    join document_lines l using (document_id, product_id)
    join documents d on d.id = document_id and d.status = 'posted'
    where m.kind = 'stocktake' and m.qty * given.qty > 0 and l.counted_at > ${queuedAt}
    limit 1`);
  if (!counted) return;
  throw conflict(
    'already_counted',
    `A stocktake has adjusted ${counted.name} since this was queued, so the goods would count twice. Have a manager void that stocktake first.`,
    { line: lines.find(line => line.productId === counted.productId)?.seq },
  );
}
