import { sql } from './sql.js';

/**
 * A store's next `number` of a type today, for a statement that starts with
 * `counting`. The counter's row stays locked until commit, so numbers have no gaps.
 */
export const nextNumber = ({ storeId, type }, prefix, today) => ({
  counting: sql`
    with counter as (
      insert into document_counters as c (store_id, type, date, last) values (${storeId}, ${type}, ${today}, 1)
      on conflict (store_id, type, date) do update set last = c.last + 1
      returning last::text)`,
  number: sql`(
    select concat_ws('-', ${prefix}::text, code, ${today.replaceAll('-', '')}::text,
      lpad(last, greatest(length(last), 4), '0'))
    from counter, stores where id = ${storeId})`,
});
