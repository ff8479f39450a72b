import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { pick, unique } from '@nameplate/common/lists';
import { writeBooks } from '../books/journals.js';
import { nextNumber } from '../db/numbering.js';
import { column, insertAll, join, sql, valuesOf } from '../db/sql.js';
import { writeUnits } from '../serials/units.js';
import { writeStock } from '../stock/levels.js';

const HEADER = [
  'storeId',
  'type',
  'status',
  'partyId',
  'warehouseId',
  'toWarehouseId',
  'toStoreId',
  'accountId',
  'sourceDocumentId',
  'jobId',
  'orderId',
  'isOpen',
  'discount',
  'total',
  'paid',
  'refund',
  'subsidyAmount',
  'useCredit',
  'isExchange',
  'isOpening',
  'channel',
  'dueDate',
  'purchasedOn',
  'note',
  'draftHash',
  'createdBy',
  'savedAt',
  'queuedAt',
  'postedAt',
];
const NEW_HEADER = join(
  HEADER.map(field => sql`${column(field)} = excluded.${column(field)}`),
);

const LINE = {
  seq: 'int',
  productId: 'uuid',
  qty: 'int',
  unitPrice: 'numeric',
  discount: 'numeric',
  net: 'numeric',
  cost: 'numeric',
  serials: 'jsonb',
  componentSerials: 'jsonb',
  faulty: 'boolean',
  countedAt: 'timestamptz',
  outcome: 'jsonb',
};
const USE = {
  sourceDocumentId: 'uuid',
  sourceSeq: 'int',
  qty: 'int',
  net: 'numeric',
  cost: 'numeric',
};

/** Stores a draft or a posted document in place of any draft before it. */
export function writeDocument({ db, company, now }, document) {
  const { id, lines, replacesDraft } = document;
  const header = {
    ...pick(document, HEADER),
    id,
    companyId: company.id,
    savedAt: now,
  };
  return Promise.all([
    replacesDraft &&
      db.run(sql`delete from document_lines where document_id = ${id}`),
    db.run(
      sql`insert into documents ${valuesOf(header)} on conflict (id) do update set ${NEW_HEADER}`,
    ),
    db.run(
      insertAll('document_lines', lines, LINE, {
        companyId: company.id,
        documentId: id,
      }),
    ),
  ]);
}

export function numberDocument({ db, today }, document) {
  const { counting, number } = nextNumber(
    document,
    DOCUMENT_TYPES[document.type].prefix,
    today,
  );
  return db.run(
    sql`${counting} update documents set number = ${number} where id = ${document.id}`,
  );
}

const TYPES_THAT_STAY_OPEN = Object.keys(DOCUMENT_TYPES).filter(
  type => DOCUMENT_TYPES[type].staysOpen,
);

function writeUses({ db, company }, documentId, uses) {
  if (uses.length === 0) return null;
  return Promise.all([
    db.run(
      insertAll('line_uses', uses, USE, { companyId: company.id, documentId }),
    ),
    db.run(sql`
      update documents d set is_open = status = 'posted' and
        (select sum(qty) from document_lines where document_id = d.id) >
        (select sum(qty) from line_uses where source_document_id = d.id)
      where id = any(${unique(uses.map(use => use.sourceDocumentId))}) and type = any(${TYPES_THAT_STAY_OPEN})`),
  ]);
}

/** `kind` is the document's type when it is posted, or else 'void' or 'close'. */
export function writeEffects(context, document, effects, kind) {
  const origin = { causeId: document.id, documentId: document.id };
  return Promise.all([
    writeStock(context, effects.stock, {
      ...origin,
      kind,
      movedAt: effects.units.origin.movedAt,
    }),
    writeUnits(context, effects.units),
    writeUses(context, document.id, effects.uses),
    writeBooks(context, effects.books, {
      ...origin,
      isReversal: kind === 'void',
    }),
  ]);
}

/** Tells those who may open the document, and everyone in the stores whose stock or books it changed. */
export function announceDocument(
  { announce },
  { type, storeId, toStoreId },
  changedStoreIds,
) {
  const storeIds = [storeId, toStoreId].filter(Boolean);
  announce({ topic: 'documents', storeIds, roles: DOCUMENT_TYPES[type].roles });
  if (changedStoreIds)
    announce({
      topic: 'stock',
      storeIds: unique([...storeIds, ...changedStoreIds]),
    });
}
