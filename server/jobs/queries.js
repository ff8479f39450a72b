import { addDays, instantAt } from '@nameplate/common/dates';
import { codeKey } from '@nameplate/common/text';
import { page } from '../db/paging.js';
import { jsonList, matches, nameFrom, sql, when } from '../db/sql.js';
import { found } from '../http/refusals.js';
import { ratingUrl } from '../public/links.js';
import { UNIT_FIELDS, withWarranty } from '../serials/queries.js';
import { objectionTo } from './units.js';

// Fragments for service_jobs under the name j.

/** A unit's serial may have been corrected since it was typed on the job. */
export const JOB_FIELDS = sql`
  j.*, coalesce((select serial from serial_units where id = j.serial_unit_id), j.serial) as serial`;

/** The visits `other` that a technician still has to make within a span, in any store. */
export const clashesWith = ({ id, technicianId, scheduledAt, minutes }) => sql`
  select from service_jobs other
  where other.technician_id = ${technicianId} and other.id <> ${id} and other.is_open
    and other.scheduled_at > ${scheduledAt}::timestamptz - interval '1 day'
    and other.scheduled_at < ${scheduledAt}::timestamptz + make_interval(mins => ${minutes})
    and other.scheduled_at + make_interval(mins => other.minutes) > ${scheduledAt}`;

export const scheduledOn = (date, timeZone) => sql`
  j.status not in ('requested', 'cancelled') and j.scheduled_at >= ${instantAt(date, timeZone)}
  and j.scheduled_at < ${instantAt(addDays(date, 1), timeZone)}`;

const OWN_CLASHES = clashesWith({
  id: sql`j.id`,
  technicianId: sql`j.technician_id`,
  scheduledAt: sql`j.scheduled_at`,
  minutes: sql`j.minutes`,
});

export const SUMMARY_FIELDS = sql`
  ${JOB_FIELDS}, j.is_open and exists (${OWN_CLASHES}) as has_clash,
  ${nameFrom('stores', 'j.store_id')} as store_name,
  ${nameFrom('parties', 'j.customer_id')} as customer_name,
  ${nameFrom('users', 'j.technician_id')} as technician_name`;

/** Work to do is listed soonest first, and history latest first. */
export function listJobs({ db, company, storeIds }, query) {
  const { q, status, technicianId, customerId } = query;
  const select = sql`
    select ${SUMMARY_FIELDS} from service_jobs j
    where j.company_id = ${company.id} and j.store_id = any(${storeIds})
      ${when(status, status === 'open' ? sql`and j.is_open` : sql`and j.status = ${status}`)}
      ${when(technicianId, sql`and j.technician_id = ${technicianId}`)}
      ${when(customerId, sql`and j.customer_id = ${customerId}`)}
      and ${matches(sql`j.search_text`, q)}`;
  return page(db, select, query, {
    orderBy: { listedAt: 'j.listed_at', id: 'j.id' },
    descending: [undefined, 'done', 'cancelled'].includes(status),
  });
}

const readSoldUnit = ({ db, company }, serial) =>
  db.row(sql`
    select ${UNIT_FIELDS} from serial_units u join products p on p.id = u.product_id
    where u.company_id = ${company.id} and u.serial_key = ${codeKey(serial)} and u.sale_id is not null`);

export async function getJob(context, id) {
  const { db, user, company } = context;
  const documents = condition =>
    jsonList(sql`
      select d.id, d.type, d.number, d.status, d.total::text from documents d
      where ${condition} and d.store_id = any(${user.storeIds}) and d.type = 'sale' order by d.saved_at`);
  const saleId = sql`coalesce(j.sale_id, (
    select sale_id from serial_units where id = j.serial_unit_id and customer_id = j.customer_id))`;
  const job = await db.row(sql`
    select ${SUMMARY_FIELDS}, ${documents(sql`d.job_id = j.id`)} as parts_sales,
      ${documents(sql`d.id = ${saleId}`)} -> 0 as sale,
      (select coalesce(sum(amount), 0.00) from party_entries where against_id = j.id) as due
    from service_jobs j where j.id = ${id} and j.store_id = any(${user.storeIds})`);

  const unit = await readSoldUnit(context, found(job, 'job').serial);
  const objection = objectionTo(job, unit, company);
  const awaitsRating = job.status === 'done' && !job.rating;
  return {
    ...job,
    warrantyUntil:
      unit && !objection ? withWarranty(unit, company).warrantyUntil : null,
    objection:
      job.isOpen && !job.startedAt && objection ? objection.message : null,
    ratingUrl: awaitsRating ? ratingUrl(context, job.ratingToken) : null,
  };
}
