import { z } from 'zod';
import { integer, maybeString, money, string } from '../http/responses.js';

export const claimSummary = z.object({
  id: string,
  storeId: string,
  storeName: string,
  documentId: string,
  documentNumber: string,
  customerId: string,
  customerName: string,
  subsidyAmount: money.describe('What is left after returns'),
  status: string,
  stage: string.describe('The status, or how the claim ended unpaid'),
  applicationRef: maybeString,
  createdAt: string,
  settledAt: maybeString,
});

const line = z.object({
  seq: integer,
  productId: string,
  name: string,
  subsidyCategory: maybeString,
  serials: z.array(string),
  amount: money.describe("This line's share of the subsidy"),
});

const step = z.object({
  id: string,
  action: string,
  note: string,
  createdAt: string,
  createdByName: string,
  undoneAt: maybeString,
  undoneByName: maybeString,
});

export const claim = claimSummary.extend({
  buyerName: maybeString,
  idNumberEnding: maybeString,
  invoiceNumber: maybeString,
  oldAppliance: maybeString,
  accountId: maybeString,
  accountName: maybeString,
  customerDue: money.describe('On the sale; negative where they overpaid'),
  lines: z.array(line),
  steps: z.array(step),
});

export const buyerId = z.object({ idNumber: maybeString });

export const claimTotals = z.object({
  owed: money.describe('Drafts, and claims submitted or approved'),
  stages: z.array(z.object({ stage: string, count: integer, amount: money })),
});
