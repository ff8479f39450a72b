// A posting whose answer is lost may or may not have happened. Its id never
// changes, so sending it again is safe; the care here is for one that is edited
// or discarded first.
import { draftOf } from '@nameplate/common/drafts';
import {
  changeEntry,
  entriesIn,
  entryOf,
  refuseEntry,
  removeLocalDraft,
  setUnanswered,
  useDrafts,
} from '../store/drafts';
import { useSession } from '../store/session';
import { nounOf } from '../utils/documentNames';
import { isUnchanged, mayRepeat } from '../utils/queueRules';
import { ApiError, client, isRefusal } from './client';
import { keeping } from './kept';

const ALREADY_POSTED = 'not_a_draft';

export const wasPosted = entry => entry.refusal?.code === ALREADY_POSTED;

/** Whether sending the same thing again, signed in, would meet the same answer. */
export const isFinal = error => isRefusal(error) && error.status !== 401;

/** Makes a call for the owner of the drafts, and fails if anyone else is signed in before or after it. */
export async function asOwner(call) {
  const { userId } = useDrafts.getState();
  function check() {
    const { token, user } = useSession.getState();
    if (!token || user.id !== userId)
      throw new ApiError({ status: 401, message: 'Sign in to continue.' });
  }
  check();
  return call().finally(check);
}

/** Brings back a discarded draft that was posted after all, and stops what may have replaced it. */
async function reportDiscarded({ draft, place }, { number }) {
  await changeEntry(draft.id, { draft, place });
  await refuseEntry(draft.id, {
    code: ALREADY_POSTED,
    message: `This was posted as ${number} before you discarded it. Have it voided if it should not stand.`,
  });
  const suspects = entriesIn('queued').filter(
    entry => entry.place > place && mayRepeat(entry.draft, draft),
  );
  for (const suspect of suspects) {
    await refuseEntry(suspect.draft.id, {
      code: 'may_repeat',
      message: `${number}, which you discarded, was posted after all. Post this only if it is another ${nounOf(draft)}.`,
    });
  }
}

async function settlePosted(attempt, document) {
  const { id, number } = document;
  const entry = entryOf(id);
  if (!entry) await reportDiscarded(attempt, document);
  else if (isUnchanged(entry.draft, attempt.draft)) await removeLocalDraft(id);
  else
    await refuseEntry(id, {
      code: ALREADY_POSTED,
      message: `An earlier try was posted as ${number}, without your later changes.`,
    });
  await setUnanswered(id);
}

/** Posts an entry, first noting on the phone that it was tried. */
export async function attemptPost({ draft, place }, queuedAt) {
  const path = `/documents/${draft.id}`;
  const body = { ...draftOf(draft), queuedAt };
  await setUnanswered(draft.id, { draft, place });
  try {
    const document = await asOwner(() => client.post(`${path}/post`, body));
    await settlePosted({ draft, place }, keeping(path, undefined, document));
    return document;
  } catch (error) {
    if (isFinal(error)) await setUnanswered(draft.id);
    throw error;
  }
}

async function postedUnder(id) {
  try {
    const document = await asOwner(() => client.get(`/documents/${id}`));
    return document.status === 'draft' ? null : document;
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** Finds out what became of each attempt that got no answer, and answers those that were posted. */
export async function settleAttempts() {
  const posted = [];
  for (const attempt of Object.values(useDrafts.getState().unanswered)) {
    const document = await postedUnder(attempt.draft.id);
    if (document) {
      await settlePosted(attempt, document);
      posted.push(document);
    } else await setUnanswered(attempt.draft.id);
  }
  return posted;
}
