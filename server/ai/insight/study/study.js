// A study is what was learned from the sales of one set of stores. It lives in the
// database, so every server process shares it and any of them may remake it.
import { createHash } from 'node:crypto';
import { addDays, addMinutes } from '@nameplate/common/dates';
import { jsonList, sql } from '../../../db/sql.js';
import { atomically } from '../../../http/context.js';
import { publish } from '../../../live/publish.js';
import { inWorker } from '../../../workers.js';
import { readHistories } from '../histories.js';
import { eventsSince, lockOf, writeProfiles } from './profiles.js';

// Raise it when the shape of the findings changes, so that no release reads another's.
const FORMAT = 3;
// Below this many sales entries, each one changes what the shop's habits are.
const YOUNG_SHOP_ENTRIES = 500;
// Up to this many customers, a refit is quick enough to wait for.
const SMALL_SHOP_CUSTOMERS = 5_000;
const MINUTES_BETWEEN_REFITS = 5;
const USABLE_FOR_DAYS = 7;

const refitInWorker = inWorker(new URL('./refit.js', import.meta.url));
const refitsByScope = new Map();

const scopeOf = ({ company, storeIds }) =>
  createHash('sha256')
    .update([FORMAT, company.id, ...storeIds].sort().join())
    .digest('base64url');

const stampOf = ({ company, storeIds, today }) => sql`
  select md5(concat_ws('/', ${today}::text,
    (select count(*) from (
      select from unnest(${storeIds}::uuid[]) store (id), lateral (
        select from sales_entries where store_id = store.id order by date limit ${YOUNG_SHOP_ENTRIES}) entry
      limit ${YOUNG_SHOP_ENTRIES}) entries),
    (select max(changed_in) from products where company_id = ${company.id}),
    ${jsonList(sql`select category, years from service_lives where company_id = ${company.id} order by 1`)}
  )) as stamp`;

const readStudy = ({ db }, scope) =>
  db.row(
    sql`select id, scope, stamp, findings, made_on, made_at from customer_studies where scope = ${scope}`,
  );

const willDoMeanwhile = ({ db, today }, study) =>
  study.madeOn >= addDays(today, -USABLE_FOR_DAYS) &&
  db.row(sql`
    select from customer_profiles where study_id = ${study.id} offset ${SMALL_SHOP_CUSTOMERS} limit 1`);

function refit({ db, company, storeIds, today, now }, wanted) {
  const { connection } = db;
  const job = { connection, wanted, company, storeIds, today, now };
  if (!refitsByScope.has(wanted.scope)) {
    refitsByScope.set(
      wanted.scope,
      refitInWorker(job).finally(() => refitsByScope.delete(wanted.scope)),
    );
  }
  return refitsByScope.get(wanted.scope);
}

/**
 * The study of the context's stores. A small shop waits for an outdated one to be
 * remade; a chain is answered from it meanwhile. Call it outside any transaction.
 */
export async function openStudy(context) {
  const { db, company, now, log } = context;
  const scope = scopeOf(context);
  const [study, { stamp }] = await Promise.all([
    readStudy(context, scope),
    db.row(stampOf(context)),
  ]);
  if (study?.stamp === stamp) return study;

  if (!study || !(await willDoMeanwhile(context, study))) {
    // A refit that is under way may have started before the latest change.
    await refitsByScope.get(scope);
    await refit(context, { scope, stamp });
    return readStudy(context, scope);
  }
  if (addMinutes(study.madeAt, MINUTES_BETWEEN_REFITS) <= now) {
    refit(context, { scope, stamp }).then(
      () => publish(context, [{ companyId: company.id, topic: 'insight' }]),
      error => log.error({ stack: error.stack }, 'refit failed'),
    );
  }
  return study;
}

async function catchUp(context, study, behind) {
  const { db } = context;
  const { isFree } = await db.row(
    sql`select pg_try_advisory_xact_lock_shared(${lockOf(study.scope)}) as is_free`,
  );
  if (!isFree) return;
  const ids = behind.map(row => row.partyId);
  await db.run(
    sql`delete from customer_profiles where study_id = ${study.id} and party_id = any(${ids})`,
  );
  const read = batch => readHistories(context, batch);
  await writeProfiles(context, study, { ids, events: behind, read });
}

/** The study, with the profiles of those who have bought since brought up to date. */
export async function openProfiles(context) {
  const study = await openStudy(context);
  const behind = await context.db.rows(
    sql`
      select party_id, events from (${eventsSince(context, study.madeOn)}) latest
      where events is distinct from (
        select events from customer_profiles where study_id = ${study.id} and party_id = latest.party_id)`,
    { replan: true },
  );
  if (behind.length > 0)
    await atomically(context, inner => catchUp(inner, study, behind));
  return study;
}
