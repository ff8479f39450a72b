import { addDays } from '@nameplate/common/dates';
import { OUTCOMES } from '@nameplate/common/insight';
import { nameFrom, sql, valuesOf } from '../../../db/sql.js';

const MOST_SHOWN = 5;
const RESULTS_OVER_DAYS = 90;
const REACHED = Object.keys(OUTCOMES).filter(key => OUTCOMES[key].wasReached);

export async function recordContact(context, customer, contact) {
  const { db, company, user, today, now, announce } = context;
  const { restDays } = OUTCOMES[contact.outcome];
  const record = {
    ...contact,
    companyId: company.id,
    partyId: customer.id,
    restsUntil: restDays && addDays(today, restDays),
    createdBy: user.id,
    createdAt: now,
  };
  await db.run(sql`insert into customer_contacts ${valuesOf(record)}`);
  announce({ topic: 'insight' });
}

export async function allowContact({ db, announce }, customer) {
  await db.run(
    sql`delete from customer_contacts where party_id = ${customer.id} and rests_until is null`,
  );
  announce({ topic: 'insight' });
}

/** A wish not to be contacted holds in every store, whichever was told. */
export async function refusesContact({ db }, customer) {
  return Boolean(
    await db.row(
      sql`select from customer_contacts where party_id = ${customer.id} and rests_until is null`,
    ),
  );
}

export const latestContacts = ({ db, storeIds }, customer) =>
  db.rows(sql`
    select id, outcome, note, created_at, ${nameFrom('users', 'created_by')} as created_by_name
    from customer_contacts where party_id = ${customer.id} and store_id = any(${storeIds})
    order by created_at desc limit ${MOST_SHOWN}`);

/** Of the customers reached lately, how many bought, and kept, something within 30 days. */
export function readResults({ db, company, storeIds, today }) {
  return db.row(sql`
    with reached as (
      select party_id, array_agg(tstzrange(created_at, created_at + interval '30 days', '[]')) as windows
      from customer_contacts
      where company_id = ${company.id} and store_id = any(${storeIds}) and outcome = any(${REACHED})
        and created_at >= ${addDays(today, -RESULTS_OVER_DAYS)}
      group by party_id)
    select count(*) as contacted, count(*) filter (where qty > 0) as bought, coalesce(sum(revenue), 0.00) as sales
    from reached, lateral (
      select sum(e.qty) as qty, sum(e.revenue) as revenue
      from sales_entries e join documents sale on sale.id = e.sale_id
      where e.party_id = reached.party_id and e.store_id = any(${storeIds}) and sale.posted_at <@ any(windows)
    ) after`);
}
