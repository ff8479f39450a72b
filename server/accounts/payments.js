// Money that follows its documents: receipts, payments, refunds and credit put to use.
import { allocate, chosenOrAll } from '@nameplate/common/accounts';
import { formatMoney } from '@nameplate/common/currencies';
import { exceeds, isZero, min, negate, sumOf } from '@nameplate/common/money';
import { conflict } from '../http/refusals.js';
import { accountOfStore } from './accounts.js';
import { cashMove } from './booking.js';
import { readOpenItems } from './openItems.js';
import { lockPartyFor } from './parties.js';
import { postVoucher } from './vouchers.js';

function itemsToSettle({ kind, againstIds }, { debts, credits }) {
  const items = chosenOrAll(kind === 'refund' ? credits : debts, againstIds);
  if (items.length < new Set(againstIds).size)
    throw conflict(
      'already_settled',
      'One of the chosen documents has nothing left to settle. Choose again.',
    );
  return items;
}

function checkedAmount({ kind, parts, isAdvance }, items, currency) {
  const amount = sumOf(parts, 'amount');
  const most = sumOf(items, 'amount');
  if (!exceeds(amount, most) || (kind === 'payment' && isAdvance))
    return amount;
  const limit = formatMoney(most, currency);
  throw conflict(
    'overpaid',
    kind === 'refund'
      ? `Only ${limit} of credit is left to refund.`
      : `Only ${limit} is due. Enter less, or keep the rest as credit.`,
  );
}

function creditToUse(debts, credits) {
  const amount = min(sumOf(debts, 'amount'), sumOf(credits, 'amount'));
  if (isZero(amount))
    throw conflict(
      'nothing_to_offset',
      'There is no credit to set against a debt.',
    );
  return amount;
}

/** By how much each item's balance changes. What a payment leaves over is held on its own voucher. */
function changesToItems({ id, kind, amount }, items, credits) {
  const { parts, left } = allocate(amount, items);
  if (kind === 'refund') return parts;
  const paid = [...parts, { againstId: id, amount: left }].map(part => ({
    ...part,
    amount: negate(part.amount),
  }));
  return kind === 'offset'
    ? [...paid, ...allocate(amount, credits).parts]
    : paid;
}

export async function postPayment(context, form) {
  const { kind, partyId, storeId, parts } = form;
  const party = await lockPartyFor(context, form);
  const [open] = await Promise.all([
    readOpenItems(context, form),
    ...parts.map(part => accountOfStore(context, storeId, part.accountId)),
  ]);
  const items = itemsToSettle(form, open);
  const amount =
    kind === 'offset'
      ? creditToUse(items, open.credits)
      : checkedAmount(form, items, context.company.currency);

  const isMoneyIn = (party.type === 'customer') === (kind === 'payment');
  const isReceipt = isMoneyIn && kind === 'payment';
  const voucher = {
    ...form,
    kind: isReceipt ? 'receipt' : kind,
    party,
    amount,
  };
  return postVoucher(context, voucher, id => ({
    party: changesToItems({ id, kind, amount }, items, open.credits).map(
      change => ({ ...change, partyId, storeId, kind }),
    ),
    ledger: parts.map(part =>
      cashMove(part.accountId, isMoneyIn ? part.amount : negate(part.amount)),
    ),
  }));
}
