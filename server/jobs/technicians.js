import { localDate } from '@nameplate/common/dates';
import { STARS } from '@nameplate/common/jobs';
import { groupBy } from '@nameplate/common/lists';
import { isManager } from '@nameplate/common/roles';
import { storeIdsOfUser } from '../auth/sessions.js';
import { isoInstant, join, jsonList, nameFrom, sql, when } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';
import { SUMMARY_FIELDS, clashesWith, scheduledOn } from './queries.js';

/** Anyone who works in a store can be sent on its jobs. */
const staffOf = (company, storeId) => sql`
  users u where u.company_id = ${company.id} and u.is_active and ${storeId} = any(${storeIdsOfUser})`;

export async function checkTechnician({ db, company }, storeId, userId) {
  const technician = await db.row(
    sql`select from ${staffOf(company, storeId)} and u.id = ${userId}`,
  );
  if (!technician)
    throw invalid('technicianId', 'Choose someone who works in this store.');
}

/** Who could take a job at a given time. Of visits for other stores it tells only the times. */
export async function listTechnicians({ db, company, storeIds }, id, slot) {
  const job = await db.row(
    sql`select store_id from service_jobs where id = ${id} and store_id = any(${storeIds})`,
  );
  const date = localDate(slot.scheduledAt, company.timeZone);
  const visits = jsonList(sql`
    select ${isoInstant(sql`j.scheduled_at`)} as "scheduledAt", j.minutes from service_jobs j
    where j.technician_id = u.id and j.id <> ${id} and j.is_open and ${scheduledOn(date, company.timeZone)}
    order by j.scheduled_at`);
  const items = await db.rows(sql`
    select u.id, u.name, ${visits} as visits,
      exists (${clashesWith({ ...slot, id, technicianId: sql`u.id` })}) as has_clash
    from ${staffOf(company, found(job, 'job').storeId)}
    order by u.role = 'sales' desc, u.name`);
  return { items };
}

export async function readDay({ db, company, storeIds }, date) {
  const jobs = await db.rows(sql`
    select ${SUMMARY_FIELDS} from service_jobs j
    where j.store_id = any(${storeIds}) and ${scheduledOn(date, company.timeZone)}
    order by technician_name, j.scheduled_at, j.number`);
  const items = [...groupBy(jobs, job => job.technicianId)].map(
    ([id, own]) => ({ id, name: own[0].technicianName, jobs: own }),
  );
  return { items };
}

/** A salesperson sees only their own. */
export async function listRatings({ db, user, storeIds }) {
  const counts = STARS.map(
    stars => sql`count(*) filter (where rating = ${stars})`,
  );
  const items = await db.rows(sql`
    select technician_id as id, ${nameFrom('users', 'technician_id')} as name,
      count(*) as done, count(rating) as rated, round(avg(rating), 1)::float as average,
      array[${join(counts)}]::int[] as counts
    from service_jobs
    where store_id = any(${storeIds}) and status = 'done'
      ${when(!isManager(user), sql`and technician_id = ${user.id}`)}
    group by technician_id order by average desc nulls last, name`);
  return { items };
}
