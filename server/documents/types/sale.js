import { formatMoney } from '@nameplate/common/currencies';
import {
  ZERO,
  add,
  exceeds,
  max,
  min,
  negate,
  subtract,
  sum,
  sumOf,
} from '@nameplate/common/money';
import { allocate } from '@nameplate/common/payments';
import { offset } from '../../books/credits.js';
import { conflict } from '../../http/refusals.js';
import { requireAvailable, requireNoExcess, takeLine } from './goods.js';
import { endLoan } from './loans.js';
import { bank, owe } from './money.js';
import { freeReplacedUnits, spendReservations } from './reservations.js';

/** What every entry of a sale, or of its return, says about that sale. */
export const factsOf = ({
  id,
  storeId,
  partyId,
  createdBy,
  channel,
  purchasedOn,
}) => ({
  saleId: id,
  storeId,
  partyId,
  salespersonId: createdBy,
  channel,
  purchasedOn,
});

function handOver(posting) {
  const { effects, document, state } = posting;
  const { id, storeId, partyId, lines } = document;
  const isLent = line =>
    state.sources[0]?.type === 'loan_out' && line.draws.length > 0;
  const sold = {
    status: 'sold',
    storeId,
    warehouseId: null,
    reservationId: null,
    customerId: partyId,
    saleId: id,
    soldAt: state.now,
  };
  const facts = factsOf({ ...document, purchasedOn: state.purchasedOn });

  const fromStock = lines.filter(line => !isLent(line));
  requireAvailable(effects.stock, document, fromStock);
  for (const line of lines) {
    const cost = (isLent(line) ? endLoan : takeLine)(posting, line, sold);
    effects.books.sales.push({
      ...facts,
      productId: line.productId,
      qty: line.qty,
      revenue: line.net,
      cost,
    });
  }
  if (!partyId && lines.some(line => line.serials.length > 0)) {
    throw conflict(
      'party_needed',
      'Choose a customer: a unit with a serial needs an owner.',
      { field: 'partyId' },
    );
  }
  effects.storeOwes(
    storeId,
    document.warehouse.storeId,
    sum(fromStock.map(line => effects.lineResults.get(line.seq).cost)),
  );
}

/** Pays from deposits and other credit, and hands back what `refund` asks of the rest. */
function spendCredit(posting) {
  const { effects, document, state } = posting;
  const { id, storeId, partyId, refund } = document;
  const price = max(subtract(document.total, document.subsidyAmount), ZERO);
  const credit = sumOf(state.credits, 'amount');
  const used = min(credit, price);
  if (exceeds(refund, subtract(credit, used))) {
    const spare = formatMoney(subtract(credit, used), state.company.currency);
    throw conflict('overpaid', `Only ${spare} of credit is left to refund.`, {
      field: 'refund',
    });
  }

  const to = { storeId, againstId: id };
  for (const from of allocate(add(used, refund), state.credits).shares) {
    effects.books.party.push(...offset(partyId, from.amount, { from, to }));
    effects.storeOwes(from.storeId, storeId, from.amount);
  }
  owe(posting, 'refund', refund);
  bank(posting, negate(refund));
  effects.payable = subtract(price, used);
}

export function sale(posting) {
  const { document, state } = posting;
  requireNoExcess(document.lines, state.sources);

  const [source] = state.sources;
  if (source?.type === 'pending_outbound') {
    const reservationsLeft = spendReservations(posting, source);
    handOver(posting);
    freeReplacedUnits(posting, source, reservationsLeft);
  } else {
    handOver(posting);
  }

  owe(posting, 'sale', document.total);
  spendCredit(posting);
  owe(posting, 'payment', negate(document.paid));
  bank(posting, document.paid);
}
