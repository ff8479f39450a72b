// Money that follows its documents: receipts, payments, refunds and credit put to use.
import { formatMoney } from '@nameplate/common/currencies';
import { isZero, negate } from '@nameplate/common/money';
import { allocate, isMoneyIn, planPayment } from '@nameplate/common/payments';
import { cashMove } from '../books/journals.js';
import { conflict } from '../http/refusals.js';
import { accountOfStore } from './accounts.js';
import { readOpenItems } from './openItems.js';
import { lockPartyFor } from './parties.js';
import { postVoucher } from './vouchers.js';

function checkPlan({ kind, againstIds, isAdvance }, plan, currency) {
  if (plan.items.length < new Set(againstIds).size)
    throw conflict(
      'already_settled',
      'One of the chosen documents has nothing left to settle. Choose again.',
    );
  if (isZero(plan.amount))
    throw conflict(
      'nothing_to_offset',
      'There is no credit to set against a debt.',
    );
  if (isZero(plan.left) || (kind === 'payment' && isAdvance)) return;

  const most = formatMoney(plan.most, currency);
  throw conflict(
    'overpaid',
    kind === 'refund'
      ? `Only ${most} of credit is left to refund.`
      : `Only ${most} is due. Enter less, or keep the rest as credit.`,
  );
}

/** By how much each open item changes. What a payment leaves over is held on its own voucher. */
function changesToItems(voucherId, kind, { amount, shares, left }, credits) {
  if (kind === 'refund') return shares;
  const paid = [...shares, { againstId: voucherId, amount: left }].map(
    share => ({
      ...share,
      amount: negate(share.amount),
    }),
  );
  return kind === 'offset'
    ? [...paid, ...allocate(amount, credits).shares]
    : paid;
}

export async function postPayment(context, form) {
  const { kind, partyId, storeId, parts } = form;
  const party = await lockPartyFor(context, form);
  const [open] = await Promise.all([
    readOpenItems(context, form),
    ...parts.map(part => accountOfStore(context, storeId, part.accountId)),
  ]);
  const plan = planPayment(form, open);
  checkPlan(form, plan, context.company.currency);

  const isReceipt = party.type === 'customer' && kind === 'payment';
  const voucher = {
    ...form,
    kind: isReceipt ? 'receipt' : kind,
    party,
    amount: plan.amount,
  };
  return postVoucher(context, voucher, id => ({
    party: changesToItems(id, kind, plan, open.credits).map(change => ({
      ...change,
      partyId,
      storeId,
      kind,
    })),
    ledger: parts.map(({ accountId, amount }) =>
      cashMove(accountId, isMoneyIn(party, kind) ? amount : negate(amount)),
    ),
  }));
}
