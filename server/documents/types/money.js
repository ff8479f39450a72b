// The money entries that several types share.
import { formatMoney } from '@nameplate/common/currencies';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { compare, isPositive } from '@nameplate/common/money';
import { allocate } from '@nameplate/common/payments';
import { offset } from '../../books/credits.js';
import { cashMove } from '../../books/journals.js';
import { conflict } from '../../http/refusals.js';

/** Changes what is owed on this document. A walk-in has no balance to change. */
export function owe(
  { effects, document },
  kind,
  amount,
  storeId = document.storeId,
) {
  const { id, partyId } = document;
  if (partyId)
    effects.books.party.push({ partyId, storeId, againstId: id, kind, amount });
}

/** Money into the document's account, or out of it if negative. */
export function bank({ effects, document }, amount) {
  effects.books.ledger.push(cashMove(document.accountId, amount));
}

/** A return's credit clears what is owed on its sources, then `otherDebts`. Only the rest can be refunded. */
export function clearDebts(
  { effects, document, state },
  credit,
  otherDebts = [],
) {
  const ownDebts = state.sources
    .filter(source => isPositive(source.due))
    .map(({ id, storeId, due }) => ({ againstId: id, storeId, amount: due }));
  const { shares, left } = allocate(credit, [...ownDebts, ...otherDebts]);
  for (const to of shares) {
    const from = { storeId: to.storeId, againstId: document.id };
    effects.books.party.push(
      ...offset(document.partyId, to.amount, { from, to }),
    );
  }
  effects.payable = left;
}

function overpaid({ type }, limit) {
  const message = ['sale_return', 'purchase_return'].includes(type)
    ? `At most ${limit} can be refunded. A return first clears what is still owed.`
    : `That is more than the ${limit} that is due.`;
  return conflict('overpaid', message, { field: 'paid' });
}

export function checkPaid(document, payable, currency) {
  const { party, paidLabel } = DOCUMENT_TYPES[document.type];
  if (!paidLabel) return;
  const difference = compare(document.paid, payable);
  if (difference > 0) throw overpaid(document, formatMoney(payable, currency));
  if (difference < 0 && !document.partyId) {
    throw conflict(
      'party_needed',
      `Choose a ${party}, or settle the whole amount now.`,
      { field: 'partyId' },
    );
  }
}
