import { draftOf } from '@nameplate/common/drafts';
import { changeEntry, removeLocalDraft } from '../store/drafts';
import { client, isUnreachable } from './client';

/** Answers `{ document }` or `{ isQueued: true }`, and throws a refusal. */
export async function postOrQueue(draft) {
  try {
    const path = `/documents/${draft.id}/post`;
    const document = await client.post(path, draftOf(draft));
    await removeLocalDraft(draft.id);
    return { document };
  } catch (error) {
    if (!isUnreachable(error)) throw error;
    const queuedAt = new Date().toISOString();
    await changeEntry(draft.id, { draft, state: 'queued', queuedAt });
    return { isQueued: true };
  }
}
