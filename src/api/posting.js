import { serverNow } from '../store/clock';
import { isOnline } from '../store/connection';
import {
  changeEntry,
  entriesIn,
  entryOf,
  useDrafts,
  watchPlace,
} from '../store/drafts';
import { clashWith } from '../utils/queueRules';
import { attemptPost } from './attempts';
import { ApiError, isUnreachable } from './client';
import { inQueueOrder, sendBefore, sendQueue } from './queue';

const QUEUED = { isQueued: true };

const refusal = reason => new ApiError({ ...reason, status: 409 });

function nextPlace() {
  const { entries, unanswered } = useDrafts.getState();
  const all = Object.values({ ...unanswered, ...entries });
  return Math.max(0, ...all.map(({ place = 0 }) => place)) + 1;
}

/** Posts an entry after all that is ahead of it, which may show that an earlier try succeeded. */
async function postInOrder(entry, queuedAt) {
  const { id } = entry.draft;
  const posted = await sendBefore(entry.place);
  if (entryOf(id)?.refusal) throw refusal(entryOf(id).refusal);
  return (
    posted.find(document => document.id === id) ?? attemptPost(entry, queuedAt)
  );
}

/** Answers `{ document }` or `{ isQueued: true }`, and throws a refusal. */
export async function postOrQueue(draft) {
  const queued = entriesIn('queued').map(entry => entry.draft);
  const clash = clashWith(queued, draft);
  if (clash) throw refusal(clash);

  const { place: earlierPlace, queuedAt } = entryOf(draft.id) ?? {};
  const place = earlierPlace ?? nextPlace();
  const stopWatching = watchPlace(place);
  try {
    // Queued first, so that it still posts if the app is closed while we wait.
    await changeEntry(draft.id, {
      draft,
      place,
      state: 'queued',
      queuedAt: queuedAt ?? serverNow(),
    });
    if (!isOnline()) return QUEUED;
    const post = () => postInOrder({ draft, place }, queuedAt);
    return { document: await inQueueOrder(post) };
  } catch (error) {
    if (isUnreachable(error)) return QUEUED;
    if (entryOf(draft.id)?.state === 'queued')
      await changeEntry(draft.id, {
        state: 'editing',
        place: earlierPlace,
        queuedAt,
      });
    throw error;
  } finally {
    stopWatching();
    if (isOnline()) sendQueue();
  }
}
