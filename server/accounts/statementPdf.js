import { entryTitle, statementTotals } from '@nameplate/common/accounts';
import { formatMoney } from '@nameplate/common/currencies';
import { formatDate } from '@nameplate/common/dates';
import { abs, isPositive } from '@nameplate/common/money';
import { formatPeriod } from '@nameplate/common/periods';
import { letterheadOf } from '@nameplate/common/printouts/document';
import { listStores } from '../company/stores.js';
import { renderPdf } from '../printing/pdf.js';
import { readStatement } from './statement.js';

const COLUMNS = [
  { label: 'Date' },
  { label: 'Movement', isMain: true },
  { label: 'Charged', isFigure: true },
  { label: 'Paid or credited', isFigure: true },
  { label: 'Balance', isFigure: true },
];

function rowOf(movement, money) {
  const { date, amount, balance, cause } = movement;
  const figure = money(abs(amount));
  const sides = isPositive(amount) ? [figure, ''] : ['', figure];
  return {
    cells: [formatDate(date), entryTitle(movement), ...sides, money(balance)],
    notes: cause ? [cause.number] : [],
  };
}

export async function printStatement(context, partyId, period) {
  const { company, today } = context;
  const [statement, stores] = await Promise.all([
    readStatement(context, partyId, period),
    listStores(context),
  ]);
  const { party } = statement;
  const money = amount => formatMoney(amount, company.currency);
  return renderPdf({
    title: 'Statement',
    letterhead:
      stores.length === 1 ? letterheadOf(company, stores[0]) : [company.name],
    facts: [
      {
        label: party.type === 'customer' ? 'Customer' : 'Supplier',
        value: party.name,
      },
      { label: 'Period', value: formatPeriod(period) },
      { label: 'Phone', value: party.phone },
      { label: 'Issued', value: formatDate(today) },
      { label: 'Address', value: party.address },
    ],
    columns: COLUMNS,
    rows: statement.movements.map(movement => rowOf(movement, money)),
    totals: statementTotals(statement).map(({ amount, ...total }) => ({
      ...total,
      value: money(amount),
    })),
    notes: statement.agreements
      .filter(agreed => !agreed.hasChanged)
      .map(
        ({ storeName, date, balance }) =>
          `Agreed with ${storeName} up to ${formatDate(date)}, at ${money(balance)}.`,
      ),
    signatures: [`For ${company.name}`, `For ${party.name}`],
  });
}
