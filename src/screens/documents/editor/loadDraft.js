// Fetches whatever the editor's route params leave out.
import { v4 as uuid } from 'uuid';
import { api } from '../../../api/client';
import { resolveCode } from '../../../api/codes';
import { entryOf } from '../../../store/drafts';
import {
  blankDraft,
  copying,
  following,
  reopen,
  withParty,
} from '../../../store/editor/draft';
import { addProduct, changeLine, withLines } from '../../../store/editor/lines';
import { besideUnit } from '../../../store/editor/scanning';
import { addSerials } from '../../../store/editor/serials';
import { useSession } from '../../../store/session';

export const readDocument = id => api.get(`/documents/${id}`);

export const withProducts = lines =>
  Promise.all(
    lines.map(async line => ({
      ...line,
      product: line.product ?? (await api.get(`/products/${line.productId}`)),
    })),
  );

export const addLines = (draft, lines) =>
  lines.reduce((before, { product, qty, serials = [], faulty = false }) => {
    const after = addProduct(before, product, qty);
    const slot = { key: after.currentKey, field: 'serials' };
    return changeLine(addSerials(after, slot, serials), slot.key, { faulty });
  }, draft);

/** Where the `earlier` document was, except that a return is made where the user now is. */
function placeOf(start, earlier) {
  const { stores, warehouses, storeId: chosenId } = useSession.getState();
  const storeId =
    start.storeId ??
    (start.type === 'sale_return' ? chosenId : null) ??
    earlier?.storeId ??
    chosenId ??
    (stores.find(store => store.isActive) ?? stores[0]).id;
  const own = warehouses.filter(warehouse => warehouse.storeId === storeId);
  const usable = start.type === 'sale_return' ? own : warehouses;
  const { id } =
    usable.find(other => other.id === earlier?.warehouseId) ?? own[0];
  return { storeId, warehouseId: start.warehouseId ?? id };
}

async function withGivenLines(draft, lines) {
  const [serial] = lines.flatMap(line => line.serials ?? []);
  const { unit } = serial ? await resolveCode(serial) : {};
  const empty = withLines(draft, []);
  const placed = unit ? besideUnit(empty, unit, useSession.getState()) : empty;
  return addLines(placed, await withProducts(lines));
}

async function begin(start, today) {
  const { party, lines, sourceDocumentId, copyOf, isExchange } = start;
  const earlierId = sourceDocumentId ?? copyOf;
  const earlier = earlierId && (await readDocument(earlierId));

  let draft = blankDraft(
    uuid(),
    { ...start, ...placeOf(start, earlier) },
    today,
  );
  if (earlier) draft = (copyOf ? copying : following)(draft, earlier);
  if (party) draft = withParty(draft, party);
  draft = { ...draft, isExchange, isStoreChosen: Boolean(start.storeId) };
  return lines ? withGivenLines(draft, lines) : draft;
}

async function readDraft(id) {
  const document = await readDocument(id);
  const sources = document.sources.map(source => readDocument(source.id));
  return reopen(document, await Promise.all(sources));
}

/** Answers `{ draft, refusal? }`. This phone's copy of a draft is newer than the server's. */
export async function loadDraft({ id, start }, today) {
  if (!id) return { draft: await begin(start, today) };
  const entry = entryOf(id);
  return entry ?? { draft: await readDraft(id) };
}
