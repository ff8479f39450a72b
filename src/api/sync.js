import { applyChanges, isCurrent, useCache } from '../store/cache';
import { paced } from '../utils/turns';
import { client } from './client';

const REST_MS = 2000;

async function fetchChanges() {
  const { cache } = useCache.getState();
  await cache?.ready;
  for (let hasMore = Boolean(cache); hasMore && isCurrent(cache);) {
    const page = await client.get('/sync', {
      params: { cursor: cache.cursor },
    });
    if (isCurrent(cache)) await applyChanges(cache, page);
    hasMore = page.hasMore;
  }
}

/** Brings the phone's copy up to date. A sync that is cut short resumes with the next. */
export const syncCopy = paced(fetchChanges, REST_MS);
