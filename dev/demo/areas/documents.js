// The rarer documents, so that every tab has something in it.
import { addDays } from '@nameplate/common/dates';
import { allocate } from '@nameplate/common/payments';
import { fromShelf, newSerials, post } from '../stockroom.js';
import { pickHousehold, pickProduct, sellAppliance } from '../trade.js';

const follow = (day, store, source, type, lines, fields) =>
  post(day, store, type, lines, { sourceDocumentId: source.id, ...fields });

const storeOf = (day, document) =>
  day.stores.find(store => store.id === document.storeId);

async function takeOrder(day, store, { reserves, delivers }) {
  const customer = await pickHousehold(day, store);
  const { serials, ...line } = await fromShelf(
    day,
    store,
    pickProduct(day, 'Air conditioner'),
    2,
  );
  const order = await post(day, store, 'sales_preorder', [line], {
    partyId: customer.id,
    paid: 500,
  });
  if (!reserves) return;
  const outbound = await follow(day, store, order, 'pending_outbound', [
    { ...line, serials },
  ]);
  if (delivers)
    await follow(
      day,
      store,
      outbound,
      'sale',
      [{ ...line, qty: 1, serials: [serials[0]] }],
      { paid: 1000 },
    );
}

async function lend(day, store, { comesBack }) {
  const customer = await pickHousehold(day, store);
  const line = await fromShelf(day, store, pickProduct(day, 'Refrigerator'));
  const terms = {
    partyId: customer.id,
    dueDate: addDays(day.date, 14),
    note: 'While theirs is being repaired',
  };
  const loan = await post(day, store, 'loan_out', [line], terms);
  if (comesBack) await follow(day, store, loan, 'loan_return', [line]);
}

async function takeReturn(day, _, { faulty, goesToSupplier }) {
  const sale = await sellAppliance(day, 'Microwave oven');
  const store = storeOf(day, sale);
  const lines = sale.lines.map(({ productId, qty, serials }) => ({
    productId,
    qty,
    serials,
    faulty,
  }));
  const { debts } = await day.hq.get(`/parties/${sale.partyId}/open-items`, {
    storeId: store.id,
  });
  await follow(day, store, sale, 'sale_return', lines, {
    paid: allocate(sale.total, debts).left,
    accountId: sale.accountId,
  });
  if (goesToSupplier)
    await post(day, store, 'purchase_return', lines, {
      by: store.manager,
      partyId: day.suppliers[0].id,
    });
}

async function voidSale(day) {
  const sale = await sellAppliance(day, 'Vacuum cleaner');
  day.posted.pop();
  await day.hq.post(`/documents/${sale.id}/void`, {
    reason: 'Rung up for the wrong customer',
  });
}

async function transfer(day, store, { toShopFloor }) {
  const toWarehouseId = toShopFloor
    ? store.manager.warehouses[1].id
    : day.stores[0].warehouseId;
  const line = await fromShelf(day, store, pickProduct(day, 'TV'));
  await post(day, store, 'transfer', [line], {
    by: store.manager,
    toWarehouseId,
  });
}

async function countAccessories(day, store) {
  const products = await store.manager.list('/products', { accessories: true });
  const lines = products.map((product, index) => ({
    productId: product.id,
    qty: Math.max(product.qty - (index % 6 === 0), 0),
  }));
  await post(day, store, 'stocktake', lines, { by: store.manager });
}

async function makeBundles(day, store) {
  const bundle = day.products.find(product => product.components.length > 0);
  const componentSerials = [];
  for (const part of bundle.components) {
    const line = await fromShelf(
      day,
      store,
      day.products.find(({ id }) => id === part.productId),
      3,
    );
    componentSerials.push(...line.serials);
  }
  const serials = newSerials(day, bundle, 3);
  const by = store.manager;
  await post(
    day,
    store,
    'assembly',
    [{ productId: bundle.id, qty: 3, serials, componentSerials }],
    { by },
  );
  await post(
    day,
    store,
    'disassembly',
    [{ productId: bundle.id, qty: 1, serials: [serials[0]] }],
    { by },
  );
}

/** A builder takes all there is of a model, so that even the whole company is low on it. */
async function sellOut(day, _, { category }) {
  const product = pickProduct(day, category);
  const partyId = day.customers.find(
    ({ name }) => name === 'Maple Court Apartments',
  ).id;
  for (const store of day.stores) {
    const [level] = await day.hq.list('/stock', {
      productId: product.id,
      warehouseId: store.warehouseId,
    });
    if (level.available === 0) continue;
    await post(
      day,
      store,
      'sale',
      [await fromShelf(day, store, product, level.available)],
      { partyId, channel: 'trade' },
    );
  }
}

async function retireProduct(day) {
  const product = await day.hq.post('/products', {
    name: 'Lumo 32" TV',
    sku: 'LT32',
    brand: 'Lumo',
    model: 'LT32',
    category: 'TV',
    price: 799,
    cost: 590,
    serialTracked: true,
  });
  await day.hq.patch(`/products/${product.id}`, { status: 'disabled' });
}

// [days ago, store, what happens, how]
const EVENTS = [
  [200, 0, retireProduct],
  [150, 1, takeReturn, {}],
  [64, 0, takeReturn, { faulty: true, goesToSupplier: true }],
  [45, 0, transfer, { toShopFloor: true }],
  [40, 1, lend, { comesBack: true }],
  [31, 1, countAccessories],
  [22, 0, makeBundles],
  [19, 0, lend, {}],
  [16, 0, countAccessories],
  [12, 0, takeOrder, { reserves: true, delivers: true }],
  [11, 2, takeReturn, {}],
  [10, 0, sellOut, { category: 'Microwave oven' }],
  [9, 1, transfer, {}],
  [6, 1, takeOrder, { reserves: true }],
  [5, 0, takeReturn, { faulty: true }],
  [4, 2, lend, {}],
  [3, 0, voidSale],
  [2, 0, sellOut, { category: 'Hob' }],
  [1, 0, takeOrder, {}],
];

export async function eachDay(day) {
  if (day.isTopUp) return;
  for (const [daysAgo, store, happen, how] of EVENTS) {
    if (daysAgo === day.daysAgo) await happen(day, day.stores[store], how);
  }
}
