import { indexBy } from '@nameplate/common/lists';
import { negate, sumOf } from '@nameplate/common/money';
import { conflict } from '../../http/refusals.js';
import { onShelf } from '../../serials/UnitChanges.js';
import {
  namedUnits,
  placeOf,
  requireAvailable,
  requireNoExcess,
  requireSerialCount,
  takeLine,
} from './goods.js';

export function loanOut(posting) {
  const { effects, document } = posting;
  requireAvailable(effects.stock, document, document.lines);
  for (const line of document.lines) {
    const cost = takeLine(posting, line, {
      status: 'loaned',
      warehouseId: null,
      customerId: document.partyId,
    });
    effects.stock.move(placeOf(line, document), {
      loaned: line.qty,
      loanedValue: cost,
    });
  }
}

/** Ends the loan of a line's goods, whether they come back or are sold. Answers their cost. */
export function endLoan(posting, line, unitState) {
  const { effects, document, state } = posting;
  const loans = indexBy(state.sources, 'id');
  requireSerialCount(line);
  const isLent = unit =>
    unit.status === 'loaned' && loans.has(unit.lastDocumentId);
  for (const unit of namedUnits(posting, line, isLent))
    effects.units.change(unit, document.type, unitState);

  for (const { sourceDocumentId, qty, cost } of line.draws) {
    effects.stock.move(placeOf(line, loans.get(sourceDocumentId)), {
      loaned: -qty,
      loanedValue: negate(cost),
    });
  }
  const cost = sumOf(line.draws, 'cost');
  effects.lineResults.set(line.seq, { cost });
  return cost;
}

export function loanReturn(posting) {
  const { effects, document, state } = posting;
  for (const line of document.lines) {
    const cost = endLoan(posting, line, onShelf(document.warehouse));
    requireNoExcess([line], state.sources);
    if (line.draws.length === 0) {
      throw conflict(
        'source_needed',
        `Choose the loan that ${line.product.name} went out on.`,
        { line: line.seq },
      );
    }
    effects.stock.move(placeOf(line, document), { qty: line.qty, value: cost });
  }
}
