import { fold } from '@nameplate/common/text';
import { createAccount } from '../accounts/accounts.js';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { createWarehouse } from './warehouses.js';

export const listStores = ({ db, storeIds }) =>
  db.rows(
    sql`select * from stores where id = any(${storeIds}) order by position`,
  );

/** "North Gate" gives NG and "Riverside" RV. A name in another script gives S. */
function lettersOf(name) {
  const [first = 'S', second] =
    fold(name)
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? [];
  return (
    first[0] + (second ?? first.slice(1).replace(/[AEIOU]/g, '')).slice(0, 1)
  );
}

async function unusedCode(db, companyId, name) {
  await db.run(
    sql`select from companies where id = ${companyId} for no key update`,
  );
  const stores = await db.rows(
    sql`select code from stores where company_id = ${companyId}`,
  );
  const taken = new Set(stores.map(store => store.code));
  const letters = lettersOf(name);
  let code = letters.length > 1 ? letters : `${letters}1`;
  for (let suffix = 2; taken.has(code); suffix += 1) code = letters + suffix;
  return code;
}

export async function createStore(context, form) {
  const { db, company } = context;
  const code = form.code || (await unusedCode(db, company.id, form.name));
  const store = await db.row(
    sql`insert into stores ${valuesOf({ ...form, code, companyId: company.id })} returning *`,
  );
  await createWarehouse(context, { storeId: store.id, name: 'Main' });
  await createAccount(context, { storeId: store.id, name: 'Cash' });
  context.announce({ topic: 'access' });
  return store;
}

export async function changeStore({ db, announce }, storeId, change) {
  const store = await db.row(
    sql`select code from stores where id = ${storeId} for update`,
  );
  const code = change.code || store.code;
  const numbered = sql`select from document_counters where store_id = ${storeId} limit 1`;
  if (code !== store.code && (await db.row(numbered))) {
    throw conflict(
      'code_fixed',
      'The code is part of document numbers, so it can no longer change.',
      { field: 'code' },
    );
  }
  announce({ topic: 'company' });
  return db.row(
    sql`update stores set ${assignments({ ...change, code })} where id = ${storeId} returning *`,
  );
}
