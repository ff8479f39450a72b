import { addMonths, formatDate } from '@nameplate/common/dates';
import { sql } from '../db/sql.js';
import { Refusal } from '../http/refusals.js';

const FREE_CALLS = 20;

const monthOf = date => formatDate(date, 'YYYY-MM-01');

export async function readAllowance({ db, company, today }) {
  const usage = await db.row(
    sql`select calls from ai_usage where company_id = ${company.id} and month = ${monthOf(today)}`,
  );
  const used = usage?.calls ?? 0;
  return {
    plan: company.plan,
    used,
    freeCalls: FREE_CALLS,
    left: company.plan === 'pro' ? null : Math.max(FREE_CALLS - used, 0),
    renewsOn: addMonths(monthOf(today), 1),
  };
}

const usedUp = () =>
  new Refusal(
    402,
    'quota_exceeded',
    `This month's ${FREE_CALLS} free AI calls are used up. The Pro plan has no limit.`,
  );

/**
 * Does one AI call's work and counts it. The count comes last, so a failure is
 * free, and it is conditional, so calls made at once cannot pass the limit.
 * Whatever `work` saves must share the caller's transaction.
 */
export async function asAiCall(context, work) {
  const { db, company, today } = context;
  if ((await readAllowance(context)).left === 0) throw usedUp();
  const result = await work();
  const counted = await db.row(sql`
    insert into ai_usage as usage (company_id, month, calls) values (${company.id}, ${monthOf(today)}, 1)
    on conflict (company_id, month) do update set calls = usage.calls + 1
    where ${company.plan === 'pro'} or usage.calls < ${FREE_CALLS}
    returning calls`);
  if (!counted) throw usedUp();
  return result;
}
