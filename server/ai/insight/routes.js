import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { byId, listQuery, storeQuery } from '@nameplate/common/schemas/fields';
import {
  callListQuery,
  insightRequest,
  membersQuery,
  newContact,
  newSegment,
  segmentRules,
  serviceLives,
} from '@nameplate/common/schemas/insight';
import { done, pageOf } from '../../http/responses.js';
import { listCalls } from './calls/callList.js';
import { allowContact, readResults, recordContact } from './calls/contacts.js';
import { getCustomer, readCallSheet } from './customer.js';
import { reportInsight } from './report.js';
import * as responses from './responses.js';
import { compareWithEveryone, listMembers } from './segments/members.js';
import { readOverview } from './segments/overview.js';
import { deleteSegment, listSegments, saveSegment } from './segments/saved.js';
import { listServiceLives, setServiceLives } from './serviceLives.js';
import { openProfiles } from './study/study.js';

const fromProfiles =
  read =>
  async (context, { query }) =>
    read(context, await openProfiles(context), query);

export const insightRoutes = [
  {
    route: 'POST /ai/customer-insight',
    summary: 'Analyse a customer or a segment, and save the result',
    access: STAFF,
    query: storeQuery,
    body: insightRequest,
    response: responses.insight,
    ownTransactions: true,
    handle: (context, { body }) => reportInsight(context, body),
  },
  {
    route: 'GET /ai/customers/overview',
    summary: 'Segments, repeat rates and the accuracy of predictions',
    access: STAFF,
    query: storeQuery,
    response: responses.overview,
    handle: fromProfiles(readOverview),
  },
  {
    route: 'GET /ai/customers',
    summary: "List a segment's customers, biggest spender first",
    access: STAFF,
    query: membersQuery,
    response: pageOf(responses.member),
    handle: fromProfiles(listMembers),
  },
  {
    route: 'GET /ai/customers/comparison',
    summary: 'How a segment differs from everyone',
    access: STAFF,
    query: segmentRules,
    response: responses.comparison,
    handle: fromProfiles(compareWithEveryone),
  },
  {
    route: 'GET /ai/calls',
    summary: "The week's call list, and what earlier calls brought",
    access: STAFF,
    query: callListQuery,
    response: responses.callList,
    handle: fromProfiles(async (context, study, { reason }) => ({
      items: await listCalls(context, study, { reason }),
      results: await readResults(context),
    })),
  },
  {
    route: 'GET /ai/customers/:id/calls',
    summary: 'What to say to a customer, and the latest calls to them',
    access: STAFF,
    params: byId,
    query: storeQuery,
    response: responses.callSheet,
    handle: (context, { params }) => readCallSheet(context, params.id),
  },
  {
    route: 'POST /ai/customers/:id/calls',
    summary: 'Record the outcome of a call, a snooze or a do-not-contact',
    access: STAFF,
    params: byId,
    body: newContact,
    response: done,
    handle: async (context, { params, body }) =>
      recordContact(context, await getCustomer(context, params.id), body),
  },
  {
    route: 'DELETE /ai/customers/:id/do-not-contact',
    summary: 'Allow calls to a customer again',
    access: STAFF,
    params: byId,
    response: done,
    handle: async (context, { params }) =>
      allowContact(context, await getCustomer(context, params.id)),
  },
  {
    route: 'GET /ai/segments',
    summary: 'List saved segments',
    access: STAFF,
    query: listQuery.pick({ cursor: true, limit: true }),
    response: pageOf(responses.savedSegment),
    handle: (context, { query }) => listSegments(context, query),
  },
  {
    route: 'POST /ai/segments',
    summary: 'Save a segment',
    access: STAFF,
    body: newSegment,
    response: responses.savedSegment,
    handle: (context, { body }) => saveSegment(context, body),
  },
  {
    route: 'DELETE /ai/segments/:id',
    summary: 'Delete a saved segment',
    access: STAFF,
    params: byId,
    response: done,
    handle: (context, { params }) => deleteSegment(context, params.id),
  },
  {
    route: 'GET /ai/service-lives',
    summary: 'How many years each category lasts',
    access: STAFF,
    response: responses.serviceLifeList,
    handle: listServiceLives,
  },
  {
    route: 'PUT /ai/service-lives',
    summary: 'Set how many years some categories last',
    access: MANAGERS,
    body: serviceLives,
    response: responses.serviceLifeList,
    handle: (context, { body }) => setServiceLives(context, body),
  },
];
