import { Replica } from '../../src/store/replica/Replica.js';
import { lookUp } from '../../src/store/replica/lookUp.js';

/** The app's own replica, fed by the real server as one person's phone would be. */
export function copyFor(person) {
  const replica = new Replica();
  let cursor = '';
  let workspace;

  async function nextPage(limit = 5000) {
    const page = await person.get('/sync', { cursor, limit });
    replica.apply(page);
    cursor = page.cursor;
    return page;
  }

  return {
    replica,
    nextPage,

    /** Answers the pages that it fetched. */
    async sync(limit) {
      const pages = [await nextPage(limit)];
      while (pages.at(-1).hasMore) pages.push(await nextPage(limit));
      workspace ??= await person.get('/me');
      return pages;
    },

    get: (path, query, known) =>
      lookUp(
        {
          ...workspace,
          replica,
          unsentParties: [],
          opened: () => [],
          ...known,
        },
        path,
        query,
      ),
  };
}
