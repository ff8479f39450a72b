// What a caller must know as of now, which no stored profile holds.
import { addDays, addMonths } from '@nameplate/common/dates';
import { indexBy } from '@nameplate/common/lists';
import {
  jsonList,
  jsonRecord,
  nameFrom,
  sql,
  tableOf,
} from '../../../db/sql.js';

const POOR_RATING = 2;
const RATING_COUNTS_FOR_MONTHS = 6;
const JUST_BOUGHT_MONTHS = 24;
const CREDIT_DAYS = 30;
const MOST_SERIALS = 2;

/** A customer's open jobs, and a poor rating that no later one has made good. */
export const concernsOf = ({ storeIds, today }, customerId) => sql`
  select j.id, j.number, j.type, j.appliance, j.rating, j.rating_comment as comment,
    ${nameFrom('stores', 'j.store_id')} as store
  from service_jobs j
  where j.customer_id = ${customerId} and j.store_id = any(${storeIds}) and (j.is_open or (
    j.rating <= ${POOR_RATING} and j.ended_at > ${addMonths(today, -RATING_COUNTS_FOR_MONTHS)}
    and not exists (
      select from service_jobs later where later.customer_id = j.customer_id
        and later.ended_at > j.ended_at and later.rating > ${POOR_RATING})))`;

// What has been owed for longer than the usual term, less any credit.
const overdueDebt = ({ storeIds, today }) => sql`(
  select greatest(sum(amount), 0.00) from open_items
  where party_id = p.id and store_id = any(${storeIds})
    and (amount < 0 or opened_on < ${addDays(today, -CREDIT_DAYS)}))`;

const justBought = ({ today }, where) => sql`
  select product_id from sales_entries
  where party_id = p.id and ${where} and purchased_on > ${addMonths(today, -JUST_BOUGHT_MONTHS)}
  group by product_id having sum(qty) > 0`;

// Never shown. It only keeps us from offering what they have on order, or bought
// at another store or inside a bundle.
const alreadyChosen = context =>
  jsonList(sql`
    select name, category from products where not is_accessory and id = any(array(
      select l.product_id from documents d join document_lines l on l.document_id = d.id
      where d.party_id = p.id and d.is_open and d.type <> 'loan_out'
      union all
      ${justBought(context, sql`store_id <> all(${context.storeIds})`)}
      union all
      select child_product_id from bundle_components
      where parent_product_id in (${justBought(context, sql`true`)})))`);

export async function readCustomers(context, histories) {
  const given = histories.map(({ id, lines }) => ({
    id,
    storeId: lines.at(-1).storeId,
  }));
  const concern = sql`${concernsOf(context, sql`p.id`)} order by j.is_open, j.created_at desc limit 1`;
  const customers = await context.db.rows(sql`
    select p.id, p.name, p.phone, given.store_id, ${nameFrom('stores', 'given.store_id')} as store_name,
      ${overdueDebt(context)} as overdue_debt, ${jsonRecord(concern)} as concern,
      ${alreadyChosen(context)} as already_chosen
    from ${tableOf(given, { id: 'uuid', storeId: 'uuid' })} join parties p on p.id = given.id`);
  return indexBy(customers, 'id');
}

/** Maps each line to its sale's `number` and some `serials` of its units. */
export async function readSales({ db }, lines) {
  const given = lines.map((line, index) => ({ ...line, index }));
  const sales = await db.rows(sql`
    select (select number from documents where id = given.sale_id), array(
      select serial from serial_units
      where customer_id = given.party_id and sale_id = given.sale_id and product_id = given.product_id
      order by serial limit ${MOST_SERIALS}) as serials
    from ${tableOf(given, { index: 'int', partyId: 'uuid', saleId: 'uuid', productId: 'uuid' })}
    order by given.index`);
  return new Map(lines.map((line, index) => [line, sales[index]]));
}
