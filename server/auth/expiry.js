import { raw, sql } from '../db/sql.js';

const EXPIRING = [
  'sessions',
  'invites',
  'sign_in_codes',
  'rate_limits',
  'idempotency_keys',
];

export async function deleteExpired({ db, now }) {
  for (const table of EXPIRING) {
    await db.run(sql`delete from ${raw(table)} where expires_at <= ${now}`);
  }
}
