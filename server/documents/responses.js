import { z } from 'zod';
import {
  boolean,
  costOnly,
  integer,
  maybeString,
  money,
  string,
} from '../http/responses.js';
import { productOnLine } from '../products/responses.js';

const serials = z.array(string);

const outcome = z
  .object({
    bookQty: integer,
    difference: integer,
    missing: serials,
    found: serials,
    flags: z.array(
      z.object({
        message: string,
        serial: string.optional(),
        documentId: string.optional(),
      }),
    ),
    parts: z.array(z.object({ productId: string, name: string, qty: integer })),
  })
  .partial()
  .describe("A count's differences, or a bundle's parts");

const plannedLine = z.object({
  seq: integer,
  productId: string,
  qty: integer,
  unitPrice: money,
  discount: money,
  net: money,
  cost: costOnly(money.nullable()),
  outcome: outcome.nullable(),
});

const line = plannedLine.extend({
  id: string,
  documentId: string,
  product: productOnLine,
  serials,
  componentSerials: serials,
  faulty: boolean,
  countedAt: maybeString,
  leftQty: integer,
  leftNet: money,
  leftSerials: serials,
});

const link = z.object({
  id: string,
  type: string,
  number: maybeString,
  status: string,
  total: money,
  savedAt: string,
});

export const documentSummary = link.extend({
  companyId: string,
  storeId: string,
  storeName: string,
  partyId: maybeString,
  partyName: maybeString,
  warehouseId: string,
  warehouseName: string,
  toWarehouseId: maybeString,
  toWarehouseName: maybeString,
  toStoreName: maybeString,
  paid: money,
  due: money.describe(
    'What is still owed on it; negative for credit that it holds',
  ),
  qty: integer,
  leftQty: integer,
  isOpen: boolean,
  isOpening: boolean,
  dueDate: maybeString,
  postedAt: maybeString,
  queuedAt: maybeString,
});

export const document = documentSummary.extend({
  sourceDocumentId: maybeString,
  jobId: maybeString,
  discount: money,
  refund: money,
  subsidyAmount: money,
  useCredit: boolean,
  isExchange: boolean,
  creditUsed: money,
  deposit: money.describe(
    'The credit that a sale following this document would use',
  ),
  accountId: maybeString,
  accountName: maybeString,
  channel: string,
  note: string,
  createdBy: string,
  createdByName: string,
  closedAt: maybeString,
  voidedAt: maybeString,
  voidedByName: maybeString,
  voidReason: maybeString,
  claim: z.object({ id: string, status: string, amount: money }).nullable(),
  sources: z.array(link),
  followers: z.array(link),
  lines: z.array(line),
});

export const preview = z.object({
  partyId: maybeString,
  partyName: maybeString,
  total: money,
  payable: money.describe('The most that `paid` may be'),
  lines: z.array(plannedLine),
});
