// What was there before the books began. It has no other side, and is not profit.
import { negate } from '@nameplate/common/money';
import { cashMove } from '../books/journals.js';
import { getAccount } from './accounts.js';
import { lockPartyFor } from './parties.js';
import { postVoucher } from './vouchers.js';

const openingOf = (opensId, form) => ({
  ...form,
  kind: 'opening',
  opensId,
  amount: form.isNegative ? negate(form.amount) : form.amount,
});

export async function openAccount(context, accountId, form) {
  const { storeId } = await getAccount(context, accountId);
  const opening = { ...openingOf(accountId, form), storeId };
  return postVoucher(context, opening, () => ({
    ledger: [cashMove(accountId, opening.amount)],
  }));
}

export async function openParty(context, partyId, form) {
  const party = await lockPartyFor(context, { ...form, partyId });
  const opening = { ...openingOf(partyId, form), party };
  const { storeId, kind, amount } = opening;
  return postVoucher(context, opening, againstId => ({
    party: [{ partyId, storeId, againstId, kind, amount }],
  }));
}
