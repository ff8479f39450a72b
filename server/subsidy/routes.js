import { STAFF } from '@nameplate/common/roles';
import { byId, storeQuery } from '@nameplate/common/schemas/fields';
import {
  application,
  claimQuery,
  claimStep,
  newClaim,
  undoing,
} from '@nameplate/common/schemas/subsidy';
import { CLAIM_STEPS, STAGE_LABELS } from '@nameplate/common/subsidy';
import { pageOf } from '../http/responses.js';
import { changeApplication, claimOnSale } from './applications.js';
import { getClaim, listClaims, totalClaims } from './queries.js';
import { buyerId, claim, claimSummary, claimTotals } from './responses.js';
import { takeStep, undoStep } from './steps.js';

const stepRoutes = Object.entries(CLAIM_STEPS).map(([action, step]) => ({
  route: `POST /subsidy-orders/:id/${action}`,
  summary: `Mark a claim as ${STAGE_LABELS[step.to].toLowerCase()}`,
  access: step.roles,
  params: byId,
  body: claimStep,
  response: claim,
  handle: (context, { params, body }) =>
    takeStep(context, params.id, action, body),
}));

export const subsidyRoutes = [
  {
    route: 'GET /subsidy-orders',
    summary: 'List or search subsidy claims',
    access: STAFF,
    query: claimQuery,
    response: pageOf(claimSummary),
    handle: (context, { query }) => listClaims(context, query),
  },
  {
    route: 'GET /subsidy-orders/totals',
    summary: 'Total what the scheme still owes',
    access: STAFF,
    query: storeQuery,
    response: claimTotals,
    handle: totalClaims,
  },
  {
    route: 'GET /subsidy-orders/:id',
    summary: 'Read a claim',
    access: STAFF,
    params: byId,
    response: claim,
    handle: (context, { params }) => getClaim(context, params.id),
  },
  {
    route: 'GET /subsidy-orders/:id/id-number',
    summary: "Read the buyer's whole ID number",
    access: STAFF,
    params: byId,
    response: buyerId,
    handle(context, { params }, reply) {
      reply.header('cache-control', 'no-store');
      return getClaim(context, params.id);
    },
  },
  {
    route: 'POST /subsidy-orders',
    summary: 'Claim a subsidy on a posted sale',
    access: STAFF,
    body: newClaim,
    response: claim,
    handle: (context, { body }) => claimOnSale(context, body),
  },
  {
    route: 'PATCH /subsidy-orders/:id',
    summary: "Change a claim's application details",
    access: STAFF,
    params: byId,
    body: application,
    response: claim,
    handle: (context, { params, body }) =>
      changeApplication(context, params.id, body),
  },
  ...stepRoutes,
  {
    route: 'POST /subsidy-orders/:id/undo',
    summary: "Undo a claim's latest step, in a role that may take it",
    access: STAFF,
    params: byId,
    body: undoing,
    response: claim,
    handle: (context, { params, body }) =>
      undoStep(context, params.id, body.stepId),
  },
];
