import { TOPICS } from '@nameplate/common/live';
import { countOf } from '@nameplate/common/text';
import {
  changeEntry,
  entriesIn,
  entryOf,
  refuseEntry,
  setLocalParty,
  useDrafts,
} from '../store/drafts';
import { nounOf } from '../utils/documentNames';
import { dependsOn } from '../utils/queueRules';
import { showError, showSuccess } from '../utils/toast';
import { takingTurns } from '../utils/turns';
import { asOwner, attemptPost, isFinal, settleAttempts } from './attempts';
import { client } from './client';
import { reload } from './reload';

/** Only one thing is sent at a time, so documents arrive in order. */
export const inQueueOrder = takingTurns();

/** Answers `{ answer }` or `{ refusal }`, and throws if the queue must stop and try later. */
async function outcomeOf(send, isRetry = false) {
  try {
    return { answer: await send() };
  } catch (error) {
    if (isFinal(error)) return { refusal: error };
    if (!(error.status >= 500)) throw error;
    // What a healthy server fails on twice must not hold up the rest for ever.
    await client.get('/health');
    return isRetry ? { refusal: error } : outcomeOf(send, true);
  }
}

async function sendParties() {
  const unsent = Object.values(useDrafts.getState().parties);
  for (const { party } of unsent.filter(each => !each.refusal)) {
    const { refusal } = await outcomeOf(() =>
      asOwner(() => client.post('/parties', party)),
    );
    await setLocalParty(
      party.id,
      refusal && { party, refusal: { message: refusal.message } },
    );
  }
}

/** The name of what is still on the phone and must reach the server before this entry. */
function holdUpOf({ draft, place }) {
  const { entries, parties } = useDrafts.getState();
  const earlier = Object.values(entries).find(
    other => other.place < place && dependsOn(draft, other.draft),
  );
  return earlier
    ? `an earlier ${nounOf(earlier.draft)}`
    : parties[draft.partyId]?.party.name;
}

async function sendEntry(id) {
  const entry = entryOf(id);
  // It may be edited or discarded at any moment, also while it is on its way.
  if (entry?.state !== 'queued') return null;
  const { answer, refusal } = await outcomeOf(() =>
    attemptPost(entry, entry.queuedAt),
  );
  if (refusal && entryOf(id) === entry) {
    const waitsFor = holdUpOf(entry);
    await (waitsFor ? changeEntry(id, { waitsFor }) : refuseEntry(id, refusal));
  }
  return answer;
}

function report(posted, [refused]) {
  if (posted.length > 0) reload(TOPICS);
  if (refused) showError(refused.refusal.message);
  else if (posted.length === 1) showSuccess(`${posted[0].number} posted`);
  else if (posted.length > 1)
    showSuccess(`${countOf(posted.length, 'queued document')} posted`);
}

/** Sends contacts, and then the queued documents before a `place`. Answers what was posted. */
export async function sendBefore(place) {
  const refusedBefore = entriesIn('refused');
  const posted = await settleAttempts();
  try {
    await sendParties();
    const due = entriesIn('queued').filter(entry => entry.place < place);
    for (const { draft } of due) {
      const document = await sendEntry(draft.id);
      if (document) posted.push(document);
    }
    return posted;
  } finally {
    report(
      posted,
      entriesIn('refused').filter(entry => !refusedBefore.includes(entry)),
    );
  }
}

/** Sends all that nobody is watching. What cannot be sent now stays for the next time. */
export const sendQueue = () =>
  inQueueOrder(() =>
    sendBefore(Math.min(...useDrafts.getState().watchedPlaces)),
  ).catch(() => {});
