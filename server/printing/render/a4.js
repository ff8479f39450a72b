import { barChart } from './bars.js';
import { words } from './fonts.js';
import {
  NAVY,
  codeOf,
  pageNumber,
  repeatingHeader,
  signatureLine,
  totalLine,
} from './parts.js';

const MINT = '#EBF7F6';
const GREY = '#5B6472';
const LINE = '#C5CCD4';
const MARGIN = 40;
const FACTS_ABREAST = 3;

const styles = {
  heading: { fontSize: 16, bold: true, color: NAVY },
  column: { bold: true, color: NAVY, fillColor: MINT },
  quiet: { fontSize: 8.5, color: GREY },
  total: { fontSize: 12, bold: true, color: NAVY },
};

const head = ({ letterhead: [name, ...details], title, number, mark }) => ({
  columnGap: 14,
  columns: [
    [
      words(name, { style: 'heading' }),
      ...details.map(line => words(line, { style: 'quiet' })),
    ],
    {
      width: 'auto',
      alignment: 'right',
      stack: [
        words(title, { style: 'heading' }),
        ...[number, mark]
          .filter(Boolean)
          .map(line => words(line, { bold: true })),
      ],
    },
    ...codeOf(number, { fit: 70, width: 'auto' }),
  ],
});

function factGrid(facts) {
  const cell = ({ label, value } = { label: '', value: '' }) => [
    words(label, { style: 'quiet' }),
    words(value, { bold: true }),
  ];
  return Array.from(
    { length: Math.ceil(facts.length / FACTS_ABREAST) },
    (_, row) => ({
      columnGap: 14,
      marginBottom: 6,
      columns: Array.from({ length: FACTS_ABREAST }, (__, place) =>
        cell(facts[row * FACTS_ABREAST + place]),
      ),
    }),
  );
}

function table({ columns, rows }) {
  const cell = ({ isFigure, isMain }, content, style) =>
    words(content, {
      alignment: isFigure ? 'right' : 'left',
      noWrap: !isMain,
      style,
    });
  const rowOf = ({ cells, notes }) =>
    columns.map((column, index) => [
      cell(column, cells[index]),
      ...(column.isMain ? notes.map(note => cell(column, note, 'quiet')) : []),
    ]);
  return {
    table: {
      ...repeatingHeader(rows),
      widths: columns.map(column => (column.isMain ? '*' : 'auto')),
      body: [
        columns.map(column => cell(column, column.label, 'column')),
        ...rows.map(rowOf),
      ],
    },
    layout: {
      hLineWidth: index => (index > 1 ? 0.5 : 0),
      hLineColor: LINE,
      vLineWidth: () => 0,
      paddingLeft: () => 6,
      paddingRight: () => 6,
      paddingTop: () => 5,
      paddingBottom: () => 5,
    },
  };
}

const ending = ({ totals, notes, signatures, footer = '' }) => ({
  unbreakable: true,
  marginTop: 8,
  stack: [
    {
      columnGap: 30,
      columns: [
        notes.map(note => words(note, { marginTop: 3 })),
        { width: 220, marginRight: 6, stack: totals.map(totalLine) },
      ],
    },
    { columnGap: 30, columns: signatures.map(signatureLine) },
    words(footer, { style: 'quiet', alignment: 'center', marginTop: 18 }),
  ],
});

export const onA4 = printout => ({
  pageSize: 'A4',
  pageMargins: [MARGIN, MARGIN, MARGIN, 56],
  defaultStyle: { font: 'Mulish', fontSize: 9.5, lineHeight: 1.1 },
  styles,
  watermark: printout.mark && {
    text: printout.mark.toUpperCase(),
    fontSize: 110,
    bold: true,
    opacity: 0.08,
  },
  content: [
    head(printout),
    { stack: factGrid(printout.facts), margin: [0, 18, 0, 8] },
    ...printout.paragraphs.map(text => words(text, { marginBottom: 8 })),
    ...barChart(printout.bars),
    table(printout),
    ending(printout),
  ],
  footer: (page, pages) => ({
    style: 'quiet',
    margin: [MARGIN, 18, MARGIN, 0],
    columns: [
      words(printout.name),
      words(pageNumber(page, pages), { alignment: 'right' }),
    ],
  }),
});
