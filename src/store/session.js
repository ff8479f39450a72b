import { create } from 'zustand';
import { dropCache, openCache, ownerOf } from './cache';
import { restoreClock } from './clock';
import { useDevice } from './device';
import { restoreDrafts } from './drafts';

const STORAGE_KEY = 'session';

/**
 * The token and what `GET /me` answers: user, company, stores, warehouses,
 * otherWarehouses and accounts. `storeId` is the chosen store, or null for all.
 */
export const useSession = create(() => ({ isRestored: false, token: null }));

export async function restoreSession() {
  await restoreClock();
  const stored = await useDevice.getState().storage.getItem(STORAGE_KEY);
  const session = JSON.parse(stored);
  if (session) {
    await restoreDrafts(session.user.id);
    openCache(session.user);
  }
  useSession.setState({ token: null, ...session, isRestored: true });
}

export function updateSession(change) {
  const before = useSession.getState();
  const session = { ...before, ...change };
  if (!session.token) return undefined;
  if (!before.token || ownerOf(before.user) !== ownerOf(session.user))
    openCache(session.user);

  const storeIds = session.stores.map(store => store.id);
  if (!storeIds.includes(session.storeId))
    session.storeId = storeIds.length === 1 ? storeIds[0] : null;
  useSession.setState(session);
  return useDevice
    .getState()
    .storage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export async function beginSession(answer) {
  await restoreDrafts(answer.user.id);
  return updateSession({ ...answer, storeId: null });
}

// The rest stays in memory for the screens that are still sliding away.
export function endSession() {
  useSession.setState({ token: null });
  return Promise.all([
    useDevice.getState().storage.removeItem(STORAGE_KEY),
    dropCache(),
  ]);
}
