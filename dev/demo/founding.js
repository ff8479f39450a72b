import { ACCESSORIES, CATEGORIES, SMALL_GOODS } from './catalogue.js';
import {
  DEMO_LOGINS,
  STORES,
  SUPPLIERS,
  TIME_ZONE,
  TRADE_CUSTOMERS,
  contactDetails,
} from './people.js';

const COST_SHARE = { appliance: 0.74, accessory: 0.45 };

/** An EAN-13 from the range that is kept for use inside a shop. */
function barcodeOf(index) {
  const digits = String(200_000_000_000 + index);
  const weighted = [...digits].reduce(
    (total, digit, place) => total + digit * (place % 2 ? 3 : 1),
    0,
  );
  return digits + ((10 - (weighted % 10)) % 10);
}

async function addProducts(hq) {
  const products = [];
  async function add([name, model, price], fields) {
    const cost = Math.round(
      price * COST_SHARE[fields.isAccessory ? 'accessory' : 'appliance'],
    );
    const labels = {
      sku: model,
      brand: name.split(' ')[0],
      barcode: barcodeOf(products.length),
    };
    products.push(
      await hq.post('/products', {
        name,
        model,
        price,
        cost,
        ...labels,
        ...fields,
      }),
    );
  }
  const linksTo = matches =>
    products.filter(matches).map(({ id }) => ({ productId: id, qty: 1 }));

  for (const [category, { items, warrantyMonths, demand }] of Object.entries(
    CATEGORIES,
  )) {
    const subsidy = items[0][2] > 2000 && {
      subsidyEligible: true,
      subsidyCategory: category,
    };
    for (const item of items) {
      await add(item, {
        category,
        warrantyMonths,
        serialTracked: true,
        lowStockLevel: demand > 4 ? 2 : 0,
        ...subsidy,
      });
    }
  }
  for (const [category, items] of Object.entries(SMALL_GOODS)) {
    for (const item of items)
      await add(item, { category, warrantyMonths: 12, lowStockLevel: 3 });
  }
  for (const [fitted, items] of Object.entries(ACCESSORIES)) {
    const fits = linksTo(product => product.category === fitted);
    for (const item of items)
      await add(item, {
        category: 'Accessories',
        isAccessory: true,
        lowStockLevel: 3,
        fits,
      });
  }
  await add(['Orbit 12 starter bundle', 'OB12', 4099], {
    category: 'Bundles',
    serialTracked: true,
    warrantyMonths: 12,
    components: linksTo(product =>
      ['OP12', 'OX01', 'OX65'].includes(product.model),
    ),
  });
}

async function addStores(hq) {
  const [first] = await hq.list('/stores');
  const stores = [await hq.patch(`/stores/${first.id}`, STORES[0])];
  for (const store of STORES.slice(1))
    stores.push(await hq.post('/stores', store));
  for (const { id: storeId } of stores)
    await hq.post('/accounts', { storeId, name: 'Bank' });
  await hq.post('/warehouses', { storeId: first.id, name: 'Shop floor' });
  return stores;
}

/** The company with its stores, staff, products and first contacts. */
export async function foundCompany({ clientFor, outbox }) {
  const [owner, ...staff] = DEMO_LOGINS;
  const { token, company } = await clientFor().post('/auth/register', {
    ...owner,
    companyName: 'Bright Home Appliances',
    storeName: STORES[0].name,
    currency: 'CNY',
    timeZone: TIME_ZONE,
  });
  const hq = clientFor(token);
  const stores = await addStores(hq);

  for (const person of staff) {
    const storeIds = [stores.find(store => store.name === person.storeName).id];
    await hq.post('/invites', { ...person, storeIds });
    await clientFor().post('/auth/join', {
      ...person,
      code: outbox.lastCodeFor(person.login),
    });
  }

  await addProducts(hq);
  const parties = [
    ...Object.keys(SUPPLIERS).map(name => ({ type: 'supplier', name })),
    ...TRADE_CUSTOMERS.map(({ name }) => ({ type: 'customer', name })),
  ];
  for (const [index, party] of parties.entries())
    await hq.post('/parties', { ...party, ...contactDetails(900 + index) });
  return company;
}
