import { codeKey } from '@nameplate/common/text';
import { page } from '../db/paging.js';
import {
  containing,
  jsonList,
  matches,
  nameFrom,
  sql,
  when,
} from '../db/sql.js';
import { found } from '../http/refusals.js';
import { causeOf, explained } from './causes.js';

const visibleTo = ({ company, storeIds }) => sql`
  v.company_id = ${company.id} and (v.store_id = any(${storeIds}) or v.to_store_id = any(${storeIds}))`;

const SUMMARY_FIELDS = sql`
  v.*, ${nameFrom('stores', 'v.store_id')} as store_name, ${nameFrom('parties', 'v.party_id')} as party_name,
  ${jsonList(sql`
    select a.id as "accountId", a.name as "accountName", a.store_id as "storeId",
      ${nameFrom('stores', 'a.store_id')} as "storeName", e.amount::text
    from ledger_entries e join accounts a on a.id = e.account_id
    where e.cause_id = v.id and not e.is_reversal order by e.id`)} as parts`;

const SET_AGAINST = jsonList(sql`
  select ${causeOf(sql`e.against_id`)} as cause, abs(sum(e.amount))::text as amount
  from party_entries e where e.cause_id = v.id and not e.is_reversal and e.against_id <> v.id
  group by e.against_id order by min(e.id)`);

const searchFilter = (q = '') =>
  when(
    q,
    sql`and (v.number like ${containing(codeKey(q))} or ${matches(sql`v.search_text`, q)})`,
  );

export function listVouchers(context, query) {
  const select = sql`
    select ${SUMMARY_FIELDS} from vouchers v
    where ${visibleTo(context)} ${when(query.kind, sql`and v.kind = ${query.kind}`)} ${searchFilter(query.q)}`;
  return page(context.db, select, query, {
    orderBy: { createdAt: 'v.created_at', id: 'v.id' },
    descending: true,
  });
}

export async function getVoucher(context, id) {
  const voucher = await context.db.row(sql`
    select ${SUMMARY_FIELDS}, ${SET_AGAINST} as set_against,
      (select -sum(amount) from party_entries
       where cause_id = v.id and against_id = v.id and kind = 'payment' and not is_reversal) as advance,
      ${nameFrom('users', 'v.created_by')} as created_by_name,
      ${nameFrom('users', 'v.reversed_by')} as reversed_by_name
    from vouchers v where v.id = ${id} and ${visibleTo(context)}`);
  return {
    ...found(voucher, 'entry'),
    setAgainst: explained(context, voucher.setAgainst),
  };
}
