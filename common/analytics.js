// The words and figures of the dashboard, forecasts and reports. A figure is a
// decimal string, or null where it would take a division by nothing.
import { formatMoney, groupThousands } from './currencies.js';
import { compare, isPositive, portion, subtract } from './money.js';

const asMoney = (figure, currency) =>
  formatMoney(figure, currency, { short: true });
const asCount = figure => groupThousands(Number(figure)).replace('-', '−');

export const MEASURES = {
  sales: { label: 'Net sales', write: asMoney },
  units: { label: 'Units sold', write: asCount },
  orders: { label: 'Number of sales', write: asCount },
  averageSale: { label: 'Average sale', write: asMoney, isRatio: true },
  returns: { label: 'Returns', write: asMoney, isUnwanted: true },
  grossProfit: { label: 'Gross profit', write: asMoney, showsCost: true },
  margin: {
    label: 'Gross margin',
    write: figure => `${asCount(figure)}%`,
    isRatio: true,
    showsCost: true,
  },
};

export const formatFigure = (measure, figure, currency) =>
  figure === null ? '–' : MEASURES[measure].write(figure, currency);

/** The change in whole percent. There is none from nothing, or from a loss. */
export function percentChange({ now, before }) {
  if (now === null || before === null || !isPositive(before)) return null;
  const percent = Number(portion(100, subtract(now, before), before));
  return compare(now, before) * Math.round(Math.abs(percent));
}

export function formatChange(pair, measure) {
  const percent = percentChange(pair);
  if (percent === null) return '–';
  const signed = figure => (figure > 0 ? '+' : '') + asCount(figure);
  if (measure === 'margin')
    return `${signed(subtract(pair.now, pair.before))} pt`;
  if (percent >= 1000) return `×${asCount(Math.round(percent / 100) + 1)}`;
  return `${signed(percent)}%`;
}

/** Whether a report's rows have earlier figures. Days and months have none. */
export const isCompared = ({ rows }) =>
  rows.some(row => row.sales.before !== null);

/** The columns of figures in a report's table, each a `label` and `cellOf(row)`. */
export function reportColumns(report, currency) {
  const [lead, ...others] = report.measures;
  const columnOf = (
    measure,
    time = 'now',
    label = MEASURES[measure].label,
  ) => ({
    label,
    cellOf: row => formatFigure(measure, row[measure][time], currency),
  });
  const comparison = [
    columnOf(lead, 'before', 'Before'),
    { label: 'Change', cellOf: row => formatChange(row[lead], lead) },
  ];
  return [
    columnOf(lead),
    ...(isCompared(report) ? comparison : []),
    ...others.map(measure => columnOf(measure)),
  ];
}

export const DIMENSION_LABELS = {
  store: 'Store',
  salesperson: 'Salesperson',
  channel: 'Channel',
  customer: 'Customer',
  category: 'Category',
  brand: 'Brand',
  product: 'Product',
  weekday: 'Day of the week',
  day: 'Day',
  week: 'Week',
  month: 'Month',
  quarter: 'Quarter',
  year: 'Year',
};

export const RESTOCK_DAYS = 30;
export const BEST_SELLER_DAYS = 90;
export const SLOW_MONTHS = 6;

export const reportExamples = storeName => [
  'Weekly sales brief',
  'Compare channels last month',
  `Top 5 brands at ${storeName} in Q4`,
  'Sales by month for the last 12 months',
  'Who sold the most last week?',
  'Which categories fell the most last month?',
];
