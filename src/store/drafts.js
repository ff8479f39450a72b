import { create } from 'zustand';
import { showError } from '../utils/toast';
import { shelf } from './shelf';

const NOTHING = { entries: {}, parties: {}, unanswered: {} };

/**
 * One user's work that only this phone has. Each part is keyed by id.
 *
 * entries     { draft, state, updatedAt, queuedAt?, refusal? }, where `state` is
 *             'editing', 'queued' or 'refused'
 * parties     { party, refusal? } for contacts added offline
 * unanswered  postings as they were sent, until we learn what became of them
 */
export const useDrafts = create(() => ({ userId: null, ...NOTHING }));

const shelfOf = (userId, part) => shelf('outbox', userId, part);

export async function restoreDrafts(userId) {
  useDrafts.setState({ userId, ...NOTHING });
  const parts = await Promise.all(
    Object.keys(NOTHING).map(async part => [
      part,
      await shelfOf(userId, part).readAll(),
    ]),
  );
  if (useDrafts.getState().userId === userId)
    useDrafts.setState(Object.fromEntries(parts));
}

/** Stores a value under an id, or removes what is there if given none. */
const setterOf = part => (id, value) => {
  const { userId, [part]: before } = useDrafts.getState();
  const after = { ...before, [id]: value };
  if (!value) delete after[id];
  useDrafts.setState({ [part]: after });

  const kept = shelfOf(userId, part);
  return (value ? kept.write({ [id]: value }) : kept.remove(id)).catch(() =>
    showError('This phone could not save your work. Free some space on it.'),
  );
};

const setEntry = setterOf('entries');
export const setLocalParty = setterOf('parties');
export const setUnanswered = setterOf('unanswered');

export const entryOf = id => useDrafts.getState().entries[id];

export const changeEntry = (id, change) =>
  setEntry(id, {
    ...entryOf(id),
    ...change,
    updatedAt: new Date().toISOString(),
  });

/** Also takes it off the queue, where it keeps its place for when it is posted again. */
export const saveLocalDraft = draft =>
  changeEntry(draft.id, { draft, state: 'editing', refusal: undefined });

export const removeLocalDraft = id => setEntry(id);
