import { z } from 'zod';
import {
  boolean,
  integer,
  maybeString,
  money,
  pageOf,
  string,
} from '../../http/responses.js';

const number = z.number();
const maybeNumber = number.nullable();
const orNull = schema => schema.nullable().default(null);
const rules = z.record(string, z.union([string, number]).optional());
const person = z.object({
  id: string,
  name: string,
  phone: string,
  storeId: string.describe('Where they last bought'),
});
const customer = person.extend({
  standing: maybeString,
  doNotContact: boolean,
});

const appliances = z
  .array(
    z.object({
      productId: string,
      name: string,
      boughtOn: string,
      wear: maybeNumber.describe(
        'The share of its service life that has passed',
      ),
      warrantyUntil: maybeString.describe('Null once it has ended'),
    }),
  )
  .default([]);

const pitch = z.object({
  title: string,
  reason: string,
  offer: orNull(
    z.object({
      productId: string,
      name: string,
      category: string,
      price: money,
      merits: string,
      storeId: string,
      warehouseId: string,
      available: integer,
    }),
  ),
  message: string,
});

const suggestion = pitch.extend({
  kind: string,
  summary: string,
  customer: person.extend({ overdueDebt: money }),
  evidence: z.array(
    z.object({
      type: z.enum(['document', 'serial', 'job']),
      id: string,
      label: string,
    }),
  ),
  expectedValue: money,
});

const figures = z.object({
  customers: integer,
  purchases: integer,
  spent: money,
  averageSpend: money.nullable(),
  repeatPurchaseRate: maybeNumber,
  typicalGapDays: maybeNumber,
  chanceOfBuying: maybeNumber,
});

const accuracy = z.object({
  summary: string,
  test: orNull(
    z.object({
      days: integer,
      customers: integer,
      expectedBuyers: integer,
      actualBuyers: integer,
      likeliestRate: number,
      othersRate: number,
    }),
  ),
});

const preferred = z.array(
  z.object({
    name: string,
    spent: money,
    share: number,
    everyoneShare: number.optional(),
  }),
);

export const comparison = z.object({ segment: figures, everyone: figures });

export const insightContent = z.object({
  name: string,
  customer: orNull(customer),
  segment: orNull(rules),
  comparison: orNull(comparison),
  spent: money,
  purchaseFrequency: z.object({
    purchases: integer,
    firstPurchaseOn: maybeString,
    lastPurchaseOn: maybeString,
    typicalGapDays: maybeNumber,
  }),
  repeatPurchaseRate: maybeNumber.describe(
    "The share of a segment who bought again, or of one customer's purchases that followed their first",
  ),
  preferredCategories: preferred,
  preferredBrands: preferred,
  appliances,
  priceRange: orNull(z.object({ low: money, typical: money, high: money })),
  prediction: orNull(
    z.object({
      chanceOfBuying: number.describe('In the next six months'),
      expectedPurchases: number.describe('In the next twelve months'),
      expectedSpend: money,
    }),
  ),
  accuracy,
  campaign: orNull(pitch),
  suggestions: z.array(suggestion),
});

export const insight = insightContent.extend({
  id: string.describe('Of the saved AiReport'),
  createdAt: string,
});

export const overview = z.object({
  everyone: figures,
  standings: z.array(
    z.object({
      standing: string,
      customers: integer,
      spent: money,
      shareOfSales: number,
    }),
  ),
  cohorts: z.array(
    z.object({
      firstYear: integer,
      customers: integer,
      repeatPurchaseRate: number,
    }),
  ),
  accuracy,
});

export const member = z.object({
  id: string,
  name: string,
  standing: string,
  purchases: integer,
  spent: money,
  lastPurchaseOn: string,
  chanceOfBuying: maybeNumber,
});

export const savedSegment = z.object({
  id: string,
  name: string,
  rules,
  createdBy: string,
});

export const callList = pageOf(suggestion).extend({
  results: z.object({ contacted: integer, bought: integer, sales: money }),
});

export const callSheet = z.object({
  customer,
  appliances,
  suggestions: z.array(suggestion),
  contacts: z.array(
    z.object({
      id: string,
      outcome: string,
      note: string,
      createdAt: string,
      createdByName: string,
    }),
  ),
});

export const serviceLifeList = pageOf(
  z.object({
    category: string,
    years: integer.nullable(),
    usualYears: integer.nullable(),
  }),
);
