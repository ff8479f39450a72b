// The sum at the foot of a document, in lines that add up on paper.
import { DOCUMENT_TYPES } from '../documentTypes.js';
import { ZERO, add, isZero, max, negate, subtract, sumOf } from '../money.js';

const ORDERS = ['sales_preorder', 'pending_outbound'];
const RETURNS = ['sale_return', 'purchase_return'];

const total = (label, amount) => ({ label, amount, isTotal: true });
const unlessZero = amounts =>
  Object.entries(amounts)
    .map(([label, amount]) => ({ label, amount }))
    .filter(line => !isZero(line.amount));

// What will be due depends on deposits and credit, which only posting settles.
const ofDraft = ({ subsidyAmount, paid }, paidLabel) =>
  unlessZero({ Subsidy: subsidyAmount, [paidLabel]: paid });

function ofOrder({ isOpen, paid, deposit, lines, ...order }) {
  if (!isOpen) return unlessZero({ Deposit: paid });
  const left = sumOf(lines, 'leftNet');
  return [
    ...unlessZero({ 'On later documents': subtract(order.total, left) }),
    { label: 'Deposit', amount: deposit },
    total('Due on delivery', max(subtract(left, deposit), ZERO)),
  ];
}

function ofReturn({ creditUsed, paid, due, ...document }) {
  const credit = negate(due);
  return [
    ...unlessZero({ 'Set against debt': creditUsed }),
    { label: 'Refunded', amount: paid },
    ...unlessZero({
      'Settled otherwise': subtract(document.total, creditUsed, paid, credit),
    }),
    total('Credit left', credit),
  ];
}

function ofBill({ claim, creditUsed, refund, paid, due, ...document }) {
  const subsidy = claim?.amount ?? ZERO;
  const credit = subtract(creditUsed, refund);
  return [
    ...unlessZero({ Subsidy: subsidy, 'Deposit or credit used': credit }),
    { label: 'Paid', amount: paid },
    ...unlessZero({
      'Paid or credited since': subtract(
        document.total,
        subsidy,
        credit,
        paid,
        due,
      ),
    }),
    total('Due', due),
    ...unlessZero({ 'Credit handed back': refund }),
  ];
}

function settlementOf(document) {
  const { paidLabel } = DOCUMENT_TYPES[document.type];
  if (!paidLabel || document.status === 'voided') return [];
  if (document.status === 'draft') return ofDraft(document, paidLabel);
  if (ORDERS.includes(document.type)) return ofOrder(document);
  return (RETURNS.includes(document.type) ? ofReturn : ofBill)(document);
}

export const totalsOf = document => [
  ...(isZero(document.discount)
    ? []
    : unlessZero({
        Subtotal: add(document.total, document.discount),
        Discount: negate(document.discount),
      })),
  total('Total', document.total),
  ...settlementOf(document),
];
