import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { SignJWT, jwtVerify } from 'jose';
import { createKeyPair, listenUntilTestsEnd, writeKeyFile } from './local.js';

const BUNDLE_ID = 'com.nameplate.app';
const KEY_ID = 'NAMEPLATE1';
const issuer = randomUUID();
const developer = createKeyPair('ec', { namedCurve: 'P-256' });
const store = createKeyPair('ec', { namedCurve: 'P-256' });

export const STATUS = {
  active: 1,
  expired: 2,
  retrying: 3,
  grace: 4,
  revoked: 5,
};

const isAuthorised = ({ headers }) =>
  jwtVerify(headers.authorization.replace('Bearer ', ''), developer.publicKey, {
    issuer,
    audience: 'appstoreconnect-v1',
    typ: 'JWT',
  }).then(
    ({ payload: { bid, iat, exp }, protectedHeader: { kid } }) =>
      kid === KEY_ID && bid === BUNDLE_ID && exp - iat <= 3600,
    () => false,
  );

const sign = payload =>
  new SignJWT(payload)
    .setProtectedHeader({ alg: 'ES256' })
    .sign(store.privateKey);

async function statusResponse({
  status,
  autoRenewStatus,
  gracePeriodExpiresDate,
  ...transaction
}) {
  const { environment, bundleId, originalTransactionId } = transaction;
  const last = {
    status,
    originalTransactionId,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign({ autoRenewStatus, gracePeriodExpiresDate }),
  };
  return {
    environment,
    bundleId,
    data: [
      { subscriptionGroupIdentifier: '21000001', lastTransactions: [last] },
    ],
  };
}

/** Answers on loopback as the App Store Server API's documentation says, for both environments. */
export async function startApple() {
  const transactions = new Map();
  const trouble = { isDown: false, isUnreleased: false };
  const app = Fastify();

  app.get(
    '/:environment/inApps/v1/subscriptions/:id',
    async (request, reply) => {
      const { environment, id } = request.params;
      if (trouble.isDown) return reply.code(500).send({ errorCode: 5000001 });
      const isShut = trouble.isUnreleased && environment === 'Production';
      if (isShut || !(await isAuthorised(request)))
        return reply.code(401).send('Unauthenticated');
      if (transactions.get(id)?.environment !== environment)
        return reply.code(404).send({ errorCode: 4040010 });
      return statusResponse(transactions.get(id));
    },
  );
  const url = await listenUntilTestsEnd(app);

  return {
    trouble,
    hosts: { production: `${url}/Production`, sandbox: `${url}/Sandbox` },
    keyFile: writeKeyFile({
      issuer_id: issuer,
      key_id: KEY_ID,
      key: developer.pem,
    }),
    change: ({ token }, fields) =>
      Object.assign(transactions.get(token), fields),
    sell({ company }, paidUntil, fields) {
      const token = String(2_000_000_000 + transactions.size);
      transactions.set(token, {
        status: STATUS.active,
        autoRenewStatus: 1,
        environment: 'Production',
        bundleId: BUNDLE_ID,
        productId: 'nameplate_pro',
        originalTransactionId: token,
        appAccountToken: company.id,
        expiresDate: Date.parse(paidUntil),
        ...fields,
      });
      return { appStore: 'apple', token };
    },
  };
}
