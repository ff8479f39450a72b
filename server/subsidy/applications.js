import { searchText } from '@nameplate/common/search';
import { STAGE_LABELS, isOpenClaim } from '@nameplate/common/subsidy';
import { announceBooks, checkActive } from '../accounts/booking.js';
import { assignments, sql } from '../db/sql.js';
import { lockDocuments } from '../documents/posting/sources.js';
import { getDocument } from '../documents/read.js';
import { conflict } from '../http/refusals.js';
import { openClaim } from './claims.js';
import { getClaim } from './queries.js';

const FOUND_BY = [
  'documentNumber',
  'applicationRef',
  'invoiceNumber',
  'buyerName',
];

/** A claim changes only under its sale's lock, which returns and voids take too. */
export async function lockClaim(context, id) {
  const { documentId } = await getClaim(context, id);
  await lockDocuments(context, [documentId]);
  return getClaim(context, id);
}

export const wrongStage = ({ stage }) =>
  conflict(
    'wrong_stage',
    `That cannot be done while the claim stands at “${STAGE_LABELS[stage]}”.`,
  );

export async function updateClaim(context, { id, storeId }, change) {
  await context.db.run(
    sql`update subsidy_orders set ${assignments(change)} where id = ${id}`,
  );
  context.announce({ topic: 'subsidy', storeIds: [storeId] });
  return getClaim(context, id);
}

/** A detail that is sent empty is cleared, and one that is not sent is kept. */
function saveApplication(context, claim, application) {
  const { idNumber, ...details } = Object.fromEntries(
    Object.entries(application).map(([field, text]) => [field, text || null]),
  );
  const saved = { ...claim, ...details };
  return updateClaim(context, claim, {
    ...details,
    sealedIdNumber: idNumber && context.vault.seal(idNumber),
    searchText: searchText(...FOUND_BY.map(field => saved[field])),
  });
}

export async function claimOnSale(context, form) {
  const { documentId, subsidyAmount, ...application } = form;
  await lockDocuments(context, [documentId]);
  const sale = await getDocument(context, documentId);
  if (sale.type !== 'sale' || sale.status !== 'posted')
    throw conflict('not_a_sale', 'A subsidy is claimed on a posted sale.');

  const { storeId } = sale;
  await checkActive(context, [storeId]);
  const id = await openClaim(context, sale, subsidyAmount);
  announceBooks(context, [storeId]);
  return saveApplication(context, await getClaim(context, id), application);
}

export async function changeApplication(context, id, application) {
  const claim = await lockClaim(context, id);
  if (!isOpenClaim(claim)) throw wrongStage(claim);
  return saveApplication(context, claim, application);
}
