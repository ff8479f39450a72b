import { randomUUID } from 'node:crypto';
import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { pick } from '@nameplate/common/lists';
import { searchText } from '@nameplate/common/search';
import { lockParties } from '../books/credits.js';
import { reversalOf } from '../books/journals.js';
import { nextNumber } from '../db/numbering.js';
import { sql, valuesOf } from '../db/sql.js';
import { checkStore } from '../http/access.js';
import { conflict, invalid } from '../http/refusals.js';
import { book } from './booking.js';
import { findMoneyAgainst } from './openItems.js';
import { getVoucher } from './voucherQueries.js';

const STORED = [
  'storeId',
  'toStoreId',
  'kind',
  'opensId',
  'category',
  'amount',
  'note',
];

export function checkNotFuture({ today }, date) {
  if (date > today) throw invalid('date', 'Pick today or an earlier day.');
}

/** Numbers and stores a voucher, and writes the books that `booksOf` gives for its id. */
export async function postVoucher(context, voucher, booksOf) {
  const { db, company, user, now, today } = context;
  const { storeId, kind, party, date = today } = voucher;
  checkNotFuture(context, date);

  const id = randomUUID();
  const { counting, number } = nextNumber(
    { storeId, type: `${kind}_voucher` },
    VOUCHER_KINDS[kind].prefix,
    today,
  );
  const record = {
    ...pick(voucher, STORED),
    id,
    companyId: company.id,
    number,
    partyId: party?.id,
    date,
    searchText: searchText(party?.name, voucher.category, voucher.note),
    createdBy: user.id,
    createdAt: now,
  };
  const added = await db.row(
    sql`${counting} insert into vouchers ${valuesOf(record)} on conflict do nothing returning id`,
  );
  if (!added)
    throw conflict(
      'opening_exists',
      'An opening balance is already entered. Reverse it first.',
    );

  await book(context, record, booksOf(id), { date });
  return getVoucher(context, id);
}

/** Undoes a voucher, once, with entries dated today. */
export async function reverseVoucher(context, id, reason) {
  const { db, user, now } = context;
  const voucher = await getVoucher(context, id);
  checkStore(user, voucher.storeId);

  const [, marked, dependent, books] = await Promise.all([
    lockParties(db, [voucher.partyId]),
    db.row(sql`
      update vouchers set reversed_at = ${now}, reversed_by = ${user.id}, reversal_reason = ${reason}
      where id = ${id} and reversed_at is null returning id`),
    findMoneyAgainst(db, voucher),
    reversalOf(db, id),
  ]);
  if (!marked)
    throw conflict(
      'already_reversed',
      `${voucher.number} is already reversed.`,
    );
  if (dependent)
    throw conflict(
      'reversal_blocked',
      `${voucher.number} cannot be reversed: ${dependent.number} is set against it. Undo that first.`,
    );

  await book(context, voucher, books, { isReversal: true });
  return getVoucher(context, id);
}
