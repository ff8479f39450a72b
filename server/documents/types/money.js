// The money entries that several types share.
import { formatMoney } from '@nameplate/common/currencies';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import {
  ZERO,
  compare,
  isPositive,
  max,
  min,
  subtract,
} from '@nameplate/common/money';
import { offset } from '../../books/credits.js';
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
  const kind = isPositive(amount) ? 'receipt' : 'payment';
  effects.books.ledger.push({ accountId: document.accountId, kind, amount });
}

/** A return's credit first clears what is still owed on the documents that it follows. */
export function clearSourceDebts({ effects, document, state }, credit) {
  effects.payable = state.sources.reduce((left, source) => {
    const cleared = min(left, max(source.due, ZERO));
    const { storeId, partyId } = source;
    const ends = {
      from: { storeId, againstId: document.id },
      to: { storeId, againstId: source.id },
    };
    effects.books.party.push(...offset(partyId, cleared, ends));
    return subtract(left, cleared);
  }, credit);
}

export function checkPaid(document, payable, currency) {
  const { party, paidLabel } = DOCUMENT_TYPES[document.type];
  if (!paidLabel) return;
  const difference = compare(document.paid, payable);
  if (difference > 0) {
    const limit = formatMoney(payable, currency);
    throw conflict(
      'overpaid',
      `${paidLabel}: enter no more than the ${limit} that is due.`,
      { field: 'paid' },
    );
  }
  if (difference < 0 && !document.partyId) {
    throw conflict(
      'party_needed',
      `Choose a ${party}, or settle the whole amount now.`,
      { field: 'partyId' },
    );
  }
}
