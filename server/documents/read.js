import { canOpenDocument } from '@nameplate/common/documentTypes';
import { totalOf } from '@nameplate/common/lists';
import { sumOf } from '@nameplate/common/money';
import { creditsWhere } from '../books/credits.js';
import { isoInstant, jsonList, jsonRecord, nameFrom, sql } from '../db/sql.js';
import { notFound } from '../http/refusals.js';
import { PRODUCT_ON_LINE } from '../products/queries.js';
import { liveClaimOf } from '../subsidy/claims.js';
import { withFlagsFor } from './remarks.js';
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

const TAKERS = sql`select document_id from line_uses where source_document_id = d.id`;

// Goes by the document's own units, as one return may list those of thousands of sales.
const TAKEN_SERIALS = sql`array(
  select (select serial from serial_units where id = own.unit_id) from serial_events own
  where exists (${TAKERS}) and own.document_id = d.id
    and array(select document_id from serial_events where unit_id = own.unit_id)
      && array(select id from documents where id = any(array(${TAKERS})) and status = 'posted'))`;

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
  ${linksTo(sql`select id from documents where source_document_id = d.id union ${TAKERS}`)} as followers,
  (select abs(coalesce(sum(amount), 0.00)) from party_entries
   where against_id = d.id and document_id = d.id and kind = 'offset' and not is_reversal) as credit_used,
  ${TAKEN_SERIALS} as taken_serials`;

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

/** Whole documents with what is left of them, whoever may see them. */
export async function readSources({ db, company }, ids) {
  const documents = await db.rows(sql`
    select ${DETAIL_FIELDS}, (select store_id from parties where id = d.party_id) as party_store_id
    from documents d where d.id = any(${ids})`);
  return documents
    .filter(({ companyId }) => companyId === company.id)
    .map(withRemainder);
}

/** A document as this user may see it. */
export async function getDocument({ db, user }, id) {
  const stored = await db.row(
    sql`select ${DETAIL_FIELDS} from documents d where d.id = ${id}`,
  );
  const canOpen = other => canOpenDocument(user, other);
  if (!stored || !canOpen(stored)) throw notFound('document');

  const document = withRemainder(stored);
  const holdsCredit = document.isOpen || document.type === 'sale_return';
  const credits = holdsCredit ? await db.rows(creditsBehind(document)) : [];
  return {
    ...document,
    deposit: sumOf(credits, 'amount'),
    lines: document.lines.map(line => withFlagsFor(user, line)),
    sources: document.sources.filter(canOpen),
    followers: document.followers.filter(canOpen),
  };
}
