// Receivables and payables, aged from the day on which each debt arose.
import { AGE_BANDS } from '@nameplate/common/accounts';
import { page } from '../db/paging.js';
import { join, matches, sql, when } from '../db/sql.js';

const LATER_BANDS = AGE_BANDS.slice(1).map(band => band.fromDay);

const isInBand = (band, today) =>
  sql`i.amount > 0 and width_bucket(${today}::date - i.opened_on, ${LATER_BANDS}::int[]) = ${band}`;

const totalWhere = condition =>
  sql`coalesce(sum(i.amount) filter (where ${condition}), 0.00)`;

const TOTALS = sql`
  ${totalWhere(sql`i.amount > 0`)} as owed, -${totalWhere(sql`i.amount < 0`)} as credit,
  coalesce(sum(i.amount), 0.00) as balance`;

const openItemsOf = ({ storeIds }, type) => sql`
  open_items i join parties p on p.id = i.party_id
  where i.store_id = any(${storeIds}) and i.amount <> 0 and p.type = ${type}`;

export function readAgeing(context, type) {
  const bands = AGE_BANDS.map((_, band) =>
    totalWhere(isInBand(band, context.today)),
  );
  return context.db.row(
    sql`select ${TOTALS}, array[${join(bands)}]::text[] as bands from ${openItemsOf(context, type)}`,
    { replan: true },
  );
}

/** Those with anything unpaid or in credit, the largest debt first. */
export function listDebts(context, query) {
  const { type, band, q } = query;
  const select = sql`
    select * from (
      select p.id, p.name, p.phone, ${TOTALS}, min(i.opened_on) filter (where i.amount > 0) as owed_since
      from ${openItemsOf(context, type)} and ${matches(sql`p.search_text`, q)}
      group by p.id
      ${when(band !== undefined, sql`having bool_or(${isInBand(band, context.today)})`)}) debt
    where true`;
  return page(context.db, select, query, {
    orderBy: { owed: 'debt.owed', id: 'debt.id' },
    descending: true,
  });
}
