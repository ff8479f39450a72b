import { groupBy, totalOf } from '@nameplate/common/lists';
import { ZERO, negate, portion, sum } from '@nameplate/common/money';

export const WRITE_OFF_CATEGORY = 'Subsidy written off';

/**
 * Takes the returned goods' share of a sale's subsidy back from the buyer's
 * credit, and gives it to whoever bore it. Answers that share.
 */
export function reverseSubsidy(books, returnId, sale, draws) {
  const { claim, storeId, partyId } = sale;
  if (!claim) return ZERO;

  const claimId = claim.id;
  const drawsByLine = groupBy(draws, draw => draw.sourceSeq);
  const amount = sum(
    claim.shares.map(({ seq, amount: left }) => {
      const part = portion(
        left,
        totalOf(drawsByLine.get(seq) ?? [], 'qty'),
        sale.lines[seq - 1].leftQty,
      );
      books.subsidy.push({
        claimId,
        lineSeq: seq,
        kind: 'return',
        amount: negate(part),
      });
      return part;
    }),
  );
  books.party.push({
    partyId,
    storeId,
    againstId: returnId,
    kind: 'subsidy',
    amount,
  });

  if (claim.status === 'settled') {
    books.subsidy.push({ claimId, kind: 'repayment', amount });
    books.ledger.push({
      accountId: claim.accountId,
      kind: 'payment',
      amount: negate(amount),
    });
  } else if (claim.outcome === 'written_off') {
    books.subsidy.push({ claimId, kind: 'written_off', amount });
    books.profit.push({
      storeId,
      kind: 'expense',
      category: WRITE_OFF_CATEGORY,
      amount,
    });
  }
  return amount;
}
