// How a document, or a draft on this phone, is put in a few words.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { totalOf } from '@nameplate/common/lists';
import { abs, isNegative, isPositive } from '@nameplate/common/money';
import { countOf } from '@nameplate/common/text';
import { labelOf } from '../../utils/documentNames';

export const STATUSES = {
  editing: { label: 'On this phone', tone: 'quiet' },
  queued: { label: 'Queued', tone: 'waiting' },
  refused: { label: 'Refused', tone: 'bad' },
  draft: { label: 'Draft', tone: 'quiet' },
  open: { label: 'Open', tone: 'neutral' },
  overdue: { label: 'Overdue', tone: 'bad' },
  posted: { label: 'Posted', tone: 'good' },
  voided: { label: 'Voided', tone: 'bad' },
};

const USED_UP_BY = {
  sales_preorder: 'filled',
  pending_outbound: 'delivered',
  loan_out: 'back or sold',
};

export const NOBODY = { customer: 'Walk-in', supplier: 'No supplier' };

export const titleOf = document =>
  document.number ?? `${labelOf(document)}, not yet numbered`;

/** "2 lines, 5 units" */
export const sizeOf = ({ lines }) =>
  `${countOf(lines.length, 'line')}, ${countOf(totalOf(lines, 'qty'), 'unit')}`;

export const isRefunded = ({ type }) =>
  type === 'sale_return' || type === 'purchase_return';

/** What to call the part of its total that has not changed hands. */
export function dueLabelOf(document) {
  if (isRefunded(document)) return 'Kept as credit';
  return DOCUMENT_TYPES[document.type].staysOpen
    ? 'Due on delivery'
    : 'Still due';
}

/** What to call the part of a draft's total that something other than money covers. */
export function offsetLabelOf(draft) {
  if (isRefunded(draft)) return 'Set against debt or subsidy';
  const isDeposit =
    !draft.useCredit && draft.sources[0]?.type !== 'sale_return';
  return isDeposit ? 'Deposit already paid' : 'Credit used';
}

export const dueDateLabelOf = ({ type }) =>
  type === 'loan_out' ? 'Due back' : 'Deliver by';

export const hasChannel = ({ type }) =>
  ['sales_preorder', 'pending_outbound', 'sale'].includes(type);

/** The props of its Pill. */
export function statusOf({ status, isOpen, dueDate }, today) {
  if (!isOpen) return STATUSES[status];
  return dueDate && dueDate < today ? STATUSES.overdue : STATUSES.open;
}

function paymentProgress({ type, total, due }, format) {
  const fraction = 1 - abs(due) / total;
  if (isPositive(due)) return { label: `${format.money(due)} due`, fraction };
  const isReturn = isRefunded({ type });
  if (isNegative(due)) {
    const label = `${format.money(abs(due))} in credit`;
    return { label, fraction: isReturn ? fraction : 1 };
  }
  return { label: isReturn ? 'Settled' : 'Paid in full', fraction: 1 };
}

/** How far it is paid, delivered or back, as `{ label, fraction }`. Null where nothing is awaited. */
export function progressOf(document, format) {
  const { type, status, qty, leftQty, isOpen } = document;
  const { staysOpen, paidLabel } = DOCUMENT_TYPES[type];
  if (status === 'voided') return { label: 'Reversed', fraction: 0 };
  if (status !== 'posted') return null;
  if (!staysOpen) return paidLabel ? paymentProgress(document, format) : null;
  if (!isOpen) return { label: 'Nothing left', fraction: 1 };
  const used = qty - leftQty;
  return {
    label: `${format.count(used)} of ${format.count(qty)} ${USED_UP_BY[type]}`,
    fraction: used / qty,
  };
}
