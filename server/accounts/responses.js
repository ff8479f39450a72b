import { PROFIT_FIGURES } from '@nameplate/common/accounts';
import { z } from 'zod';
import {
  boolean,
  costOnly,
  integer,
  maybeString,
  money,
  string,
} from '../http/responses.js';

export const destination = z.object({
  id: string,
  storeId: string,
  storeName: string,
  name: string,
});
export const account = destination.extend({ balance: costOnly(money) });

const explained = z.object({
  label: string,
  amount: money,
  cause: z
    .object({
      type: z.enum(['document', 'voucher', 'job', 'claim']),
      id: string,
      number: string,
      name: maybeString.describe('Its customer, supplier or category'),
    })
    .nullable()
    .describe("Null for scrapped goods, and for another store's record"),
  isElsewhere: boolean.describe('Another store wrote it'),
});

export const entry = explained.extend({
  id: integer,
  date: string,
  isReversal: boolean,
  detail: string.optional(),
});

const movement = entry.extend({ kind: string, balance: money });

export const ledgerEntry = movement.extend({
  accountId: string,
  documentId: maybeString,
});

export const voucherSummary = z.object({
  id: string,
  kind: string,
  number: string,
  storeId: string,
  storeName: string,
  partyId: maybeString,
  partyName: maybeString,
  category: maybeString,
  amount: money,
  note: string,
  date: string,
  reversedAt: maybeString,
  parts: z.array(
    z.object({
      accountId: string,
      accountName: string,
      storeId: string,
      storeName: string,
      amount: money.describe('Positive for money in'),
    }),
  ),
});

export const voucher = voucherSummary.extend({
  setAgainst: z.array(explained),
  advance: money.nullable().describe('What it left over as credit'),
  createdAt: string,
  createdByName: string,
  reversedByName: maybeString,
  reversalReason: maybeString,
});

const openItem = explained.extend({ againstId: string, date: string });

export const openItems = z.object({
  debts: z.array(openItem),
  credits: z.array(openItem),
});

const debtTotals = z.object({
  owed: money,
  credit: money.describe('Deposits, advances and credit from returns'),
  balance: money,
});

export const ageing = debtTotals.extend({
  bands: z.array(money).describe('What is owed, by age, youngest first'),
});

export const debt = debtTotals.extend({
  id: string,
  name: string,
  phone: string,
  owedSince: maybeString,
});

export const agreed = z.object({
  storeId: string,
  storeName: string,
  date: string,
  balance: money,
  agreedByName: string,
  hasChanged: boolean.describe('That day saw more entries afterwards'),
});

export const statement = z.object({
  party: z.object({ id: string, type: string, name: string }),
  from: string,
  to: string,
  opening: money,
  charged: money,
  credited: money,
  closing: money,
  movements: z.array(movement),
  agreements: z.array(agreed),
});

const figures = z.object(
  Object.fromEntries(
    [...Object.keys(PROFIT_FIGURES), 'profit'].map(name => [
      name,
      costOnly(money),
    ]),
  ),
);

export const profit = figures.extend({
  stores: z.array(figures.extend({ storeId: string, name: string })),
  categories: z.array(
    z.object({ figure: string, category: string, amount: costOnly(money) }),
  ),
  series: z.array(
    z.object({
      from: string,
      to: string,
      label: string,
      profit: costOnly(money),
    }),
  ),
});

export const storeDebt = z.object({
  debtorId: string,
  debtorName: string,
  creditorId: string,
  creditorName: string,
  amount: money,
});
