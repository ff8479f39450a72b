import { addMinutes } from '@nameplate/common/dates';
import { sql } from '../db/sql.js';
import { objectionTo } from './receipts.js';
import { endSubscription, grantPro } from './subscriptions.js';

const HOUR = 60;
const DAY = 24 * HOUR;
// How long both stores go on trying to collect a failed renewal.
const RECOVERY = 60 * DAY;

/**
 * Those due a check: every six hours, and at each turn around the time of renewal.
 * Marking them first keeps other server processes from asking too.
 */
function claimDue({ db, now }) {
  const ago = minutes => addMinutes(now, -minutes);
  return db.rows(sql`
    update subscriptions set checked_at = ${now}
    where not is_replaced and paid_until > ${ago(RECOVERY)} and (
      checked_at < ${ago(6 * HOUR)}
      or (checked_at < ${ago(10)} and paid_until between ${ago(DAY)} and ${addMinutes(now, HOUR)}))
    returning app_store, token, company_id`);
}

async function recheck(context, subscription) {
  const { appStore, token, companyId } = subscription;
  const purchase = await context.appStores[appStore].lookUp(token);
  if (objectionTo(context, purchase, companyId))
    await endSubscription(context, subscription);
  else await grantPro(context, { ...purchase, ...subscription });
}

/** Follows renewals and refunds. While a store gives no answer, what was paid for stands. */
export async function recheckSubscriptions(context) {
  for (const subscription of await claimDue(context)) {
    await recheck(context, subscription).catch(error =>
      context.log.warn(
        { appStore: subscription.appStore, reason: error.message },
        'subscription not checked',
      ),
    );
  }
}
