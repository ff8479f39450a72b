import { pick } from '@nameplate/common/lists';
import { barcodeKey, codeKey } from '@nameplate/common/text';
import { pageOf, where } from './paging.js';
import { presentProduct } from './products.js';

// What holds of every unit on a shelf.
const ON_HAND = {
  isVoid: false,
  customerId: null,
  saleId: null,
  soldAt: null,
  warrantyUntil: null,
  parentId: null,
};

const warehouseOf = ({ warehouses }, unit) =>
  warehouses.find(warehouse => warehouse.id === unit.warehouseId);

const presentUnit = (scope, unit) => ({
  ...ON_HAND,
  ...unit,
  storeId: warehouseOf(scope, unit)?.storeId,
  productName: scope.replica.products.get(unit.productId)?.name,
});

function findUnit(scope, serial) {
  const wanted = codeKey(serial);
  const [unit] = scope.replica.units.filter((_, key) => key === wanted);
  return unit && presentUnit(scope, unit);
}

export function listUnits(scope, query) {
  const { productId, warehouseId, customerId, status, onHand } = query;
  const asksBeyondShelves =
    customerId || ['sold', 'loaned', 'in_repair', 'scrapped'].includes(status);
  if (asksBeyondShelves && !onHand) return undefined;

  const part = codeKey(query.q ?? '');
  const places = new Set(scope.warehouses.map(warehouse => warehouse.id));
  const isWanted = (unit, key) =>
    (!productId || unit.productId === productId) &&
    (!warehouseId || unit.warehouseId === warehouseId) &&
    (!status || unit.status === status) &&
    key.includes(part) &&
    places.has(unit.warehouseId);
  return pageOf(query, where(scope.replica.units, isWanted), unit =>
    presentUnit(scope, unit),
  );
}

/** Where the unit is now, with as much of its history as was seen online. */
export function traceSerial(scope, { serial }) {
  const unit = findUnit(scope, serial);
  if (!unit) return undefined;
  return {
    ...(scope.seen ?? { parts: [], events: [], isPartial: true }),
    ...unit,
    storeName: scope.stores.find(store => store.id === unit.storeId)?.name,
    warehouseName: warehouseOf(scope, unit)?.name,
    customerName: null,
    insideOf: null,
  };
}

function findProduct({ products }, code) {
  const having = (field, key) => products.filter(row => row[field] === key)[0];
  return (
    having('barcodeKey', barcodeKey(code)) ?? having('skuKey', codeKey(code))
  );
}

/** Beyond the copy, it knows the documents and the traces of departed units that were opened. */
export function resolveCode(scope, { code }) {
  const { replica, opened } = scope;
  const key = codeKey(code);
  const unit =
    findUnit(scope, code) ??
    opened('/serials/trace').find(
      trace =>
        !trace.warehouseId && !trace.isVoid && codeKey(trace.serial) === key,
    );
  const product = unit
    ? replica.products.get(unit.productId)
    : findProduct(replica, code);
  const document = opened('/documents/').find(({ number }) => number === key);
  return {
    unit: unit ?? null,
    product: product ? presentProduct(scope, product) : null,
    document: document ? pick(document, ['id', 'number', 'type']) : null,
  };
}
