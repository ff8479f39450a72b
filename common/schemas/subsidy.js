import { z } from 'zod';
import { OPEN_STAGES } from '../subsidy.js';
import { id, listQuery, positiveAmount, text } from './fields.js';

export const application = z
  .object({
    buyerName: text(120),
    idNumber: text(40),
    invoiceNumber: text(60),
    applicationRef: text(60),
    oldAppliance: text(300),
  })
  .partial();

export const newClaim = application.extend({
  documentId: id,
  subsidyAmount: positiveAmount,
});

export const claimStep = z.object({
  note: text(300).default(''),
  accountId: id
    .optional()
    .describe(
      "Where a settlement is paid. Defaults to the store's first account",
    ),
});

export const undoing = z.object({
  stepId: id.describe('The latest step, so that two requests cannot undo two'),
});

export const claimQuery = listQuery.extend({
  status: z
    .enum([...OPEN_STAGES, 'settled', 'closed'])
    .optional()
    .describe('"closed" is every claim that ended unpaid'),
});
