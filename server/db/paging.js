import { invalid } from '../http/refusals.js';
import { join, raw, sql } from './sql.js';

const encode = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

function decode(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (values.length === length) return values.map(String);
  } catch {
    // Refused below, like any other cursor that we did not make.
  }
  throw invalid('cursor', 'This page is no longer there. Reload the list.');
}

/**
 * One page of `select`, which must end in a where clause. It continues from the
 * last row's sort key, so the last page is as quick as the first. `orderBy` maps
 * each field of that key to its SQL expression, and must end in a unique one.
 */
export async function page(
  db,
  select,
  { cursor, limit },
  { orderBy, descending = false, replan = true },
) {
  const fields = Object.keys(orderBy);
  const keys = Object.values(orderBy);
  const [beyond, direction] = descending ? ['<', ' desc'] : ['>', ''];
  const from = cursor
    ? sql`(${raw(keys.join())}) ${raw(beyond)} (${join(decode(cursor, keys.length))})`
    : raw('true');
  const rows = await db.rows(
    sql`${select} and ${from}
      order by ${raw(keys.map(key => key + direction).join())} limit ${limit + 1}`,
    { replan },
  );
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? encode(fields.map(field => items.at(-1)[field]))
      : null;
  return { items, nextCursor };
}
