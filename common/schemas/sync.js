import { z } from 'zod';
import { text } from './fields.js';

export const PARTIES_ON_PHONE = 5000;

export const syncQuery = z.object({
  cursor: text(8000).optional(),
  limit: z.coerce.number().int().min(1).max(5000).default(5000),
});
