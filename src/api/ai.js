import { useSession } from '../store/session';
import { api } from './client';

/** Asks the AI at `path` about the store on show, or about all of the user's. */
export function askAboutStore(path, request) {
  const { storeId } = useSession.getState();
  return api.post(storeId ? `${path}?storeId=${storeId}` : path, request);
}
