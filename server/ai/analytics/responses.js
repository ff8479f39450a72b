import { MEASURES } from '@nameplate/common/analytics';
import { z } from 'zod';
import { costOnly, maybeString, money, string } from '../../http/responses.js';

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

const groups = z.array(figures.extend({ key: string, name: string }));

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
