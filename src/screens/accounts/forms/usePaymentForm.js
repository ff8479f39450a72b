import { ZERO, isPositive } from '@nameplate/common/money';
import { itemsFor, planPayment } from '@nameplate/common/payments';
import { newPayment } from '@nameplate/common/schemas/accounts';
import { amount } from '@nameplate/common/schemas/fields';
import { useVoucherForm } from './fields';

/** Starts on the document that the user came from, and as a refund where there is only credit. */
function firstChoice({ debts, credits }, documentId) {
  const holds = items => items.some(item => item.againstId === documentId);
  const isRefund = holds(credits) || (debts.length === 0 && credits.length > 0);
  return {
    kind: isRefund ? 'refund' : 'payment',
    againstIds: holds(debts) || holds(credits) ? [documentId] : [],
  };
}

function fullAmount(choice, open) {
  const { most } = planPayment({ ...choice, parts: [] }, open);
  return isPositive(most) ? most : '';
}

const asTyped = part => ({
  amount: amount.safeParse(part.amount).data ?? ZERO,
});

/** A payment's form, and the `plan` of what it would settle as it stands. */
export function usePaymentForm({ party, storeId, open, documentId }, accounts) {
  const choice = firstChoice(open, documentId);
  const form = useVoucherForm(newPayment, {
    ...choice,
    partyId: party.id,
    storeId,
    isAdvance: false,
    parts: [{ accountId: accounts[0]?.id, amount: fullAmount(choice, open) }],
  });
  const values = form.watch();

  /** The amount follows the choice, until the user has typed their own. */
  function choose(kind, againstIds) {
    const [first, ...others] = values.parts;
    if (others.length === 0 && first.amount === fullAmount(values, open))
      form.setValue('parts.0.amount', fullAmount({ kind, againstIds }, open));
    form.setValue('kind', kind);
    form.setValue('againstIds', againstIds);
  }

  return {
    form,
    values,
    choose,
    items: itemsFor(values.kind, open),
    plan: planPayment({ ...values, parts: values.parts.map(asTyped) }, open),
  };
}
