import { accountRoutes } from './accounts/routes.js';
import { authRoutes } from './auth/routes.js';
import { companyRoutes } from './company/routes.js';
import { sql } from './db/sql.js';
import { documentRoutes } from './documents/routes.js';
import { homeRoutes } from './home/routes.js';
import { PUBLIC } from './http/access.js';
import { done } from './http/responses.js';
import { partyRoutes } from './parties/routes.js';
import { productRoutes } from './products/routes.js';
import { serialRoutes } from './serials/routes.js';
import { stockRoutes } from './stock/routes.js';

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
  ...authRoutes,
  ...companyRoutes,
  ...documentRoutes,
  ...homeRoutes,
  ...partyRoutes,
  ...productRoutes,
  ...serialRoutes,
  ...stockRoutes,
];
