import { formatMoney } from '@nameplate/common/currencies';
import { exceeds, negate, share, sumOf } from '@nameplate/common/money';
import { searchText } from '@nameplate/common/search';
import { eligibleLines, obstacleToClaim } from '@nameplate/common/subsidy';
import { writeBooks } from '../books/journals.js';
import { jsonList, jsonRecord, sql, valuesOf } from '../db/sql.js';
import { conflict } from '../http/refusals.js';

/** The entries that make up the amount of the claim c. */
export const CLAIMED = sql`subsidy_entries e where e.claim_id = c.id and e.kind in ('claim', 'return')`;

/** A sale's claim while someone other than the buyer bears it, with what is left of each line's share. */
export const liveClaimOf = saleId =>
  jsonRecord(sql`
    select c.id, c.status, c.outcome, c.account_id as "accountId",
      (select coalesce(sum(e.amount), 0.00)::text from ${CLAIMED}) as amount,
      ${jsonList(sql`select e.line_seq as seq, sum(e.amount)::text as amount from ${CLAIMED} group by 1`)} as shares
    from subsidy_orders c
    where c.document_id = ${saleId} and (c.outcome is null or c.outcome = 'written_off')`);

/** Moves part of a posted sale from the customer's debt to the scheme's. The caller holds the sale's lock. */
export async function openClaim(context, sale, amount) {
  const { db, company, now } = context;
  const { storeId, partyId } = sale;
  const place = { field: 'subsidyAmount' };
  const obstacle = obstacleToClaim(sale);
  if (obstacle) throw conflict('cannot_claim', obstacle, place);

  const lines = eligibleLines(sale);
  const eligible = sumOf(lines, 'leftNet');
  if (exceeds(amount, eligible)) {
    const limit = formatMoney(eligible, company.currency);
    throw conflict(
      'subsidy_too_large',
      `The subsidy cannot exceed ${limit}, the total of the eligible lines.`,
      place,
    );
  }

  const claim = {
    companyId: company.id,
    storeId,
    documentId: sale.id,
    customerId: partyId,
    searchText: searchText(sale.number),
    createdAt: now,
  };
  const { id } = await db.row(
    sql`insert into subsidy_orders ${valuesOf(claim)} returning id`,
  );
  const shares = share(
    amount,
    lines.map(line => line.leftNet),
  );
  const books = {
    party: [
      {
        partyId,
        storeId,
        againstId: sale.id,
        kind: 'subsidy',
        amount: negate(amount),
      },
    ],
    subsidy: lines.map((line, index) => ({
      claimId: id,
      lineSeq: line.seq,
      kind: 'claim',
      amount: shares[index],
    })),
  };
  await writeBooks(context, books, { causeId: id });
  context.announce({ topic: 'subsidy', storeIds: [storeId] });
  return id;
}
