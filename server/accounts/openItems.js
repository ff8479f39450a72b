import { freeCredits } from '../books/credits.js';
import { sql } from '../db/sql.js';
import { causeOf, explained } from './causes.js';

const ITEM_FIELDS = sql`i.against_id, i.store_id, i.opened_on as date, ${causeOf(sql`i.against_id`)} as cause`;
// Within a day, in the order in which they were booked.
const OLDEST_FIRST = sql`
  order by i.opened_on, (select min(id) from party_entries where against_id = i.against_id group by against_id)`;

/** A party's unpaid `debts` at a store and the `credits` free to use or refund, oldest first. */
export async function readOpenItems(context, { partyId, storeId }) {
  const { db } = context;
  const own = sql`i.party_id = ${partyId} and i.store_id = ${storeId}`;
  const [debts, credits] = await Promise.all([
    db.rows(sql`
      select ${ITEM_FIELDS}, i.amount from open_items i where ${own} and i.amount > 0 ${OLDEST_FIRST}`),
    db.rows(sql`
      select ${ITEM_FIELDS}, free.amount
      from open_items i join (${freeCredits(partyId, storeId)}) free using (against_id)
      where ${own} and i.amount < 0 ${OLDEST_FIRST}`),
  ]);
  return {
    debts: explained(context, debts),
    credits: explained(context, credits),
  };
}

/** Whatever else has paid towards a record or spent its credit, and still stands. */
export async function findMoneyAgainst(db, { id }) {
  const entry = await db.row(sql`
    select ${causeOf(sql`e.cause_id`)} as cause from party_entries e
    where e.against_id = ${id} and e.cause_id <> ${id}
    group by e.cause_id having sum(e.amount) <> 0`);
  return entry?.cause;
}
