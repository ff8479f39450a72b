import { STAFF } from '@nameplate/common/roles';
import { storeQuery } from '@nameplate/common/schemas/fields';
import { z } from 'zod';
import { costOnly, money, pageOf, string } from '../http/responses.js';
import { listAccounts } from './accounts.js';

const account = z.object({
  id: string,
  storeId: string,
  name: string,
  balance: costOnly(money),
});

export const accountRoutes = [
  {
    route: 'GET /accounts',
    summary: 'List payment accounts',
    access: STAFF,
    query: storeQuery,
    response: pageOf(account),
    handle: async context => ({ items: await listAccounts(context) }),
  },
];
