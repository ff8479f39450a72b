// Random moves of money and of subsidy claims, in the form of documentMoves.js.
import { add, portion, sumOf } from '@nameplate/common/money';
import { itemsFor } from '@nameplate/common/payments';
import { CLAIM_STEPS, lastStandingStep } from '@nameplate/common/subsidy';
import { addDoneJob } from '../../support/jobs.js';
import { advance, reverse, spend, undo } from '../../support/money.js';
import { recentDocument } from './documentMoves.js';

const someAmount = ({ random }) => portion(random.between(1, 30_000), 1, 100);
const someAccount = async ({ shop, random }, query) =>
  random.pick(await shop.list('/accounts', query)).id;
const someParty = ({ random, customers, supplier, places }) => ({
  partyId: random.pick([...customers, supplier]).id,
  storeId: random.pick(places).storeId,
});
const latest = async ({ shop, random }, path) =>
  random.pick(await shop.list(path, { limit: 3 }));

async function payment(world) {
  const { shop, random } = world;
  const { partyId, storeId } = someParty(world);
  const kind = random.pick(['payment', 'payment', 'refund', 'offset']);
  const items = itemsFor(
    kind,
    await shop.get(`/parties/${partyId}/open-items`, { storeId }),
  );
  const chosen = items.slice(-3).filter(() => random.chance(0.5));
  const due = sumOf(chosen.length > 0 ? chosen : items, 'amount');
  const amount = add(
    portion(due, random.between(1, 2), 2),
    random.pick([0, 0, 0, 9.99]),
  );
  const voucher = await shop.post('/payments', {
    kind,
    partyId,
    storeId,
    parts: [{ accountId: await someAccount(world, { storeId }), amount }],
    againstIds: chosen.map(item => item.againstId),
    isAdvance: random.chance(0.7),
  });
  return voucher.kind;
}

async function cashEntry(world) {
  const kind = world.random.pick(['income', 'expense']);
  await spend(world.shop, 'Sundry', someAmount(world), {
    kind,
    accountId: await someAccount(world),
  });
  return kind;
}

async function transfer(world) {
  await world.shop.post('/accounts/transfers', {
    fromAccountId: await someAccount(world),
    toAccountId: await someAccount(world),
    amount: someAmount(world),
  });
  return 'money transfer';
}

async function opening(world) {
  const { shop, random } = world;
  const { partyId, storeId } = someParty(world);
  const path = random.pick([
    `/parties/${partyId}`,
    `/accounts/${await someAccount(world)}`,
  ]);
  await shop.post(`${path}/opening-balance`, {
    storeId,
    amount: someAmount(world),
    isNegative: random.chance(0.4),
  });
  return 'opening';
}

async function jobFee(world) {
  const { shop, random, customers } = world;
  const fee = someAmount(world);
  await addDoneJob(shop, random.pick(customers), {
    fee,
    paid: portion(fee, random.between(0, 2), 2),
  });
  return 'job fee';
}

async function reversal(world) {
  const voucher = await latest(world, '/vouchers');
  return voucher && (await reverse(world.shop, voucher)) && 'reversal';
}

async function claimOnSale(world) {
  const sale = await recentDocument(world, ['sale']);
  if (!sale) return null;
  await world.shop.post('/subsidy-orders', {
    documentId: sale.id,
    subsidyAmount: portion(sale.total, 15, 100),
  });
  return 'claim';
}

async function claimStep(world) {
  const { shop, random } = world;
  const listed = await latest(world, '/subsidy-orders');
  if (!listed) return null;
  const claim = await shop.get(`/subsidy-orders/${listed.id}`);
  const possible = Object.keys(CLAIM_STEPS).filter(action =>
    CLAIM_STEPS[action].from.includes(claim.stage),
  );
  if (possible.length === 0)
    return lastStandingStep(claim) && (await undo(shop, claim)) && 'undo';

  const action = random.weighted(possible, other =>
    other === 'withdraw' ? 1 : 5,
  );
  await advance(shop, claim, action);
  return action;
}

export const moneyMoves = [
  [payment, 6],
  [cashEntry, 1],
  [transfer, 1],
  [opening, 1],
  [jobFee, 1],
  [reversal, 3],
  [claimOnSale, 2],
  [claimStep, 9],
];
