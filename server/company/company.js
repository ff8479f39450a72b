import { assignments, sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';

const hasBooks = (db, companyId) =>
  db.row(sql`
    (select from documents where company_id = ${companyId} and status <> 'draft' limit 1)
    union all
    (select from accounts a join ledger_entries e on e.account_id = a.id
     where a.company_id = ${companyId} limit 1)`);

export async function changeCompany({ db, company, announce }, change) {
  const changed = { ...company, ...change };
  if (
    changed.currency !== company.currency &&
    (await hasBooks(db, company.id))
  ) {
    throw conflict(
      'currency_fixed',
      'The currency cannot change once there are entries in the books.',
      { field: 'currency' },
    );
  }
  await db.run(
    sql`update companies set ${assignments({ id: company.id, ...change })} where id = ${company.id}`,
  );
  announce({ topic: 'company' });
  return changed;
}
