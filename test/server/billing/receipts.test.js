import assert from 'node:assert/strict';
import { test } from 'node:test';
import { redeemReceipt } from '../../../server/billing/receipts.js';
import { STATUS } from '../../support/appStores/apple.js';
import {
  during,
  planOf,
  redeem,
  startBilling,
  subscriptionOf,
} from '../../support/appStores/billing.js';
import { assertFields } from '../../support/assertions.js';
import { openShop } from '../../support/shop.js';

const { server, apple, google, contextWith, inDays } = await startBilling();

async function assertRefused(shop, receipt, code) {
  await assert.rejects(redeem(shop, receipt), { code });
  assert.equal(await planOf(shop), 'free');
}

for (const [appStore, store] of Object.entries({ apple, google })) {
  test(`${appStore}: a purchase lifts the AI limit until the store's date, however often it is restored`, async () => {
    const shop = await openShop(server);
    const planExpiresAt = inDays(30);
    const receipt = store.sell(shop, planExpiresAt);
    await Promise.all([redeem(shop, receipt), redeem(shop, receipt)]);

    assertFields(await subscriptionOf(shop), {
      plan: 'pro',
      planExpiresAt,
      appStore,
      willRenew: true,
    });
    assert.equal((await shop.get('/ai/allowance')).left, null);
  });

  test(`${appStore}: a receipt serves only the company that it was bought for`, async () => {
    const [buyer, other] = [await openShop(server), await openShop(server)];
    const receipt = store.sell(buyer, inDays(30));
    await assertRefused(other, receipt, 'other_company');
    await redeem(buyer, receipt);
    await assertRefused(other, receipt, 'other_company');
    assert.equal(await planOf(buyer), 'pro');
  });

  test(`${appStore}: an unknown, outdated or unverifiable receipt grants nothing`, async () => {
    const shop = await openShop(server);
    await assertRefused(shop, { appStore, token: '404' }, 'receipt_unknown');
    await assertRefused(shop, { appStore, token: '../token' }, 'invalid');
    await assertRefused(
      shop,
      store.sell(shop, inDays(-1)),
      'subscription_unpaid',
    );

    const receipt = store.sell(shop, inDays(30));
    await during(store, 'isDown', () =>
      assertRefused(shop, receipt, 'app_store_unreachable'),
    );
    await redeem(shop, receipt);
    assert.equal(await planOf(shop), 'pro');
  });
}

test('apple: only a paid subscription to our product counts', async () => {
  const shop = await openShop(server);
  for (const [fields, code] of [
    [{ status: STATUS.expired }, 'subscription_unpaid'],
    [{ status: STATUS.retrying }, 'subscription_unpaid'],
    [{ status: STATUS.revoked }, 'subscription_unpaid'],
    [{ productId: 'other' }, 'receipt_unknown'],
    [{ bundleId: 'com.example.other' }, 'receipt_unknown'],
    [{ appAccountToken: undefined }, 'other_company'],
  ]) {
    await assertRefused(shop, apple.sell(shop, inDays(30), fields), code);
  }
});

test('google: only a paid subscription to our product counts, and is acknowledged', async () => {
  const shop = await openShop(server);
  const sell = fields => google.sell(shop, inDays(30), fields);
  await assertRefused(
    shop,
    sell({ lineItems: [{ productId: 'other' }] }),
    'receipt_unknown',
  );
  for (const state of ['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED']) {
    const unpaid = sell({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    await assertRefused(shop, unpaid, 'subscription_unpaid');
    assert.equal(google.isAcknowledged(unpaid), false);
  }

  const paid = sell();
  await redeem(shop, paid);
  assert.equal(google.isAcknowledged(paid), true);
});

test('test purchases count only where they are allowed, even before the first release', async () => {
  for (const [store, fields] of [
    [apple, { environment: 'Sandbox' }],
    [google, { testPurchase: {} }],
  ]) {
    const shop = await openShop(server);
    const receipt = store.sell(shop, inDays(1), fields);
    await assertRefused(shop, receipt, 'test_purchase');

    const allowing = contextWith({
      company: shop.company,
      allowsTestPurchases: true,
    });
    await during(apple, 'isUnreleased', () => redeemReceipt(allowing, receipt));
    assert.equal(await planOf(shop), 'pro');
  }
});

test('a server without the store’s key says so', async () => {
  const shop = await openShop(server);
  const keyless = contextWith({ company: shop.company, appStores: {} });
  await assert.rejects(redeemReceipt(keyless, apple.sell(shop, inDays(30))), {
    code: 'not_on_sale',
  });
});

test('only headquarters buys', async () => {
  const shop = await openShop(server);
  await assertRefused(
    await shop.hire('manager'),
    apple.sell(shop, inDays(30)),
    'forbidden',
  );
});
