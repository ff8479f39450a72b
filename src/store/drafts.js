import { create } from 'zustand';
import { showError } from '../utils/toast';
import { serverNow } from './clock';
import { shelf } from './shelf';

const NOTHING = { entries: {}, parties: {}, unanswered: {} };

/**
 * One user's work that only this phone has. Each part is keyed by id.
 *
 * entries     { draft, state, updatedAt }, where `state` is 'editing', 'queued' or
 *             'refused'. Once queued, an entry has its `place` and `queuedAt`, and
 *             may get a `refusal` or the name of what it `waitsFor`.
 * parties     { party, refusal? } for contacts added offline
 * unanswered  postings as they were sent, until we learn what became of them
 */
export const useDrafts = create(() => ({
  userId: null,
  watchedPlaces: [],
  ...NOTHING,
}));

const shelfOf = (userId, part) => shelf('outbox', userId, part);

export async function restoreDrafts(userId) {
  const parts = await Promise.all(
    Object.keys(NOTHING).map(async part => [
      part,
      await shelfOf(userId, part).readAll(),
    ]),
  );
  useDrafts.setState({ userId, ...Object.fromEntries(parts) });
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

/** In the order of the queue. */
export const entriesIn = (state, { entries } = useDrafts.getState()) =>
  Object.values(entries)
    .filter(entry => entry.state === state)
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0));

export const changeEntry = (id, change) =>
  setEntry(id, {
    ...entryOf(id),
    refusal: undefined,
    waitsFor: undefined,
    ...change,
    updatedAt: serverNow(),
  });

/** Also takes it off the queue, where it keeps its place for when it is posted again. */
export function saveLocalDraft(draft) {
  const { state, queuedAt } = entryOf(draft.id) ?? {};
  // The goods of a refused document moved when it was queued. Those of one taken back have not.
  return changeEntry(draft.id, {
    draft,
    state: 'editing',
    queuedAt: state === 'queued' ? undefined : queuedAt,
  });
}

export const refuseEntry = (id, { code, message, line }) =>
  changeEntry(id, { state: 'refused', refusal: { code, message, line } });

/** Marks the posting at a place as one that its author is waiting for. Answers how to undo that. */
export function watchPlace(place) {
  const others = () =>
    useDrafts.getState().watchedPlaces.filter(each => each !== place);
  useDrafts.setState({ watchedPlaces: [...others(), place] });
  return () => useDrafts.setState({ watchedPlaces: others() });
}

export const removeLocalDraft = id => setEntry(id);
