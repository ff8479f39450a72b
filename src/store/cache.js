import { create } from 'zustand';
import { serverNow } from './clock';
import { SeenAnswers } from './SeenAnswers';
import { Replica } from './replica/Replica';
import { shelf } from './shelf';

const everything = shelf('cache');
const copy = shelf('cache', 'copy');

/**
 * What the phone keeps of the server's data, for one user in one role and stores.
 * `cache` is `{ replica, seen, ready }`; `syncedAt` is null until the replica is whole.
 */
export const useCache = create(() => ({ cache: null, syncedAt: null }));

export const ownerOf = ({ id, role, storeIds }) =>
  [id, role, ...storeIds].join();

/** An answer that arrives after its cache was dropped must not be stored. */
export const isCurrent = cache => cache === useCache.getState().cache;

async function restore(cache, owner) {
  if ((await everything.read('owner')) !== owner) {
    await Promise.all([everything.clear(), everything.write({ owner })]);
    return;
  }
  await cache.seen.restore();
  await copy.readEach(
    (key, packed) => key === 'progress' || cache.replica.loadPiece(key, packed),
  );
  const { cursor, syncedAt = null } = (await copy.read('progress')) ?? {};
  cache.cursor = cursor;
  if (isCurrent(cache)) useCache.setState({ syncedAt });
}

export function openCache(user) {
  const cache = {
    replica: new Replica(),
    seen: new SeenAnswers(shelf('cache', 'seen')),
  };
  // All of it can be fetched again.
  cache.ready = restore(cache, ownerOf(user)).catch(everything.clear);
  useCache.setState({ cache, syncedAt: null });
}

export function dropCache() {
  useCache.setState({ cache: null, syncedAt: null });
  return everything.clear();
}

/** Takes in a page of `GET /sync`. The cursor is stored only with the pieces that it covers. */
export async function applyChanges(cache, page) {
  const earlier = page.startsAfresh ? null : useCache.getState().syncedAt;
  const syncedAt = page.hasMore ? earlier : serverNow();
  const { replica } = cache;
  replica.apply(page);
  cache.cursor = page.cursor;
  useCache.setState({ syncedAt });
  await copy.write({
    ...replica.unsavedPieces(),
    progress: { cursor: page.cursor, syncedAt },
  });
  replica.markSaved();
}
