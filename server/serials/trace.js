import { canOpenDocument } from '@nameplate/common/documentTypes';
import { codeKey } from '@nameplate/common/text';
import { isoInstant, jsonList, nameFrom, sql } from '../db/sql.js';
import { Refusal } from '../http/refusals.js';
import { UNIT_FIELDS, withWarranty } from './queries.js';

// Each step of a job is an event, of which the trace shows the latest.
const EVENTS = jsonList(sql`
  select e.id, e.kind, e.note, ${isoInstant(sql`e.created_at`)} as at,
    e.store_id as "storeId", ${nameFrom('stores', 'e.store_id')} as "storeName",
    d.id as "documentId", d.number as "documentNumber", d.type as "documentType",
    d.to_store_id as "toStoreId", ${nameFrom('stores', 'd.to_store_id')} as "toStoreName",
    ${nameFrom('warehouses', 'd.to_warehouse_id')} as "toWarehouseName",
    d.party_id as "partyId", ${nameFrom('parties', 'd.party_id')} as "partyName",
    j.id as "jobId", j.number as "jobNumber", j.status as "jobStatus"
  from serial_events e
  left join documents d on d.id = e.document_id
  left join service_jobs j on j.id = e.job_id
  where e.unit_id = u.id and (e.job_id is null or j.serial_unit_id = u.id and e.id = (
    select max(id) from serial_events where unit_id = u.id and job_id = j.id))
  order by e.id`);

const relatives = condition =>
  jsonList(sql`
    select other.serial, ${nameFrom('products', 'other.product_id')} as "productName"
    from serial_units other where ${condition} order by other.id`);

const UNSEEN = {
  warehouseId: null,
  warehouseName: null,
  customerId: null,
  customerName: null,
  saleId: null,
  reservationId: null,
};

/** Of what a user may not open, they learn only the date, the kind and the store. */
function asSeenBy(user, event) {
  const isOpen = event.documentId
    ? canOpenDocument(user, { ...event, type: event.documentType })
    : user.storeIds.includes(event.storeId);
  const { id, kind, at, storeName } = event;
  return isOpen ? event : { id, kind, at, storeName };
}

export async function traceSerial({ db, user, company }, serial) {
  const unit = await db.row(sql`
    select ${UNIT_FIELDS}, ${EVENTS} as events,
      ${nameFrom('stores', 'u.store_id')} as store_name,
      ${nameFrom('warehouses', 'u.warehouse_id')} as warehouse_name,
      ${nameFrom('parties', 'u.customer_id')} as customer_name,
      ${relatives(sql`other.id = u.parent_id`)} -> 0 as inside_of,
      ${relatives(sql`other.parent_id = u.id`)} as parts
    from serial_units u join products p on p.id = u.product_id
    where u.company_id = ${company.id} and u.serial_key = ${codeKey(serial)}`);
  if (!unit)
    throw new Refusal(404, 'not_found', `No unit has the serial ${serial}.`);

  return {
    ...withWarranty(unit, company),
    ...(!user.storeIds.includes(unit.storeId) && UNSEEN),
    events: unit.events.map(event => asSeenBy(user, event)),
  };
}
