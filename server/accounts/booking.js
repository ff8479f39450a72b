// What all money entered outside a document has in common.
import { unique } from '@nameplate/common/lists';
import { MANAGERS } from '@nameplate/common/roles';
import { writeBooks } from '../books/journals.js';
import { sql } from '../db/sql.js';
import { checkStoresActive } from '../documents/posting/checks.js';

export async function checkActive({ db }, storeIds) {
  const stores = await db.rows(
    sql`select name as store_name, is_active from stores where id = any(${storeIds})`,
  );
  checkStoresActive(stores);
}

/** Money also changes what is due on documents. */
export function announceBooks({ announce }, storeIds) {
  announce({ topic: 'accounts', storeIds, roles: MANAGERS });
  announce({ topic: 'documents', storeIds });
}

/** Writes the books of a voucher or claim, if its stores are active. */
export async function book(context, record, books, options) {
  const storeIds = unique([record.storeId, record.toStoreId]).filter(Boolean);
  await checkActive(context, storeIds);
  await writeBooks(context, books, { causeId: record.id, ...options });
  announceBooks(context, storeIds);
}
