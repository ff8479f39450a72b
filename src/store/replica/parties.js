import { sumOf } from '@nameplate/common/money';
import { partySearchText } from '@nameplate/common/search';
import { byName } from './Replica.js';
import { matching, pageOf, where } from './paging.js';

function presentParty(row, storeId) {
  const { searchText, activeAt, balances, ...party } = row;
  const counted = balances.filter(each => !storeId || each.storeId === storeId);
  return { ...party, balance: sumOf(counted, 'balance') };
}

export function listParties({ replica, unsentParties }, query) {
  const { type, storeId } = query;
  const matches = matching(query.q);
  const isWanted = party =>
    (!type || party.type === type) &&
    (!storeId || !party.storeId || party.storeId === storeId) &&
    matches(party);
  const unsent = unsentParties
    .filter(party => !replica.parties.get(party.id))
    .map(party => ({ ...party, searchText: partySearchText(party) }));

  function walk(offer) {
    where(replica.parties, isWanted)(offer);
    for (const party of unsent.filter(isWanted)) offer(party, byName(party));
  }
  return pageOf(query, walk, party => presentParty(party, storeId));
}

export function getParty({ replica, unsentParties }, { id }) {
  const party =
    replica.parties.get(id) ?? unsentParties.find(each => each.id === id);
  return party && { ...presentParty(party), balances: party.balances };
}
