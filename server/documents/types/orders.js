import { negate } from '@nameplate/common/money';
import { invalid } from '../../http/refusals.js';
import {
  isFreeIn,
  namedUnits,
  placeOf,
  requireAvailable,
  requireNoExcess,
  requireSerialCount,
} from './goods.js';
import { bank, owe } from './money.js';

function takeDeposit(posting) {
  owe(posting, 'deposit', negate(posting.document.paid));
  bank(posting, posting.document.paid);
}

export function salesPreorder(posting) {
  const named = posting.document.lines.find(line => line.serials.length > 0);
  if (named) {
    throw invalid(
      'serials',
      'A pre-order takes no serials. Reserve units with a pending outbound.',
      { line: named.seq },
    );
  }
  takeDeposit(posting);
}

export function pendingOutbound(posting) {
  const { effects, document, state } = posting;
  const reservationId = document.id;
  requireNoExcess(document.lines, state.sources);
  requireAvailable(effects.stock, document, document.lines);

  for (const line of document.lines) {
    requireSerialCount(line, { mayBeFewer: true });
    for (const unit of namedUnits(posting, line, isFreeIn(document))) {
      effects.units.change(unit, document.type, { reservationId });
    }
    effects.stock.move(placeOf(line, document), {
      reserved: line.qty,
      reservationId,
    });
  }
  takeDeposit(posting);
}
