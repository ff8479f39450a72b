import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STATUS } from '../../support/appStores/apple.js';
import {
  during,
  planOf,
  redeem,
  startBilling,
  subscriptionOf,
} from '../../support/appStores/billing.js';
import { assertFields } from '../../support/assertions.js';
import { line, openShop } from '../../support/shop.js';

const { server, apple, google, inDays, recheckAfter } = await startBilling();

async function subscribe(store, fields) {
  const shop = await openShop(server);
  const receipt = store.sell(shop, inDays(30), fields);
  await redeem(shop, receipt);
  return { shop, receipt };
}

test('a renewal in the last hour is seen before the plan lapses', async () => {
  const { shop, receipt } = await subscribe(apple);
  await recheckAfter({ days: 30, minutes: -30 });
  const planExpiresAt = inDays(30);
  apple.change(receipt, { expiresDate: Date.parse(planExpiresAt) });
  await recheckAfter({ minutes: 15 });
  assertFields(await subscriptionOf(shop), { plan: 'pro', planExpiresAt });
});

test('a refund ends Pro, and the books stay open', async () => {
  const { shop, receipt } = await subscribe(apple);
  apple.change(receipt, { status: STATUS.revoked });
  await recheckAfter({ minutes: 6 * 60 + 1 });

  assertFields(await subscriptionOf(shop), { plan: 'free', willRenew: false });
  const purchase = await shop.buy([line(await shop.addProduct())]);
  assert.equal(purchase.status, 'posted');
});

test('a failed payment keeps Pro through the grace period, and a late one brings it back', async () => {
  const { shop, receipt } = await subscribe(apple);
  const planExpiresAt = inDays(36);
  apple.change(receipt, {
    status: STATUS.grace,
    gracePeriodExpiresDate: Date.parse(planExpiresAt),
  });
  await recheckAfter({ days: 31 });
  assertFields(await subscriptionOf(shop), { plan: 'pro', planExpiresAt });

  apple.change(receipt, { status: STATUS.retrying });
  await recheckAfter({ days: 6 });
  assertFields(await subscriptionOf(shop), { plan: 'free', planExpiresAt });

  apple.change(receipt, {
    status: STATUS.active,
    expiresDate: Date.parse(inDays(40)),
  });
  await recheckAfter({ days: 10 });
  assert.equal(await planOf(shop), 'pro');
});

test('a cancelled subscription runs to its end', async () => {
  const { shop, receipt } = await subscribe(google);
  google.change(receipt, {
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    lineItems: [
      {
        productId: 'nameplate_pro',
        expiryTime: inDays(30),
        autoRenewingPlan: {},
      },
    ],
  });
  await recheckAfter({ days: 1 });
  assertFields(await subscriptionOf(shop), { plan: 'pro', willRenew: false });
  server.clock.advance({ days: 30 });
  assert.equal(await planOf(shop), 'free');
});

test('a store that is down neither ends nor extends a plan', async () => {
  const { shop } = await subscribe(google);
  await during(google, 'isDown', async () => {
    await recheckAfter({ days: 1 });
    assert.equal(await planOf(shop), 'pro');
    await recheckAfter({ days: 30 });
    assert.equal(await planOf(shop), 'free');
  });
});

test('an acknowledgement that failed is made at the next check', async () => {
  const shop = await openShop(server);
  const receipt = google.sell(shop, inDays(30));
  await during(google, 'failsAcknowledging', () => redeem(shop, receipt));
  assert.equal(await planOf(shop), 'pro');
  assert.equal(google.isAcknowledged(receipt), false);

  await recheckAfter({ days: 1 });
  assert.equal(google.isAcknowledged(receipt), true);
});

test('a Google token that another has replaced never grants Pro again', async () => {
  const first = await subscribe(google);
  const second = await subscribe(google, {
    linkedPurchaseToken: first.receipt.token,
  });
  await recheckAfter({ days: 1 });

  await assert.rejects(redeem(first.shop, first.receipt), {
    code: 'subscription_unpaid',
  });
  assert.equal(await planOf(first.shop), 'free');
  assert.equal(await planOf(second.shop), 'pro');
});

test('an Apple subscription bought again for another company leaves the first', async () => {
  const first = await subscribe(apple);
  const second = await subscribe(apple, {
    originalTransactionId: first.receipt.token,
  });
  assert.equal(await planOf(first.shop), 'free');
  assert.equal(await planOf(second.shop), 'pro');
});
