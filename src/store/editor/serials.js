// A line lists its own units in `serials`, and a bundle's tracked parts in
// `componentSerials`. A `slot`, which is `{ key, field }`, names one such list.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { totalOf } from '@nameplate/common/lists';
import { cleanCode, codeKey } from '@nameplate/common/text';
import { changeLine, isCount, lineOf } from './lines';

// Not hyphens, slashes or spaces, which serials contain: "2401-2405" is one unit.
const SEPARATORS = /[\r\n\t,;，；、。]/;

export const splitSerials = text =>
  text.split(SEPARATORS).map(cleanCode).filter(Boolean);

export const isBundling = ({ type }) =>
  type === 'assembly' || type === 'disassembly';

export const trackedPartsOf = product =>
  product.components.filter(part => part.serialTracked);

export const takesSerials = ({ type }, product) =>
  product.serialTracked && Boolean(DOCUMENT_TYPES[type].serials);

/** How many more serials that list of the line has room for. */
export function roomIn(line, field) {
  const each =
    field === 'serials' ? 1 : totalOf(trackedPartsOf(line.product), 'qty');
  return line.qty * each - line[field].length;
}

// Kept for each line, so that a scan does not fold every serial again.
const keysByLine = new WeakMap();

function keysOf(line) {
  if (!keysByLine.has(line)) {
    const serials = [...line.serials, ...line.componentSerials];
    keysByLine.set(line, new Set(serials.map(codeKey)));
  }
  return keysByLine.get(line);
}

export function hasSerial(draft, serial) {
  const key = codeKey(serial);
  return draft.lines.some(line => keysOf(line).has(key));
}

function withoutRepeats(draft, serials) {
  const seen = new Set();
  return serials.filter(serial => {
    const isRepeat = seen.has(codeKey(serial)) || hasSerial(draft, serial);
    seen.add(codeKey(serial));
    return !isRepeat;
  });
}

/** Ignores those that the document already lists, and raises the quantity to fit the rest. */
export function addSerials(draft, { key, field }, serials) {
  const added = withoutRepeats(draft, serials);
  if (added.length === 0) return draft;
  const line = lineOf(draft, key);
  const changed = { ...line, [field]: [...line[field], ...added] };
  return changeLine(draft, key, {
    ...changed,
    qty: Math.max(line.qty, changed.serials.length),
  });
}

/** A line whose every unit is named shrinks with it. Only a count goes down to nothing. */
export function removeSerial(draft, { key, field }, serial) {
  const line = lineOf(draft, key);
  const kept = line[field].filter(other => codeKey(other) !== codeKey(serial));
  const shrinks = field === 'serials' && line.serials.length === line.qty;
  return changeLine(draft, key, {
    [field]: kept,
    qty: shrinks ? Math.max(kept.length, isCount(draft) ? 0 : 1) : line.qty,
  });
}

/** Names the bundles that have no serial yet: the SKU, and then something `random()`. */
export function makeUpSerials(draft, key, random) {
  const line = lineOf(draft, key);
  const serials = Array.from({ length: roomIn(line, 'serials') }, () =>
    `${line.product.sku.slice(0, 40)}-${random().slice(0, 8)}`.toUpperCase(),
  );
  return addSerials(draft, { key, field: 'serials' }, serials);
}
