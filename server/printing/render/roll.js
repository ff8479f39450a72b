// An 80 mm receipt. Thermal printers have no colour and reach only the middle 72 mm.
import { words } from './fonts.js';
import {
  codeOf,
  lengthOf,
  pageNumber,
  repeatingHeader,
  signatureLine,
  totalLine,
} from './parts.js';

const MM = 72 / 25.4;
const MARGIN = 4 * MM;
const ONE_STRIP = { rows: 30, characters: 4000 };

const styles = {
  heading: { fontSize: 13, bold: true },
  quiet: { fontSize: 8 },
  total: { fontSize: 11, bold: true },
};

const head = ({ letterhead: [name, ...details], title, number, mark }) => ({
  alignment: 'center',
  marginBottom: 8,
  stack: [
    words(name, { style: 'heading' }),
    ...details.map(line => words(line, { style: 'quiet' })),
    words(title, { style: 'total', marginTop: 8 }),
    words(number ?? ''),
    words(mark?.toUpperCase() ?? '', { style: 'heading' }),
  ],
});

const factLine = ({ label, value }) => ({
  columnGap: 10,
  columns: [
    words(label, { width: 'auto', noWrap: true }),
    words(value, { alignment: 'right' }),
  ],
});

/** The columns do not fit side by side, so a row's figures go on a line under its name. */
function table({ columns, rows }) {
  const main = columns.findIndex(column => column.isMain);
  const labelled = (value, index) =>
    index > main && value ? [`${columns[index].label}\u00A0${value}`] : [];
  const spread = (start, end) => ({
    columnGap: 6,
    columns: [
      words(start),
      words(end, { width: 'auto', noWrap: true, bold: true }),
    ],
  });
  const lead = cells => words(cells.slice(0, main).join(' '));
  const labels = columns.map(column => column.label);
  const rowOf = ({ cells, notes }) => [
    lead(cells),
    [
      words(cells[main], { bold: true }),
      ...notes.map(note => words(note, { style: 'quiet' })),
      spread(cells.slice(0, -1).flatMap(labelled).join(' · '), cells.at(-1)),
    ],
  ];
  return {
    margin: [0, 6, 0, 2],
    table: {
      ...repeatingHeader(rows),
      widths: ['auto', '*'],
      body: [
        [lead(labels), spread(labels[main], labels.at(-1))].map(cell => ({
          ...cell,
          bold: true,
        })),
        ...rows.map(rowOf),
      ],
    },
    layout: {
      hLineWidth: () => 0.5,
      hLineStyle: () => ({ dash: { length: 2 } }),
      vLineWidth: () => 0,
      paddingLeft: index => index * 5,
      paddingRight: () => 0,
      paddingTop: () => 3,
      paddingBottom: () => 3,
    },
  };
}

const ending = ({ totals, notes, signatures, number, footer = '' }) => ({
  unbreakable: true,
  stack: [
    ...totals.map(totalLine),
    ...notes.map(note => words(note, { marginTop: 6 })),
    ...signatures.slice(-1).map(signatureLine),
    ...codeOf(number, { fit: 90, alignment: 'center', marginTop: 14 }),
    words(footer, { style: 'quiet', alignment: 'center', marginTop: 12 }),
  ],
});

/** One strip as long as its content. Printer drivers limit that, so a long printout has pages. */
function paperFor({ rows, name }) {
  const characters = rows.reduce((total, row) => total + lengthOf(row), 0);
  if (rows.length <= ONE_STRIP.rows && characters <= ONE_STRIP.characters)
    return {
      pageSize: { width: 80 * MM, height: 'auto' },
      pageMargins: MARGIN,
    };
  return {
    pageSize: { width: 80 * MM, height: 297 * MM },
    pageMargins: [MARGIN, MARGIN, MARGIN, 28],
    footer: (page, pages) =>
      words(`${name} · ${pageNumber(page, pages)}`, {
        style: 'quiet',
        alignment: 'center',
        marginTop: 8,
      }),
  };
}

export const onRoll = printout => ({
  ...paperFor(printout),
  defaultStyle: { font: 'Mulish', fontSize: 8.5, lineHeight: 1.1 },
  styles,
  content: [
    head(printout),
    ...printout.facts.map(factLine),
    table(printout),
    ending(printout),
  ],
});
