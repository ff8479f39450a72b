// Posting, and keeping the shelves full enough to post from.
import { randomUUID } from 'node:crypto';
import { formatDate } from '@nameplate/common/dates';
import { groupBy } from '@nameplate/common/lists';
import { SUPPLIERS } from './people.js';

/** Posts at a store, by its salesperson unless `by` says otherwise. */
export async function post(
  day,
  store,
  type,
  lines,
  { by = store.seller, ...fields } = {},
) {
  const draft = {
    type,
    storeId: store.id,
    warehouseId: store.warehouseId,
    lines,
    ...fields,
  };
  const document = await by.post(`/documents/${randomUUID()}/post`, draft);
  day.posted.push(document);
  return document;
}

let lastSerial = 1000;

// No day is lived twice, so the date and a count make a serial unique.
export const newSerials = ({ date }, product, count) =>
  Array.from(
    { length: count },
    () => `${product.model}-${formatDate(date, 'YYMMDD')}${++lastSerial}`,
  );

/** Buys `{ product, qty }` items on credit, each from the supplier of its brand. */
async function buy(day, store, items) {
  const supplierOf = ({ product }) =>
    day.suppliers.find(({ name }) =>
      SUPPLIERS[name]?.includes(product.brand),
    ) ?? day.suppliers[0];
  for (const [supplier, ofSupplier] of groupBy(items, supplierOf)) {
    const lines = ofSupplier.map(({ product, qty }) => ({
      productId: product.id,
      qty,
      unitPrice: Math.round((product.cost * day.random.between(97, 103)) / 100),
      serials: newSerials(day, product, product.serialTracked ? qty : 0),
    }));
    await post(day, store, 'purchase', lines, {
      by: store.manager,
      partyId: supplier.id,
    });
  }
}

/** Up to `qty` free serials of a tracked product, or for other goods only how many there are. */
async function lookOnShelf(store, product, qty) {
  const place = { productId: product.id, warehouseId: store.warehouseId };
  if (!product.serialTracked) {
    const [level] = await store.manager.list('/stock', place);
    return { available: level?.available ?? 0, serials: [] };
  }
  const units = await store.manager.list('/serials', {
    ...place,
    status: 'in_stock',
    onHand: true,
  });
  const serials = units
    .filter(unit => !unit.reservationId)
    .map(unit => unit.serial);
  return { available: serials.length, serials: serials.slice(0, qty) };
}

/** A line of goods that are on the store's shelf, which it buys first if they are not. */
export async function fromShelf(day, store, product, qty = 1) {
  const { available, serials } = await lookOnShelf(store, product, qty);
  if (available >= qty)
    return { productId: product.id, qty, unitPrice: product.price, serials };
  await buy(day, store, [{ product, qty: day.isLongAgo ? qty : qty + 2 }]);
  return fromShelf(day, store, product, qty);
}

export async function restock(day, store) {
  const products = await store.manager.list('/products', { limit: 200 });
  const wantedOf = ({ serialTracked, lowStockLevel }) =>
    serialTracked ? lowStockLevel + 1 : 8;
  const items = products
    .filter(
      product =>
        product.components.length === 0 &&
        product.available <= wantedOf(product) / 2,
    )
    .map(product => ({ product, qty: wantedOf(product) - product.available }));
  await buy(day, store, items);
}
