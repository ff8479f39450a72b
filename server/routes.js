import { accountRoutes } from './accounts/routes.js';
import { analyticsRoutes } from './ai/analytics/routes.js';
import { insightRoutes } from './ai/insight/routes.js';
import { marketingRoutes } from './ai/marketing/routes.js';
import { orderEntryRoutes } from './ai/orders/routes.js';
import { aiRoutes } from './ai/routes.js';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import { companyRoutes } from './company/routes.js';
import { sql } from './db/sql.js';
import { documentRoutes } from './documents/routes.js';
import { homeRoutes } from './home/routes.js';
import { PUBLIC } from './http/access.js';
import { done } from './http/responses.js';
import { jobRoutes } from './jobs/routes.js';
import { partyRoutes } from './parties/routes.js';
import { photoRoutes } from './photos/routes.js';
import { printingRoutes } from './printing/routes.js';
import { productRoutes } from './products/routes.js';
import { scanningRoutes } from './scanning/routes.js';
import { serialRoutes } from './serials/routes.js';
import { stockRoutes } from './stock/routes.js';
import { subsidyRoutes } from './subsidy/routes.js';
import { syncRoutes } from './sync/routes.js';

const health = {
  route: 'GET /health',
  summary: 'Answers 200 when the database does',
  access: PUBLIC,
  response: done,
  handle: ({ db }) => db.row(sql`select true as ok`),
};

export const apiRoutes = [
  health,
  ...accountRoutes,
  ...aiRoutes,
  ...analyticsRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...companyRoutes,
  ...documentRoutes,
  ...homeRoutes,
  ...insightRoutes,
  ...jobRoutes,
  ...marketingRoutes,
  ...orderEntryRoutes,
  ...partyRoutes,
  ...photoRoutes,
  ...printingRoutes,
  ...productRoutes,
  ...scanningRoutes,
  ...serialRoutes,
  ...stockRoutes,
  ...subsidyRoutes,
  ...syncRoutes,
];
