import { z } from 'zod';
import { boolean, integer, maybeString, string } from '../http/responses.js';

export const unit = z.object({
  id: string,
  serial: string,
  status: string,
  isVoid: boolean,
  productId: string,
  productName: string,
  storeId: string,
  warehouseId: maybeString,
  customerId: maybeString,
  saleId: maybeString,
  soldAt: maybeString,
  warrantyUntil: maybeString,
  reservationId: maybeString,
  parentId: maybeString,
});

const ifOpenToCaller = string.nullish();

const event = z.object({
  id: integer,
  kind: string.describe(
    'A document type, or void, released, restocked, scrapped, corrected, install or repair',
  ),
  at: string,
  storeName: string,
  note: ifOpenToCaller,
  documentId: ifOpenToCaller,
  documentNumber: ifOpenToCaller,
  documentType: ifOpenToCaller,
  jobId: ifOpenToCaller,
  jobNumber: ifOpenToCaller,
  jobStatus: ifOpenToCaller,
  partyId: ifOpenToCaller,
  partyName: ifOpenToCaller,
  toStoreName: ifOpenToCaller,
  toWarehouseName: ifOpenToCaller,
});

const relative = z.object({ serial: string, productName: string });

export const trace = unit.extend({
  storeName: string,
  warehouseName: maybeString,
  customerName: maybeString,
  insideOf: relative.nullable(),
  parts: z.array(relative),
  events: z.array(event).describe('Oldest first'),
});
