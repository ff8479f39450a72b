import { useEffect } from 'react';
import { useFreshSession } from '../api/auth';
import { queryClient } from '../api/queryClient';

/** The work that goes on behind the screens for as long as someone is signed in. */
export function WhileSignedIn() {
  useFreshSession();
  useEffect(() => () => queryClient.clear(), []);
  return null;
}
