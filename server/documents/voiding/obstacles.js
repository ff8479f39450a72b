import { findMoneyAgainst } from '../../accounts/openItems.js';
import { sql } from '../../db/sql.js';
import { conflict } from '../../http/refusals.js';

export const cannotVoid = (document, obstacle) =>
  conflict('void_blocked', `${document.number} cannot be voided: ${obstacle}`);

/** A claim that this return shrank, and that has been settled or ended, or reopened, since. */
const findClaimChangedSince = (db, { id }) =>
  db.row(sql`
    select from (select claim_id, max(id) as id from subsidy_entries where cause_id = ${id} group by 1) own
    join subsidy_entries later on later.claim_id = own.claim_id and later.id > own.id
    where later.document_id is null
    group by later.claim_id, later.kind having sum(later.amount) <> 0`);

/** Refuses while anything depends on the document. */
export async function checkNothingDepends({ db }, document) {
  const [follower, money, changedClaim] = await Promise.all([
    db.row(sql`
      select number from documents where status = 'posted' and id <> ${document.id} and id = any(array(
        select id from documents where source_document_id = ${document.id}
        union select document_id from line_uses where source_document_id = ${document.id}))`),
    findMoneyAgainst(db, document),
    findClaimChangedSince(db, document),
  ]);
  if (follower)
    throw cannotVoid(
      document,
      `${follower.number} follows it. Void that first.`,
    );
  if (document.claim)
    throw cannotVoid(document, 'it has a subsidy claim. Withdraw that first.');
  if (money?.kind === 'sale_return')
    throw cannotVoid(
      document,
      `the credit of ${money.number} paid towards it. Void that first.`,
    );
  if (money?.type === 'document')
    throw cannotVoid(
      document,
      `${money.number} used its credit. Void that first.`,
    );
  if (money)
    throw cannotVoid(
      document,
      `${money.number}, a later receipt, payment or refund, is set against it. Reverse that first.`,
    );
  if (changedClaim)
    throw cannotVoid(
      document,
      "its sale's subsidy claim has moved on since. Undo that step first.",
    );
}
