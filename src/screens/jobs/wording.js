import { addMinutes } from '@nameplate/common/dates';
import { JOB_STATUS_LABELS, JOB_TYPE_LABELS } from '@nameplate/common/jobs';
import { dotted } from '@nameplate/common/prose';

export const titleOf = ({ type, appliance }) =>
  dotted(JOB_TYPE_LABELS[type], appliance);

export const NOTE_LABELS = { install: 'Instructions', repair: 'Fault' };

/** "10:00–11:30" */
export const hoursOf = ({ scheduledAt, minutes }, format) =>
  [scheduledAt, addMinutes(scheduledAt, minutes)]
    .map(instant => format.date(instant, 'HH:mm'))
    .join('–');

/** The time that matters most about a job as it stands, as a Fact's props. */
export function timeFactOf(job, format) {
  const { endedAt, scheduledAt, createdAt, technicianId } = job;
  if (endedAt)
    return {
      label: `${JOB_STATUS_LABELS[job.status]} on`,
      value: format.dateTime(endedAt),
    };
  if (!scheduledAt)
    return { label: 'Requested on', value: format.dateTime(createdAt) };
  if (!technicianId)
    return { label: 'Preferred time', value: format.dateTime(scheduledAt) };
  return {
    label: 'Visit',
    value: `${format.date(scheduledAt, 'D MMM')}, ${hoursOf(job, format)}`,
  };
}
