import { negate } from '@nameplate/common/money';
import { codeKey } from '@nameplate/common/text';
import { v7 as uuid } from 'uuid';
import { writeBooks } from '../books/journals.js';
import { getWarehouse } from '../company/warehouses.js';
import { conflict, invalid } from '../http/refusals.js';
import { getProduct } from '../products/queries.js';
import { UnitChanges, isHeld } from '../serials/UnitChanges.js';
import { lockUnits, withSerials, writeUnits } from '../serials/units.js';
import { StockChanges } from './StockChanges.js';
import { lockLevels, writeStock } from './levels.js';

const UNIT_OUTCOMES = {
  restock: ['restocked', { status: 'in_stock' }],
  scrap: ['scrapped', { status: 'scrapped', warehouseId: null }],
};

/** Ends the hold on faulty goods: they go back on sale, or are written off. */
export async function settleFaultyGoods(
  context,
  { action, qty, serials, ...place },
) {
  const { storeId } = await getWarehouse(context, place.warehouseId);
  const product = await getProduct(context, place.productId);
  if (
    new Set(serials.map(codeKey)).size !== (product.serialTracked ? qty : 0)
  ) {
    throw invalid('serials', 'List one serial for each tracked unit.');
  }

  const stock = new StockChanges(
    await lockLevels(context, [product.id], [place.warehouseId]),
  );
  const units = new UnitChanges(
    await lockUnits(context, withSerials(serials)),
    { storeId, movedAt: context.now },
  );
  const { held } = stock.level(place);
  if (qty > held)
    throw conflict('not_held', `${product.name}: only ${held} held as faulty.`);

  for (const serial of serials) {
    const unit = units.find(serial);
    if (
      unit?.productId !== product.id ||
      unit.parentId ||
      !isHeld(unit, place.warehouseId)
    ) {
      throw conflict(
        'not_held',
        `${serial} is not held as faulty in this warehouse.`,
      );
    }
    units.change(unit, ...UNIT_OUTCOMES[action]);
  }

  const profit = [];
  if (action === 'scrap') {
    const cost = stock.takeOut(place, qty, { held: -qty });
    profit.push({
      storeId,
      kind: 'stock_difference',
      category: `Scrapped ${product.name}`,
      amount: negate(cost),
    });
  } else {
    stock.move(place, { held: -qty });
  }

  const origin = { causeId: uuid(), kind: action };
  await Promise.all([
    writeStock(context, stock, origin),
    writeUnits(context, units),
    writeBooks(context, { profit }, origin),
  ]);
  context.announce({ topic: 'stock', storeIds: [storeId] });
}
