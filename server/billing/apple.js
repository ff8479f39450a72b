// The App Store Server API's "Get All Subscription Statuses".
import { SignJWT, decodeJwt } from 'jose';
import { askAppStore } from './askAppStore.js';
import { APP_ID, PRO_PRODUCT_ID } from './product.js';

const HOSTS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

const signRequest = ({ keyId, issuerId, privateKey }) =>
  new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);

// These come from Apple over TLS and never from the phone, so their signatures add nothing.
const decode = ({ status, signedTransactionInfo, signedRenewalInfo }) => ({
  status,
  transaction: decodeJwt(signedTransactionInfo),
  renewal: decodeJwt(signedRenewalInfo),
});

const isPro = ({ transaction }) =>
  transaction.bundleId === APP_ID && transaction.productId === PRO_PRODUCT_ID;

function toPurchase({ status, transaction, renewal }) {
  const paidUntil = {
    [ACTIVE]: transaction.expiresDate,
    [IN_GRACE_PERIOD]: renewal.gracePeriodExpiresDate,
  }[status];
  return {
    token: transaction.originalTransactionId,
    companyId: transaction.appAccountToken?.toLowerCase(),
    paidUntil: paidUntil ? new Date(paidUntil).toISOString() : null,
    willRenew: renewal.autoRenewStatus === 1,
    isTest: transaction.environment !== 'Production',
  };
}

export const connectToApple = (key, hosts = HOSTS) => ({
  async lookUp(transactionId) {
    const bearer = await signRequest(key);
    const ask = (host, unknownIf) =>
      askAppStore(`${host}/inApps/v1/subscriptions/${transactionId}`, {
        bearer,
        unknownIf,
      });
    // Until an app's first release, production answers 401 to everything.
    const statuses =
      (await ask(hosts.production, [400, 401, 404])) ??
      (await ask(hosts.sandbox, [400, 404]));
    const latest = statuses?.data
      .flatMap(group => group.lastTransactions)
      .map(decode)
      .find(isPro);
    return latest ? toPurchase(latest) : null;
  },
});
