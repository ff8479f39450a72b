import { create } from 'zustand';
import { useDevice } from './device';

const STORAGE_KEY = 'session';

/**
 * The token and what `GET /me` answers: user, company, stores, warehouses,
 * otherWarehouses and accounts. `storeId` is the chosen store, or null for all.
 */
export const useSession = create(() => ({ isRestored: false, token: null }));

export async function restoreSession() {
  const stored = await useDevice.getState().storage.getItem(STORAGE_KEY);
  useSession.setState({ token: null, ...JSON.parse(stored), isRestored: true });
}

export function updateSession(change) {
  const session = { ...useSession.getState(), ...change };
  const storeIds = session.stores.map(store => store.id);
  if (!storeIds.includes(session.storeId))
    session.storeId = storeIds.length === 1 ? storeIds[0] : null;
  useSession.setState(session);
  return useDevice
    .getState()
    .storage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export const beginSession = answer =>
  updateSession({ ...answer, storeId: null });

// The rest stays in memory for the screens that are still sliding away.
export function endSession() {
  useSession.setState({ token: null });
  return useDevice.getState().storage.removeItem(STORAGE_KEY);
}
