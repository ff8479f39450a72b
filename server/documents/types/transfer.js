import { sum } from '@nameplate/common/money';
import { invalid } from '../../http/refusals.js';
import { onShelf } from '../../serials/UnitChanges.js';
import { placeOf, requireAvailable, takeLine } from './goods.js';

export function transfer(posting) {
  const { effects, document } = posting;
  const { toWarehouse } = document;
  if (!toWarehouse || toWarehouse.id === document.warehouseId) {
    throw invalid(
      'toWarehouseId',
      'Choose another warehouse to send the goods to.',
    );
  }
  requireAvailable(effects.stock, document, document.lines);

  const values = document.lines.map(line => {
    const value = takeLine(posting, line, onShelf(toWarehouse));
    effects.stock.move(placeOf(line, { warehouseId: toWarehouse.id }), {
      qty: line.qty,
      value,
    });
    return value;
  });
  effects.storeOwes(toWarehouse.storeId, document.storeId, sum(values));
}
