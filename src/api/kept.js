// The answers that stand in for the server's while it is out of reach.
import { isCurrent, useCache } from '../store/cache';
import { useDrafts } from '../store/drafts';
import { lookUp } from '../store/replica/lookUp';
import { isCopyCursor } from '../store/replica/paging';
import { useSession } from '../store/session';

// The session holds the first, the replica knows the second better, and the third is secret.
const NEVER_KEPT = /\/(me|codes|id-number)$/;
const NO_LONGER_OURS = [403, 404];

/** Passes on the server's answer to a call, keeping it for later unless it is a search. */
export function keeping(path, params, answering) {
  const { cache } = useCache.getState();
  async function keep() {
    const [{ value, reason }] = await Promise.allSettled([
      answering,
      cache.ready,
    ]);
    if (!isCurrent(cache)) return;
    if (value) await cache.seen.keep(path, params, value);
    else if (NO_LONGER_OURS.includes(reason.status))
      await cache.seen.forget(path, params);
  }
  // A full phone loses only the chance to reopen this screen offline.
  if (cache && !params?.q && !NEVER_KEPT.test(path)) keep().catch(() => {});
  return answering;
}

export async function readKept(path, params) {
  const { cache } = useCache.getState();
  if (!cache) return undefined;
  await cache.ready;

  const seen = cache.seen.get(path, params);
  const continuesServersList = params?.cursor && !isCopyCursor(params.cursor);
  if (continuesServersList || !useCache.getState().syncedAt) return seen;

  const { stores, warehouses } = useSession.getState();
  const known = {
    replica: cache.replica,
    stores,
    warehouses,
    seen,
    opened: prefix => cache.seen.under(prefix),
    unsentParties: Object.values(useDrafts.getState().parties).map(
      ({ party }) => party,
    ),
  };
  return lookUp(known, path, params) ?? seen;
}
