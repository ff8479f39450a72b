import { z } from 'zod';
import { costOnly, integer, money, string } from '../http/responses.js';

export const level = z.object({
  productId: string,
  warehouseId: string,
  qty: integer,
  available: integer,
  reserved: integer,
  held: integer,
  loaned: integer,
  avgCost: costOnly(money),
  value: costOnly(money),
});
