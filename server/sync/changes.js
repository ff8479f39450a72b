// A round sends what was committed between two snapshots, feed by feed and page
// by page. Whatever changes while it runs belongs to the next round.
import { page } from '../db/paging.js';
import { raw, sql } from '../db/sql.js';
import { openCursor, readPresent, sealCursor } from './cursor.js';
import { FEEDS } from './feeds.js';

const NAMES = Object.keys(FEEDS);

const changedBetween = (since, until) => table => {
  if (!since) return raw('true');
  const changedIn = raw(`${table}.changed_in`);
  // A dump restored elsewhere brings ids that lie ahead, which the upper bound leaves out.
  return sql`${changedIn} >= pg_snapshot_xmin(${since}) and ${changedIn} < pg_snapshot_xmax(${until})
    and not pg_visible_in_snapshot(${changedIn}, ${since})`;
};

function readFeed(context, feed, { since, until }, query) {
  if (feed.isRemoval && !since) return { items: [] };
  const select = feed.select(context, changedBetween(since, until), !since);
  return page(context.db, select, query, feed);
}

/** Up to `limit` rows from a position in a round, and the position after them. */
async function readPage(context, position, limit) {
  const { since, until } = position;
  const rows = {};
  let { feed = 0, cursor } = position;
  for (let room = limit; room > 0 && feed < NAMES.length;) {
    const name = NAMES[feed];
    const query = { cursor, limit: room };
    const found = await readFeed(context, FEEDS[name], position, query);
    rows[name] = found.items;
    room -= found.items.length;
    cursor = found.nextCursor;
    if (!cursor) feed += 1;
  }
  const hasMore = feed < NAMES.length;
  const next = hasMore ? { since, until, feed, cursor } : { since: until };
  return { rows, hasMore, next };
}

export async function readChanges(context, { cursor, limit }) {
  const present = await readPresent(context.db);
  const position = openCursor(context, present, cursor);
  const { rows, hasMore, next } = await readPage(
    context,
    { until: present.snapshot, ...position },
    limit,
  );
  return {
    ...rows,
    hasMore,
    startsAfresh: !position,
    cursor: sealCursor(context, present, next),
  };
}
