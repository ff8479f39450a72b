import { subtract } from '@nameplate/common/money';
import { sql } from '../db/sql.js';
import { getAccount } from './accounts.js';
import { ENTRY_FIELDS, pageOfEntries } from './causes.js';

// One statement, so that a posting cannot fall between the balance and the sum.
const balanceAfter = (db, accountId, entryId) =>
  db.row(sql`
    select a.balance - (
      select coalesce(sum(amount), 0) from ledger_entries where account_id = a.id and id > ${entryId}) as balance
    from accounts a where a.id = ${accountId}`);

/** An account's entries, last booked first, each with the balance that it left. */
export async function listLedger(context, accountId, query) {
  const { db } = context;
  await getAccount(context, accountId);
  const select = sql`
    select ${ENTRY_FIELDS}, e.account_id, e.document_id, e.kind, e.amount
    from ledger_entries e where e.account_id = ${accountId}`;
  const { items, nextCursor } = await pageOfEntries(context, select, query);
  if (items.length === 0) return { items };

  let { balance } = await balanceAfter(db, accountId, items[0].id);
  const entries = [];
  for (const item of items) {
    entries.push({ ...item, balance });
    balance = subtract(balance, item.amount);
  }
  return { items: entries, nextCursor };
}
