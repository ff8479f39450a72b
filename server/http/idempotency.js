import { addMinutes } from '@nameplate/common/dates';
import { sql } from '../db/sql.js';
import { conflict, invalid } from './refusals.js';

const KEPT_MINUTES = 7 * 24 * 60;
const MAX_KEY_LENGTH = 200;

/**
 * Runs a write once for each Idempotency-Key. The key is claimed in the write's
 * own transaction, so a repeat waits for the first and then gets its answer.
 */
export async function answerOnce({ db, user, vault, now }, request, write) {
  const key = request.headers['idempotency-key'];
  if (!key || !user) return write();
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid(
      'Idempotency-Key',
      `Idempotency-Key: use at most ${MAX_KEY_LENGTH} characters.`,
    );
  }

  const { method, url, body } = request;
  const requestHash = vault.digest(JSON.stringify([method, url, body]));
  const first = await db.row(sql`
    insert into idempotency_keys (user_id, key, request_hash, expires_at)
    values (${user.id}, ${key}, ${requestHash}, ${addMinutes(now, KEPT_MINUTES)})
    on conflict (user_id, key) do update set expires_at = excluded.expires_at
    returning request_hash, answer`);
  if (!first.requestHash.equals(requestHash)) {
    throw conflict(
      'key_reused',
      'This Idempotency-Key was used for a different request.',
    );
  }
  if (first.answer) return JSON.parse(vault.open(first.answer));

  const answer = await write();
  await db.run(sql`
    update idempotency_keys set answer = ${vault.seal(JSON.stringify(answer))}
    where user_id = ${user.id} and key = ${key}`);
  return answer;
}
