// The vouchers that involve no customer or supplier.
import { USUAL_CATEGORIES } from '@nameplate/common/accounts';
import { unique } from '@nameplate/common/lists';
import { negate } from '@nameplate/common/money';
import { fold } from '@nameplate/common/text';
import { cashMove } from '../books/journals.js';
import { sql } from '../db/sql.js';
import { found } from '../http/refusals.js';
import { getAccount, listDestinations } from './accounts.js';
import { postVoucher } from './vouchers.js';

const MAX_CATEGORIES = 100;

/** The company's own categories, most used first, and then the usual ones. */
export async function listCategories({ db, company }, kind) {
  const used = await db.rows(sql`
    select category from vouchers
    where company_id = ${company.id} and kind = ${kind} and category is not null and reversed_at is null
    group by 1 order by count(*) desc, 1 limit ${MAX_CATEGORIES}`);
  return unique([...used.map(row => row.category), ...USUAL_CATEGORIES[kind]]);
}

export async function postCashEntry(context, form) {
  const { kind, accountId } = form;
  const [{ storeId }, known] = await Promise.all([
    getAccount(context, accountId, { field: 'accountId' }),
    listCategories(context, kind),
  ]);
  // "rent" must not become a second line beside "Rent".
  const category =
    known.find(name => fold(name) === fold(form.category)) ?? form.category;
  const amount = kind === 'income' ? form.amount : negate(form.amount);
  return postVoucher(context, { ...form, storeId, category }, () => ({
    ledger: [{ accountId, kind, amount }],
    profit: [{ storeId, kind, category, amount }],
  }));
}

/** Between stores the receiver comes to owe the sender, which is how a store pays another off. */
export async function postTransfer(context, form) {
  const { fromAccountId, toAccountId, amount } = form;
  const [{ storeId }, destinations] = await Promise.all([
    getAccount(context, fromAccountId, { field: 'fromAccountId' }),
    listDestinations(context),
  ]);
  const { storeId: toStoreId } = found(
    destinations.find(account => account.id === toAccountId),
    'account',
    { field: 'toAccountId' },
  );
  const voucher = { ...form, kind: 'transfer', storeId, toStoreId };
  return postVoucher(context, voucher, () => ({
    ledger: [
      cashMove(fromAccountId, negate(amount)),
      cashMove(toAccountId, amount),
    ],
    storeDebt:
      storeId === toStoreId
        ? []
        : [{ debtorId: toStoreId, creditorId: storeId, amount }],
  }));
}
