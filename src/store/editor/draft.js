// Ways to begin a draft, and changes to its heading. Besides the fields of a
// request, a draft holds what the editor needs to show it with no connection.
import { addDays } from '@nameplate/common/dates';
import {
  DEFAULT_LOAN_DAYS,
  DOCUMENT_TYPES,
} from '@nameplate/common/documentTypes';
import { draftOf } from '@nameplate/common/drafts';
import { pick, totalOf } from '@nameplate/common/lists';
import { isPositive } from '@nameplate/common/money';
import { draftDocument } from '@nameplate/common/schemas/documents';
import { isCount, newLine, withLines } from './lines';

/** `heading` has the type, the store and the warehouse, and may have any other field of a request. */
export const blankDraft = (id, heading, today) => ({
  ...draftDocument.parse({ ...heading, lines: [] }),
  id,
  partyName: null,
  sources: [],
  dueDate:
    heading.type === 'loan_out' ? addDays(today, DEFAULT_LOAN_DAYS) : null,
});

/** A draft that the server holds, with the whole documents that it follows. */
export function reopen(document, sources) {
  const { lines, ...heading } = draftOf(document);
  return withLines(
    {
      ...heading,
      ...pick(document, ['id', 'partyName']),
      sources,
      isOnServer: true,
      refundsCredit: isPositive(document.refund),
      isPaidInFull: isPositive(document.total)
        ? document.paid === document.total
        : undefined,
    },
    lines.map((line, index) => newLine(document.lines[index].product, line)),
  );
}

export const withFields = (draft, fields) => ({ ...draft, ...fields });

export const withParty = (draft, party) => ({
  ...draft,
  partyId: party?.id ?? null,
  partyName: party?.name ?? null,
  useCredit: false,
});

/** Moves the draft to a warehouse and to that warehouse's store, whose accounts are its own. */
export const movedTo = (draft, warehouse) => ({
  ...draft,
  storeId: warehouse.storeId,
  warehouseId: warehouse.id,
  accountId: warehouse.storeId === draft.storeId ? draft.accountId : null,
});

/** The lines take the products' usual cost again. */
export const asOpening = (draft, isOpening) => ({
  ...draft,
  isOpening,
  lines: draft.lines.map(line => ({ ...line, unitPrice: null })),
});

const besideDocument = (draft, { storeId, warehouseId }) =>
  movedTo(draft, { id: warehouseId, storeId });

/**
 * Fills the draft with what is left of `source`; an exchange takes only its return's
 * credit. The draft goes to the source's store, but a customer returns goods to any.
 */
export function following(draft, source) {
  const left = source.lines
    .filter(line => line.leftQty > 0 && source.type !== 'sale_return')
    .map(line =>
      newLine(line.product, {
        qty: line.leftQty,
        serials: line.leftSerials,
        unitPrice: line.unitPrice,
      }),
    );
  return withLines(
    {
      ...(draft.type === 'sale_return' ? draft : besideDocument(draft, source)),
      ...pick(source, ['partyId', 'partyName', 'channel']),
      sourceDocumentId: source.id,
      sources: [source],
      dueDate: DOCUMENT_TYPES[draft.type].staysOpen ? source.dueDate : null,
    },
    left,
  );
}

/** Whether it still lists all of the several units that its source has left. */
export const isPrefilled = ({ sources: [source], lines }) =>
  source?.leftQty > 1 &&
  source.type !== 'sale_return' &&
  source.leftQty === totalOf(lines, 'qty');

/** The same goods on the same terms. Serials, counts and payments belong to the original. */
export function copying(draft, original) {
  const terms = [
    'partyId',
    'partyName',
    'toWarehouseId',
    'discount',
    'channel',
    'isOpening',
    'note',
  ];
  const lines = original.lines.map(line =>
    newLine(line.product, {
      ...pick(line, ['unitPrice', 'discount']),
      qty: isCount(original) ? 0 : line.qty,
    }),
  );
  return withLines(
    { ...besideDocument(draft, original), ...pick(original, terms) },
    lines,
  );
}
