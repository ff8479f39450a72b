import { isZero } from '@nameplate/common/money';
import { jsonList, jsonRecord, sql } from '../../db/sql.js';

const MOST_PREFERENCES = 5;
const MOST_ACCESSORIES = 10;

export const shareOf = (part, whole) => (isZero(whole) ? 0 : part / whole);

/** What some customers kept, by product. `customers` is SQL for their ids. */
const keptBy = ({ storeIds }, customers) => sql`
  with kept as (
    select sold.*, p.name, p.category, p.brand, p.is_accessory from (
      select product_id, sum(qty) as qty, sum(revenue) as spent from sales_entries
      where store_id = any(${storeIds}) and party_id in (${customers})
      group by product_id having sum(qty) > 0
    ) sold join products p on p.id = sold.product_id)`;

const spendBy = label =>
  jsonList(sql`
    select ${label} as name, sum(spent)::text as spent,
      coalesce(sum(spent) / nullif((select sum(spent) from kept), 0), 0) as share
    from kept where ${label} <> '' group by 1 order by sum(spent) desc, 1 limit ${MOST_PREFERENCES}`);

// Without the cheapest and dearest tenth of units. Accessories count only if there is nothing else.
const PRICE_RANGE = jsonRecord(sql`
  select min(price) filter (where reach >= 0.1)::text as low,
    min(price) filter (where reach >= 0.5)::text as typical,
    min(price) filter (where reach >= 0.9)::text as high
  from (
    select price, sum(qty) over (order by price) / sum(qty) over () as reach
    from kept, round(spent / qty, 2) as price
    where is_accessory = (select bool_and(is_accessory) from kept)
  ) priced having count(*) > 0`);

const FITTING_ACCESSORIES = jsonList(sql`
  select accessory_id as id, sum(qty) as units, (array_agg(name order by qty desc, name))[1] as "applianceName"
  from kept join accessory_fits using (product_id)
  group by 1 order by 2 desc, 1 limit ${MOST_ACCESSORIES}`);

export const readPreferences = (context, customers) =>
  context.db.row(
    sql`${keptBy(context, customers)}
      select ${spendBy(sql`category`)} as preferred_categories, ${spendBy(sql`brand`)} as preferred_brands,
        ${PRICE_RANGE} as price_range, ${FITTING_ACCESSORIES} as fitting_accessories`,
    { replan: true },
  );

export const readSpendByCategory = (context, customers) =>
  context.db.rows(
    sql`${keptBy(context, customers)} select category, sum(spent) as spent from kept group by 1`,
    { replan: true },
  );
