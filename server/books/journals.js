// The only code that writes the money journals and their running totals.
import { groupBy } from '@nameplate/common/lists';
import { isPositive, isZero, negate, sumOf } from '@nameplate/common/money';
import { columns, insertAll, raw, sql } from '../db/sql.js';

const JOURNALS = {
  ledger: {
    table: 'ledger_entries',
    shape: { accountId: 'uuid', kind: 'text', amount: 'numeric' },
  },
  party: {
    table: 'party_entries',
    shape: {
      partyId: 'uuid',
      storeId: 'uuid',
      againstId: 'uuid',
      kind: 'text',
      amount: 'numeric',
    },
  },
  sales: {
    table: 'sales_entries',
    shape: {
      saleId: 'uuid',
      storeId: 'uuid',
      partyId: 'uuid',
      salespersonId: 'uuid',
      channel: 'text',
      purchasedOn: 'date',
      productId: 'uuid',
      qty: 'int',
      revenue: 'numeric',
      cost: 'numeric',
    },
  },
  profit: {
    table: 'profit_entries',
    shape: {
      storeId: 'uuid',
      kind: 'text',
      category: 'text',
      amount: 'numeric',
    },
  },
  storeDebt: {
    table: 'store_debt_entries',
    shape: { debtorId: 'uuid', creditorId: 'uuid', amount: 'numeric' },
  },
  subsidy: {
    table: 'subsidy_entries',
    shape: { claimId: 'uuid', lineSeq: 'int', kind: 'text', amount: 'numeric' },
  },
};

const NAMES = Object.keys(JOURNALS);
const eachJournal = entriesOf =>
  Object.fromEntries(
    NAMES.map((name, index) => [name, entriesOf(name, index)]),
  );

/** "Books" are a list of entries for each journal. */
export const emptyBooks = () => eachJournal(() => []);

/** Money into an account, or out of it if negative. */
export const cashMove = (accountId, amount) => ({
  accountId,
  kind: isPositive(amount) ? 'receipt' : 'payment',
  amount,
});

const isWorthWriting = entry =>
  entry.amount === undefined || !isZero(entry.amount);

/** One change for each row of a running total, in the order in which rows are locked. */
const changesBy = (entries, keyOf) =>
  [...groupBy(entries, keyOf)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, group]) => ({ ...group[0], amount: sumOf(group, 'amount') }));

/** A document that is paid as it is posted leaves nothing open, and costs no statement. */
function openItemChanges({ party }, { companyId, date }) {
  const changes = changesBy(
    party,
    entry => entry.againstId + entry.storeId,
  ).filter(isWorthWriting);
  if (changes.length === 0) return [];
  const { kind, ...shape } = JOURNALS.party.shape;
  return [
    sql`${insertAll('open_items', changes, shape, { companyId, openedOn: date })}
      on conflict (party_id, store_id, against_id) do update set amount = open_items.amount + excluded.amount`,
  ];
}

const partyChanges = ({ party }, companyId, today) =>
  changesBy(party, entry => entry.partyId + entry.storeId).map(
    ({ partyId, storeId, amount }) => sql`
      insert into party_balances as b (company_id, party_id, store_id, balance, last_entry_on)
      values (${companyId}, ${partyId}, ${storeId}, ${amount}, ${today})
      on conflict (party_id, store_id) do update
      set balance = b.balance + excluded.balance, last_entry_on = excluded.last_entry_on`,
  );

const accountChanges = ({ ledger }) =>
  changesBy(ledger, entry => entry.accountId).map(
    ({ accountId, amount }) =>
      sql`update accounts set balance = balance + ${amount} where id = ${accountId}`,
  );

/**
 * Appends the entries, leaving out those of nothing, and moves the balances.
 * Whoever first reads what a party owes must hold `lockParties`.
 */
export function writeBooks(
  { db, company, today },
  given,
  { causeId, documentId = null, date = today, isReversal = false },
) {
  const books = eachJournal(name => (given[name] ?? []).filter(isWorthWriting));
  const origin = {
    companyId: company.id,
    causeId,
    documentId,
    date,
    isReversal,
  };

  const entries = NAMES.filter(name => books[name].length > 0).map(name =>
    insertAll(JOURNALS[name].table, books[name], JOURNALS[name].shape, origin),
  );
  const totals = [
    ...openItemChanges(books, origin),
    ...partyChanges(books, company.id, today),
    ...accountChanges(books),
  ];
  return Promise.all(
    [...entries, ...totals].map(statement => db.run(statement)),
  );
}

const opposite = entry =>
  entry.amount === undefined
    ? {
        ...entry,
        qty: -entry.qty,
        revenue: negate(entry.revenue),
        cost: negate(entry.cost),
      }
    : { ...entry, amount: negate(entry.amount) };

/** The books that undo all that one cause wrote. Write them with `isReversal`. */
export async function reversalOf(db, causeId) {
  const written = await Promise.all(
    Object.values(JOURNALS).map(({ table, shape }) =>
      db.rows(
        sql`select ${columns(Object.keys(shape))} from ${raw(table)} where cause_id = ${causeId} order by id`,
      ),
    ),
  );
  return eachJournal((_, index) => written[index].map(opposite));
}
