import { randomUUID } from 'node:crypto';
import { workspace } from '../../../server/company/responses';
import { document } from '../../../server/documents/responses';
import { Refusal, found } from '../../../server/http/refusals';
import { productDetail } from '../../../server/products/responses';
import { changes } from '../../../server/sync/responses';
import { recordOf } from './records';

const FREE_CALLS = 20;

const pageOf = items => ({ items, nextCursor: null });

function createTable(schema) {
  const records = new Map();
  return {
    all: () => [...records.values()],
    get: id => found(records.get(id), 'record'),
    save({ id = randomUUID(), ...fields }) {
      return records.set(id, recordOf(schema, { id, ...fields })).get(id);
    },
  };
}

/** One company with one store and one user. */
export function createRecords(role) {
  const [companyId, storeId] = [randomUUID(), randomUUID()];
  return {
    password: randomUUID(),
    token: randomUUID(),
    aiCallsLeft: FREE_CALLS,
    products: createTable(productDetail),
    documents: createTable(document),
    me: recordOf(workspace, {
      user: {
        id: randomUUID(),
        companyId,
        authUserId: 'mei@example.com',
        name: 'Mei Lin',
        role,
        storeIds: [storeId],
      },
      company: {
        id: companyId,
        name: 'Bright Home',
        currency: 'CNY',
        timeZone: 'Asia/Shanghai',
        plan: 'free',
      },
      stores: [{ id: storeId, name: 'Riverside', isActive: true }],
      warehouses: [{ id: randomUUID(), storeId, name: 'Shop floor' }],
      accounts: [{ id: randomUUID(), storeId, name: 'Cash' }],
    }),
  };
}

function signIn({ me, password, token }, { body }) {
  if (body.login !== me.user.authUserId || body.password !== password)
    throw new Refusal(
      401,
      'wrong_login',
      'That login and password do not match.',
    );
  return { ...me, token };
}

/** Whatever the message: two of the first product, and one line that matches nothing. */
function proposeLines(records, { body }) {
  if (records.aiCallsLeft === 0)
    throw new Refusal(402, 'quota_exceeded', 'The free AI calls are used up.');
  records.aiCallsLeft -= 1;
  const [product] = records.products.all();
  const line = (name, qty, match) => ({
    name,
    qty,
    wording: `${qty} ${name}`,
    closest: [],
    ...match,
  });
  return {
    text: body.text,
    lines: [
      line(product.name, 2, {
        product,
        productId: product.id,
        confidence: 0.97,
      }),
      line('washer zz', 1, { product: null, productId: null, confidence: 0.2 }),
    ],
  };
}

/** They store and return records. The posting rules are tested on the real server. */
export const routes = {
  'POST /auth/sign-in': signIn,
  'GET /me': ({ me }) => me,
  'GET /home': ({ products }) => ({
    salesToday: '0.00',
    lowStock: 0,
    openJobs: 0,
    hasProducts: products.all().length > 0,
    hasDocuments: false,
  }),
  'GET /sync': () => recordOf(changes),

  'GET /products': ({ products }) => pageOf(products.all()),
  'GET /products/:id': ({ products }, { id }) => products.get(id),
  'POST /products': ({ products }, { body }) => products.save(body),

  'GET /documents/:id': ({ documents }, { id }) => documents.get(id),
  'POST /documents/:id/post': ({ documents }, { id, body }) =>
    documents.save({
      ...body,
      id,
      status: 'posted',
      number: `SA-${documents.all().length + 1}`,
    }),

  'GET /subscription': () => ({
    plan: 'free',
    planExpiresAt: null,
    isOnSale: true,
  }),
  'POST /ai/order-lines': proposeLines,
  'GET /ai/allowance': ({ aiCallsLeft: left }) => ({
    used: FREE_CALLS - left,
    freeCalls: FREE_CALLS,
    left,
    renewsOn: '2030-02-01',
  }),
};
