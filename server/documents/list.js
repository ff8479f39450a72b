import { addDays, instantAt } from '@nameplate/common/dates';
import { codeKey } from '@nameplate/common/text';
import { page } from '../db/paging.js';
import { containing, empty, matches, sql, when } from '../db/sql.js';
import { SUMMARY_FIELDS, documentVisibleTo } from './summary.js';

function statusFilter(status, today) {
  if (status === 'open') return sql`and d.is_open`;
  if (status === 'overdue') return sql`and d.is_open and d.due_date < ${today}`;
  return when(status, sql`and d.status = ${status}`);
}

function dateFilter({ from, to }, timeZone) {
  const since = from
    ? sql`and d.saved_at >= ${instantAt(from, timeZone)}`
    : empty;
  const until = to
    ? sql`and d.saved_at < ${instantAt(addDays(to, 1), timeZone)}`
    : empty;
  return sql`${since} ${until}`;
}

/** By part of its number, of its party's name or phone, or of a serial on it. */
function searchFilter(q, companyId) {
  if (!q) return empty;
  const code = containing(codeKey(q));
  return sql`and d.id in (
    select id from documents where number like ${code}
    union all
    select named.id from parties p join documents named on named.party_id = p.id
    where p.company_id = ${companyId} and ${matches(sql`p.search_text`, q)}
    union all
    select e.document_id from serial_units u join serial_events e on e.unit_id = u.id
    where u.company_id = ${companyId} and u.serial_key like ${code})`;
}

export async function listDocuments(context, query) {
  const { db, company, today } = context;
  const { q, type, status, partyId, productId } = query;
  const select = sql`
    select ${SUMMARY_FIELDS},
      (select coalesce(sum(qty), 0) from document_lines where document_id = d.id) as qty,
      (select coalesce(sum(qty), 0) from line_uses where source_document_id = d.id) as used_qty
    from documents d
    where ${documentVisibleTo(context)}
      ${when(type, sql`and d.type = any(${type})`)}
      ${when(partyId, sql`and d.party_id = ${partyId}`)}
      ${when(productId, sql`and d.id in (select document_id from document_lines where product_id = ${productId})`)}
      ${statusFilter(status, today)} ${dateFilter(query, company.timeZone)} ${searchFilter(q, company.id)}`;
  const { items, nextCursor } = await page(db, select, query, {
    orderBy: { savedAt: 'd.saved_at', id: 'd.id' },
    descending: true,
  });
  return {
    items: items.map(item => ({ ...item, leftQty: item.qty - item.usedQty })),
    nextCursor,
  };
}
