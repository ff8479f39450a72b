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

/** The store that the user has chosen. For someone on all stores, that of an `earlier` document, or the first. */
function placeOf(start, earlier) {
  const { stores, warehouses, storeId: chosenId } = useSession.getState();
  const first = stores.find(store => store.isActive) ?? stores[0];
  const storeId = start.storeId ?? chosenId ?? earlier?.storeId ?? first.id;
  const own = warehouses.filter(warehouse => warehouse.storeId === storeId);
  const { id } = own.find(other => other.id === earlier?.warehouseId) ?? own[0];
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
  const { party, lines, sourceDocumentId, copyOf } = start;
  const earlierId = sourceDocumentId ?? copyOf;
  const earlier = earlierId && (await readDocument(earlierId));

  let draft = blankDraft(
    uuid(),
    { ...start, ...placeOf(start, earlier) },
    today,
  );
  if (earlier) draft = (copyOf ? copying : following)(draft, earlier);
  if (party) draft = withParty(draft, party);
  draft = { ...draft, isStoreChosen: Boolean(start.storeId) };
  return lines ? withGivenLines(draft, lines) : draft;
}

async function readDraft(id) {
  const document = await readDocument(id);
  const sources = document.sources.map(source => readDocument(source.id));
  return {
    draft: reopen(document, await Promise.all(sources)),
    refusal: document.number && {
      code: 'not_a_draft',
      message: `This has been posted as ${document.number}.`,
    },
  };
}

/** Answers `{ draft, refusal? }`. This phone's copy of a draft is newer than the server's. */
export async function loadDraft({ id, start }, today) {
  if (id) return entryOf(id) ?? readDraft(id);
  return { draft: await begin(start, today) };
}
