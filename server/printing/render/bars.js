import { words } from './fonts.js';

const BLUE = '#6398D5';
const ORANGE = '#F8824A';
const LABEL_WIDTH = 150;
const PLOT_WIDTH = 260;

/** A chart of level bars. Those below zero run left from where the others start. */
export function barChart(bars) {
  const values = bars.map(({ value }) => value);
  const lowest = Math.min(0, ...values);
  const scale = PLOT_WIDTH / (Math.max(0, ...values) - lowest);
  if (!Number.isFinite(scale)) return [];

  const shapeOf = value => ({
    type: 'rect',
    x: (Math.min(value, 0) - lowest) * scale,
    y: 2,
    w: Math.abs(value) * scale,
    h: 8,
    color: value < 0 ? ORANGE : BLUE,
  });
  const lineOf = ({ label, value, text }) => ({
    columnGap: 8,
    marginBottom: 2,
    columns: [
      words(label, { width: LABEL_WIDTH, alignment: 'right' }),
      { width: PLOT_WIDTH, canvas: [shapeOf(value)] },
      words(text, { alignment: 'right', marginRight: 6 }),
    ],
  });
  return [{ style: 'quiet', margin: [0, 6, 0, 14], stack: bars.map(lineOf) }];
}
