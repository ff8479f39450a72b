import { MANAGERS } from '@nameplate/common/roles';
import {
  categoryQuery,
  newCashEntry,
  newPayment,
  newTransfer,
  openingBalance,
  partyOpeningBalance,
  voucherQuery,
} from '@nameplate/common/schemas/accounts';
import { voiding } from '@nameplate/common/schemas/documents';
import { byId } from '@nameplate/common/schemas/fields';
import { pageOf, string } from '../http/responses.js';
import { listCategories, postCashEntry, postTransfer } from './cashEntries.js';
import { openAccount, openParty } from './openings.js';
import { postPayment } from './payments.js';
import { voucher, voucherSummary } from './responses.js';
import { getVoucher, listVouchers } from './voucherQueries.js';
import { reverseVoucher } from './vouchers.js';

export const voucherRoutes = [
  {
    route: 'POST /payments',
    summary: 'Record a receipt, payment or refund, or put credit to use',
    access: MANAGERS,
    body: newPayment,
    response: voucher,
    handle: (context, { body }) => postPayment(context, body),
  },
  {
    route: 'POST /cash-entries',
    summary: 'Record income or an expense',
    access: MANAGERS,
    body: newCashEntry,
    response: voucher,
    handle: (context, { body }) => postCashEntry(context, body),
  },
  {
    route: 'GET /cash-entries/categories',
    summary: 'List the categories of income or of expense',
    access: MANAGERS,
    query: categoryQuery,
    response: pageOf(string),
    handle: async (context, { query }) => ({
      items: await listCategories(context, query.kind),
    }),
  },
  {
    route: 'POST /accounts/transfers',
    summary: 'Move money between two accounts',
    access: MANAGERS,
    body: newTransfer,
    response: voucher,
    handle: (context, { body }) => postTransfer(context, body),
  },
  {
    route: 'POST /accounts/:id/opening-balance',
    summary: 'Enter what an account held before the books began',
    access: MANAGERS,
    params: byId,
    body: openingBalance,
    response: voucher,
    handle: (context, { params, body }) =>
      openAccount(context, params.id, body),
  },
  {
    route: 'POST /parties/:id/opening-balance',
    summary:
      "Enter a customer's or supplier's balance from before the books began",
    access: MANAGERS,
    params: byId,
    body: partyOpeningBalance,
    response: voucher,
    handle: (context, { params, body }) => openParty(context, params.id, body),
  },
  {
    route: 'GET /vouchers',
    summary: 'List or search the money entered by hand',
    access: MANAGERS,
    query: voucherQuery,
    response: pageOf(voucherSummary),
    handle: (context, { query }) => listVouchers(context, query),
  },
  {
    route: 'GET /vouchers/:id',
    summary: 'Read a voucher',
    access: MANAGERS,
    params: byId,
    response: voucher,
    handle: (context, { params }) => getVoucher(context, params.id),
  },
  {
    route: 'POST /vouchers/:id/reverse',
    summary: 'Reverse a wrong voucher, once',
    access: MANAGERS,
    params: byId,
    body: voiding,
    response: voucher,
    handle: (context, { params, body }) =>
      reverseVoucher(context, params.id, body.reason),
  },
];
