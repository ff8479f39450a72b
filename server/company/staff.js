import { unique } from '@nameplate/common/lists';
import { endSessionsOf, storeIdsOfUser } from '../auth/sessions.js';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { checkStore } from '../http/access.js';
import { conflict, found } from '../http/refusals.js';

const staffOf = companyId => sql`
  select u.id, u.company_id, u.auth_user_id, u.name, u.role, u.is_active,
    ${storeIdsOfUser} as store_ids
  from users u where u.company_id = ${companyId}`;

export const listStaff = ({ db, company }) =>
  db.rows(sql`${staffOf(company.id)} order by u.is_active desc, u.name`);

async function assignStores(db, { id, companyId, role }, storeIds) {
  await db.run(sql`delete from user_stores where user_id = ${id}`);
  if (role === 'hq') return;
  await db.run(sql`
    insert into user_stores (company_id, user_id, store_id)
    select ${companyId}, ${id}, unnest(${unique(storeIds)}::uuid[])`);
}

export async function createUser(db, { login, storeIds, ...fields }) {
  const user = await db.row(sql`
    insert into users ${valuesOf({ ...fields, authUserId: login })} returning id, company_id, role`);
  await assignStores(db, user, storeIds);
  return user.id;
}

export async function changeStaff(context, id, { storeIds, ...change }) {
  const { db, company } = context;
  storeIds.forEach(storeId => checkStore(context.user, storeId));
  // Two owners who demote each other at once must take turns.
  await db.run(
    sql`select from companies where id = ${company.id} for no key update`,
  );
  const user = await db.row(sql`
    update users set ${assignments(change)} where id = ${id} and company_id = ${company.id}
    returning id, company_id, role`);
  await assignStores(db, found(user, 'person'), storeIds);

  if (
    !(await db.row(
      sql`select from users where company_id = ${company.id} and role = 'hq' and is_active limit 1`,
    ))
  ) {
    throw conflict(
      'last_headquarters',
      'The company needs at least one active headquarters user.',
    );
  }
  if (!change.isActive) await endSessionsOf(context, user);
  context.announce({ topic: 'access' });
  return db.row(sql`${staffOf(company.id)} and u.id = ${id}`);
}
