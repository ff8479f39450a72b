/** What can be taken of a product from one warehouse, or from all that the user sees. */
export const availableIn = (product, warehouseId) =>
  warehouseId
    ? (product.stock.find(level => level.warehouseId === warehouseId)
        ?.available ?? 0)
    : product.available;
