// What the layouts have in common.
import { words } from './fonts.js';

export const NAVY = '#233E55';

// More than this may not fit on one page.
const LONG_ROW_CHARACTERS = 600;

export const lengthOf = ({ cells, notes }) =>
  [...cells, ...notes].join().length;

/** A table whose first row heads every page, and whose rows stay whole if all of them can. */
export const repeatingHeader = rows => ({
  headerRows: 1,
  dontBreakRows: rows.every(row => lengthOf(row) < LONG_ROW_CHARACTERS),
});

export const codeOf = (content, style) =>
  content ? [{ qr: content, eccLevel: 'M', ...style }] : [];

export const totalLine = ({ label, value, isTotal }) => ({
  columns: [words(label), words(value, { width: 'auto', noWrap: true })],
  style: isTotal ? 'total' : [],
  marginTop: 3,
});

export const signatureLine = label => ({
  table: {
    widths: ['*'],
    body: [[words(label, { style: 'quiet' })]],
  },
  layout: {
    hLineWidth: index => (index === 0 ? 0.5 : 0),
    vLineWidth: () => 0,
    paddingLeft: () => 0,
  },
  marginTop: 36,
});

export const pageNumber = (page, pages) => `Page ${page} of ${pages}`;
