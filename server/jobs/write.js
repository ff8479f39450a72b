import { JOB_STATUS_LABELS, JOB_STEPS } from '@nameplate/common/jobs';
import { searchText } from '@nameplate/common/search';
import { nextNumber } from '../db/numbering.js';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { conflict, forbidden, found } from '../http/refusals.js';
import { JOB_FIELDS } from './queries.js';
import { lockSoldUnit, lockUnit, objectionTo, recordOnUnit } from './units.js';

export const ratedAlready = () =>
  conflict('read_only', 'This job has been rated, so it can no longer change.');

/** Locks a job on which this user may take this one of the JOB_STEPS now. */
export async function lockJob({ db, user }, id, step) {
  const job = await db.row(sql`
    select ${JOB_FIELDS} from service_jobs j
    where id = ${id} and store_id = any(${user.storeIds}) for no key update`);
  if (found(job, 'job').rating) throw ratedAlready();

  const { from, isAllowed } = JOB_STEPS[step];
  if (!from.includes(job.status)) {
    const status = JOB_STATUS_LABELS[job.status].toLowerCase();
    throw conflict(
      'wrong_status',
      `You cannot ${step} a job that is ${status}.`,
    );
  }
  if (!isAllowed(user, job))
    throw forbidden(`Ask a manager to ${step} this job.`);
  return job;
}

export function checkUnit({ company }, job, unit) {
  const objection = objectionTo(job, unit, company);
  if (objection) throw objection;
}

function derivedFields({ number, customerId, phone, serial, appliance }, unit) {
  const name = appliance || unit?.productName || '';
  return {
    serialUnitId: unit?.id ?? null,
    appliance: name,
    searchText: sql`(
      select ${searchText(number, phone, serial, name)} || ' ' || search_text from parties where id = ${customerId})`,
  };
}

async function finishWrite(context, unit, before, after) {
  if (unit) await recordOnUnit(context, unit, before, after);
  const { companyId, storeId } = after;
  context.announce({ companyId, topic: 'jobs', storeIds: [storeId] });
  if (unit)
    context.announce({ companyId, topic: 'stock', storeIds: [unit.storeId] });
}

/** Numbers and stores a requested job, and answers its id. */
export async function insertJob(context, fields, unit) {
  const { db, company, now, today } = context;
  const { counting, number } = nextNumber(
    { storeId: fields.storeId, type: 'job' },
    'JB',
    today,
  );
  const job = {
    ...fields,
    ...(await db.row(sql`${counting} select ${number} as number`)),
    companyId: company.id,
    status: 'requested',
    createdAt: now,
  };
  const stored = await db.row(sql`
    insert into service_jobs ${valuesOf({ ...job, ...derivedFields(job, unit) })} returning *`);
  await finishWrite(context, unit, {}, stored);
  return stored.id;
}

/** A job keeps its unit, even one that has been returned, until its serial is changed. */
function lockUnitOf(context, before, { serial }, isPastGuard) {
  if (before.serialUnitId && serial === before.serial)
    return lockUnit(context, serial);
  return isPastGuard ? null : lockSoldUnit(context, serial);
}

export async function updateJob(context, before, change) {
  const job = { ...before, ...change };
  // A job that the guard refuses can be cancelled, and work that has begun can be finished.
  const isPastGuard =
    job.status === 'cancelled' || before.status === 'in_progress';
  const unit = await lockUnitOf(context, before, job, isPastGuard);
  if (!isPastGuard) checkUnit(context, job, unit);
  const stored = await context.db.row(sql`
    update service_jobs set ${assignments({ ...change, ...derivedFields(job, unit) })}
    where id = ${job.id} returning *`);
  await finishWrite(context, unit, before, stored);
}
