import { randomBytes } from 'node:crypto';
import { addMinutes } from '@nameplate/common/dates';
import { sql } from '../db/sql.js';

const SESSION_MINUTES = 90 * 24 * 60;

export async function startSession({ db, vault, now }, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.run(sql`
    insert into sessions (token_hash, user_id, expires_at)
    values (${vault.digest(token)}, ${userId}, ${addMinutes(now, SESSION_MINUTES)})`);
  return token;
}

/** Headquarters has every store, including those opened later. */
export const storeIdsOfUser = sql`array(
  select s.id from stores s
  where s.company_id = u.company_id and (u.role = 'hq' or exists (
    select from user_stores m where m.user_id = u.id and m.store_id = s.id))
  order by s.position)`;

/** Read on every request, so that a change of role or stores holds at once. */
export async function findSession({ db, vault, clock }, token) {
  const now = clock().toISOString();
  const tokenHash = vault.digest(token);
  const row = await db.row(sql`
    select u.id, u.company_id, u.auth_user_id, u.name, u.role, u.is_active,
      ${storeIdsOfUser} as store_ids, c.name as company_name, c.currency, c.time_zone,
      c.cross_store_returns, c.plan, c.plan_expires_at
    from sessions
    join users u on u.id = sessions.user_id
    join companies c on c.id = u.company_id
    where token_hash = ${tokenHash} and expires_at > ${now} and u.is_active`);
  if (!row) return null;

  const {
    companyName,
    currency,
    timeZone,
    crossStoreReturns,
    plan,
    planExpiresAt,
    ...user
  } = row;
  const hasLapsed = planExpiresAt !== null && planExpiresAt <= now;
  const company = {
    id: user.companyId,
    name: companyName,
    currency,
    timeZone,
    crossStoreReturns,
    plan: hasLapsed ? 'free' : plan,
    planExpiresAt,
  };
  return { user, company, tokenHash };
}

export async function endSession({ db, tokenHash, announce }) {
  await db.run(sql`delete from sessions where token_hash = ${tokenHash}`);
  announce({ topic: 'access' });
}

export async function endSessionsOf({ db, announce }, { id, companyId }) {
  await db.run(sql`delete from sessions where user_id = ${id}`);
  announce({ companyId, topic: 'access' });
}
