import { groupBy, unique } from '@nameplate/common/lists';
import { sumOf } from '@nameplate/common/money';
import { min, rollup } from 'd3-array';
import { sql } from '../../../db/sql.js';
import { MOST_MONTHS, fitForecast } from './model/fit.js';
import { YEAR } from './model/season.js';
import { firstDayOf, monthIndex, monthsIn, withValues } from './months.js';

/** The index of an entry's month, which must be one of `months`. */
const monthOfEntry = months =>
  sql`${months[0].index - 1} + width_bucket(date, ${months.map(({ index }) => firstDayOf(index))}::date[])`;

/** The first sale after the last whole year without one. What came before says nothing of today's trade. */
function openingDay(rows, today) {
  const traded = unique(rows.map(row => row.index));
  const first = traded.findLast(
    (index, place) => place === 0 || index - traded[place - 1] > YEAR,
  );
  const ofFirstMonth = rows.filter(row => row.index === first);
  return min(ofFirstMonth, row => row.firstSoldOn) ?? today;
}

const salesByMonth = (rows = []) =>
  rollup(
    rows,
    ofMonth => sumOf(ofMonth, 'sales'),
    row => row.index,
  );

/**
 * The `months` of trade up to today, and the sales of `everything` or `ofCategory`.
 * Those are `{ sold, borrowed, factors }`: a Map of net sales by month, the
 * seasonal factors of the wider whole, and the ones that came of fitting.
 */
export async function readHistory({ db, storeIds, today }) {
  const from = firstDayOf(monthIndex(today) - MOST_MONTHS);
  const rows = await db.rows(
    sql`
      select ${monthOfEntry(monthsIn({ from, to: today }))} as index, p.category,
        sum(revenue) as sales, min(date) as first_sold_on
      from sales_entries e join products p on p.id = e.product_id
      where store_id = any(${storeIds}) and date between ${from} and ${today}
      group by 1, 2 order by 1`,
    { replan: true },
  );
  const months = monthsIn({ from: openingDay(rows, today), to: today });

  function seriesOf(itsRows, borrowed) {
    const sold = salesByMonth(itsRows);
    const { factors } = fitForecast(withValues(months, sold), borrowed);
    return { sold, borrowed, factors };
  }
  const everything = seriesOf(rows);
  const unsold = seriesOf([], everything.factors);
  const categories = new Map(
    [...groupBy(rows, row => row.category)].map(([category, itsRows]) => [
      category,
      seriesOf(itsRows, everything.factors),
    ]),
  );
  return {
    months,
    everything,
    ofCategory: category => categories.get(category) ?? unsold,
  };
}
