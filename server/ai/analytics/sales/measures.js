import { unique } from '@nameplate/common/lists';
import { ZERO } from '@nameplate/common/money';
import { column, join, raw, sql } from '../../../db/sql.js';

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

/** A measure from a row of sums, for the time 'Now' or 'Before'. */
export function figure(measure, time) {
  if (!RATIOS[measure])
    return sql`coalesce(${column(measure + time)}, ${nothingOf(measure)}::numeric)`;
  const { of, factor, places } = RATIOS[measure];
  const [part, whole] = of.map(sum => figure(sum, time));
  return sql`round(${factor} * ${part} / nullif(greatest(${whole}, 0), 0), ${places})`;
}

export const pairsOf = measures =>
  join(
    measures.map(
      measure => sql`json_build_object(
        'now', ${figure(measure, 'Now')}::text, 'before', ${figure(measure, 'Before')}::text) as "${raw(measure)}"`,
    ),
  );

/** Adds rows of sums up into one. */
export const addedUp = measures =>
  join(
    sumsBehind(measures)
      .flatMap(sum => [column(`${sum}Now`), column(`${sum}Before`)])
      .map(sum => sql`sum(${sum}) as ${sum}`),
  );
