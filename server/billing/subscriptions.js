import { sql, valuesOf } from '../db/sql.js';
import { atomically } from '../http/context.js';
import { conflict } from '../http/refusals.js';

export const notPaidUp = () =>
  conflict(
    'subscription_unpaid',
    'That subscription has ended, or its payment has not gone through yet.',
  );

export async function readSubscription({ db, company, appStores = {} }) {
  const latest = await db.row(sql`
    select app_store, will_renew from subscriptions
    where company_id = ${company.id} order by paid_until desc limit 1`);
  return {
    plan: company.plan,
    planExpiresAt: company.planExpiresAt,
    appStore: latest?.appStore ?? null,
    willRenew: latest?.willRenew ?? false,
    isOnSale: Object.values(appStores).some(Boolean),
  };
}

/** A company is on Pro until the last of its subscriptions ends. */
async function settlePlan({ db, now, announce }, companyId) {
  // Locked first, so that the next statement sees what any other writer saved.
  await db.run(
    sql`select from companies where id = ${companyId} for no key update`,
  );
  await db.run(sql`
    update companies set (plan, plan_expires_at) = (
      select case when max(paid_until) > ${now} then 'pro' else 'free' end, max(paid_until)
      from subscriptions where company_id = ${companyId})
    where id = ${companyId}`);
  announce({ companyId, topic: 'company' });
}

export const endSubscription = (
  context,
  { appStore, token, companyId, isReplaced },
) =>
  atomically(context, async inner => {
    const { db, now } = inner;
    const ended = await db.row(sql`
      insert into subscriptions as known ${valuesOf({ appStore, token, companyId, isReplaced, paidUntil: now, willRenew: false, checkedAt: now })}
      on conflict (app_store, token) do update
      set paid_until = least(known.paid_until, excluded.paid_until), will_renew = false,
        is_replaced = known.is_replaced or excluded.is_replaced
      returning company_id`);
    await settlePlan(inner, ended.companyId);
  });

async function save(
  context,
  { appStore, token, companyId, paidUntil, willRenew },
) {
  // Apple keeps one id for life, even if its owner later subscribes for another company.
  const saved = await context.db.row(sql`
    with earlier as (select company_id from subscriptions where app_store = ${appStore} and token = ${token})
    insert into subscriptions as known ${valuesOf({ appStore, token, companyId, paidUntil, willRenew, checkedAt: context.now })}
    on conflict (app_store, token) do update
    set company_id = excluded.company_id, paid_until = excluded.paid_until,
      will_renew = excluded.will_renew, checked_at = excluded.checked_at
    where not known.is_replaced
    returning (select company_id from earlier where company_id <> ${companyId}) as former_company_id`);
  if (!saved) throw notPaidUp();
  if (saved.formerCompanyId) await settlePlan(context, saved.formerCompanyId);
  await settlePlan(context, companyId);
}

/** Gives Pro for a purchase that its app store has just called paid. */
export async function grantPro(context, purchase) {
  await atomically(context, async inner => {
    await save(inner, purchase);
    if (purchase.replaces)
      await endSubscription(inner, {
        ...purchase,
        token: purchase.replaces,
        isReplaced: true,
      });
  });
  // The next check tries again.
  await purchase
    .acknowledge?.()
    .catch(error =>
      context.log.warn({ reason: error.message }, 'purchase not acknowledged'),
    );
}
