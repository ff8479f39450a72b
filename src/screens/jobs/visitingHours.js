import {
  addDays,
  calendar,
  instantAt,
  localTime,
} from '@nameplate/common/dates';

export const FIRST_VISIT = '09:00';
const LAST_VISIT = '18:00';

/** The next full hour at which a customer would expect a technician. */
export function nextVisitingHour(now, timeZone) {
  const next = calendar(localTime(now, timeZone)).add(1, 'hour');
  const hour = next.format('HH:00');
  const date = addDays(next, hour > LAST_VISIT ? 1 : 0);
  const isUsual = hour >= FIRST_VISIT && hour <= LAST_VISIT;
  return instantAt(`${date}T${isUsual ? hour : FIRST_VISIT}`, timeZone);
}
