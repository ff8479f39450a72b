import { z } from 'zod';
import {
  boolean,
  integer,
  maybeString,
  money,
  string,
} from '../http/responses.js';

export const jobSummary = z.object({
  id: string,
  number: string,
  type: string,
  status: string,
  isOpen: boolean,
  storeId: string,
  storeName: string,
  customerId: string,
  customerName: string,
  address: string,
  appliance: string,
  serial: string,
  serialUnitId: maybeString.describe('Null for a serial that we never sold'),
  note: string,
  technicianId: maybeString,
  technicianName: maybeString,
  scheduledAt: maybeString,
  minutes: integer,
  hasClash: boolean.describe('Its technician has another visit at that time'),
  fee: money,
  rating: integer.nullable(),
  ratingComment: maybeString,
  requestedBy: maybeString.describe('The name given on the public page'),
  createdAt: string,
  endedAt: maybeString,
});

const sale = z.object({
  id: string,
  number: maybeString,
  status: string,
  total: money,
});

export const job = jobSummary.extend({
  phone: string,
  outcome: string.describe('What was done, or why it was cancelled'),
  startedAt: maybeString,
  paid: money,
  due: money,
  sale: sale.nullable(),
  partsSales: z.array(sale),
  warrantyUntil: maybeString,
  objection: maybeString.describe('Why its serial keeps it from going ahead'),
  ratingUrl: maybeString.describe('Set while a done job awaits its rating'),
});

const person = z.object({ id: string, name: string });

export const technician = person.extend({
  hasClash: boolean,
  visits: z.array(z.object({ scheduledAt: string, minutes: integer })),
});

export const technicianDay = person.extend({ jobs: z.array(jobSummary) });

export const technicianRatings = person.extend({
  done: integer,
  rated: integer,
  average: z.number().nullable(),
  counts: z.array(integer).describe('Of one star, two stars and so on'),
});

export const repairLink = z.object({
  url: string,
  qrCode: string.describe('A PNG, as a data URL'),
});
