import { sumOf } from '@nameplate/common/money';
import { OPEN_STAGES } from '@nameplate/common/subsidy';
import { page } from '../db/paging.js';
import {
  isoInstant,
  jsonList,
  matches,
  nameFrom,
  sql,
  when,
} from '../db/sql.js';
import { found } from '../http/refusals.js';
import { CLAIMED } from './claims.js';

const SHOWN_ID_CHARACTERS = 4;

const AMOUNT = sql`(select coalesce(sum(e.amount), 0.00) from ${CLAIMED})`;

const STAGE = sql`coalesce(c.outcome,
  case when c.status = 'settled' or ${AMOUNT} > 0 then c.status else 'returned' end)`;

const SUMMARY_FIELDS = sql`
  c.id, c.store_id, c.document_id, c.customer_id, c.status, c.application_ref, c.created_at, c.settled_at,
  ${AMOUNT} as subsidy_amount, ${STAGE} as stage,
  (select number from documents where id = c.document_id) as document_number,
  ${nameFrom('parties', 'c.customer_id')} as customer_name, ${nameFrom('stores', 'c.store_id')} as store_name`;

const LINES = jsonList(sql`
  select l.seq, l.product_id as "productId", p.name, p.subsidy_category as "subsidyCategory",
    l.serials, share.amount::text
  from (select e.line_seq, sum(e.amount) as amount from ${CLAIMED} group by 1) share
  join document_lines l on l.document_id = c.document_id and l.seq = share.line_seq
  join products p on p.id = l.product_id order by l.seq`);

const STEPS = jsonList(sql`
  select s.id, s.action, s.status_before as "statusBefore", s.note,
    ${isoInstant(sql`s.created_at`)} as "createdAt", ${nameFrom('users', 's.created_by')} as "createdByName",
    ${isoInstant(sql`s.undone_at`)} as "undoneAt", ${nameFrom('users', 's.undone_by')} as "undoneByName"
  from subsidy_steps s where s.claim_id = c.id order by s.position`);

const visibleTo = ({ company, storeIds }) =>
  sql`c.company_id = ${company.id} and c.store_id = any(${storeIds})`;

const statusFilter = status =>
  status === 'closed'
    ? sql`and c.status = any(${OPEN_STAGES}) and ${STAGE} <> c.status`
    : when(status, sql`and c.status = ${status} and ${STAGE} = c.status`);

const searchFilter = (companyId, q) =>
  when(
    q,
    sql`and (${matches(sql`c.search_text`, q)} or c.customer_id in (
      select id from parties p where p.company_id = ${companyId} and ${matches(sql`p.search_text`, q)}))`,
  );

export function listClaims(context, query) {
  const select = sql`
    select ${SUMMARY_FIELDS} from subsidy_orders c
    where ${visibleTo(context)} ${statusFilter(query.status)} ${searchFilter(context.company.id, query.q)}`;
  return page(context.db, select, query, {
    orderBy: { createdAt: 'c.created_at', id: 'c.id' },
    descending: true,
  });
}

/** The claims in each open stage. The scheme has refused the rejected ones, so does not owe them. */
export async function totalClaims(context) {
  const stages = await context.db.rows(sql`
    select stage, count(claim.amount) as count, coalesce(sum(claim.amount), 0.00) as amount
    from unnest(${OPEN_STAGES}::text[]) with ordinality as stages (stage, position)
    left join (
      select c.status, sum(e.amount) as amount from subsidy_orders c join subsidy_entries e on e.claim_id = c.id
      where ${visibleTo(context)} and c.status = any(${OPEN_STAGES}) and c.outcome is null
      group by c.id having sum(e.amount) > 0) claim on claim.status = stage
    group by stage, position order by position`);
  const awaited = stages.filter(({ stage }) => stage !== 'rejected');
  return { owed: sumOf(awaited, 'amount'), stages };
}

/** A whole claim. Its `idNumber` is in clear, and only one route's response lists that. */
export async function getClaim(context, id) {
  const claim = await context.db.row(sql`
    select ${SUMMARY_FIELDS}, ${LINES} as lines, ${STEPS} as steps,
      c.buyer_name, c.sealed_id_number, c.invoice_number, c.old_appliance,
      c.account_id, ${nameFrom('accounts', 'c.account_id')} as account_name,
      (select status = 'voided' from documents where id = c.document_id) as is_sale_voided,
      (select coalesce(sum(amount), 0.00) from party_entries where against_id = c.document_id) as customer_due
    from subsidy_orders c where c.id = ${id} and ${visibleTo(context)}`);
  const { sealedIdNumber } = found(claim, 'claim');
  const idNumber =
    sealedIdNumber && context.vault.open(sealedIdNumber).toString();
  const idNumberEnding = idNumber && idNumber.slice(-SHOWN_ID_CHARACTERS);
  return { ...claim, idNumber, idNumberEnding };
}
