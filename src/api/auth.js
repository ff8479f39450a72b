import { useEffect } from 'react';
import { endSession, updateSession, useSession } from '../store/session';
import { client } from './client';
import { useRecord } from './queries';

/** Signs out at once. Offline, the server's side of the session simply runs out. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  client.post('/auth/sign-out', {}, { headers }).catch(() => {});
  return endSession();
}

/** Keeps the stored role, stores and plan in step with the server's. */
export function useFreshSession() {
  const { data } = useRecord('/me');
  useEffect(() => {
    if (data) updateSession(data);
  }, [data]);
}
