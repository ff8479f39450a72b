import { groupBy, indexBy } from '@nameplate/common/lists';
import { negate, subtract, sumOf } from '@nameplate/common/money';
import { conflict } from '../../http/refusals.js';
import { onShelf } from '../../serials/UnitChanges.js';
import { reverseSubsidy } from '../../subsidy/returns.js';
import {
  describeUnit,
  namedUnits,
  placeOf,
  requireNoExcess,
  requireSerialCount,
} from './goods.js';
import { bank, clearDebts, owe } from './money.js';
import { factsOf } from './sale.js';

function requireNoPartInRepair(posting, unit, line) {
  const { effects, document, state } = posting;
  for (const part of effects.units.partsOf(unit)) {
    if (part.status === 'in_repair') {
      throw conflict(
        'serial_unavailable',
        describeUnit(part, document, state.user),
        { line: line.seq },
      );
    }
    requireNoPartInRepair(posting, part, line);
  }
}

function takeBack(posting, line, sales) {
  const { effects, document, state } = posting;
  const unitState = {
    ...onShelf(document.warehouse),
    ...(line.faulty && { status: 'returned' }),
  };
  requireSerialCount(line);
  for (const unit of namedUnits(
    posting,
    line,
    ({ status, saleId }) => status === 'sold' && sales.has(saleId),
  )) {
    requireNoPartInRepair(posting, unit, line);
    effects.units.change(unit, document.type, unitState);
  }
  requireNoExcess([line], state.sources);
  if (line.draws.length === 0) {
    throw conflict(
      'source_needed',
      `Choose the sale that ${line.product.name} was on.`,
      { line: line.seq },
    );
  }

  const cost = sumOf(line.draws, 'cost');
  effects.stock.move(placeOf(line, document), {
    qty: line.qty,
    value: cost,
    held: line.faulty ? line.qty : 0,
  });
  effects.lineResults.set(line.seq, { cost });
  for (const draw of line.draws) {
    effects.books.sales.push({
      ...factsOf(sales.get(draw.sourceDocumentId)),
      productId: line.productId,
      qty: -draw.qty,
      revenue: negate(draw.net),
      cost: negate(draw.cost),
    });
  }
}

export function saleReturn(posting) {
  const { effects, document, state } = posting;
  const sales = indexBy(state.sources, 'id');
  for (const line of document.lines) takeBack(posting, line, sales);

  // The credit is the seller's to give, whichever store takes the goods and pays out.
  const sellerId = state.sources[0].storeId;
  const draws = document.lines.flatMap(line => line.draws);
  owe(posting, 'sale_return', negate(document.total), sellerId);
  const subsidies = [...groupBy(draws, draw => draw.sourceDocumentId)].map(
    ([saleId, ofSale]) =>
      reverseSubsidy(effects.books, document.id, sales.get(saleId), ofSale),
  );
  clearDebts(posting, subtract(document.total, ...subsidies), state.otherDebts);
  owe(posting, 'refund', document.paid, sellerId);
  bank(posting, negate(document.paid));
  effects.storeOwes(
    sellerId,
    document.storeId,
    subtract(document.paid, sumOf(draws, 'cost')),
  );
}
