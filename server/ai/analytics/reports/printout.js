import {
  DIMENSION_LABELS,
  formatFigure,
  reportColumns,
} from '@nameplate/common/analytics';
import { formatDate, localDate } from '@nameplate/common/dates';
import { notFound } from '../../../http/refusals.js';
import { renderPdf } from '../../../printing/pdf.js';
import { getReport } from '../../saved.js';

const MOST_BARS = 31;

export async function printReport(context, id) {
  const { company } = context;
  const { kind, prompt, output, content, createdAt, createdByName } =
    await getReport(context, id);
  if (kind !== 'report') throw notFound('report');

  const {
    rows,
    total,
    by,
    measures: [lead],
  } = content;
  const write = (measure, figure) =>
    formatFigure(measure, figure, company.currency);
  const columns = reportColumns(content, company.currency);
  return renderPdf({
    title: 'Report',
    letterhead: [company.name, prompt],
    facts: content.understood,
    paragraphs: output.split('\n\n'),
    bars: (rows.length > MOST_BARS ? [] : rows).map(row => ({
      label: row.name,
      value: Number(row[lead].now),
      text: write(lead, row[lead].now),
    })),
    columns: [
      { label: DIMENSION_LABELS[by], isMain: true },
      ...columns.map(({ label }) => ({ label, isFigure: true })),
    ],
    rows: [...rows, { ...total, name: 'Overall' }].map(row => ({
      cells: [row.name, ...columns.map(({ cellOf }) => cellOf(row))],
    })),
    footer: `Asked for by ${createdByName}. Figures are as they were on ${formatDate(localDate(createdAt, company.timeZone))}.`,
  });
}
