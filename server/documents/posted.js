import { sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { claimDocument } from './drafts.js';
import { checkStoresActive } from './posting/checks.js';
import { lockDocuments } from './posting/sources.js';
import { getDocument } from './read.js';

/** Locks a posted document that is about to be voided or closed, with its sources and its warehouses' stores. */
export async function lockPosted(context, id) {
  const { db } = context;
  await claimDocument(context, id);
  const sources = await db.rows(sql`
    select distinct d.id, d.store_id from line_uses u join documents d on d.id = u.source_document_id
    where u.document_id = ${id}`);
  await lockDocuments(context, [id, ...sources.map(source => source.id)]);

  const document = await getDocument(context, id);
  if (document.status === 'draft')
    throw conflict('not_posted', 'This is still a draft. Delete it instead.');
  if (document.status === 'voided')
    throw conflict('already_voided', `${document.number} is already voided.`);

  const warehouses = await db.rows(sql`
    select w.id, s.id as store_id, s.name as store_name, s.is_active
    from warehouses w join stores s on s.id = w.store_id
    where s.id = ${document.storeId} or w.id in (${document.warehouseId}, ${document.toWarehouseId})`);
  checkStoresActive(warehouses);

  const storeIds = [...warehouses, ...sources].map(other => other.storeId);
  // What happens to it now is dated now, even if it was once queued.
  return { document: { ...document, queuedAt: null }, warehouses, storeIds };
}
