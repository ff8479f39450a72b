import { addDays } from '@nameplate/common/dates';
import { jsonList, sql } from '../db/sql.js';
import { lowStockIds } from '../products/queries.js';

export async function readHome(context) {
  const { db, company, storeIds, today } = context;
  const week = jsonList(sql`
    select day::date as date,
      (select coalesce(sum(revenue), 0.00)::text from sales_entries
       where store_id = any(${storeIds}) and date = day::date) as sales
    from generate_series(${addDays(today, -6)}::timestamp, ${today}::timestamp, '1 day') day`);
  const home = await db.row(sql`
    select ${week} as week,
      (select count(*) from (${lowStockIds(context)}) low) as low_stock,
      (select count(*) from documents
       where company_id = ${company.id} and store_id = any(${storeIds})
         and is_open and type = 'loan_out' and due_date < ${today}) as overdue_loans,
      (select count(*) from service_jobs where store_id = any(${storeIds}) and is_open) as open_jobs,
      exists (select from products where company_id = ${company.id}) as has_products,
      exists (select from documents where company_id = ${company.id} and status = 'posted') as has_documents`);
  return { ...home, salesToday: home.week.at(-1).sales };
}
