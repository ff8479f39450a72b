import { nameFrom, sql } from '../db/sql.js';
import { ENTRY_FIELDS, pageOfEntries } from './causes.js';

const involving = ({ company, storeIds }) => sql`
  e.company_id = ${company.id} and (e.debtor_id = any(${storeIds}) or e.creditor_id = any(${storeIds}))`;

/** Who owes whom, net, in each pair of stores of which one is in scope. */
export const listStoreDebts = context =>
  context.db.rows(sql`
    with gross as (
      select debtor_id, creditor_id, sum(amount) as amount from store_debt_entries e
      where ${involving(context)} group by 1, 2)
    select debtor_id, creditor_id, sum(amount) as amount,
      ${nameFrom('stores', 'debtor_id')} as debtor_name, ${nameFrom('stores', 'creditor_id')} as creditor_name
    from (table gross union all select creditor_id, debtor_id, -amount from gross) both_ways
    group by 1, 2 having sum(amount) > 0 order by 3 desc, 4, 5`);

/** The entries between two stores, positive where the debtor came to owe more. */
export function listStoreDebtEntries(context, query) {
  const { debtorId, creditorId } = query;
  const select = sql`
    select ${ENTRY_FIELDS}, case e.debtor_id when ${debtorId} then e.amount else -e.amount end as amount
    from store_debt_entries e
    where ${involving(context)}
      and (e.debtor_id, e.creditor_id) in ((${debtorId}, ${creditorId}), (${creditorId}, ${debtorId}))`;
  return pageOfEntries(context, select, query);
}
