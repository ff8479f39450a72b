// Changes to a draft's lines. Each answers a new draft, and keeps the lines that
// it does not touch, so that the editor need not draw them again.
import { ZERO } from '@nameplate/common/money';

export const isCount = draft => draft.type === 'stocktake';

export const lineOf = (draft, key) =>
  draft.lines.find(line => line.key === key);

export const newLine = (product, fields) => ({
  productId: product.id,
  product,
  qty: 0,
  unitPrice: null,
  discount: ZERO,
  serials: [],
  componentSerials: [],
  faulty: false,
  countedAt: null,
  ...fields,
});

/** A line's `key` outlives its number, which shifts when another is removed. */
export const withLines = (draft, lines) => ({
  ...draft,
  lines: lines.map((line, key) => ({ ...line, key })),
  currentKey: lines.length - 1,
});

/** The line becomes the current one, which a scan of a new serial goes to. */
export const changeLine = (draft, key, change) => ({
  ...draft,
  lines: draft.lines.map(line =>
    line.key === key ? { ...line, ...change } : line,
  ),
  currentKey: key,
});

export const removeLine = (draft, key) => ({
  ...draft,
  lines: draft.lines.filter(line => line.key !== key),
});

/** Adds to the product's line, preferring one that lacks serials. Faulty goods keep a line to themselves. */
export function addProduct(draft, product, qty = 1) {
  const own = draft.lines.filter(
    line => line.productId === product.id && !line.faulty,
  );
  const open = own.find(line => line.serials.length < line.qty) ?? own.at(-1);
  if (open) return changeLine(draft, open.key, { qty: open.qty + qty });

  const key = (draft.lines.at(-1)?.key ?? -1) + 1;
  return {
    ...draft,
    lines: [...draft.lines, newLine(product, { key, qty })],
    currentKey: key,
  };
}

export const countAgain = (draft, key) =>
  changeLine(draft, key, { qty: 0, serials: [], countedAt: null });

/** Dates each count that is new since `before`: the server sets it against the book as it was then. */
export function stampCounts(draft, before, now) {
  if (!isCount(draft)) return draft;
  const earlier = new Map(before.lines.map(line => [line.key, line]));
  const stands = ({ key, qty, serials, countedAt }) =>
    countedAt &&
    earlier.get(key)?.qty === qty &&
    earlier.get(key).serials === serials;
  return {
    ...draft,
    lines: draft.lines.map(line =>
      stands(line) ? line : { ...line, countedAt: now },
    ),
  };
}
