import assert from 'node:assert/strict';
import { pick } from '@nameplate/common/lists';
import { checkBooks } from '../../server/books/checks.js';
import { sql } from '../../server/db/sql.js';

/** Compares only the fields that `expected` names. */
export const assertFields = (actual, expected) =>
  assert.deepEqual(pick(actual, Object.keys(expected)), expected);

export async function assertBooksWhole({ db }, shop) {
  const results = await checkBooks(db, shop?.company.id);
  assert.deepEqual(
    results.filter(result => result.faults.length > 0),
    [],
  );
}

export async function stockDifferenceOf({ db }, { storeId }) {
  const { total } = await db.row(sql`
    select coalesce(sum(amount), 0.00) as total from profit_entries
    where store_id = ${storeId} and kind = 'stock_difference'`);
  return total;
}

/** What one store owes another, net. */
export async function debtBetween({ db }, debtor, creditor) {
  const { total } = await db.row(sql`
    select coalesce(sum(case debtor_id when ${debtor.storeId} then amount else -amount end), 0.00) as total
    from store_debt_entries
    where array[debtor_id, creditor_id] <@ ${[debtor.storeId, creditor.storeId]}`);
  return total;
}
