import { groupBy, totalOf } from '@nameplate/common/lists';
import { byName, levelId } from './Replica.js';
import { matching, pageOf, where } from './paging.js';

const MAX_LABELS = 500;

const levelsOf = ({ replica, warehouses }, product) =>
  warehouses
    .map(warehouse => replica.levels.get(levelId(product.id, warehouse.id)))
    .filter(Boolean);

const linkTo = product => ({ productId: product.id, name: product.name });

// A bundle is not sent again when one of its parts is renamed.
function asItIsNow({ replica }, component) {
  const { name, serialTracked } =
    replica.products.get(component.productId) ?? component;
  return { ...component, name, serialTracked };
}

export function presentProduct(scope, row) {
  const { searchText, skuKey, barcodeKey, fitIds, ...product } = row;
  const stock = levelsOf(scope, row);
  return {
    ...product,
    components: row.components.map(part => asItIsNow(scope, part)),
    stock,
    qty: totalOf(stock, 'qty'),
    available: totalOf(stock, 'available'),
  };
}

const isLow = (scope, product) =>
  product.status === 'active' &&
  product.lowStockLevel > 0 &&
  totalOf(levelsOf(scope, product), 'available') <= product.lowStockLevel;

export function listProducts(scope, query) {
  const { status = 'active', category, accessories, bundles, lowStock } = query;
  const matches = matching(query.q);
  const isWanted = product =>
    (status === 'all' || product.status === status) &&
    (!category || product.category === category) &&
    (!accessories || product.isAccessory) &&
    (!bundles || product.components.length > 0) &&
    matches(product) &&
    (!lowStock || isLow(scope, product));
  return pageOf(query, where(scope.replica.products, isWanted), product =>
    presentProduct(scope, product),
  );
}

export function getProduct(scope, { id }) {
  const { products } = scope.replica;
  const row = products.get(id);
  if (!row) return undefined;
  const linksTo = test =>
    products
      .filter(test)
      .sort((a, b) => (byName(a) < byName(b) ? -1 : 1))
      .map(linkTo);
  const product = presentProduct(scope, row);
  return {
    ...product,
    fits: linksTo(other => row.fitIds.includes(other.id)),
    accessories: linksTo(other => other.fitIds.includes(id)),
    hasMoved: product.stock.length > 0,
  };
}

export function listProductLabels({ replica }) {
  function commonest(field) {
    const labelOf = product => product[field];
    return [...groupBy(replica.products.filter(labelOf), labelOf)]
      .sort(([a, ofA], [b, ofB]) => ofB.length - ofA.length || (a < b ? -1 : 1))
      .slice(0, MAX_LABELS)
      .map(([label]) => label);
  }
  return { categories: commonest('category'), brands: commonest('brand') };
}

export function listStock({ replica, warehouses }, query) {
  const { productId, warehouseId } = query;
  const status = query.status ?? (productId ? null : 'active');
  const matches = matching(query.q);
  const places = warehouses.filter(
    ({ id }) => !warehouseId || id === warehouseId,
  );
  const isWanted = product =>
    (!status || product.status === status) &&
    (!productId || product.id === productId) &&
    matches(product);

  function walk(offer, isTooLate) {
    replica.products.forEach((product, sortKey) => {
      if (isTooLate(sortKey) || !isWanted(product)) return;
      for (const warehouse of places) {
        const level = replica.levels.get(levelId(product.id, warehouse.id));
        if (level) offer({ level, product, warehouse }, sortKey + warehouse.id);
      }
    });
  }
  return pageOf(query, walk, ({ level, product, warehouse }) => ({
    ...level,
    productName: product.name,
    sku: product.sku,
    storeId: warehouse.storeId,
    warehouseName: warehouse.name,
  }));
}
