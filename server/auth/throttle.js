// Counted in the database, so that a limit holds across server processes. A
// route that throttles must set ownTransactions, or a refusal undoes its count.
import { addMinutes } from '@nameplate/common/dates';
import { countOf } from '@nameplate/common/text';
import { sql } from '../db/sql.js';
import { Refusal } from '../http/refusals.js';

const FAILURES_PER_LOGIN = { most: 10, minutes: 15 };
const FAILURES_PER_ADDRESS = { most: 100, minutes: 15 };

/** Counts one use of `key`, or refuses it uncounted after `most` within `minutes`. */
export async function throttle({ db, vault, now }, key, { most, minutes }) {
  const digest = vault.digest(key);
  const isAllowed = await db.row(sql`
    insert into rate_limits as counted (key, hits, expires_at)
    values (${digest}, 1, ${addMinutes(now, minutes)})
    on conflict (key) do update set
      hits = case when counted.expires_at > ${now} then counted.hits + 1 else 1 end,
      expires_at = case when counted.expires_at > ${now}
        then counted.expires_at else excluded.expires_at end
    where counted.hits < ${most} or counted.expires_at <= ${now}
    returning hits`);
  if (isAllowed) return;

  const { expiresAt } = await db.row(
    sql`select expires_at from rate_limits where key = ${digest}`,
  );
  const wait = countOf(
    Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / 60_000),
    'minute',
  );
  throw new Refusal(
    429,
    'too_many_tries',
    `Too many tries. Try again in ${wait}.`,
  );
}

/** Runs a try at a secret. It is counted first, so that tries sent at once cannot slip past. */
export async function limitFailures(context, login, attempt) {
  const byAddress = `failures from ${context.ip}`;
  const byLogin = `failures for ${login}`;
  await throttle(context, byAddress, FAILURES_PER_ADDRESS);
  await throttle(context, byLogin, FAILURES_PER_LOGIN);
  const result = await attempt();
  const keys = [byAddress, byLogin].map(context.vault.digest);
  await Promise.all(
    keys.map(key =>
      context.db.run(
        sql`update rate_limits set hits = hits - 1 where key = ${key}`,
      ),
    ),
  );
  return result;
}
