import { z } from 'zod';
import {
  MAX_QTY,
  flag,
  id,
  listOf,
  listQuery,
  serial,
  wholeNumber,
} from './fields.js';
import { productStatus } from './products.js';

export const stockQuery = listQuery.extend({
  productId: id.optional(),
  warehouseId: id.optional(),
  status: productStatus.optional(),
});

export const unitQuery = stockQuery.extend({
  customerId: id.optional(),
  status: z
    .enum(['in_stock', 'sold', 'loaned', 'returned', 'in_repair', 'scrapped'])
    .optional(),
  onHand: flag.optional(),
});

export const serialOnly = z.object({ serial });

export const faultyGoodsDecision = z.object({
  action: z.enum(['restock', 'scrap']),
  productId: id,
  warehouseId: id,
  qty: wholeNumber(1, MAX_QTY),
  serials: listOf(serial, 1000).default([]),
});
