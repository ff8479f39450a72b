import { searchWords } from '@nameplate/common/search';

const PREFIX = 'copy:';

export const isCopyCursor = cursor => Boolean(cursor?.startsWith(PREFIX));

/** Tests whether a row's search text holds every word of the query. */
export function matching(query) {
  const words = searchWords(query ?? '');
  return row => words.every(word => row.searchText.includes(word));
}

/**
 * One page of the rows that `walk` hands to `offer(row, sortKey)`, each shaped by
 * `present`. Only the first few are ever sorted, however many there are.
 */
export function pageOf({ cursor, limit = 50 }, walk, present) {
  const after = cursor?.slice(PREFIX.length) ?? '';
  let best = [];
  let beyond = null;

  function trim() {
    best = best
      .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
      .slice(0, limit + 1);
    beyond = best[limit]?.sortKey;
  }
  const isTooLate = sortKey => Boolean(beyond) && sortKey > beyond;
  function offer(row, sortKey) {
    if (sortKey <= after || isTooLate(sortKey)) return;
    if (best.push({ row, sortKey }) > 4 * limit) trim();
  }
  walk(offer, isTooLate);
  trim();

  return {
    items: best.slice(0, limit).map(({ row }) => present(row)),
    nextCursor: beyond ? PREFIX + best[limit - 1].sortKey : null,
  };
}

/** The `walk` over the rows of a table that pass a test. */
export const where = (table, test) => offer =>
  table.forEach((row, sortKey) => test(row, sortKey) && offer(row, sortKey));
