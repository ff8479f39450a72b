import { STAFF, seesCost } from '@nameplate/common/roles';
import { byId } from '@nameplate/common/schemas/fields';
import {
  newParty,
  partyChange,
  partyQuery,
} from '@nameplate/common/schemas/parties';
import { forbidden } from '../http/refusals.js';
import { pageOf } from '../http/responses.js';
import { changeParty, createParty } from './parties.js';
import { getParty, listParties } from './queries.js';
import { party, partyDetail } from './responses.js';

export const partyRoutes = [
  {
    route: 'GET /parties',
    summary: 'List or search customers and suppliers',
    access: STAFF,
    query: partyQuery,
    response: pageOf(party),
    handle: (context, { query }) => listParties(context, query),
  },
  {
    route: 'GET /parties/:id',
    summary: 'Read a customer or supplier',
    access: STAFF,
    params: byId,
    response: partyDetail,
    handle: (context, { params }) => getParty(context, params.id),
  },
  {
    route: 'POST /parties',
    summary: 'Add a customer or supplier',
    access: STAFF,
    body: newParty,
    response: partyDetail,
    handle(context, { body }) {
      if (body.type === 'supplier' && !seesCost(context.user))
        throw forbidden();
      return createParty(context, body);
    },
  },
  {
    route: 'PATCH /parties/:id',
    summary: 'Change a customer or supplier',
    access: STAFF,
    params: byId,
    body: partyChange,
    response: partyDetail,
    handle: (context, { params, body }) =>
      changeParty(context, params.id, body),
  },
];
