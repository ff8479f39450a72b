import { negate } from '@nameplate/common/money';
import { sql } from '../db/sql.js';

/** Makes those who read a party's debts and then act on them take turns. */
export const lockParties = (db, partyIds) =>
  db.run(
    sql`select from parties where id = any(${partyIds}) order by id for no key update`,
  );

/** For open items under the name e. Those of one day go in the order of booking. */
export const OLDEST_FIRST = sql`
  order by e.opened_on, (select min(id) from party_entries where against_id = e.against_id group by against_id)`;

/** What a party still owes a store, or is owed as a supplier, oldest first. */
export const openDebts = (partyId, storeId) => sql`
  select e.against_id, e.store_id, e.opened_on, e.amount from open_items e
  where e.party_id = ${partyId} and e.store_id = ${storeId} and e.amount > 0 ${OLDEST_FIRST}`;

/** Unspent credit by the document `d` that holds it, oldest first. */
export const creditsWhere = (partyId, condition) => sql`
  select e.against_id, e.store_id, e.opened_on, -e.amount as amount
  from open_items e left join documents d on d.id = e.against_id
  where e.party_id = ${partyId} and e.amount < 0 and ${condition} ${OLDEST_FIRST}`;

/** Credit that a party may use or take back: not the deposit on an order still open. */
export const freeCredits = (partyId, storeId) =>
  creditsWhere(
    partyId,
    sql`e.store_id = ${storeId} and not (
      coalesce(d.type, '') in ('sales_preorder', 'pending_outbound')
      and exists (select from documents o where o.order_id = d.order_id and o.is_open))`,
  );

/** The pair of party entries that pays one document's debt from another's credit. */
export const offset = (partyId, amount, { from, to }) => [
  {
    partyId,
    storeId: from.storeId,
    againstId: from.againstId,
    kind: 'offset',
    amount,
  },
  {
    partyId,
    storeId: to.storeId,
    againstId: to.againstId,
    kind: 'offset',
    amount: negate(amount),
  },
];
