import { addMonths } from '@nameplate/common/dates';
import { page } from '../../../db/paging.js';
import { join, sql, when } from '../../../db/sql.js';

const CONDITIONS = {
  standing: standing => sql`c.standing = ${standing}`,
  category: category => sql`${category} = any(c.categories)`,
  brand: brand => sql`${brand} = any(c.brands)`,
  minSpend: least => sql`c.spent >= ${least}`,
  maxSpend: most => sql`c.spent <= ${most}`,
  firstYear: year => sql`date_part('year', c.first_purchase_on) = ${year}`,
  boughtWithinMonths: (months, today) =>
    sql`c.last_purchase_on > ${addMonths(today, -months)}`,
  silentForMonths: (months, today) =>
    sql`c.last_purchase_on <= ${addMonths(today, -months)}`,
};

/** `from` and `where` for the profiles, named c, that meet the rules. */
export function membersOf({ today }, study, rules = {}) {
  const conditions = Object.entries(CONDITIONS)
    .filter(([rule]) => rules[rule])
    .map(([rule, condition]) => condition(rules[rule], today));
  return sql`
    from customer_profiles c
    where ${join([sql`c.study_id = ${study.id}`, ...conditions], ' and ')}`;
}

export function listMembers(context, study, query) {
  const select = sql`
    select c.party_id as id, (select name from parties where id = c.party_id),
      c.standing, c.purchases, c.spent, c.last_purchase_on, c.chance_of_buying
    ${membersOf(context, study, query)}`;
  return page(context.db, select, query, {
    orderBy: { spent: 'c.spent', id: 'c.party_id' },
    descending: true,
  });
}

/** The figures of some `members`: one row, or one for each value of `key`. */
export const readFigures = ({ db }, members, key) =>
  db.rows(
    sql`
      select ${when(key, sql`${key} as key,`)} count(*) as customers,
        coalesce(sum(purchases), 0) as purchases, coalesce(sum(spent), 0.00) as spent,
        round(avg(spent), 2) as average_spend,
        avg((purchases > 1)::int)::float as repeat_purchase_rate,
        percentile_cont(0.5) within group (order by typical_gap_days) as typical_gap_days,
        min(first_purchase_on) as first_purchase_on, max(last_purchase_on) as last_purchase_on,
        avg(chance_of_buying) as chance_of_buying, sum(expected_purchases) as expected_purchases,
        sum(expected_spend) as expected_spend
      ${members} ${when(key, sql`group by 1 order by 1`)}`,
    { replan: true },
  );

export async function compareWithEveryone(context, study, rules) {
  const [[segment], [everyone]] = await Promise.all([
    readFigures(context, membersOf(context, study, rules)),
    readFigures(context, membersOf(context, study)),
  ]);
  return { segment, everyone };
}
