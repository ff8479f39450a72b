import { indexBy, totalOf } from '@nameplate/common/lists';

/** A product's stock in each store that has any, with the warehouses that hold it. */
export function stockByStore(product, { stores, warehouses }) {
  const levels = indexBy(product.stock, 'warehouseId');
  const stocked = warehouses
    .map(warehouse => ({ ...warehouse, ...levels.get(warehouse.id) }))
    .filter(place => place.qty > 0 || place.loaned > 0);
  return stores.flatMap(({ id, name }) => {
    const places = stocked.filter(place => place.storeId === id);
    if (places.length === 0) return [];
    return {
      id,
      name,
      places,
      qty: totalOf(places, 'qty'),
      available: totalOf(places, 'available'),
    };
  });
}

/** What is ours but not for sale, such as "2 reserved · 1 on loan". */
export const setAsideText = ({ reserved, held, loaned }) =>
  Object.entries({ reserved, faulty: held, 'on loan': loaned })
    .filter(([, count]) => count > 0)
    .map(([state, count]) => `${count} ${state}`)
    .join(' · ');
