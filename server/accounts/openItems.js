import { OLDEST_FIRST, freeCredits, openDebts } from '../books/credits.js';
import { sql } from '../db/sql.js';
import { causeOf, explained } from './causes.js';

async function readItems(context, select) {
  const items = await context.db.rows(sql`
    select e.against_id, e.opened_on as date, e.amount, ${causeOf(sql`e.against_id`)} as cause
    from (${select}) e ${OLDEST_FIRST}`);
  return explained(context, items);
}

/** A party's unpaid `debts` at a store and the `credits` free to use or refund, oldest first. */
export async function readOpenItems(context, { partyId, storeId }) {
  const [debts, credits] = await Promise.all([
    readItems(context, openDebts(partyId, storeId)),
    readItems(context, freeCredits(partyId, storeId)),
  ]);
  return { debts, credits };
}

/** Whatever else has paid towards a record or spent its credit, and still stands. */
export async function findMoneyAgainst(db, { id }) {
  const entry = await db.row(sql`
    select ${causeOf(sql`e.cause_id`)} as cause from party_entries e
    where e.against_id = ${id} and e.cause_id <> ${id}
    group by e.cause_id having sum(e.amount) <> 0`);
  return entry?.cause;
}
