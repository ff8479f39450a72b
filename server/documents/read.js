import { canOpenDocument } from '@nameplate/common/documentTypes';
import { totalOf } from '@nameplate/common/lists';
import { sumOf } from '@nameplate/common/money';
import { creditsWhere } from '../books/credits.js';
import { isoInstant, jsonList, jsonRecord, nameFrom, sql } from '../db/sql.js';
import { notFound } from '../http/refusals.js';
import { PRODUCT_ON_LINE } from '../products/queries.js';
import { liveClaimOf } from '../subsidy/claims.js';
import { SUMMARY_FIELDS } from './summary.js';

const LINES = jsonList(sql`
  select l.id, l.document_id as "documentId", l.seq, l.product_id as "productId", l.qty,
    l.unit_price::text as "unitPrice", l.discount::text, l.net::text, l.cost::text,
    l.serials, l.component_serials as "componentSerials", l.faulty, l.outcome,
    ${isoInstant(sql`l.counted_at`)} as "countedAt",
    ${jsonRecord(sql`select ${PRODUCT_ON_LINE} from products p where p.id = l.product_id`)} as product,
    l.qty - coalesce(used.qty, 0) as "leftQty",
    (l.net - coalesce(used.net, 0))::text as "leftNet",
    (l.cost - coalesce(used.cost, 0))::text as "leftCost"
  from document_lines l, lateral (
    select sum(qty) as qty, sum(net) as net, sum(cost) as cost from line_uses
    where source_document_id = l.document_id and source_seq = l.seq) used
  where l.document_id = d.id order by l.seq`);

const USERS = sql`select document_id from line_uses where source_document_id = d.id`;

const linksTo = ids =>
  jsonList(sql`
    select o.id, o.type, o.number, o.status, o.total::text, o.store_id as "storeId",
      ${isoInstant(sql`o.saved_at`)} as "savedAt"
    from documents o where o.id = any(array(${ids})) and o.id <> d.id order by o.saved_at, o.number`);

const DETAIL_FIELDS = sql`
  ${SUMMARY_FIELDS}, ${LINES} as lines, ${liveClaimOf(sql`d.id`)} as claim,
  ${nameFrom('accounts', 'd.account_id')} as account_name,
  ${nameFrom('users', 'd.created_by')} as created_by_name,
  ${nameFrom('users', 'd.voided_by')} as voided_by_name,
  ${linksTo(sql`select d.source_document_id union select source_document_id from line_uses where document_id = d.id`)} as sources,
  ${linksTo(sql`select id from documents where source_document_id = d.id union ${USERS}`)} as followers,
  (select abs(coalesce(sum(amount), 0.00)) from party_entries
   where against_id = d.id and document_id = d.id and kind = 'offset' and not is_reversal) as credit_used,
  array(
    select jsonb_array_elements_text(l.serials)
    from documents o join document_lines l on l.document_id = o.id
    where o.id = any(array(${USERS})) and o.status = 'posted') as taken_serials`;

/** The credit that a sale following `source` uses: its order's deposits, or a return's credit. */
export const creditsBehind = source =>
  creditsWhere(
    source.partyId,
    source.type === 'sale_return'
      ? sql`e.against_id = ${source.id}`
      : sql`d.order_id = ${source.orderId} and d.type in ('sales_preorder', 'pending_outbound')`,
  );

function withRemainder({ takenSerials, ...document }) {
  const taken = new Set(takenSerials);
  const lines = document.lines.map(line => ({
    ...line,
    leftSerials: line.serials
      .filter(serial => !taken.has(serial))
      .slice(0, line.leftQty),
  }));
  return {
    ...document,
    lines,
    qty: totalOf(lines, 'qty'),
    leftQty: totalOf(lines, 'leftQty'),
  };
}

/** A whole document with what is left of it, whoever may see it. */
export async function readDocument({ db, company }, id) {
  const document = await db.row(sql`
    select ${DETAIL_FIELDS} from documents d where d.id = ${id} and d.company_id = ${company.id}`);
  return document && withRemainder(document);
}

/** A document as this user may see it. */
export async function getDocument(context, id) {
  const document = await readDocument(context, id);
  const canOpen = other => canOpenDocument(context.user, other);
  if (!document || !canOpen(document)) throw notFound('document');

  const holdsCredit = document.isOpen || document.type === 'sale_return';
  const credits = holdsCredit
    ? await context.db.rows(creditsBehind(document))
    : [];
  return {
    ...document,
    deposit: sumOf(credits, 'amount'),
    sources: document.sources.filter(canOpen),
    followers: document.followers.filter(canOpen),
  };
}
