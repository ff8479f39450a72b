// A count is set against the book as it was at the moment of counting, so the times
// that the phone notes must be the server's, however the phone's own clock is set.
import { shelf } from './shelf';

// A Date header drops the milliseconds, and a busy server renews it late.
const HEADER_LAG_MS = 2000;

const kept = shelf('clock');
let offset = 0;

export async function restoreClock() {
  offset = (await kept.read('offset')) ?? 0;
}

/** The present instant by the server's clock, also offline. */
export const serverNow = () => new Date(Date.now() + offset).toISOString();

function setOffset(ms) {
  offset = ms;
  // A full phone learns it again from the next answer.
  kept.write({ offset }).catch(() => {});
}

/** Takes the Date header of an answer just in. The offset moves only as far as that proves it wrong. */
export function noteServerDate(header, sentAt) {
  const stamped = Date.parse(header);
  const least = stamped - Date.now();
  const most = stamped + HEADER_LAG_MS - sentAt;
  if (offset < least) setOffset(least);
  if (offset > most) setOffset(most);
}
