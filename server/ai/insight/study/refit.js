// Runs in a worker thread, on database connections of its own.
import { addDays } from '@nameplate/common/dates';
import { openDatabase } from '../../../db/database.js';
import { assignments, sql, valuesOf } from '../../../db/sql.js';
import { dayOf } from '../days.js';
import { readHistories } from '../histories.js';
import { backtest, isEnoughHistory } from '../model/backtest.js';
import { fitModel } from '../model/model.js';
import { learnHabits } from './habits.js';
import { eventsSince, lockOf, writeProfiles } from './profiles.js';

const SAMPLE_SIZE = 5_000;
const KEPT_DAYS = 30;

async function learn(read, customerIds, today) {
  const stride = Math.ceil(customerIds.length / SAMPLE_SIZE);
  const histories = await read(customerIds.filter((_, i) => i % stride === 0));
  const customers = histories.map(history => history.purchases);
  const canPredict = isEnoughHistory(customers, today);
  return {
    habits: learnHabits(histories),
    model: canPredict ? fitModel(customers, today) : null,
    accuracy: canPredict ? backtest(customers, today) : null,
  };
}

/** Clears this study's profiles, and the studies of store sets that nobody looks at any more. */
const clear = ({ company, today }, studyId) => sql`
  with unused as (
    delete from customer_studies
    where company_id = ${company.id} and made_on < ${addDays(today, -KEPT_DAYS)} returning id)
  delete from customer_profiles where study_id = any(array(select id from unused) || ${studyId}::bigint)`;

/** Reads through `context` and writes in `transaction`, so others see the old study until it ends. */
async function remake(context, transaction, { scope, stamp }) {
  const { db, company, today, now } = context;
  const events = await db.rows(eventsSince(context, today));
  const { customerIds } = await db.row(sql`
    select coalesce(json_agg(id order by id), '[]') as customer_ids
    from parties where company_id = ${company.id} and type = 'customer'`);
  const products = new Map();
  const read = ids => readHistories(context, ids, products);

  const findings = await learn(read, customerIds, dayOf(today));
  const made = { stamp, findings, madeOn: today, madeAt: now };
  const { id } = await transaction.row(sql`
    insert into customer_studies ${valuesOf({ companyId: company.id, scope, ...made })}
    on conflict (scope) do update set ${assignments(made)} returning id`);
  await transaction.run(clear(context, id));
  await writeProfiles(
    { db: transaction, today },
    { id, findings },
    { ids: customerIds, events, read },
  );
  // The planner must know of a large study before the first request reads it.
  if (customerIds.length > SAMPLE_SIZE)
    await transaction.run(
      sql`analyze (skip_locked) customer_profiles (study_id, standing, spent)`,
    );
}

export default async function refit({ connection, wanted, ...context }) {
  const db = openDatabase(connection);
  try {
    await db.transaction(async transaction => {
      await transaction.run(
        sql`select pg_advisory_xact_lock(${lockOf(wanted.scope)})`,
      );
      const madeMeanwhile = await transaction.row(sql`
        select from customer_studies where scope = ${wanted.scope} and stamp = ${wanted.stamp}`);
      if (!madeMeanwhile) await remake({ ...context, db }, transaction, wanted);
    });
  } finally {
    await db.close();
  }
}
