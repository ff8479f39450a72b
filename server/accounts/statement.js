import { add, isPositive, subtract, sumOf } from '@nameplate/common/money';
import { lockParties } from '../books/credits.js';
import { nameFrom, sql } from '../db/sql.js';
import { conflict } from '../http/refusals.js';
import { announceBooks } from './booking.js';
import { causeOf, explained } from './causes.js';
import { findParty } from './parties.js';
import { checkNotFuture } from './vouchers.js';

const MAX_MOVEMENTS = 2000;

const ENTRY_LABELS = {
  opening: 'Opening balance',
  sale: 'Sale',
  sale_return: 'Goods returned',
  purchase: 'Purchase',
  purchase_return: 'Goods returned',
  service_fee: 'Service fee',
  deposit: 'Deposit',
  payment: 'Payment',
  receipt: 'Payment',
  refund: 'Refund',
  subsidy: 'Subsidy',
  subsidy_billed: 'Subsidy rejected',
  subsidy_withdrawn: 'Subsidy withdrawn',
  offset: 'Credit moved between stores',
};

// Credit used within the stores in scope sums to nothing, and so is left out.
const readMovements = ({ db, storeIds }, partyId, { from, to }) =>
  db.rows(sql`
    select min(e.id) as id, e.date, e.kind, e.is_reversal, sum(e.amount) as amount,
      ${causeOf(sql`e.cause_id`)} as cause
    from party_entries e
    where e.party_id = ${partyId} and e.store_id = any(${storeIds}) and e.date between ${from} and ${to}
    group by e.cause_id, e.date, e.kind, e.is_reversal having sum(e.amount) <> 0
    order by e.date, 1 limit ${MAX_MOVEMENTS + 1}`);

const balanceWhere = (partyId, condition) => sql`(
  select coalesce(sum(e.amount), 0.00) from party_entries e where e.party_id = ${partyId} and ${condition})`;

const readAgreements = ({ db, storeIds }, partyId) =>
  db.rows(sql`
    select a.store_id, a.date, a.balance, ${nameFrom('stores', 'a.store_id')} as store_name,
      ${nameFrom('users', 'a.agreed_by')} as agreed_by_name,
      a.balance <> ${balanceWhere(partyId, sql`e.store_id = a.store_id and e.date <= a.date`)} as has_changed
    from statement_agreements a where a.party_id = ${partyId} and a.store_id = any(${storeIds})
    order by store_name`);

function summarise(opening, entries) {
  let balance = opening;
  const movements = entries.map(entry => {
    balance = add(balance, entry.amount);
    return { ...entry, label: ENTRY_LABELS[entry.kind], balance };
  });
  const charges = movements.filter(movement => isPositive(movement.amount));
  const charged = sumOf(charges, 'amount');
  const credited = subtract(add(opening, charged), balance);
  return { opening, charged, credited, closing: balance, movements };
}

export async function readStatement(context, partyId, { from, to }) {
  const { db, storeIds } = context;
  const earlier = sql`e.store_id = any(${storeIds}) and e.date < ${from}`;
  const [party, { opening }, entries, agreements] = await Promise.all([
    findParty(context, partyId),
    db.row(sql`select ${balanceWhere(partyId, earlier)} as opening`),
    readMovements(context, partyId, { from, to }),
    readAgreements(context, partyId),
  ]);
  if (entries.length > MAX_MOVEMENTS)
    throw conflict(
      'period_too_long',
      `A statement holds at most ${MAX_MOVEMENTS} movements. Pick a shorter period.`,
    );
  return {
    party,
    from,
    to,
    agreements,
    ...summarise(opening, explained(context, entries)),
  };
}

/** Records the balance that both sides accept on a day, at each store in scope that the party trades with. */
export async function agreeStatement(context, partyId, form) {
  const { db, user } = context;
  const { date } = form;
  const storeIds = form.storeId ? [form.storeId] : context.storeIds;
  checkNotFuture(context, date);
  await findParty(context, partyId);

  const soFar = sql`e.store_id = b.store_id and e.date <= ${date}`;
  const [, , agreements] = await Promise.all([
    lockParties(db, [partyId]),
    db.run(sql`
      insert into statement_agreements (company_id, party_id, store_id, date, balance, agreed_by)
      select b.company_id, b.party_id, b.store_id, ${date}, ${balanceWhere(partyId, soFar)}, ${user.id}
      from party_balances b where b.party_id = ${partyId} and b.store_id = any(${storeIds})
      on conflict (party_id, store_id) do update
      set date = excluded.date, balance = excluded.balance, agreed_by = excluded.agreed_by`),
    readAgreements({ db, storeIds }, partyId),
  ]);
  if (agreements.length === 0)
    throw conflict('nothing_to_agree', 'There is no trade to agree yet.');
  announceBooks(context, storeIds);
  return agreements;
}
