import { inWorker } from '../workers.js';

export const PDF = 'application/pdf';

const layOut = inWorker(new URL('render/worker.js', import.meta.url));
const render = async (layout, content) =>
  Buffer.from(await layOut({ layout, content }));

/**
 * Lays a printout out as a PDF. Every value is text that is ready to be read.
 *
 * paper       'a4', or 'roll' for an 80 mm receipt printer
 * title       what it is, such as "Sale"
 * number      printed with a code to scan
 * mark        a warning across each page, such as "Draft"
 * letterhead  the lines that say who it is from; the first is the name
 * facts       [{ label, value }]; those without a value are left out
 * paragraphs  prose before the table, on A4
 * bars        [{ label, value, text }], a chart on A4; its value is a number
 * columns     [{ label, isFigure, isMain }]; the one main column takes the room left
 * rows        [{ cells, notes }]; notes go under the main cell
 * totals      [{ label, value, isTotal }]
 * notes       paragraphs after the totals
 * signatures  a label for each line to sign on
 * footer      closing words
 */
export const renderPdf = ({ paper = 'a4', ...printout }) =>
  render(paper, {
    paragraphs: [],
    bars: [],
    totals: [],
    notes: [],
    signatures: [],
    ...printout,
    name: printout.number ?? printout.title,
    facts: printout.facts.filter(fact => fact.value),
    rows: printout.rows.map(row => ({ notes: [], ...row })),
  });

/** A sheet to put up: a `title`, a `message`, a `url` as a large QR code, and the `letterhead`. */
export const renderPoster = poster =>
  render('poster', { ...poster, name: poster.title });
