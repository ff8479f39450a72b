// An instant is an ISO string in UTC. A date is "YYYY-MM-DD" in the company's
// time zone. dayjs's timezone plugin misreads zones on Hermes, so Intl converts.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const wallClocks = new Map();

function wallClock(timeZone) {
  if (!wallClocks.has(timeZone)) {
    wallClocks.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
      }),
    );
  }
  return wallClocks.get(timeZone);
}

/** What a clock in that zone shows, as "YYYY-MM-DDTHH:mm". */
export function localTime(instant, timeZone) {
  const parts = wallClock(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export const localDate = (instant, timeZone) =>
  localTime(instant, timeZone).slice(0, 10);

/** A date or local time as a dayjs value that the device's own zone cannot shift. */
export const calendar = dateOrLocalTime => dayjs.utc(dateOrLocalTime);

/** The instant at which a clock in that zone shows the date or local time. */
export function instantAt(dateOrLocalTime, timeZone) {
  const wanted = calendar(dateOrLocalTime);
  const correct = guess =>
    guess.add(wanted.diff(calendar(localTime(guess, timeZone))));
  // The second pass settles a guess that fell across a change of clocks.
  const settled = correct(correct(wanted));
  // A time that the clocks skip never settles, and stands for the later guess.
  const other = correct(settled);
  return (other.isAfter(settled) ? other : settled).toISOString();
}

export const toDate = day => day.format('YYYY-MM-DD');
export const addDays = (date, days) => toDate(calendar(date).add(days, 'day'));
export const addMonths = (date, months) =>
  toDate(calendar(date).add(months, 'month'));
export const daysBetween = (from, to) =>
  calendar(to).diff(calendar(from), 'day');
export const addMinutes = (instant, minutes) =>
  dayjs(instant).add(minutes, 'minute').toISOString();

export const formatDate = (date, pattern = 'D MMM YYYY') =>
  calendar(date).format(pattern);

export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
