import { addMinutes } from '@nameplate/common/dates';
import { JOB_TYPE_LABELS } from '@nameplate/common/jobs';

export const titleOf = ({ type, appliance }) =>
  [JOB_TYPE_LABELS[type], appliance].filter(Boolean).join(' · ');

/** "10:00–11:30" */
export const hoursOf = ({ scheduledAt, minutes }, format) =>
  [scheduledAt, addMinutes(scheduledAt, minutes)]
    .map(instant => format.date(instant, 'HH:mm'))
    .join('–');

/** The time that matters most about a job as it stands, as a Fact's props. */
export function timeFactOf(job, format) {
  const { endedAt, scheduledAt, createdAt, technicianId } = job;
  if (endedAt) return { label: 'Ended', value: format.dateTime(endedAt) };
  if (!scheduledAt)
    return { label: 'Asked', value: format.dateTime(createdAt) };
  if (!technicianId)
    return { label: 'Wanted', value: format.dateTime(scheduledAt) };
  return {
    label: 'Visit',
    value: `${format.date(scheduledAt, 'D MMM')}, ${hoursOf(job, format)}`,
  };
}
