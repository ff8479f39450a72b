import { z } from 'zod';
import {
  boolean,
  costOnly,
  integer,
  maybeString,
  money,
  string,
} from '../http/responses.js';
import { level } from '../stock/responses.js';

const link = z.object({ productId: string, name: string });

/** What a document's line needs to know of its product. */
export const productOnLine = z.object({
  id: string,
  name: string,
  sku: string,
  unit: string,
  cost: costOnly(money),
  price: money,
  serialTracked: boolean,
  subsidyEligible: boolean,
  status: string,
  components: z.array(link.extend({ qty: integer, serialTracked: boolean })),
});

export const product = productOnLine.extend({
  companyId: string,
  barcode: string,
  category: string,
  brand: string,
  model: string,
  isAccessory: boolean,
  subsidyCategory: maybeString,
  lowStockLevel: integer,
  warrantyMonths: integer,
  qty: integer,
  available: integer,
  stock: z.array(level),
});

export const productDetail = product.extend({
  fits: z.array(link),
  accessories: z.array(link),
  hasMoved: boolean,
});
