// The Google Play Developer API's purchases.subscriptionsv2, as a service account.
import { SignJWT } from 'jose';
import { askAppStore } from './askAppStore.js';
import { APP_ID, PRO_PRODUCT_ID } from './product.js';

const HOST = 'https://androidpublisher.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// A cancelled subscription runs to the end of what was paid for.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

async function fetchAccessToken({ email, privateKey, tokenUrl }) {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(email)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const grant = await askAppStore(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return grant.access_token;
}

const toPurchase = (subscription, item) => ({
  companyId:
    subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
  paidUntil: PAID_STATES.includes(subscription.subscriptionState)
    ? new Date(item.expiryTime).toISOString()
    : null,
  willRenew: Boolean(item.autoRenewingPlan?.autoRenewEnabled),
  isTest: Boolean(subscription.testPurchase),
  replaces: subscription.linkedPurchaseToken,
});

export const connectToGoogle = (key, host = HOST) => ({
  async lookUp(token) {
    const bearer = await fetchAccessToken(key);
    const ask = (path, request) =>
      askAppStore(
        `${host}/androidpublisher/v3/applications/${APP_ID}/purchases/${path}`,
        { bearer, ...request },
      );

    const subscription = await ask(`subscriptionsv2/tokens/${token}`, {
      unknownIf: [400, 404, 410],
    });
    const item = subscription?.lineItems.find(
      ({ productId }) => productId === PRO_PRODUCT_ID,
    );
    if (!item) return null;

    // Google refunds a purchase that nobody acknowledges within three days.
    async function acknowledge() {
      if (subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING')
        await ask(
          `subscriptions/${PRO_PRODUCT_ID}/tokens/${token}:acknowledge`,
          { method: 'POST' },
        );
    }
    return { ...toPurchase(subscription, item), token, acknowledge };
  },
});
