import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { indexBy, unique } from '@nameplate/common/lists';
import { codeKey } from '@nameplate/common/text';
import { lockParties } from '../../books/credits.js';
import { sql } from '../../db/sql.js';
import { conflict, found, invalid } from '../../http/refusals.js';
import { withSerials } from '../../serials/units.js';
import { readSources } from '../read.js';

// A unit that comes back knows the document that it left with.
const LEFT_WITH = {
  sale_return: sql`u.sale_id`,
  loan_return: sql`case when u.status = 'loaned' then u.last_document_id end`,
};

async function sourceIdsOf({ db, company }, draft) {
  const serials = draft.lines.flatMap(line => line.serials);
  const leftWith = LEFT_WITH[draft.type]
    ? await db.rows(sql`
        select distinct ${LEFT_WITH[draft.type]} as id from serial_units u
        where u.company_id = ${company.id} and ${withSerials(serials)}`)
    : [];
  return unique([
    draft.sourceDocumentId,
    ...leftWith.map(row => row.id),
  ]).filter(Boolean);
}

/** Locks documents and their parties, so that what is left of them and owed on them holds still. */
export async function lockDocuments({ db, company }, ids) {
  const locked = await db.rows(sql`
    select party_id from documents where id = any(${ids}) and company_id = ${company.id}
    order by id for no key update`);
  await lockParties(
    db,
    locked.map(document => document.partyId),
  );
}

/** The documents that a draft follows, locked. */
export async function lockSources(context, draft) {
  const ids = await sourceIdsOf(context, draft);
  if (ids.length === 0) return [];
  await lockDocuments(context, ids);
  const byId = indexBy(await readSources(context, ids), 'id');
  const sources = ids.map(id =>
    found(byId.get(id), 'document', { field: 'sourceDocumentId' }),
  );

  const { label, follows } = DOCUMENT_TYPES[draft.type];
  if (sources.some(source => !follows.includes(source.type))) {
    throw invalid(
      'sourceDocumentId',
      `This ${label.toLowerCase()} cannot follow that document.`,
    );
  }
  return sources;
}

/** Only a return crosses stores, where that is allowed and the customer is shared. */
export const isWithinReach = (source, draft, company) =>
  source.storeId === draft.storeId ||
  (draft.type === 'sale_return' &&
    company.crossStoreReturns &&
    !source.partyStoreId);

export const soldByAnotherStore = place =>
  conflict('sold_by_another_store', 'Sold by another store', place);
export const soldToAnotherCustomer = place =>
  conflict('other_party', 'Sold to another customer', place);

/** The document's first line with a serial of the source, or else with one of its products. */
function lineFrom(source, { lines }) {
  const keys = new Set(source.lines.flatMap(line => line.serials).map(codeKey));
  const products = indexBy(source.lines, 'productId');
  return (
    lines.find(line =>
      line.serials.some(serial => keys.has(codeKey(serial))),
    ) ?? lines.find(line => products.has(line.productId))
  );
}

/** The store is checked first, then the customer. */
export function checkSources(document, sources, company) {
  const isReturn = document.type === 'sale_return';
  const placeOf = source => ({ line: lineFrom(source, document)?.seq });

  const outOfReach = sources.find(
    source => !isWithinReach(source, document, company),
  );
  if (outOfReach && isReturn) throw soldByAnotherStore(placeOf(outOfReach));
  if (outOfReach)
    throw conflict(
      'other_store',
      'The document that this follows belongs to another store.',
    );

  for (const source of sources) {
    if (source.status !== 'posted') {
      throw conflict(
        'source_not_posted',
        `${source.number ?? 'The draft that this follows'} is not a posted document.`,
      );
    }
    if (source.partyId && source.partyId !== document.partyId) {
      throw isReturn
        ? soldToAnotherCustomer(placeOf(source))
        : conflict(
            'other_party',
            `${source.number} is made out to ${source.partyName}.`,
            { field: 'partyId' },
          );
    }
    if (source.storeId !== sources[0].storeId) {
      throw conflict(
        'mixed_stores',
        "These were sold by different stores. Return each store's goods separately.",
      );
    }
  }
}
