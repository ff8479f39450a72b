import { z } from 'zod';
import { CHANNEL_LABELS, DOCUMENT_TYPES } from '../documentTypes.js';
import { ZERO } from '../money.js';
import {
  MAX_QTY,
  amount,
  date,
  id,
  instant,
  listOf,
  listQuery,
  requiredText,
  serial,
  text,
  wholeNumber,
} from './fields.js';

export const MAX_LINES = 1000;
const MAX_SERIALS = 10_000;

const documentType = z.enum(
  Object.keys(DOCUMENT_TYPES),
  'Choose a type of document.',
);
const orNull = field => field.nullable().default(null);
const serials = listOf(serial, MAX_SERIALS).default([]);

export const draftLine = z.object({
  productId: id,
  qty: wholeNumber(0, MAX_QTY),
  unitPrice: orNull(amount).describe(
    "Defaults to the source's price, or else the product's",
  ),
  discount: amount.default(ZERO),
  serials,
  componentSerials: serials.describe(
    'The tracked parts that go into a bundle or come out',
  ),
  faulty: z.boolean().default(false),
  countedAt: orNull(instant),
});

const serialCount = lines =>
  lines.reduce(
    (count, line) => count + line.serials.length + line.componentSerials.length,
    0,
  );

export const draftDocument = z.object({
  type: documentType,
  storeId: id,
  warehouseId: id,
  toWarehouseId: orNull(id),
  partyId: orNull(id),
  sourceDocumentId: orNull(id),
  jobId: orNull(id).describe('The job that a sale supplies parts for'),
  discount: amount.default(ZERO),
  paid: amount.default(ZERO),
  accountId: orNull(id).describe("Defaults to the store's first account"),
  useCredit: z
    .boolean()
    .default(false)
    .describe("Pay a sale from the customer's credit"),
  refund: amount
    .default(ZERO)
    .describe('Credit that a sale leaves over and that is handed back'),
  isExchange: z
    .boolean()
    .default(false)
    .describe(
      "Keep a sale return's credit for a sale to follow, and not for older debts",
    ),
  subsidyAmount: amount.default(ZERO),
  channel: z.enum(Object.keys(CHANNEL_LABELS)).default('shop'),
  dueDate: orNull(date),
  isOpening: z.boolean().default(false),
  note: text(1000).default(''),
  queuedAt: orNull(instant),
  lines: listOf(draftLine, MAX_LINES).refine(
    lines => serialCount(lines) <= MAX_SERIALS,
    `A document holds at most ${MAX_SERIALS} serials.`,
  ),
});

export const voiding = z.object({ reason: requiredText(300) });

export const documentQuery = listQuery.extend({
  type: text(300)
    .transform(list => list.split(','))
    .pipe(z.array(documentType))
    .optional()
    .describe('One type, or several with commas between'),
  status: z.enum(['draft', 'posted', 'voided', 'open', 'overdue']).optional(),
  partyId: id.optional(),
  productId: id.optional(),
  from: date.optional(),
  to: date.optional(),
});
