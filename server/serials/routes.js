import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { byId } from '@nameplate/common/schemas/fields';
import { serialOnly, unitQuery } from '@nameplate/common/schemas/stock';
import { pageOf } from '../http/responses.js';
import { correctSerial } from './correction.js';
import { listUnits } from './queries.js';
import { trace, unit } from './responses.js';
import { traceSerial } from './trace.js';

export const serialRoutes = [
  {
    route: 'GET /serials',
    summary: 'List or search serial units',
    access: STAFF,
    query: unitQuery,
    response: pageOf(unit),
    handle: (context, { query }) => listUnits(context, query),
  },
  {
    route: 'GET /serials/trace',
    summary: 'Read a unit and its history',
    access: STAFF,
    query: serialOnly,
    response: trace,
    handle: (context, { query }) => traceSerial(context, query.serial),
  },
  {
    route: 'POST /serials/:id/correct',
    summary: 'Correct a mistyped serial',
    access: MANAGERS,
    params: byId,
    body: serialOnly,
    response: trace,
    handle: (context, { params, body }) =>
      correctSerial(context, params.id, body.serial),
  },
];
