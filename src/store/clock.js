// A count is set against the book as it was at the moment of counting, so the times
// that the phone notes must be the server's, however the phone's own clock is set.
import { updateSession, useSession } from './session';

// A Date header drops the milliseconds, and a busy server renews it late.
const HEADER_LAG_MS = 2000;

const clockOffset = () => useSession.getState().clockOffset ?? 0;

/** The present instant by the server's clock, also offline. */
export const serverNow = () =>
  new Date(Date.now() + clockOffset()).toISOString();

/** Takes the Date header of an answer just in. The offset moves only as far as that proves it wrong. */
export function noteServerDate(header, sentAt) {
  const stamped = Date.parse(header);
  const least = stamped - Date.now();
  const most = stamped + HEADER_LAG_MS - sentAt;
  if (clockOffset() < least) updateSession({ clockOffset: least });
  if (clockOffset() > most) updateSession({ clockOffset: most });
}
