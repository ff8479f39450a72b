import { MANAGERS, STAFF } from '@nameplate/common/roles';
import { byId, storeQuery } from '@nameplate/common/schemas/fields';
import * as requests from '@nameplate/common/schemas/jobs';
import { pageOf } from '../http/responses.js';
import { PDF } from '../printing/pdf.js';
import { printRepairPoster, readRepairLink } from '../public/links.js';
import { getJob, listJobs } from './queries.js';
import * as responses from './responses.js';
import {
  cancelJob,
  completeJob,
  createJob,
  editJob,
  reopenJob,
  scheduleJob,
  startJob,
} from './steps.js';
import { listRatings, listTechnicians, readDay } from './technicians.js';
import { lockJob } from './write.js';

const stepRoute = (step, take, definition) => ({
  route: `POST /jobs/:id/${step}`,
  access: STAFF,
  params: byId,
  response: responses.job,
  async handle(context, { params: { id }, body }) {
    await take(context, await lockJob(context, id, step), body);
    return getJob(context, id);
  },
  ...definition,
});

export const jobRoutes = [
  {
    route: 'GET /jobs',
    summary: 'List or search installation and repair jobs',
    access: STAFF,
    query: requests.jobQuery,
    response: pageOf(responses.jobSummary),
    handle: (context, { query }) => listJobs(context, query),
  },
  {
    route: 'GET /jobs/day',
    summary: "Each technician's visits on one day",
    access: STAFF,
    query: requests.dayQuery,
    response: pageOf(responses.technicianDay),
    handle: (context, { query }) => readDay(context, query.date),
  },
  {
    route: 'GET /jobs/ratings',
    summary: "Each technician's ratings",
    access: STAFF,
    query: storeQuery,
    response: pageOf(responses.technicianRatings),
    handle: listRatings,
  },
  {
    route: 'GET /jobs/:id',
    summary: 'Read a job',
    access: STAFF,
    params: byId,
    response: responses.job,
    handle: (context, { params }) => getJob(context, params.id),
  },
  {
    route: 'GET /jobs/:id/technicians',
    summary: 'See who is free to take a job at a given time',
    access: MANAGERS,
    params: byId,
    query: requests.slotQuery,
    response: pageOf(responses.technician),
    handle: (context, { params, query }) =>
      listTechnicians(context, params.id, query),
  },
  {
    route: 'POST /jobs',
    summary: 'Create a job',
    access: STAFF,
    body: requests.newJob,
    response: responses.job,
    handle: async (context, { body }) =>
      getJob(context, await createJob(context, body)),
  },
  stepRoute('edit', editJob, {
    route: 'PATCH /jobs/:id',
    summary: 'Change an open job',
    body: requests.jobChange,
  }),
  stepRoute('schedule', scheduleJob, {
    summary: 'Give a job its technician and time',
    access: MANAGERS,
    body: requests.dispatch,
  }),
  stepRoute('start', startJob, { summary: 'Start work on a job' }),
  stepRoute('complete', completeJob, {
    summary: 'Complete a job and book its fee',
    body: requests.completion,
  }),
  stepRoute('cancel', cancelJob, {
    summary: 'Cancel an open job',
    body: requests.cancellation,
  }),
  stepRoute('reopen', reopenJob, {
    summary: 'Reopen a job that has not been rated, and reverse its fee',
    access: MANAGERS,
  }),
  {
    route: 'GET /stores/:storeId/repair-link',
    summary: "The address of a store's repair request page",
    access: STAFF,
    params: storeQuery.required(),
    response: responses.repairLink,
    handle: (context, { params }) => readRepairLink(context, params.storeId),
  },
  {
    route: 'GET /stores/:storeId/repair-poster',
    summary: 'That address as a QR code to put up',
    access: STAFF,
    params: storeQuery.required(),
    produces: PDF,
    handle: (context, { params }) => printRepairPoster(context, params.storeId),
  },
];
