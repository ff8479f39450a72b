// Says in words what wrote a journal entry, and which record to open for it.
import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { page } from '../db/paging.js';
import { jsonRecord, nameFrom, sql } from '../db/sql.js';

/** The document, voucher, job or claim of that id. */
export const causeOf = id =>
  jsonRecord(sql`
    select ${id} as id, type, kind, number, store_ids as "storeIds",
      coalesce(${nameFrom('parties', 'cause.party_id')}, category) as name
    from (
      select 'document' as type, type as kind, number, array[store_id, to_store_id] as store_ids,
        party_id, null as category
      from documents where id = ${id}
      union all
      select 'voucher', kind, number, array[store_id, to_store_id], party_id, category
      from vouchers where id = ${id}
      union all
      select 'job', type, number, array[store_id], customer_id, null from service_jobs where id = ${id}
      union all
      select 'claim', null, sale.number, array[sale.store_id], sale.party_id, null
      from subsidy_orders claim join documents sale on sale.id = claim.document_id where claim.id = ${id}
      limit 1) cause`);

const LABELS = {
  document: kind => DOCUMENT_TYPES[kind].label,
  voucher: kind => VOUCHER_KINDS[kind].label,
  job: () => 'Service fee',
  claim: () => 'Subsidy',
};

function explanationOf(cause, user) {
  // The one kind of entry that has no record behind it.
  if (!cause) return { label: 'Faulty goods scrapped', isElsewhere: false };
  const label = LABELS[cause.type](cause.kind);
  const isElsewhere = !cause.storeIds.some(id => user.storeIds.includes(id));
  return { label, isElsewhere, cause: isElsewhere ? null : cause };
}

/** Labels entries by their `cause`. Of another store's record, that label is all that is told. */
export const explained = ({ user }, entries) =>
  entries.map(entry => ({ ...entry, ...explanationOf(entry.cause, user) }));

/** What every list of a journal's entries, under the name e, shows. */
export const ENTRY_FIELDS = sql`e.id, e.date, e.is_reversal, ${causeOf(sql`e.cause_id`)} as cause`;

/** A page of explained entries, latest first. */
export async function pageOfEntries(
  context,
  select,
  query,
  orderBy = { id: 'e.id' },
) {
  const { items, nextCursor } = await page(context.db, select, query, {
    orderBy,
    descending: true,
  });
  return { items: explained(context, items), nextCursor };
}
