// Sets up companies through the API, for server tests and browser journeys alike.
import { randomUUID } from 'node:crypto';
import { createClient } from './client.js';

export const newLogin = () => `${randomUUID()}@example.com`;

/** A document's line, of a quantity or of a list of serials. */
export const line = (product, qtyOrSerials = 1, fields = {}) => ({
  productId: product.id,
  ...(Array.isArray(qtyOrSerials)
    ? { qty: qtyOrSerials.length, serials: qtyOrSerials }
    : { qty: qtyOrSerials }),
  ...fields,
});

/** A signed-in user at a `place`, which is `{ storeId, warehouseId }`. */
function personAt(server, session, place) {
  const api = createClient(server.url, session.token);
  const draft = (type, lines, fields) => ({ type, ...place, lines, ...fields });
  return {
    ...api,
    ...place,
    session,
    place,
    draft,
    user: session.user,
    postDocument: (...parts) =>
      api.post(`/documents/${randomUUID()}/post`, draft(...parts)),
    voidDocument: document =>
      api.post(`/documents/${document.id}/void`, {
        reason: 'Entered by mistake',
      }),
    reread: document => api.get(`/documents/${document.id}`),
    trace: serial => api.get('/serials/trace', { serial }),
    balanceOf: async party => (await api.get(`/parties/${party.id}`)).balance,
    cash: async ({ storeId } = place) =>
      (await api.list('/accounts', { storeId }))[0].balance,
    async stockOf(product, { warehouseId } = place) {
      const [level] = await api.list('/stock', {
        productId: product.id,
        warehouseId,
      });
      return level ?? { qty: 0, available: 0, value: '0.00' };
    },
  };
}

/** Registers a company with one store, Riverside, and answers its owner. */
export async function openShop(server, settings = {}) {
  const stranger = createClient(server.url);
  const password = randomUUID();
  const session = await stranger.post('/auth/register', {
    login: newLogin(),
    password,
    name: 'Mei Lin',
    companyName: 'Bright Home',
    storeName: 'Riverside',
    currency: 'CNY',
    timeZone: 'Asia/Shanghai',
    ...settings,
  });
  const owner = personAt(server, session, {
    storeId: session.stores[0].id,
    warehouseId: session.warehouses[0].id,
  });
  const addParty = (type, name, fields) =>
    owner.post('/parties', { type, name, ...fields });

  let usualSupplier;
  const supplier = () =>
    (usualSupplier ??= addParty('supplier', 'Frost Trading'));

  return {
    ...owner,
    password,
    supplier,
    company: session.company,
    addCustomer: (name = 'Chen Yu', fields = {}) =>
      addParty('customer', name, fields),
    addProduct: fields =>
      owner.post('/products', {
        name: 'Fridge X',
        cost: '2000',
        price: '2999',
        ...fields,
      }),
    buy: async (lines, fields) =>
      owner.postDocument('purchase', lines, {
        partyId: (await supplier()).id,
        ...fields,
      }),
    sell: (customer, lines, fields) =>
      owner.postDocument('sale', lines, { partyId: customer?.id, ...fields }),

    /** Posts the document that follows `source`. */
    follow: (source, type, lines, fields) =>
      owner.postDocument(type, lines, {
        sourceDocumentId: source.id,
        partyId: source.partyId,
        ...fields,
      }),

    async addStore(name = 'Northgate') {
      const { id: storeId } = await owner.post('/stores', { name });
      const [warehouse] = await owner.list('/warehouses', { storeId });
      return { storeId, warehouseId: warehouse.id };
    },

    async addWarehouse(name = 'Back room') {
      const { id, storeId } = await owner.post('/warehouses', {
        storeId: owner.storeId,
        name,
      });
      return { storeId, warehouseId: id };
    },

    async hire(role, place = owner.place, name = 'Sam Zhou') {
      const login = newLogin();
      await owner.post('/invites', { login, role, storeIds: [place.storeId] });
      const code = await server.codeSentTo(login);
      return personAt(
        server,
        await stranger.post('/auth/join', { login, code, name, password }),
        place,
      );
    },
  };
}
