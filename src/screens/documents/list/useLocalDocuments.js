import { localDate } from '@nameplate/common/dates';
import { totalOf } from '@nameplate/common/lists';
import { fold } from '@nameplate/common/text';
import { useIsFocused } from '@react-navigation/native';
import { useDrafts } from '../../../store/drafts';
import { useSession } from '../../../store/session';
import { useFormat } from '../../../utils/useFormat';

/** An entry of `useDrafts` in the shape that a DocumentCard takes. */
function asDocument({ draft, state, refusal, updatedAt }, session) {
  const places = [...session.warehouses, ...session.otherWarehouses];
  const from = places.find(({ id }) => id === draft.warehouseId);
  const to = places.find(({ id }) => id === draft.toWarehouseId);
  return {
    ...draft,
    status: state,
    refusal,
    savedAt: updatedAt,
    qty: totalOf(draft.lines, 'qty'),
    storeName: from?.storeName,
    warehouseName: from?.name,
    toStoreName: to?.storeName,
    toWarehouseName: to?.name,
  };
}

function passes({ lines, ...document }, filters, timeZone) {
  const date = () => localDate(document.savedAt, timeZone);
  const words = () => [
    document.partyName,
    ...lines.flatMap(line => line.serials),
  ];
  const tests = {
    q: q => fold(words().join(' ')).includes(fold(q)),
    status: status => status === 'draft',
    storeId: id => id === document.storeId,
    partyId: id => id === document.partyId,
    productId: id => lines.some(line => line.productId === id),
    from: from => date() >= from,
    to: to => date() <= to,
  };
  return Object.entries(tests).every(
    ([name, test]) => !filters[name] || test(filters[name]),
  );
}

/** This phone's drafts of those `types` that the server's `filters` would let through, newest first. */
export function useLocalDocuments(types, filters) {
  const session = useSession();
  const { timeZone } = useFormat();
  // Under the editor, the list does not follow every scan.
  const isFocused = useIsFocused();
  const entries =
    useDrafts(drafts => isFocused && drafts.entries) ||
    useDrafts.getState().entries;
  return Object.values(entries)
    .filter(({ draft }) => types.includes(draft.type))
    .map(entry => asDocument(entry, session))
    .filter(document => passes(document, filters, timeZone))
    .sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}
