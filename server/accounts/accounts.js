import { sql, valuesOf } from '../db/sql.js';

export const listAccounts = ({ db, storeIds }) =>
  db.rows(
    sql`select id, store_id, name, balance from accounts where store_id = any(${storeIds}) order by position`,
  );

export function createAccount({ db, company, announce }, { storeId, name }) {
  announce({ topic: 'company', storeIds: [storeId] });
  return db.row(
    sql`insert into accounts ${valuesOf({ companyId: company.id, storeId, name })} returning *`,
  );
}
