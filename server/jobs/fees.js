import { negate, times } from '@nameplate/common/money';
import { book } from '../accounts/booking.js';
import { findMoneyAgainst } from '../accounts/openItems.js';
import { lockParties } from '../books/credits.js';
import { conflict } from '../http/refusals.js';

export function bookFee(context, job, { isReversal = false } = {}) {
  const { id, storeId, customerId, accountId } = job;
  const sign = isReversal ? -1 : 1;
  const fee = times(job.fee, sign);
  const paid = times(job.paid, sign);
  const debt = { partyId: customerId, storeId, againstId: id };
  const books = {
    profit: [{ storeId, kind: 'service_fee', amount: fee }],
    party: [
      { ...debt, kind: 'service_fee', amount: fee },
      { ...debt, kind: 'payment', amount: negate(paid) },
    ],
    ledger: [{ accountId, kind: 'receipt', amount: paid }],
  };
  return book(context, job, books, { isReversal });
}

export async function reverseFee(context, job) {
  const { db } = context;
  await lockParties(db, [job.customerId]);
  const payment = await findMoneyAgainst(db, job);
  if (payment) {
    throw conflict(
      'receipt_stands',
      `${payment.number} is set against this fee. Undo that first.`,
    );
  }
  await bookFee(context, job, { isReversal: true });
}
