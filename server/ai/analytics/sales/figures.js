// The one query behind the dashboard, reports and best sellers.
import { unique } from '@nameplate/common/lists';
import { ZERO } from '@nameplate/common/money';
import {
  column,
  join,
  jsonList,
  jsonRecord,
  raw,
  sql,
  when,
} from '../../../db/sql.js';
import { DIMENSIONS } from './dimensions.js';
import { entriesFor } from './entries.js';

const COUNTS = ['units', 'orders'];
export const RATIOS = {
  averageSale: { of: ['sales', 'orders'], factor: 1, places: 2 },
  margin: { of: ['grossProfit', 'sales'], factor: 100, places: 1 },
};

export const sumsBehind = measures =>
  unique(measures.flatMap(measure => RATIOS[measure]?.of ?? measure));

/** A measure's figure where nothing was sold. */
export function nothingOf(measure) {
  if (RATIOS[measure]) return null;
  return COUNTS.includes(measure) ? '0' : ZERO;
}

/** A measure over a group of sums, for the time 'Now' or 'Before'. */
function figure(measure, time) {
  if (!RATIOS[measure])
    return sql`coalesce(sum(${column(measure + time)}), ${nothingOf(measure)}::numeric)`;
  const { of, factor, places } = RATIOS[measure];
  const [part, whole] = of.map(sum => figure(sum, time));
  return sql`round(${factor} * ${part} / nullif(greatest(${whole}, 0), 0), ${places})`;
}

const pairsOf = measures =>
  join(
    measures.map(
      measure => sql`json_build_object(
        'now', ${figure(measure, 'Now')}::text, 'before', ${figure(measure, 'Before')}::text) as "${raw(measure)}"`,
    ),
  );

// Each gives what to sort by, and which groups belong in such a list.
const ORDERS = {
  all: (now, before) => [sql`-${now}`, sql`${now} <> 0 or ${before} <> 0`],
  most: now => [sql`-${now}`, sql`${now} > 0`],
  least: now => [now, sql`true`],
  rise: (now, before) => [sql`${before} - ${now}`, sql`${now} > ${before}`],
  fall: (now, before) => [sql`${now} - ${before}`, sql`${now} < ${before}`],
};

export const BEST_SELLERS = { by: 'product', order: 'most', limit: 5 };

function listOf(list, measures) {
  const { by, order = 'all', measure = measures[0], limit = null } = list;
  const { field, ofProduct, name } = DIMENSIONS[by];
  const key = ofProduct ?? column(field);
  const [rank, belongs] = ORDERS[order](
    figure(measure, 'Now'),
    figure(measure, 'Before'),
  );
  const sums = sumsBehind(measures)
    .flatMap(sum => [column(`${sum}Now`), column(`${sum}Before`)])
    .map(sum => sql`sum(${sum}) as ${sum}`);
  return jsonList(sql`
    select g.key::text, ${name} as name, ${pairsOf(measures)}
    from (
      select ${key} as key, ${rank} as rank, ${join(sums)}
      from sums ${when(ofProduct, sql`join products p on p.id = product_id`)}
      where ${key} is not null group by 1 having ${belongs} order by 2, 1 limit ${limit}) g
    group by g.key, g.rank order by g.rank, name`);
}

function condition({ company }, [dimension, keys]) {
  const { field, ofProduct } = DIMENSIONS[dimension];
  return ofProduct
    ? sql`e.product_id in (select id from products p where company_id = ${company.id} and ${ofProduct} = any(${keys}))`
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
  const conditions = Object.entries(question.filters ?? {}).map(filter =>
    condition(context, filter),
  );
  return sql`
    select ${join([...fields.values(), ...totals])}
    from (${entriesFor(context, question, sums)}) e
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
    sql`${jsonRecord(sql`select ${pairsOf(measures)} from sums`)} as total`,
    ...Object.entries(lists).map(
      ([name, list]) => sql`${listOf(list, measures)} as ${column(name)}`,
    ),
  ];
  return context.db.row(
    sql`with sums as materialized (${sumsOf(context, question, dimensions)}) select ${join(answers)}`,
    { replan: true },
  );
}
