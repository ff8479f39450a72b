import { inWorker } from '../workers.js';

export const PDF = 'application/pdf';

const render = inWorker(new URL('render/worker.js', import.meta.url));

/**
 * Lays a printout out as a PDF. Every value is text that is ready to be read.
 *
 * paper       'a4', or 'roll' for an 80 mm receipt printer
 * title       what it is, such as "Sale"
 * number      printed with a code to scan
 * mark        a warning across each page, such as "Draft"
 * letterhead  the lines that say who it is from; the first is the name
 * facts       [{ label, value }]; those without a value are left out
 * columns     [{ label, isFigure, isMain }]; the one main column takes the room left
 * rows        [{ cells, notes }]; notes go under the main cell
 * totals      [{ label, value, isTotal }]
 * notes       paragraphs after the totals
 * signatures  a label for each line to sign on
 * footer      closing words
 */
export async function renderPdf(printout) {
  const bytes = await render({
    paper: 'a4',
    totals: [],
    notes: [],
    signatures: [],
    ...printout,
  });
  return Buffer.from(bytes);
}
