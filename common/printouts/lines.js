import { groupThousands } from '../currencies.js';
import { isZero, subtract, times } from '../money.js';

const figure = (label, cellOf) => ({ label, cellOf, isFigure: true });
const signed = count =>
  ['−', '', '+'][Math.sign(count) + 1] + groupThousands(Math.abs(count));

function quantityColumns({ type, status, isOpening }) {
  const qty = line => groupThousands(line.qty);
  if (type !== 'stocktake' || isOpening) return [figure('Qty', qty)];
  if (status === 'draft') return [figure('Counted', qty)];
  return [
    figure('Book', line => groupThousands(line.outcome.bookQty)),
    figure('Counted', qty),
    figure('Difference', line => signed(line.outcome.difference)),
  ];
}

function priceColumns({ lines }, money) {
  const discount = figure('Discount', line =>
    isZero(line.discount) ? '' : money(line.discount),
  );
  return [
    figure('Price', line => money(line.unitPrice)),
    ...(lines.some(discount.cellOf) ? [discount] : []),
    figure('Amount', line =>
      money(subtract(times(line.unitPrice, line.qty), line.discount)),
    ),
  ];
}

const listed = (label, items = []) =>
  items.length > 0 && `${label}: ${items.join(', ')}`;

const notesOf = ({ product, faulty, serials, componentSerials, outcome }) =>
  [
    faulty ? `${product.sku} · Faulty` : product.sku,
    listed(serials.length === 1 ? 'Serial' : 'Serials', serials),
    listed(
      'Parts',
      outcome?.parts?.map(part => `${part.qty} × ${part.name}`),
    ),
    listed('Serials of parts', componentSerials),
    listed('Missing', outcome?.missing),
    listed('Unexpected', outcome?.found),
  ].filter(Boolean);

/** A document's table. It has prices if it is given `money` to format them with. */
export function tableOfLines(document, money) {
  const columns = [
    figure('#', line => String(line.seq)),
    { label: 'Item', cellOf: line => line.product.name, isMain: true },
    ...quantityColumns(document),
    ...(money ? priceColumns(document, money) : []),
  ];
  return {
    columns: columns.map(({ cellOf, ...column }) => column),
    rows: document.lines.map(line => ({
      cells: columns.map(column => column.cellOf(line)),
      // Everything in opening stock is unexpected.
      notes: notesOf(document.isOpening ? { ...line, outcome: null } : line),
    })),
  };
}
