import { ZERO } from '@nameplate/common/money';
import { accountOfStore } from '../accounts/accounts.js';
import { checkActive } from '../accounts/booking.js';
import { conflict } from '../http/refusals.js';
import { bookFee, reverseFee } from './fees.js';
import { checkSale, findCustomer } from './references.js';
import { checkTechnician } from './technicians.js';
import { lockSoldUnit } from './units.js';
import { checkUnit, insertJob, updateJob } from './write.js';

const FIXED_ONCE_STARTED = ['type', 'customerId', 'serial'];

export async function createJob(context, form) {
  await checkActive(context, [form.storeId]);
  const { phone, address } = await findCustomer(context, form);
  const unit = await lockSoldUnit(context, form.serial);
  checkUnit(context, form, unit);
  if (form.saleId) await checkSale(context, form);
  return insertJob(context, { phone, address, ...form }, unit);
}

// Each of the rest is given a job that lockJob has cleared for that step.

export async function editJob(context, job, change) {
  const isChanged = field => field in change && change[field] !== job[field];
  const field = FIXED_ONCE_STARTED.find(isChanged);
  if (field && job.status === 'in_progress') {
    throw conflict('job_started', 'This cannot change once work has started.', {
      field,
    });
  }
  if (!isChanged('customerId')) return updateJob(context, job, change);
  await findCustomer(context, { ...job, ...change });
  return updateJob(context, job, { ...change, saleId: null });
}

export async function scheduleJob(context, job, dispatch) {
  await checkTechnician(context, job.storeId, dispatch.technicianId);
  const status = job.status === 'requested' ? 'scheduled' : job.status;
  await updateJob(context, job, { ...dispatch, status });
}

export const startJob = (context, job) =>
  updateJob(context, job, { status: 'in_progress', startedAt: context.now });

export async function completeJob(context, job, form) {
  const account = await accountOfStore(context, job.storeId, form.accountId);
  const change = {
    ...form,
    accountId: account.id,
    status: 'done',
    endedAt: context.now,
  };
  await updateJob(context, job, change);
  await bookFee(context, { ...job, ...change });
}

export const cancelJob = (context, job, { reason }) =>
  updateJob(context, job, {
    status: 'cancelled',
    outcome: reason,
    endedAt: context.now,
  });

/** Undoes a completion or a cancellation, which is how a wrong fee is put right. */
export async function reopenJob(context, job) {
  const wasDone = job.status === 'done';
  if (wasDone) await reverseFee(context, job);
  await updateJob(context, job, {
    status: job.technicianId ? 'scheduled' : 'requested',
    outcome: wasDone ? job.outcome : '',
    paid: ZERO,
    startedAt: null,
    endedAt: null,
  });
}
