import { z } from 'zod';
import { boolean, maybeString, string } from '../http/responses.js';

export const user = z.object({
  id: string,
  companyId: string,
  authUserId: string,
  name: string,
  role: string,
  storeIds: z.array(string),
  isActive: boolean,
});

export const company = z.object({
  id: string,
  name: string,
  currency: string,
  timeZone: string,
  crossStoreReturns: boolean,
  plan: string,
  planExpiresAt: maybeString,
});

export const store = z.object({
  id: string,
  companyId: string,
  name: string,
  code: string,
  address: string,
  phone: string,
  isActive: boolean,
});

export const warehouse = z.object({
  id: string,
  storeId: string,
  storeName: string,
  name: string,
});

export const workspace = z.object({
  user,
  company,
  stores: z.array(store),
  warehouses: z.array(warehouse),
  otherWarehouses: z
    .array(warehouse)
    .describe('Where else a manager may send a transfer'),
  accounts: z.array(z.object({ id: string, storeId: string, name: string })),
});
