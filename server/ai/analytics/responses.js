import { MEASURES } from '@nameplate/common/analytics';
import { z } from 'zod';
import {
  boolean,
  costOnly,
  integer,
  maybeString,
  money,
  string,
} from '../../http/responses.js';

const period = z.object({ from: string, to: string });

const pair = z
  .object({ now: maybeString, before: maybeString })
  .describe('A decimal figure for the period, and for the one before');

// Only the measures that were asked for are there.
const figures = z.object(
  Object.fromEntries(
    Object.entries(MEASURES).map(([measure, { showsCost }]) => [
      measure,
      showsCost ? costOnly(pair) : pair.optional(),
    ]),
  ),
);

const group = figures.extend({ key: string, name: string });
const groups = z.array(group);

export const dashboard = z.object({
  period,
  before: period,
  sales: pair,
  units: pair,
  orders: pair,
  averageSale: pair,
  profit: costOnly(pair),
  stockValue: costOnly(money),
  running: z.array(z.object({ date: string, now: money, before: money })),
  bestSellers: groups,
  categories: groups,
  stores: groups,
  salespeople: groups,
  channels: groups,
});

const stocked = z.object({
  productId: string,
  name: string,
  available: integer,
});
const longList = item => z.object({ count: integer, items: z.array(item) });

export const forecast = z.object({
  storeId: maybeString,
  productId: maybeString,
  measure: z.enum(['sales', 'units']),
  method: string,
  basis: string.describe('How it was made, and its error on the past'),
  accuracy: z
    .object({ months: integer, error: z.number(), naiveError: z.number() })
    .nullable(),
  past: z.array(z.object({ month: string, actual: string })),
  soFar: string.describe('Sold in the current month'),
  coming: z
    .array(
      z.object({ month: string, expected: string, low: string, high: string }),
    )
    .describe('Twelve months, from the current one on'),
  season: z
    .array(z.object({ month: string, percent: integer }))
    .describe('Each month against an average one; empty without a pattern'),
  bestSellers: groups,
  restock: longList(
    stocked.extend({ promised: integer, expected: string, qty: integer }),
  ),
  slowStock: longList(
    stocked.extend({ soldInYear: integer, value: costOnly(money) }),
  ),
});

export const report = z.object({
  title: string,
  understood: z.array(z.object({ label: string, value: string })),
  period,
  before: period,
  measures: z.array(string).describe('The one that leads comes first'),
  by: string,
  isOverTime: boolean,
  total: figures,
  rows: z.array(group.extend({ label: string.optional() })),
});
