import { indexBy } from '@nameplate/common/lists';
import { searchText } from '@nameplate/common/search';
import { matching } from './paging.js';

const searchTextOf = ({ number, partyName, lines = [] }) =>
  searchText(number, partyName, ...lines.flatMap(line => line.serials));

/** Lists and searches the documents that were opened or listed before. */
export function listDocuments({ seen, opened, warehouses }, query) {
  const { type, storeId, partyId, q, status, productId, from, to } = query;
  if (status || productId || from || to) return undefined;

  // A draft from an older list may since have been deleted.
  const numbered = opened('/documents')
    .flatMap(answer => answer.items ?? answer)
    .filter(document => document.number);
  const known = indexBy([...(seen?.items ?? []), ...numbered], 'id');
  const arrivesHere = ({ toWarehouseId }) =>
    warehouses.some(({ id }) => id === toWarehouseId);
  const matches = matching(q);
  const items = [...known.values()]
    .filter(
      document =>
        (!type || type.split(',').includes(document.type)) &&
        (!storeId || document.storeId === storeId || arrivesHere(document)) &&
        (!partyId || document.partyId === partyId) &&
        (!q || matches({ searchText: searchTextOf(document) })),
    )
    .sort((a, b) => (a.savedAt < b.savedAt ? 1 : -1))
    .slice(0, query.limit);
  // An empty list that was not searched would pass for "no documents yet".
  return q || items.length > 0 ? { items, nextCursor: null } : undefined;
}
