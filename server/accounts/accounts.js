import { sql, valuesOf } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';

const accountsWhere = condition => sql`
  select a.id, a.store_id, s.name as store_name, a.name, a.balance
  from accounts a join stores s on s.id = a.store_id
  where ${condition} order by s.position, a.position`;

export const listAccounts = ({ db, storeIds }) =>
  db.rows(accountsWhere(sql`a.store_id = any(${storeIds})`));

/** Money may be sent to any store of the company, also one that the sender cannot see into. */
export const listDestinations = ({ db, company }) =>
  db.rows(accountsWhere(sql`s.company_id = ${company.id} and s.is_active`));

export async function getAccount({ db, storeIds }, id, place) {
  const account = await db.row(
    accountsWhere(sql`a.id = ${id} and a.store_id = any(${storeIds})`),
  );
  return found(account, 'account', place);
}

/** The store's account of that id, or without an id its first. */
export async function accountOfStore({ db }, storeId, id) {
  const accounts = await listAccounts({ db, storeIds: [storeId] });
  const account = accounts.find(other => !id || other.id === id);
  if (!account) throw invalid('accountId', 'Choose an account of this store.');
  return account;
}

export async function createAccount(context, { storeId, name }) {
  const { db, company } = context;
  const { id } = await db.row(
    sql`insert into accounts ${valuesOf({ companyId: company.id, storeId, name })} returning id`,
  );
  context.announce({ topic: 'company', storeIds: [storeId] });
  return getAccount({ db, storeIds: [storeId] }, id);
}

export async function renameAccount(context, id, name) {
  const account = await getAccount(context, id);
  await context.db.run(
    sql`update accounts set name = ${name} where id = ${id}`,
  );
  context.announce({ topic: 'company', storeIds: [account.storeId] });
  return { ...account, name };
}
