// Enters money and works subsidy claims through the API, as `person` at their store.
import { lastStandingStep } from '@nameplate/common/subsidy';

export const ALL_TIME = { from: '2000-01-01', to: '2099-12-31' };

export const tillOf = async (person, { storeId } = person) =>
  (await person.list('/accounts', { storeId }))[0];

export const ledgerOf = async (person, place) =>
  person.list(`/accounts/${(await tillOf(person, place)).id}/ledger`);

/** A receipt or payment through a store's first account, or with `kind`, a refund. */
export async function pay(person, party, amount, fields = {}) {
  const { storeId = person.storeId } = fields;
  const { id: accountId } = await tillOf(person, { storeId });
  return person.post('/payments', {
    partyId: party.id,
    storeId,
    parts: [{ accountId, amount }],
    ...fields,
  });
}

export const spend = async (person, category, amount, fields = {}) =>
  person.post('/cash-entries', {
    kind: 'expense',
    accountId: fields.accountId ?? (await tillOf(person)).id,
    category,
    amount,
    ...fields,
  });

export const reverse = (person, voucher) =>
  person.post(`/vouchers/${voucher.id}/reverse`, { reason: 'Wrong amount' });

/** Takes each of the steps in turn, and answers the claim as it then is. */
export async function advance(person, claim, ...actions) {
  let latest = claim;
  for (const action of actions)
    latest = await person.post(`/subsidy-orders/${claim.id}/${action}`, {});
  return latest;
}

export async function undo(person, { id }) {
  const step = lastStandingStep(await person.get(`/subsidy-orders/${id}`));
  return person.post(`/subsidy-orders/${id}/undo`, { stepId: step.id });
}

/** How many of the calls, all made at once, went through. The rest must have been refused by a rule. */
export async function countAccepted(calls) {
  const results = await Promise.allSettled(calls);
  const failure = results.find(({ reason }) => reason && reason.status !== 409);
  if (failure) throw failure.reason;
  return results.filter(({ status }) => status === 'fulfilled').length;
}
