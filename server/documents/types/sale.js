import { formatMoney } from '@nameplate/common/currencies';
import { groupBy, totalOf } from '@nameplate/common/lists';
import {
  ZERO,
  add,
  exceeds,
  max,
  min,
  negate,
  subtract,
  sumOf,
} from '@nameplate/common/money';
import { offset } from '../../books/credits.js';
import { conflict, invalid } from '../../http/refusals.js';
import { requireAvailable, requireNoExcess, takeLine } from './goods.js';
import { endLoan } from './loans.js';
import { bank, owe } from './money.js';
import { freeUnitsBeyond, release } from './reservations.js';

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

  requireAvailable(
    effects.stock,
    document,
    lines.filter(line => !isLent(line)),
  );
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
    sumOf(effects.books.sales, 'cost'),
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

  state.credits.reduce(
    (wanted, from) => {
      const amount = min(wanted, from.amount);
      effects.books.party.push(
        ...offset(partyId, amount, { from, to: { storeId, againstId: id } }),
      );
      effects.storeOwes(from.storeId, storeId, amount);
      return subtract(wanted, amount);
    },
    add(used, refund),
  );
  owe(posting, 'refund', refund);
  bank(posting, negate(refund));
  effects.payable = subtract(price, used);
}

export function sale(posting) {
  const { effects, document, state } = posting;
  const [source] = state.sources;
  if (
    source?.type === 'pending_outbound' &&
    source.warehouseId !== document.warehouseId
  ) {
    throw invalid(
      'warehouseId',
      `The goods of ${source.number} are reserved in ${source.warehouseName}.`,
    );
  }
  requireNoExcess(document.lines, state.sources);

  const linesByProduct = groupBy(document.lines, line => line.productId);
  const usedOf = ({ qty, productId }) =>
    Math.min(qty, totalOf(linesByProduct.get(productId), 'qty'));
  const own = state.reservations.filter(
    reservation => reservation.reservationId === source.id,
  );
  for (const reservation of own)
    release(effects, reservation, usedOf(reservation));
  handOver(posting);
  for (const reservation of own)
    freeUnitsBeyond(
      effects,
      reservation,
      reservation.qty - usedOf(reservation),
    );

  owe(posting, 'sale', document.total);
  spendCredit(posting);
  owe(posting, 'payment', negate(document.paid));
  bank(posting, document.paid);
}
