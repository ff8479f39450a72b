import { STAFF } from '@nameplate/common/roles';
import { storeQuery } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { boolean, integer, money, string } from '../http/responses.js';
import { readHome } from './home.js';

const home = z.object({
  salesToday: money.describe('Net of returns and voids'),
  week: z.array(z.object({ date: string, sales: money })),
  lowStock: integer,
  overdueLoans: integer,
  openJobs: integer,
  hasProducts: boolean,
  hasDocuments: boolean,
});

export const homeRoutes = [
  {
    route: 'GET /home',
    summary: "Today's figures",
    access: STAFF,
    query: storeQuery,
    response: home,
    handle: readHome,
  },
];
