import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useFreshSession } from '../api/auth';
import {
  followConnection,
  watchNetwork,
  workOffline,
  workOnline,
} from '../api/background';
import { queryClient } from '../api/queryClient';
import { useCache } from '../store/cache';
import { useIsOnline } from '../store/connection';
import { useSession } from '../store/session';

/** What was loaded in one role or store must not stay on screen in another. */
const forgetOnNewAccess = () =>
  useCache.subscribe(({ cache }, before) => {
    if (cache && cache !== before.cache) queryClient.resetQueries();
  });

/** Counts returns from the background, where a socket dies without a word. */
function useWakings() {
  const [wakings, wake] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const listening = AppState.addEventListener(
      'change',
      state => state === 'active' && wake(),
    );
    return () => listening.remove();
  }, []);
  return wakings;
}

/** The work that goes on behind the screens for as long as someone is signed in. */
export function WhileSignedIn() {
  const token = useSession(session => session.token);
  const cache = useCache(state => state.cache);
  const isOnline = useIsOnline();
  const wakings = useWakings();

  useFreshSession();
  useEffect(() => () => queryClient.clear(), []);
  useEffect(forgetOnNewAccess, []);
  useEffect(followConnection, []);
  useEffect(watchNetwork, []);
  useEffect(
    () => (isOnline ? workOnline(token) : workOffline()),
    [isOnline, token, cache, wakings],
  );
  return null;
}
