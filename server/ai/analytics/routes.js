import { STAFF } from '@nameplate/common/roles';
import { periodQuery } from '@nameplate/common/schemas/accounts';
import { readDashboard } from './dashboard.js';
import { dashboard } from './responses.js';

export const analyticsRoutes = [
  {
    route: 'GET /ai/dashboard',
    summary: 'Key figures for a period, against the period before',
    access: STAFF,
    query: periodQuery,
    response: dashboard,
    handle: (context, { query }) => readDashboard(context, query),
  },
];
