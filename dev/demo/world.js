import { DEMO_LOGINS, STORES } from './people.js';

async function listAll(api, path, query) {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(path, { ...query, limit: 200, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Signs everyone in and reads how the company stands, so that trade can go on from any day. */
export async function readWorld(clientFor) {
  const people = await Promise.all(
    DEMO_LOGINS.map(async login => {
      const session = await clientFor().post('/auth/sign-in', login);
      return {
        ...clientFor(session.token),
        ...session,
        storeName: login.storeName,
      };
    }),
  );
  const [hq] = people;
  const [products, parties] = await Promise.all([
    listAll(hq, '/products'),
    listAll(hq, '/parties'),
  ]);

  const stores = STORES.map(({ name, share }) => {
    const [manager, seller] = people.filter(
      person => person.storeName === name,
    );
    const [cash, bank] = manager.accounts;
    return {
      ...manager.stores[0],
      share,
      manager,
      seller,
      warehouseId: manager.warehouses[0].id,
      cashId: cash.id,
      bankId: bank.id,
    };
  });
  return {
    hq,
    stranger: clientFor(),
    stores,
    products,
    customers: parties.filter(party => party.type === 'customer'),
    suppliers: parties.filter(party => party.type === 'supplier'),
  };
}
