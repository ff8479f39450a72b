import { STAFF } from '@nameplate/common/roles';
import { periodQuery } from '@nameplate/common/schemas/accounts';
import {
  forecastRequest,
  reportRequest,
} from '@nameplate/common/schemas/analytics';
import { byId, storeQuery } from '@nameplate/common/schemas/fields';
import { PDF } from '../../printing/pdf.js';
import { asAiCall } from '../allowance.js';
import { savedReport } from '../responses.js';
import { readDashboard } from './dashboard.js';
import { makeForecast } from './forecast/forecast.js';
import { printReport } from './reports/printout.js';
import { writeReport } from './reports/report.js';
import { dashboard, forecast, report } from './responses.js';

export const analyticsRoutes = [
  {
    route: 'GET /ai/dashboard',
    summary: 'Key figures for a period, against the period before',
    access: STAFF,
    query: periodQuery,
    response: dashboard,
    handle: (context, { query }) => readDashboard(context, query),
  },
  {
    route: 'POST /ai/forecast',
    summary: 'Forecast sales, with what to restock and what to promote',
    access: STAFF,
    query: storeQuery,
    body: forecastRequest,
    response: savedReport.extend({ content: forecast }),
    handle: (context, { body }) =>
      asAiCall(context, () => makeForecast(context, body)),
  },
  {
    route: 'POST /ai/reports',
    summary: 'Write a report from a typed request',
    access: STAFF,
    query: storeQuery,
    body: reportRequest,
    response: savedReport.extend({ content: report }),
    handle: (context, { body }) =>
      asAiCall(context, () => writeReport(context, body.prompt)),
  },
  {
    route: 'GET /ai/reports/:id/pdf',
    summary: 'Print a report',
    access: STAFF,
    params: byId,
    produces: PDF,
    handle: (context, { params }) => printReport(context, params.id),
  },
];
