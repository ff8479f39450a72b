import { jsonRecord, sql } from '../db/sql.js';
import { found } from '../http/refusals.js';

/** A store and its company, for a visitor who has no session to say which they are. */
export async function findStorefront({ db }, storeId) {
  const row = await db.row(sql`
    select s.id, s.name, s.address, s.phone, s.is_active, ${jsonRecord(sql`
      select id, name, time_zone as "timeZone", cross_store_returns as "crossStoreReturns"
      from companies where id = s.company_id`)} as company
    from stores s where s.id = ${storeId}`);
  const { company, ...store } = found(row, 'store');
  return { company, store };
}
