import { STAFF } from '@nameplate/common/roles';
import { byId, listQuery } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { done, integer, pageOf, string } from '../http/responses.js';
import { readAllowance } from './allowance.js';
import { savedReport } from './responses.js';
import { deleteReport, getReport, listReports } from './saved.js';

const allowance = z.object({
  plan: string,
  used: integer,
  freeCalls: integer,
  left: integer.nullable().describe('Null on the Pro plan'),
  renewsOn: string,
});

export const aiRoutes = [
  {
    route: 'GET /ai/allowance',
    summary: "This month's use of AI",
    access: STAFF,
    response: allowance,
    handle: readAllowance,
  },
  {
    route: 'GET /ai/reports',
    summary: 'List saved reports, insights, forecasts and marketing texts',
    access: STAFF,
    query: listQuery
      .pick({ cursor: true, limit: true })
      .extend({ kind: savedReport.shape.kind.optional() }),
    response: pageOf(savedReport),
    handle: (context, { query }) => listReports(context, query),
  },
  {
    route: 'GET /ai/reports/:id',
    summary: 'Reopen a saved report',
    access: STAFF,
    params: byId,
    // Its own schema cut it down when it was saved.
    response: savedReport.extend({ content: z.unknown() }),
    handle: (context, { params }) => getReport(context, params.id),
  },
  {
    route: 'DELETE /ai/reports/:id',
    summary: 'Delete a saved report',
    access: STAFF,
    params: byId,
    response: done,
    handle: (context, { params }) => deleteReport(context, params.id),
  },
];
