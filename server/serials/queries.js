import { addMonths, localDate } from '@nameplate/common/dates';
import { page } from '../db/paging.js';
import { holdsCode, sql, when } from '../db/sql.js';

/** For serial_units under the name u, joined to products as p. */
export const UNIT_FIELDS = sql`
  u.id, u.serial, u.serial_key, u.status, u.is_void, u.product_id, u.store_id, u.warehouse_id,
  u.customer_id, u.sale_id, u.sold_at, u.reservation_id, u.parent_id,
  p.name as product_name, p.warranty_months`;

export const withWarranty = (unit, { timeZone }) => ({
  ...unit,
  warrantyUntil:
    unit.soldAt && unit.warrantyMonths
      ? addMonths(localDate(unit.soldAt, timeZone), unit.warrantyMonths)
      : null,
});

export async function listUnits({ db, company, storeIds }, query) {
  const { q = '', productId, warehouseId, customerId, status, onHand } = query;
  const select = sql`
    select ${UNIT_FIELDS} from serial_units u join products p on p.id = u.product_id
    where u.company_id = ${company.id} and u.store_id = any(${storeIds}) and not u.is_void
      ${when(q, sql`and ${holdsCode(sql`u.serial_key`, q)}`)}
      ${when(productId, sql`and u.product_id = ${productId}`)}
      ${when(warehouseId, sql`and u.warehouse_id = ${warehouseId}`)}
      ${when(customerId, sql`and u.customer_id = ${customerId}`)}
      ${when(status, sql`and u.status = ${status}`)}
      ${when(onHand, sql`and u.warehouse_id is not null and u.parent_id is null`)}`;
  const { items, nextCursor } = await page(db, select, query, {
    orderBy: { serialKey: 'u.serial_key' },
  });
  return { items: items.map(unit => withWarranty(unit, company)), nextCursor };
}
