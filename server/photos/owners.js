import { raw, sql } from '../db/sql.js';
import { conflict, found } from '../http/refusals.js';
import { ratedAlready } from '../jobs/write.js';

/** The records that can have photos, by the field that names one. */
const OWNERS = {
  jobId: {
    noun: 'job',
    topic: 'jobs',
    table: raw('service_jobs'),
    isClosed: raw('rating is not null'),
    refusal: ratedAlready,
  },
  claimId: {
    noun: 'subsidy claim',
    topic: 'subsidy',
    table: raw('subsidy_orders'),
    isClosed: raw("status = 'settled'"),
    refusal: () =>
      conflict('read_only', 'This claim has been settled, so its photos stay.'),
  },
};

/** The record that `named` names, if it is in one of the user's stores. */
export async function findOwner({ db, storeIds }, named, locking = sql``) {
  const [[field, id]] = Object.entries(named).filter(([, value]) => value);
  const kind = OWNERS[field];
  const record = await db.row(sql`
    select id, store_id, ${kind.isClosed} as is_closed from ${kind.table}
    where id = ${id} and store_id = any(${storeIds}) ${locking}`);
  return { ...kind, ...found(record, kind.noun), field };
}

/** Locks a record whose photos are about to change, and tells its store. */
export async function beginChange(context, named) {
  const owner = await findOwner(context, named, sql`for no key update`);
  if (owner.isClosed) throw owner.refusal();
  context.announce({ topic: owner.topic, storeIds: [owner.storeId] });
  return owner;
}
