import { nameFrom, sql } from '../db/sql.js';
import { found } from '../http/refusals.js';

/** Only what the rating page shows, which is nothing about the customer. */
export async function findJobToRate({ db }, token) {
  const job = await db.row(sql`
    select type, store_id, ended_at, rating is not null as is_rated,
      ${nameFrom('users', 'technician_id')} as technician_name
    from service_jobs where rating_token = ${token} and status = 'done'`);
  return found(job, 'job');
}

/** Answers whether the rating was taken. Of two sent at once, the row's lock lets one through. */
export async function rateJob({ db, announce }, token, { rating, comment }) {
  const job = await db.row(sql`
    update service_jobs set rating = ${rating}, rating_comment = ${comment || null}
    where rating_token = ${token} and status = 'done' and rating is null
    returning company_id, store_id`);
  if (!job) return false;
  announce({
    companyId: job.companyId,
    topic: 'jobs',
    storeIds: [job.storeId],
  });
  return true;
}
