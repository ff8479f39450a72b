import { abs, isNegative, negate } from './money.js';

export const VOUCHER_KINDS = {
  receipt: { label: 'Receipt', prefix: 'RC' },
  payment: { label: 'Payment', prefix: 'PY' },
  refund: { label: 'Refund', prefix: 'RF' },
  offset: { label: 'Credit used', prefix: 'CU' },
  income: { label: 'Income', prefix: 'IN' },
  expense: { label: 'Expense', prefix: 'EX' },
  transfer: { label: 'Money transfer', prefix: 'MT' },
  opening: { label: 'Opening balance', prefix: 'OP' },
};

/** Offered after a company's own categories. */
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

export const ageBandOf = days =>
  AGE_BANDS.filter(band => band.fromDay > 0 && days >= band.fromDay).length;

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

/** A statement's sum, on screen and on paper. The last line says which way it runs, so needs no sign. */
export const statementTotals = ({ opening, charged, credited, closing }) => [
  { label: 'Opening balance', amount: opening },
  { label: 'Charged', amount: charged },
  { label: 'Paid or credited', amount: negate(credited) },
  {
    label: isNegative(closing) ? 'Closing credit' : 'Closing balance',
    amount: abs(closing),
    isTotal: true,
  },
];
