// What a draft comes to, and who owes what once it is posted.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import {
  ZERO,
  add,
  isPositive,
  max,
  min,
  subtract,
  sumOf,
} from '@nameplate/common/money';
import { priceDraft } from '@nameplate/common/pricing';

const isComingBack = ({ type }) =>
  ['sold', 'loaned'].includes(DOCUMENT_TYPES[type].serials);

/** A return finds its prices and its party by serial, and a deposit may have been spent since. */
export const needsPreview = draft =>
  draft.lines.length > 0 &&
  (isComingBack(draft) || draft.sources.length > 0 || draft.useCredit);

/** Until told otherwise, the counter settles on the spot, and suppliers send a bill. */
function isPaidInFull(draft) {
  const { party, staysOpen, paidLabel } = DOCUMENT_TYPES[draft.type];
  if (!paidLabel || draft.isExchange) return false;
  const usually = party === 'supplier' ? !draft.partyId : !staysOpen;
  return draft.isPaidInFull ?? usually;
}

/** What pays for a sale before money does, and the `otherCredit` that it could be told to use. */
function creditsOf({ type, sources: [source], useCredit }, freeCredit) {
  const takesDeposit = type === 'sale' || type === 'pending_outbound';
  const deposit = takesDeposit && source ? source.deposit : ZERO;
  // A return's credit is also part of what is free.
  const counted = source?.type === 'sale_return' ? deposit : ZERO;
  const otherCredit = max(subtract(freeCredit, counted), ZERO);
  return { credit: add(deposit, useCredit ? otherCredit : ZERO), otherCredit };
}

function pricesOf(draft, preview) {
  const priced = priceDraft(draft, draft.sources);
  if (!preview) return priced;
  return {
    lines: priced.lines.map((line, index) => ({
      ...line,
      ...preview.lines[index],
    })),
    subtotal: add(preview.total, draft.discount),
    total: preview.total,
  };
}

/** `freeCredit` is the customer's at this store. The server's `preview`, where there is one, wins. */
export function figuresOf(draft, { freeCredit = ZERO, preview } = {}) {
  const { staysOpen, paidLabel } = DOCUMENT_TYPES[draft.type];
  const { lines, subtotal, total } = pricesOf(draft, preview);
  const price = max(subtract(total, draft.subsidyAmount), ZERO);
  const { credit, otherCredit } = creditsOf(draft, freeCredit);
  const payable =
    preview && !staysOpen
      ? preview.payable
      : subtract(price, min(credit, price));
  const spareCredit = max(subtract(credit, price), ZERO);
  // `paid` counts only once it was typed: a kept draft also holds what "in full" came to.
  const typed = draft.isPaidInFull === false ? draft.paid : ZERO;
  const paid = isPaidInFull(draft) ? payable : typed;
  const eligibleLines = lines.filter(line => line.product.subsidyEligible);

  return {
    lines,
    subtotal,
    total,
    eligible: sumOf(eligibleLines, 'net'),
    offset: subtract(price, payable),
    payable,
    paid,
    isPaidInFull: isPaidInFull(draft),
    due: paidLabel ? subtract(payable, paid) : ZERO,
    otherCredit,
    spareCredit,
    refund: draft.refundsCredit ? spareCredit : ZERO,
    partyName: draft.partyName ?? preview?.partyName ?? null,
  };
}

/** The draft as it is kept and sent, with the amounts that follow the total written in. */
export const settled = (draft, { paid, refund, total }) => ({
  ...draft,
  paid,
  refund,
  total,
});

/** Whether posting would be refused for want of a customer or supplier. */
export function needsParty(draft, { due, partyName }) {
  const { party, walkIn } = DOCUMENT_TYPES[draft.type];
  if (!party || partyName) return false;
  if (isComingBack(draft)) return Boolean(draft.isExchange);
  const needsOwner =
    draft.type === 'sale' && draft.lines.some(line => line.serials.length > 0);
  return (
    !walkIn || needsOwner || isPositive(due) || isPositive(draft.subsidyAmount)
  );
}
