import { z } from 'zod';
import { flag, text } from './fields.js';

export const PAPER_LABELS = { a4: 'A4', roll: '80 mm roll' };

export const TEMPLATE_DEFAULTS = {
  paper: 'a4',
  header: '',
  footer: '',
  showsPrices: true,
};

const MAX_LINES = 8;
const paragraph = text(400).refine(
  value => value.split('\n').length <= MAX_LINES,
  `Use at most ${MAX_LINES} lines.`,
);

export const printerTemplate = z.object({
  paper: z.enum(Object.keys(PAPER_LABELS), 'Choose a paper size.'),
  header: paragraph,
  footer: paragraph,
  showsPrices: z.boolean(),
});

/** What one printout may set differently from its store's template. */
export const printQuery = printerTemplate
  .extend({ showsPrices: flag })
  .partial();
