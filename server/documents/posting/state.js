// Locks and reads all that a document's effects depend on. Every posting locks
// in one order: documents, parties, levels, units, balances, then its number.
import { unique } from '@nameplate/common/lists';
import { freeCredits, lockParties, openDebts } from '../../books/credits.js';
import { join, sql } from '../../db/sql.js';
import { lockUnits, withSerials } from '../../serials/units.js';
import {
  createLevels,
  lockLevels,
  readReservations,
} from '../../stock/levels.js';
import { creditsBehind } from '../read.js';

const RECEIVING_TYPES = [
  'purchase',
  'sale_return',
  'loan_return',
  'transfer',
  'stocktake',
  'assembly',
  'disassembly',
];

async function productsInvolved({ db, company }, { type, lines }) {
  const ids = lines.map(line => line.productId);
  if (type !== 'assembly' && type !== 'disassembly') return unique(ids);
  // The recipe may have changed since these bundles were made.
  const inside = await db.rows(sql`
    select distinct part.product_id from serial_units u join serial_units part on part.parent_id = u.id
    where u.company_id = ${company.id} and ${withSerials(lines.flatMap(line => line.serials))}`);
  const parts = [...lines.flatMap(line => line.product.components), ...inside];
  return unique([...ids, ...parts.map(part => part.productId)]);
}

function unitsInvolved(document, productIds, reservation) {
  const conditions = [
    withSerials(
      document.lines.flatMap(line => [
        ...line.serials,
        ...line.componentSerials,
      ]),
    ),
  ];
  if (reservation) conditions.push(sql`u.reservation_id = ${reservation.id}`);
  if (document.type === 'stocktake') {
    conditions.push(
      sql`u.product_id = any(${productIds}) and u.warehouse_id = ${document.warehouseId}`,
    );
  }
  return join(conditions, ' or ');
}

async function readSaleState(
  { db, today },
  { partyId, storeId, useCredit },
  [source],
) {
  const [, behind, free, firstDelivery] = await Promise.all([
    useCredit && lockParties(db, [partyId]),
    source ? db.rows(creditsBehind(source)) : [],
    useCredit ? db.rows(freeCredits(partyId, storeId)) : [],
    source &&
      db.row(sql`
        select min(purchased_on) as date from documents where order_id = ${source.orderId} and status = 'posted'`),
  ]);
  const others = free.filter(
    credit => !behind.some(own => own.againstId === credit.againstId),
  );
  return {
    credits: [...behind, ...others],
    purchasedOn: firstDelivery?.date ?? today,
  };
}

/** What the customer owes the selling store, besides the sales that are coming back. */
async function readReturnState({ db }, { partyId, isExchange }, sales) {
  if (isExchange || sales.length === 0) return { otherDebts: [] };
  const [, debts] = await Promise.all([
    lockParties(db, [partyId]),
    db.rows(openDebts(partyId, sales[0].storeId)),
  ]);
  const saleIds = new Set(sales.map(sale => sale.id));
  return { otherDebts: debts.filter(debt => !saleIds.has(debt.againstId)) };
}

const MONEY_READERS = { sale: readSaleState, sale_return: readReturnState };

/** Lent goods stay on the level of the warehouse that they left. */
const warehousesInvolved = ({ warehouseId, toWarehouseId }, sources) => [
  warehouseId,
  toWarehouseId,
  ...sources
    .filter(({ type }) => type === 'loan_out')
    .map(loan => loan.warehouseId),
];

/**
 * How each product has moved since its line was counted. `isStale` is for a count
 * that cannot be set against the book: another count changed that book since, or
 * a void took back something from before it.
 */
const readChangesSinceCount = ({ db }, { lines, warehouseId }) =>
  db.rows(sql`
    select product_id, sum(m.qty) filter (where m.moved_at > counted_at)::bigint as qty,
      bool_or(d.type = 'stocktake' or (m.kind = 'void' and coalesce(d.queued_at, d.posted_at) <= counted_at)) as is_stale
    from unnest(${lines.map(line => line.productId)}::uuid[], ${lines.map(line => line.countedAt)}::timestamptz[])
      as counted (product_id, counted_at)
    join stock_movements m using (product_id)
    left join documents d on d.id = m.document_id
    where m.warehouse_id = ${warehouseId} and m.created_at > counted_at and m.qty <> 0
    group by product_id`);

export async function lockState(context, document, sources) {
  const { type, warehouseId, toWarehouseId } = document;
  const isCount = type === 'stocktake';
  const reservation = sources.find(
    source => source.type === 'pending_outbound',
  );
  const money = await MONEY_READERS[type]?.(context, document, sources);
  const productIds = await productsInvolved(context, document);

  const [, levels, units, reservations, changesSinceCount] = await Promise.all([
    RECEIVING_TYPES.includes(type) &&
      createLevels(context, productIds, toWarehouseId ?? warehouseId),
    lockLevels(context, productIds, warehousesInvolved(document, sources)),
    lockUnits(context, unitsInvolved(document, productIds, reservation)),
    isCount || reservation
      ? readReservations(context, productIds, warehouseId)
      : [],
    isCount ? readChangesSinceCount(context, document) : [],
  ]);

  const { user, company, now } = context;
  return {
    user,
    company,
    now,
    sources,
    levels,
    units,
    reservations,
    changesSinceCount,
    ...money,
  };
}
