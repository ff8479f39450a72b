import { insertAll, sql, tableOf } from '../db/sql.js';

const LEVEL = {
  productId: 'uuid',
  warehouseId: 'uuid',
  qty: 'bigint',
  value: 'numeric',
  reserved: 'bigint',
  held: 'bigint',
  loaned: 'bigint',
  loanedValue: 'numeric',
};
const MOVEMENT = { ...LEVEL, reservationId: 'uuid' };

/** Gives goods that are about to arrive a row to lock. */
export const createLevels = ({ db, company }, productIds, warehouseId) =>
  db.run(sql`
    insert into stock_levels (company_id, product_id, warehouse_id)
    select ${company.id}, product_id, ${warehouseId} from unnest(${productIds}::uuid[]) product_id
    order by product_id on conflict do nothing`);

/** Always in one order, so that postings wait for each other and never deadlock. */
export const lockLevels = ({ db }, productIds, warehouseIds) =>
  db.rows(sql`
    select product_id, warehouse_id, qty, value, reserved, held, loaned, loaned_value
    from stock_levels where product_id = any(${productIds}) and warehouse_id = any(${warehouseIds})
    order by product_id, warehouse_id for no key update`);

export function writeStock(
  { db, company, now },
  stock,
  { causeId, documentId = null, kind, movedAt = now },
) {
  if (stock.movements.length === 0) return null;
  const origin = {
    companyId: company.id,
    causeId,
    documentId,
    kind,
    createdAt: now,
    movedAt,
  };
  const levels = stock.changedLevels;
  return Promise.all([
    db.run(insertAll('stock_movements', stock.movements, MOVEMENT, origin)),
    db.run(sql`
      update stock_levels l set (qty, value, reserved, held, loaned, loaned_value) =
        (given.qty, given.value, given.reserved, given.held, given.loaned, given.loaned_value)
      from ${tableOf(levels, LEVEL)}
      where l.product_id = given.product_id and l.warehouse_id = given.warehouse_id`),
  ]);
}

/** What each pending outbound still holds of these products, newest first. */
export const readReservations = ({ db, company }, productIds, warehouseId) =>
  db.rows(sql`
    select m.reservation_id, d.number, d.store_id, m.product_id, m.warehouse_id, sum(m.reserved)::bigint as qty
    from documents d join stock_movements m on m.reservation_id = d.id
    where d.company_id = ${company.id} and d.is_open and d.warehouse_id = ${warehouseId}
      and m.product_id = any(${productIds})
    group by d.id, m.reservation_id, m.product_id, m.warehouse_id
    having sum(m.reserved) > 0 order by min(m.id) desc`);
