// The rows that figures are summed from. Each says whether it falls in the period
// (`is_now`) or in the one that it is compared with (`is_before`).
import { addDays, instantAt } from '@nameplate/common/dates';
import { join, sql } from '../../../db/sql.js';

function linesSold({ storeIds }, { period, before }) {
  const within = ({ from, to }) => sql`date between ${from} and ${to}`;
  return sql`
    select store_id, salesperson_id, party_id, channel, product_id, date,
      ${within(period)} as is_now, ${within(before)} as is_before,
      revenue::numeric as sales, qty as units, revenue - cost as gross_profit,
      case when document_id <> sale_id then -revenue end as returns, 0 as orders
    from sales_entries
    where store_id = any(${storeIds}) and (${within(period)} or ${within(before)})`;
}

/** A row for each sale at one `moment` of its life. Counting these is far quicker than counting distinct lines. */
function salesAt({ company, storeIds }, { period, before }, moment, count) {
  const start = date => instantAt(date, company.timeZone);
  const within = ({ from, to }) =>
    sql`(${moment} >= ${start(from)} and ${moment} < ${start(addDays(to, 1))})`;
  return sql`
    select store_id, created_by as salesperson_id, party_id, channel, null::uuid as product_id,
      (${moment} at time zone ${company.timeZone})::date as date,
      ${within(period)} as is_now, ${within(before)} as is_before,
      0.00 as sales, 0 as units, 0.00 as gross_profit, 0.00 as returns, ${count}::int as orders
    from documents
    where company_id = ${company.id} and store_id = any(${storeIds}) and type = 'sale'
      and ${count > 0 ? sql`status <> 'draft'` : sql`status = 'voided'`}
      and (${within(period)} or ${within(before)})`;
}

/** The least that gives these `sums`. A void takes its sale off the count on the day that it takes the money off. */
export function entriesFor(context, periods, sums) {
  const lines = [linesSold(context, periods)];
  const counts = [
    salesAt(context, periods, sql`saved_at`, 1),
    salesAt(context, periods, sql`voided_at`, -1),
  ];
  return join(
    [
      ...(sums.some(sum => sum !== 'orders') ? lines : []),
      ...(sums.includes('orders') ? counts : []),
    ],
    ' union all ',
  );
}
