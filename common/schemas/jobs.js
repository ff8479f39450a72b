import { z } from 'zod';
import { JOB_STATUS_LABELS, JOB_TYPE_LABELS, STARS } from '../jobs.js';
import { ZERO, exceeds } from '../money.js';
import {
  amount,
  date,
  id,
  instant,
  listQuery,
  requiredText,
  storeQuery,
  text,
  wholeNumber,
} from './fields.js';

export const jobChange = z
  .object({
    type: z.enum(Object.keys(JOB_TYPE_LABELS), 'Choose a type of job.'),
    customerId: id,
    phone: text(40),
    address: text(300),
    appliance: text(200),
    serial: text(64),
    note: text(1000).describe('What is wanted'),
    fee: amount,
  })
  .partial();

export const newJob = jobChange.extend({
  type: jobChange.shape.type.unwrap(),
  customerId: id,
  storeId: id,
  saleId: id.nullish(),
  scheduledAt: instant.nullish().describe('When the customer would like it'),
});

export const dispatch = z.object({
  technicianId: id,
  scheduledAt: instant,
  minutes: wholeNumber(15, 12 * 60).default(60),
});

export const slotQuery = z.object({
  scheduledAt: instant,
  minutes: z.coerce.number().pipe(dispatch.shape.minutes),
});

export const completion = z
  .object({
    outcome: text(1000).default('').describe('What was done'),
    fee: amount,
    paid: amount.default(ZERO),
    accountId: id.optional().describe("Defaults to the store's first account"),
  })
  .refine(({ fee, paid }) => !exceeds(paid, fee), {
    error: 'Enter no more than the fee.',
    path: ['paid'],
    when: ({ issues }) => issues.length === 0,
  });

export { voiding as cancellation } from './documents.js';

export const jobQuery = listQuery.extend({
  status: z.enum(['open', ...Object.keys(JOB_STATUS_LABELS)]).optional(),
  technicianId: id.optional(),
  customerId: id.optional(),
});

export const dayQuery = storeQuery.extend({ date });

export const digitsOf = phone => phone.normalize('NFKC').replace(/\D/g, '');

export const repairRequest = z.object({
  name: requiredText(120),
  phone: text(40).refine(
    phone => digitsOf(phone).length >= 6,
    'Enter a phone number that we can call.',
  ),
  address: requiredText(300),
  appliance: requiredText(200),
  serial: text(64).default(''),
  note: requiredText(1000),
});

export const rating = z.object({
  rating: z
    .enum(STARS.map(String), 'Choose from one to five stars.')
    .transform(Number),
  comment: text(1000).default(''),
});
