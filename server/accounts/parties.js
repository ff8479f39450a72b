import { formatDate } from '@nameplate/common/dates';
import { lockParties } from '../books/credits.js';
import { sql } from '../db/sql.js';
import { conflict, found } from '../http/refusals.js';
import { PARTY_FIELDS, partyVisibleTo } from '../parties/queries.js';

/** A party that the stores in scope may trade with. */
export async function findParty({ db, user, storeIds }, id) {
  const party = await db.row(sql`
    select ${PARTY_FIELDS} from parties p where p.id = ${id} and ${partyVisibleTo({ ...user, storeIds })}`);
  return found(party, 'contact');
}

/** Holds a party's debts still for an entry, which may not be dated back into an agreed statement. */
export async function lockPartyFor(context, { partyId, storeId, date }) {
  const { db, today } = context;
  const party = await findParty({ ...context, storeIds: [storeId] }, partyId);
  const [, agreed] = await Promise.all([
    lockParties(db, [partyId]),
    db.row(
      sql`select date from statement_agreements where party_id = ${partyId} and store_id = ${storeId}`,
    ),
  ]);
  if (agreed && date < today && date <= agreed.date)
    throw conflict(
      'statement_agreed',
      `The statement is agreed up to ${formatDate(agreed.date)}. Pick a later day.`,
      { field: 'date' },
    );
  return party;
}
