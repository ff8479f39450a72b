// Each of `appStores` has `lookUp(token)`, which answers null or a purchase:
// { token, companyId, paidUntil, willRenew, isTest, replaces?, acknowledge?() }.
// Only that answer is believed. The phone's receipt just says what to look up.
import { APP_STORE_NAMES } from '@nameplate/common/schemas/billing';
import { Refusal, conflict } from '../http/refusals.js';
import { grantPro, notPaidUp } from './subscriptions.js';

/** Why a purchase gives this company no Pro, or null if it does. */
export function objectionTo({ now, allowsTestPurchases }, purchase, companyId) {
  if (!purchase)
    return conflict(
      'receipt_unknown',
      'That is not a purchase of Nameplate Pro.',
    );
  if (purchase.isTest && !allowsTestPurchases)
    return conflict(
      'test_purchase',
      'This server does not accept test purchases.',
    );
  if (purchase.companyId !== companyId)
    return conflict(
      'other_company',
      'That subscription was not bought for this company.',
    );
  return purchase.paidUntil && purchase.paidUntil > now ? null : notPaidUp();
}

async function lookUp({ appStores, log }, { appStore, token }) {
  const name = APP_STORE_NAMES[appStore];
  if (!appStores?.[appStore])
    throw conflict(
      'not_on_sale',
      `This server is not set up to check purchases with ${name}.`,
    );
  try {
    return await appStores[appStore].lookUp(token);
  } catch (error) {
    log.warn({ reason: error.message }, 'receipt not checked');
    throw new Refusal(
      503,
      'app_store_unreachable',
      `The purchase could not be confirmed with ${name}. Try again later.`,
    );
  }
}

export async function redeemReceipt(context, receipt) {
  const purchase = await lookUp(context, receipt);
  const objection = objectionTo(context, purchase, context.company.id);
  if (objection) throw objection;
  await grantPro(context, { ...receipt, ...purchase });
}
