import { z } from 'zod';
import { isTimeZone } from '../dates.js';
import { STAFF } from '../roles.js';
import { id, listOf, login, requiredText, text } from './fields.js';

export const currency = text(3)
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Choose a currency.');
export const timeZone = requiredText(64).refine(
  isTimeZone,
  'Choose a time zone.',
);

const name = requiredText(80);

export const companyChange = z
  .object({ name, currency, timeZone, crossStoreReturns: z.boolean() })
  .partial();

export const newStore = z.object({
  name,
  code: text(6)
    .toUpperCase()
    .regex(/^[A-Z0-9]*$/, 'Use letters A to Z and digits.')
    .optional(),
  address: text(300).optional(),
  phone: text(40).optional(),
  isActive: z.boolean().optional(),
});
export const storeChange = newStore.partial();

export const newWarehouse = z.object({ storeId: id, name });
export const warehouseChange = z.object({ name });

const withPosition = fields =>
  z
    .object({
      ...fields,
      role: z.enum(STAFF, 'Choose a role.'),
      storeIds: listOf(id, 500),
    })
    .refine(({ role, storeIds }) => role === 'hq' || storeIds.length > 0, {
      path: ['storeIds'],
      error: 'Choose at least one store.',
    });

export const newInvite = withPosition({ login });
export const staffChange = withPosition({ name, isActive: z.boolean() });
