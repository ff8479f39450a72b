import { unique } from '@nameplate/common/lists';
import { sql } from '../db/sql.js';

export const CHANNEL = 'changes';

/**
 * Tells every server process what a committed write changed. A change is
 * `{ companyId, topic, storeIds?, roles? }`: whom to tell, and never any data.
 * NOTIFY inside the write's own transaction would make all commits take turns.
 */
export function publish({ db, log }, changes) {
  if (changes.length === 0) return;
  const payloads = unique(changes.map(change => JSON.stringify(change)));
  db.run(
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) payload`,
  ).catch(error => log.warn({ code: error.code }, 'live update not sent'));
}
