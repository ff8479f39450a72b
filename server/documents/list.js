import { addDays, instantAt } from '@nameplate/common/dates';
import { typesOpenTo } from '@nameplate/common/documentTypes';
import { page } from '../db/paging.js';
import { empty, join, sql, when } from '../db/sql.js';
import { searchCondition } from './search.js';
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

export async function listDocuments(context, query) {
  const { db, company, today } = context;
  const { q, type, status, partyId, productId } = query;
  const types = type ?? typesOpenTo(context.user);
  const searched = q && (await searchCondition(context, q, types));
  const select = sql`
    select ${SUMMARY_FIELDS},
      (select coalesce(sum(qty), 0) from document_lines where document_id = d.id) as qty,
      (select coalesce(sum(qty), 0) from line_uses where source_document_id = d.id) as used_qty
    from documents d
    where ${documentVisibleTo(context)}
      and d.type in (${join(types)})
      ${when(partyId, sql`and d.party_id = ${partyId}`)}
      ${when(productId, sql`and d.id in (select document_id from document_lines where product_id = ${productId})`)}
      ${statusFilter(status, today)} ${dateFilter(query, company.timeZone)} ${when(q, sql`and (${searched})`)}`;
  const { items, nextCursor } = await page(db, select, query, {
    orderBy: { savedAt: 'd.saved_at', id: 'd.id' },
    descending: true,
  });
  return {
    items: items.map(item => ({ ...item, leftQty: item.qty - item.usedQty })),
    nextCursor,
  };
}
