import { isManager } from './roles.js';

export const JOB_TYPE_LABELS = { install: 'Installation', repair: 'Repair' };

export const JOB_STATUS_LABELS = {
  requested: 'Requested',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  done: 'Done',
  cancelled: 'Cancelled',
};

export const STARS = [1, 2, 3, 4, 5];

const OPEN = ['requested', 'scheduled', 'in_progress'];

const worksOn = (user, job) => isManager(user) || job.technicianId === user.id;
const orUndispatched = isAllowed => (user, job) =>
  job.status === 'requested' || isAllowed(user, job);

/** Each step of a job: the statuses that it starts `from`, and who may take it. */
export const JOB_STEPS = {
  edit: { from: OPEN, isAllowed: orUndispatched(worksOn) },
  schedule: { from: OPEN, isAllowed: isManager },
  start: { from: ['scheduled'], isAllowed: worksOn },
  complete: { from: ['scheduled', 'in_progress'], isAllowed: worksOn },
  cancel: { from: OPEN, isAllowed: orUndispatched(isManager) },
  reopen: { from: ['done', 'cancelled'], isAllowed: isManager },
};

export const canTakeStep = (user, job, step) =>
  !job.rating &&
  JOB_STEPS[step].from.includes(job.status) &&
  JOB_STEPS[step].isAllowed(user, job);
