import { z } from 'zod';
import { AGE_BANDS, PROFIT_FIGURES, VOUCHER_KINDS } from '../accounts.js';
import {
  date,
  id,
  listOf,
  listQuery,
  positiveAmount,
  requiredText,
  storeQuery,
  text,
} from './fields.js';
import { newParty } from './parties.js';

export const MAX_PAYMENT_PARTS = 10;

export const accountChange = z.object({ name: requiredText(60) });
export const newAccount = accountChange.extend({ storeId: id });

const voucher = z.object({
  date: date.optional().describe('Defaults to today, and cannot be later'),
  note: text(300).default(''),
});

export const openingBalance = voucher.extend({
  amount: positiveAmount,
  isNegative: z
    .boolean()
    .default(false)
    .describe('An overdrawn account, or a party that is in credit'),
});
export const partyOpeningBalance = openingBalance.extend({ storeId: id });

const cashEntryKind = z.enum(['income', 'expense']);

export const newCashEntry = voucher.extend({
  kind: cashEntryKind,
  accountId: id,
  category: requiredText(40),
  amount: positiveAmount,
});

export const newTransfer = voucher
  .extend({ fromAccountId: id, toAccountId: id, amount: positiveAmount })
  .refine(form => form.fromAccountId !== form.toAccountId, {
    path: ['toAccountId'],
    error: 'Choose a different account.',
  });

const payment = voucher
  .extend({
    kind: z
      .enum(['payment', 'refund', 'offset'])
      .default('payment')
      .describe(
        'Pay debts with money, pay credit back, or pay debts with credit',
      ),
    partyId: id,
    storeId: id,
    parts: listOf(
      z.object({ accountId: id, amount: positiveAmount }),
      MAX_PAYMENT_PARTS,
    ).default([]),
    againstIds: listOf(id, 200)
      .default([])
      .describe('The open items to settle. Defaults to the oldest first'),
    isAdvance: z
      .boolean()
      .default(false)
      .describe('Keep what a payment leaves over as credit'),
  })
  .refine(form => form.kind === 'offset' || form.parts.length > 0, {
    path: ['parts'],
    error: 'Enter an amount and its account.',
  });

// Using credit moves no money, so whatever a form still holds in its parts is dropped.
export const newPayment = z.preprocess(
  form => (form?.kind === 'offset' ? { ...form, parts: [] } : form),
  payment,
);

export const agreement = z.object({ date, storeId: id.nullish() });

const inPeriod = query =>
  query.extend({ from: date, to: date }).refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Pick an end on or after the start.',
  });

export const periodQuery = inPeriod(storeQuery);

export const profitEntryQuery = inPeriod(
  listQuery.extend({
    figure: z.enum(Object.keys(PROFIT_FIGURES)),
    category: text(40).optional(),
  }),
);

export const categoryQuery = z.object({ kind: cashEntryKind });
export const openItemQuery = z.object({ storeId: id });

export const voucherQuery = listQuery.extend({
  kind: z.enum(Object.keys(VOUCHER_KINDS)).optional(),
});

const partyType = newParty.shape.type;

export const ageingQuery = storeQuery.extend({ type: partyType });

export const debtQuery = listQuery.extend({
  type: partyType,
  band: z.coerce
    .number()
    .int()
    .min(0)
    .max(AGE_BANDS.length - 1)
    .optional()
    .describe('Only those with a debt in this age band, counted from 0'),
});

export const storeDebtQuery = listQuery.extend({
  debtorId: id,
  creditorId: id,
});
