import { seesCost } from '@nameplate/common/roles';
import { PARTY_DEFAULTS } from '@nameplate/common/schemas/parties';
import { partySearchText } from '@nameplate/common/search';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { conflict, forbidden, found, invalid } from '../http/refusals.js';
import { PARTY_FIELDS, getParty, partyVisibleTo } from './queries.js';

function homeStoreOf(party, user) {
  if (party.sharedAcrossStores) return null;
  if (party.storeId) return party.storeId;
  if (user.storeIds.length === 1) return user.storeIds[0];
  throw invalid('storeId', 'Choose the store that this contact belongs to.');
}

const asStored = (party, user) => ({
  ...party,
  storeId: homeStoreOf(party, user),
  searchText: partySearchText(party),
});

/** Sending the same id again changes nothing, so a phone can safely retry. */
export async function createParty(context, form) {
  const { db, user, company, now } = context;
  if (form.type === 'supplier' && !seesCost(user))
    throw forbidden('Ask a manager to add a supplier.');
  const party = asStored(
    { ...PARTY_DEFAULTS, ...form, companyId: company.id, createdAt: now },
    user,
  );
  const added = await db.row(
    sql`insert into parties ${valuesOf(party)} on conflict do nothing returning id`,
  );
  context.announce({
    topic: 'parties',
    storeIds: party.storeId ? [party.storeId] : undefined,
  });
  return getParty(context, added?.id ?? form.id);
}

const findTradeElsewhere = (db, { id, storeId }) =>
  db.row(sql`
    select from (
      select store_id from party_balances where party_id = ${id}
      union all select store_id from documents where party_id = ${id} and status = 'posted'
      union all select store_id from service_jobs where customer_id = ${id}) trade
    where store_id <> ${storeId} limit 1`);

export async function changeParty(context, id, change) {
  const { db, user } = context;
  const before = await db.row(sql`
    select ${PARTY_FIELDS} from parties p where p.id = ${id} and ${partyVisibleTo(user)} for no key update`);
  const party = asStored({ ...found(before, 'contact'), ...change }, user);
  const isNarrowed = party.storeId && party.storeId !== before.storeId;
  if (isNarrowed && (await findTradeElsewhere(db, party))) {
    throw conflict(
      'trades_elsewhere',
      `${party.name} also trades with another store, so must stay shared.`,
      {
        field: 'sharedAcrossStores',
      },
    );
  }
  await db.run(sql`update parties set ${assignments(party)} where id = ${id}`);
  context.announce({ topic: 'parties' });
  return getParty(context, id);
}
