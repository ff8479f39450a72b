import { z } from 'zod';
import { string } from '../http/responses.js';

export const savedReport = z.object({
  id: string,
  companyId: string,
  kind: z.enum(['report', 'marketing', 'insight', 'forecast']),
  prompt: string,
  output: string,
  createdAt: string,
  createdBy: string,
  createdByName: string,
});
