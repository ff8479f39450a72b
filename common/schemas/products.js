import { z } from 'zod';
import { ZERO } from '../money.js';
import {
  MAX_QTY,
  amount,
  flag,
  id,
  listOf,
  listQuery,
  requiredText,
  text,
  wholeNumber,
} from './fields.js';

export const MAX_PART_QTY = 1000;

export const productStatus = z.enum(['active', 'disabled']);

export const PRODUCT_DEFAULTS = {
  sku: '',
  barcode: '',
  category: '',
  brand: '',
  model: '',
  unit: 'pc',
  cost: ZERO,
  serialTracked: false,
  isAccessory: false,
  subsidyEligible: false,
  subsidyCategory: null,
  lowStockLevel: 0,
  warrantyMonths: 0,
  status: 'active',
};

const fields = {
  name: requiredText(200),
  sku: text(64),
  barcode: text(64),
  category: text(80),
  brand: text(80),
  model: text(80),
  unit: requiredText(20),
  cost: amount,
  price: amount,
  serialTracked: z.boolean(),
  isAccessory: z.boolean(),
  subsidyEligible: z.boolean(),
  subsidyCategory: text(80).nullable(),
  lowStockLevel: wholeNumber(0, MAX_QTY),
  warrantyMonths: wholeNumber(0, 600),
  status: productStatus,
  fits: listOf(z.object({ productId: id }), 500),
  components: listOf(
    z.object({ productId: id, qty: wholeNumber(1, MAX_PART_QTY) }),
    50,
  ),
};

export const productChange = z.object(fields).partial();
export const newProduct = productChange.extend({
  name: fields.name,
  price: fields.price,
});

export const productQuery = listQuery.extend({
  status: z.enum([...productStatus.options, 'all']).default('active'),
  category: text(80).optional(),
  accessories: flag.optional(),
  bundles: flag.optional(),
  lowStock: flag.optional(),
});
