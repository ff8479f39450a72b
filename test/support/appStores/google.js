import { randomUUID } from 'node:crypto';
import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { createKeyPair, listenUntilTestsEnd, writeKeyFile } from './local.js';

const PURCHASES =
  '/androidpublisher/v3/applications/com.nameplate.app/purchases';
const EMAIL = 'billing@nameplate.example';
const account = createKeyPair('rsa', { modulusLength: 2048 });
const accessToken = randomUUID();

async function grantToken({ body, host }, reply) {
  const { payload } = await jwtVerify(body.assertion, account.publicKey, {
    issuer: EMAIL,
    audience: `http://${host}/token`,
    requiredClaims: ['iat', 'exp'],
  });
  const isGranted =
    body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
  if (!isGranted) return reply.code(400).send({ error: 'invalid_grant' });
  return { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 };
}

async function purchaseRoutes(api, { purchases, trouble }) {
  api.addHook('onRequest', async ({ headers, params }, reply) => {
    const fail = code => reply.code(code).send({ error: { code } });
    if (trouble.isDown) return fail(503);
    if (headers.authorization !== `Bearer ${accessToken}`) return fail(401);
    if (!purchases.has(params.token)) return fail(400);
  });
  api.get('/subscriptionsv2/tokens/:token', ({ params }) =>
    purchases.get(params.token),
  );
  api.post(
    '/subscriptions/nameplate_pro/tokens/:token([^:]+)::acknowledge',
    ({ params }, reply) => {
      if (trouble.failsAcknowledging) return reply.code(503).send();
      purchases.get(params.token).acknowledgementState =
        'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    },
  );
}

/** Answers on loopback as the Google Play Developer API's documentation says. */
export async function startGoogle() {
  const purchases = new Map();
  const trouble = { isDown: false, failsAcknowledging: false };
  const url = await listenUntilTestsEnd(
    Fastify()
      .register(formbody)
      .register(purchaseRoutes, { prefix: PURCHASES, purchases, trouble })
      .post('/token', grantToken),
  );

  return {
    url,
    trouble,
    keyFile: writeKeyFile({
      client_email: EMAIL,
      private_key: account.pem,
      token_uri: `${url}/token`,
    }),
    change: ({ token }, fields) => Object.assign(purchases.get(token), fields),
    isAcknowledged: ({ token }) =>
      purchases.get(token).acknowledgementState.endsWith('_ACKNOWLEDGED'),
    sell({ company }, expiryTime, fields) {
      const token = `play.${randomUUID()}`;
      purchases.set(token, {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId: company.id },
        lineItems: [
          {
            productId: 'nameplate_pro',
            expiryTime,
            autoRenewingPlan: { autoRenewEnabled: true },
          },
        ],
        ...fields,
      });
      return { appStore: 'google', token };
    },
  };
}
