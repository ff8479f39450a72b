import { assignments, sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';

// Nothing reaches the books without a numbered document, voucher or job.
const hasBooks = (db, companyId) =>
  db.row(sql`
    select from document_counters c join stores s on s.id = c.store_id
    where s.company_id = ${companyId} limit 1`);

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
