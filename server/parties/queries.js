import { sumOf } from '@nameplate/common/money';
import { seesCost } from '@nameplate/common/roles';
import { freeCredits } from '../books/credits.js';
import { page } from '../db/paging.js';
import { jsonList, matches, sql, when } from '../db/sql.js';
import { found } from '../http/refusals.js';

/** For parties under the name p. What we owe a supplier is cost, so salespeople see none. */
export const partyVisibleTo = user => sql`
  p.company_id = ${user.companyId}
  and (p.shared_across_stores or p.store_id = any(${user.storeIds}))
  ${when(!seesCost(user), sql`and p.type = 'customer'`)}`;

export const PARTY_FIELDS = sql`
  p.id, p.company_id, p.store_id, p.type, p.name, p.phone, p.address, p.note, p.shared_across_stores`;

export function listParties({ db, user, storeIds }, query) {
  const select = sql`
    select ${PARTY_FIELDS},
      (select coalesce(sum(balance), 0.00) from party_balances b
       where b.party_id = p.id and b.store_id = any(${storeIds})) as balance
    from parties p
    where ${partyVisibleTo({ ...user, storeIds })} and ${matches(sql`p.search_text`, query.q)}
      ${when(query.type, sql`and p.type = ${query.type}`)}`;
  return page(db, select, query, { orderBy: { name: 'p.name', id: 'p.id' } });
}

export const balancesIn = storeIds =>
  jsonList(sql`
    select b.store_id as "storeId", b.balance::text,
      (select coalesce(sum(amount), 0.00)::text from (${freeCredits(sql`p.id`, sql`b.store_id`)}) free) as credit
    from party_balances b where b.party_id = p.id and b.store_id = any(${storeIds})`);

export async function getParty({ db, user, storeIds }, id) {
  const party = await db.row(sql`
    select ${PARTY_FIELDS}, ${balancesIn(storeIds)} as balances
    from parties p where p.id = ${id} and ${partyVisibleTo(user)}`);
  return {
    ...found(party, 'contact'),
    balance: sumOf(party.balances, 'balance'),
  };
}
