import { isNegative, isPositive, min, subtract } from './money.js';

export const VOUCHER_KINDS = {
  receipt: { label: 'Receipt', prefix: 'RC' },
  payment: { label: 'Payment', prefix: 'PY' },
  refund: { label: 'Refund', prefix: 'RF' },
  offset: { label: 'Credit used', prefix: 'CU' },
  income: { label: 'Income', prefix: 'IN' },
  expense: { label: 'Expense', prefix: 'EX' },
  transfer: { label: 'Transfer', prefix: 'MT' },
  opening: { label: 'Opening balance', prefix: 'OP' },
};

/** Offered until a company has categories of its own. */
export const USUAL_CATEGORIES = {
  income: ['Supplier rebate', 'Recycling', 'Interest'],
  expense: ['Rent', 'Wages', 'Utilities', 'Delivery', 'Advertising'],
};

/** A debt is in the last band whose `fromDay` it has reached. */
export const AGE_BANDS = [
  { fromDay: 0, label: '0–30 days' },
  { fromDay: 31, label: '31–60 days' },
  { fromDay: 61, label: '61–90 days' },
  { fromDay: 91, label: 'Over 90 days' },
];

/** What profit is made of. Each figure carries its own sign, so profit is their sum. */
export const PROFIT_FIGURES = {
  netSales: 'Net sales',
  costOfGoods: 'Cost of goods',
  serviceFees: 'Service fees',
  otherIncome: 'Other income',
  expenses: 'Expenses',
  stockDifferences: 'Stock differences',
};

export const entryTitle = ({ label, isReversal }) =>
  isReversal ? `${label}, reversed` : label;

/** Says which way a statement's closing balance runs, so that it needs no sign. */
export function closingLabel({ party, closing }) {
  if (isNegative(closing)) return 'Closing credit';
  return party.type === 'customer'
    ? 'Closing balance due'
    : 'Closing balance to pay';
}

/** Spends an amount on items in their order. Answers each item's part, and what is `left`. */
export function allocate(amount, items) {
  let left = amount;
  const parts = items.map(item => {
    const part = min(left, item.amount);
    left = subtract(left, part);
    return { ...item, amount: part };
  });
  return { parts: parts.filter(part => isPositive(part.amount)), left };
}

/** The chosen open items, or all of them if none is chosen. */
export const chosenOrAll = (items, ids) =>
  ids.length === 0 ? items : items.filter(item => ids.includes(item.againstId));
