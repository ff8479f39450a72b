import { STAFF } from '@nameplate/common/roles';
import { syncQuery } from '@nameplate/common/schemas/sync';
import { readChanges } from './changes.js';
import { changes } from './responses.js';

export const syncRoutes = [
  {
    route: 'GET /sync',
    summary: 'Read the products, stock and contacts changed since a cursor',
    access: STAFF,
    query: syncQuery,
    response: changes,
    options: { compress: { encodings: ['gzip'], zlibOptions: { level: 1 } } },
    handle: (context, { query }) => readChanges(context, query),
  },
];
