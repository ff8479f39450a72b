// Each move tries one plausible thing in `world`, with its `random` for choices.
// A move may be refused, or find nothing to do and answer nothing.
import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { portion } from '@nameplate/common/money';
import { line } from '../../support/shop.js';

const amountUpTo = ({ random }, most) =>
  (random.between(0, most * 100) / 100).toFixed(2);
const freshSerials = (world, count) =>
  Array.from({ length: count }, () => `S${world.random.between(1, 400)}`);

async function serialsOnHand({ shop, random }, product, { warehouseId }) {
  const units = await shop.list('/serials', {
    productId: product.id,
    warehouseId,
    onHand: true,
  });
  const usual = units.filter(
    unit =>
      (unit.status === 'in_stock' && !unit.reservationId) ||
      random.chance(0.15),
  );
  return usual.map(unit => unit.serial);
}

function someProducts({ random, products }) {
  return Array.from({ length: random.between(1, 2) }, () =>
    random.pick(Object.values(products)),
  );
}

const priced = world => ({ unitPrice: amountUpTo(world, 500) });

const newLines = world =>
  someProducts(world).map(product => {
    const qty = world.random.between(1, 5);
    return line(
      product,
      product.serialTracked ? freshSerials(world, qty) : qty,
      priced(world),
    );
  });

async function stockLines(world, place, products = someProducts(world)) {
  const lines = [];
  for (const product of products) {
    const qty = world.random.between(1, 2);
    const serials =
      product.serialTracked &&
      (await serialsOnHand(world, product, place)).slice(0, qty);
    lines.push(line(product, serials || qty, priced(world)));
  }
  return lines;
}

/** Posts with none, part or all of what is payable. */
async function post(world, type, lines, fields) {
  const { shop, random } = world;
  const path = `/documents/${randomUUID()}`;
  const draft = shop.draft(type, lines, fields);
  if (DOCUMENT_TYPES[type].paidLabel) {
    const { payable } = await shop.post(`${path}/preview`, draft);
    draft.paid = portion(payable, random.between(0, 3), 3);
  }
  const document = await shop.post(`${path}/post`, draft);
  world.documents.push(document);
  return type;
}

const toCustomer = (type, fields) => async world => {
  const { random, places, customers } = world;
  const place = random.pick(places);
  const lines = await stockLines(world, place);
  const seller = DOCUMENT_TYPES[type].anyWarehouse
    ? random.pick([place, place, ...places])
    : place;
  return post(
    world,
    type,
    type === 'sales_preorder'
      ? lines.map(({ serials, ...rest }) => rest)
      : lines,
    {
      ...place,
      storeId: seller.storeId,
      partyId: random.pick(customers).id,
      discount: amountUpTo(world, 3),
      ...fields?.(world),
    },
  );
};

/** One of the last few documents of those types, as it stands now. */
export async function recentDocument({ shop, random, documents }, types) {
  const document = random.pick(
    documents.filter(({ type }) => !types || types.includes(type)).slice(-4),
  );
  return document && shop.reread(document);
}

const following = type => async world => {
  const { random, places } = world;
  const source = await recentDocument(world, [
    random.pick(DOCUMENT_TYPES[type].follows),
  ]);
  if (!source) return null;
  const { product, leftQty, leftSerials } = random.pick(source.lines);
  const qty = random.between(1, Math.max(leftQty, 1));
  const named = [
    ...leftSerials,
    ...(await serialsOnHand(world, product, source)),
  ];
  const goods = product.serialTracked
    ? [...new Set(named)].slice(random.chance(0.2) ? 1 : 0).slice(0, qty)
    : qty;
  const place = random.pick([source, source, source, ...places]);
  const { storeId } = type === 'sale_return' ? place : source;
  return post(
    world,
    type,
    [line(product, goods, { faulty: random.chance(0.3) })],
    { storeId, warehouseId: place.warehouseId, sourceDocumentId: source.id },
  );
};

const inPlace = move => world => move(world, world.random.pick(world.places));

const purchase = inPlace((world, place) =>
  post(world, 'purchase', newLines(world), {
    ...place,
    partyId: world.supplier.id,
    discount: amountUpTo(world, 3),
  }),
);

const transfer = inPlace(async (world, place) =>
  post(world, 'transfer', await stockLines(world, place), {
    ...place,
    toWarehouseId: world.random.pick(world.places).warehouseId,
  }),
);

const stocktake = inPlace(async (world, place) => {
  const { random } = world;
  const [product] = someProducts(world);
  const seen = (await serialsOnHand(world, product, place)).filter(() =>
    random.chance(0.8),
  );
  const counted = product.serialTracked
    ? [...seen, ...freshSerials(world, 2)]
    : random.between(0, 9);
  return post(world, 'stocktake', [line(product, counted, priced(world))], {
    ...place,
    isOpening: random.chance(0.2),
  });
});

const assembly = inPlace(async (world, place) => {
  const { tv, kit, pair } = world.products;
  const componentSerials = (await serialsOnHand(world, tv, place)).slice(0, 1);
  const made = world.random.pick([
    line(kit, freshSerials(world, 1), { componentSerials }),
    line(pair),
  ]);
  return post(world, 'assembly', [made], place);
});

const disassembly = inPlace(async (world, place) => {
  const bundle = world.random.pick([world.products.kit, world.products.pair]);
  return post(
    world,
    'disassembly',
    await stockLines(world, place, [bundle]),
    place,
  );
});

async function voidOne(world) {
  const document = await recentDocument(world);
  return (
    document && `void of ${(await world.shop.voidDocument(document)).type}`
  );
}

async function closeOne(world) {
  const order = await recentDocument(world, [
    'sales_preorder',
    'pending_outbound',
  ]);
  return (
    order && (await world.shop.post(`/documents/${order.id}/close`)) && 'close'
  );
}

async function settleFaulty({ shop, random }) {
  const level = random.pick(
    (await shop.list('/stock')).filter(({ held }) => held > 0),
  );
  if (!level) return null;
  const place = { productId: level.productId, warehouseId: level.warehouseId };
  const [unit] = await shop.list('/serials', {
    ...place,
    status: 'returned',
    onHand: true,
  });
  await shop.post('/stock/faulty', {
    ...place,
    action: random.pick(['restock', 'scrap']),
    qty: 1,
    serials: unit ? [unit.serial] : [],
  });
  return 'faulty goods';
}

/** Each move with how often it is tried. */
export const documentMoves = [
  [purchase, 5],
  [
    toCustomer('sale', ({ random }) => ({
      useCredit: random.chance(0.3),
      subsidyAmount: random.pick([0, 0, 7.77]),
    })),
    4,
  ],
  [toCustomer('sales_preorder'), 1],
  [toCustomer('pending_outbound'), 2],
  [toCustomer('loan_out'), 2],
  [following('pending_outbound'), 1],
  [following('sale'), 4],
  [following('sale_return'), 4],
  [following('loan_return'), 2],
  [following('purchase_return'), 2],
  [transfer, 3],
  [stocktake, 2],
  [assembly, 2],
  [disassembly, 2],
  [voidOne, 8],
  [closeOne, 1],
  [settleFaulty, 1],
];
