// The one query behind the dashboard, reports and best sellers.
import {
  column,
  join,
  jsonList,
  jsonRecord,
  sql,
  when,
} from '../../../db/sql.js';
import { DIMENSIONS } from './dimensions.js';
import { entriesFor } from './entries.js';
import { addedUp, figure, pairsOf, sumsBehind } from './measures.js';

// Each gives what to sort by, and which groups belong in such a list.
const ORDERS = {
  all: now => [sql`-${now}`, sql`true`],
  most: now => [sql`-${now}`, sql`${now} > 0`],
  least: now => [now, sql`true`],
  rise: (now, before) => [sql`${before} - ${now}`, sql`${now} > ${before}`],
  fall: (now, before) => [sql`${now} - ${before}`, sql`${now} < ${before}`],
};

export const BEST_SELLERS = { by: 'product', order: 'most', limit: 5 };

function listOf(list, measures, dimensions) {
  const { by, order = 'all', measure = measures[0], limit = null } = list;
  const { field, name } = DIMENSIONS[by];
  const key = column(field);
  const [rank, belongs] = ORDERS[order](
    figure(measure, 'Now'),
    figure(measure, 'Before'),
  );
  const isGrouped = dimensions.every(other => other.field === field);
  const groups = isGrouped
    ? sql`select ${key} as key, * from sums`
    : sql`select ${key} as key, ${addedUp(measures)} from sums group by 1`;
  return jsonList(sql`
    select g.key::text, ${name} as name, ${pairsOf(measures)}
    from (
      select *, ${rank} as rank from (${groups}) every_group
      where key is not null and (${belongs}) order by rank, key limit ${limit}) g
    order by rank, name`);
}

function condition({ company }, [dimension, keys]) {
  const { field, isOfProduct } = DIMENSIONS[dimension];
  return isOfProduct
    ? sql`e.product_id in (select id from products where company_id = ${company.id} and ${column(field)} = any(${keys}))`
    : sql`e.${column(field)} = any(${keys})`;
}

function sumsOf(context, question, dimensions) {
  const sums = sumsBehind(question.measures);
  const fields = new Map(
    dimensions.map(({ field, derive }) => [
      field,
      sql`${derive?.(question) ?? column(field)} as ${column(field)}`,
    ]),
  );
  const totals = sums.map(
    sum => sql`
      sum(${column(sum)}) filter (where is_now) as ${column(`${sum}Now`)},
      sum(${column(sum)}) filter (where is_before) as ${column(`${sum}Before`)}`,
  );
  const needsProducts = dimensions.some(({ isOfProduct }) => isOfProduct);
  const conditions = Object.entries(question.filters ?? {}).map(filter =>
    condition(context, filter),
  );
  return sql`
    select ${join([...fields.values(), ...totals])}
    from (${entriesFor(context, question, sums)}) e
    ${when(needsProducts, sql`join products on products.id = e.product_id`)}
    where ${join([sql`true`, ...conditions], ' and ')}
    group by ${fields.size > 0 ? join([...fields.keys()].map(column)) : sql`()`}`;
}

/**
 * Reads the `measures` for a `period` and the one `before`, each as `{ now, before }`,
 * in one pass over the stores in scope. `filters` maps dimensions to the keys wanted.
 *
 * Answers their `total` and, under each name in `lists`, groups with a `key` and a
 * `name`. A list is `{ by, order, measure, limit }`; only `by` is needed.
 */
export function readFigures(context, question, lists = {}) {
  const { measures } = question;
  const dimensions = Object.values(lists).map(({ by }) => DIMENSIONS[by]);
  const answers = [
    sql`${jsonRecord(sql`select ${pairsOf(measures)} from (select ${addedUp(measures)} from sums) whole`)} as total`,
    ...Object.entries(lists).map(
      ([name, list]) =>
        sql`${listOf(list, measures, dimensions)} as ${column(name)}`,
    ),
  ];
  return context.db.row(
    sql`with sums as materialized (${sumsOf(context, question, dimensions)}) select ${join(answers)}`,
    { replan: true },
  );
}
