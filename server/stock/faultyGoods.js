import { ZERO, negate } from '@nameplate/common/money';
import { v7 as uuid } from 'uuid';
import { checkActive } from '../accounts/booking.js';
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

function settleUnits(units, { action, serials, productId, warehouseId }) {
  for (const serial of serials) {
    const unit = units.find(serial);
    if (
      unit?.productId !== productId ||
      unit.parentId ||
      !isHeld(unit, warehouseId)
    ) {
      throw conflict(
        'not_held',
        `${serial} is not held as faulty in this warehouse.`,
      );
    }
    units.change(unit, ...UNIT_OUTCOMES[action]);
  }
}

/** Answers the value that is lost. */
function settleStock(stock, product, { action, qty, ...place }) {
  const { held } = stock.level(place);
  if (qty > held)
    throw conflict('not_held', `${product.name}: only ${held} held as faulty.`);
  if (action === 'scrap') return stock.takeOut(place, qty, { held: -qty });
  stock.move(place, { held: -qty });
  return ZERO;
}

/** Ends the hold on faulty goods: they go back on sale, or are written off. */
export async function settleFaultyGoods(context, decision) {
  const { action, productId, warehouseId, qty, serials } = decision;
  const { storeId } = await getWarehouse(context, warehouseId);
  await checkActive(context, [storeId]);
  const product = await getProduct(context, productId);
  if (serials.length !== (product.serialTracked ? qty : 0))
    throw invalid('serials', 'List one serial for each tracked unit.');

  const stock = new StockChanges(
    await lockLevels(context, [productId], [warehouseId]),
  );
  const units = new UnitChanges(
    await lockUnits(context, withSerials(serials)),
    { storeId, movedAt: context.now },
  );
  const loss = {
    storeId,
    kind: 'stock_difference',
    category: `Scrapped ${product.name}`,
    amount: negate(settleStock(stock, product, decision)),
  };
  settleUnits(units, decision);

  const origin = { causeId: uuid(), kind: action };
  await Promise.all([
    writeStock(context, stock, origin),
    writeUnits(context, units),
    writeBooks(context, { profit: [loss] }, origin),
  ]);
  context.announce({ topic: 'stock', storeIds: [storeId] });
}
