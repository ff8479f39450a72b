// What a scanned code does to a draft. The server has the last word on posting;
// this catches the wrong unit while it is still in the hand.
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { serial as serialField } from '@nameplate/common/schemas/fields';
import { movedTo } from './draft';
import { addProduct, isCount, lineOf } from './lines';
import {
  addSerials,
  hasSerial,
  roomIn,
  takesSerials,
  trackedPartsOf,
} from './serials';

const taken = (draft, message) => ({ draft, tone: 'good', message });
const doubted = (draft, message) => ({ draft, tone: 'waiting', message });
const ignored = message => ({ tone: 'waiting', message });
const refused = message => ({ tone: 'bad', message });

const NOT_IN_STOCK = {
  sold: 'is already sold',
  loaned: 'is on loan',
  returned: 'was returned, and is not for sale',
  in_repair: 'is in repair',
  scrapped: 'was scrapped',
};

/** Why the unit cannot leave the draft's warehouse, or null if it can. */
export function obstacleToTaking(draft, unit) {
  if (unit.status === 'loaned' && draft.sources[0]?.type === 'loan_out')
    return null;
  const goesBackFaulty =
    draft.type === 'purchase_return' &&
    unit.status === 'returned' &&
    unit.warehouseId;
  if (unit.status !== 'in_stock' && !goesBackFaulty)
    return NOT_IN_STOCK[unit.status];
  if (unit.parentId) return 'is inside a bundle';
  if (unit.warehouseId !== draft.warehouseId) return 'is in another warehouse';
  const isFree = [null, draft.sourceDocumentId].includes(unit.reservationId);
  return isFree ? null : 'is reserved';
}

function obstacleToReceiving({ type }, unit) {
  const canComeBack =
    type === 'assembly'
      ? unit.status === 'scrapped'
      : unit.status === 'returned' && !unit.warehouseId;
  return canComeBack ? null : 'is already on record';
}

const OBSTACLES = {
  stock: obstacleToTaking,
  new: obstacleToReceiving,
  sold: (_, unit) => (unit.status === 'sold' ? null : 'is not with a buyer'),
  loaned: (_, unit) => (unit.status === 'loaned' ? null : 'is not on loan'),
  counted: () => null,
};

/** An empty draft goes to where its first unit is. A store that the user chose stays the seller. */
export function besideUnit(draft, unit, { warehouses, storeId }) {
  const { serials, anyWarehouse } = DOCUMENT_TYPES[draft.type];
  const warehouse = warehouses.find(({ id }) => id === unit.warehouseId);
  if (serials !== 'stock' || !warehouse || draft.lines.length > 0) return draft;

  const isStoreFixed = storeId || draft.isStoreChosen || draft.sourceDocumentId;
  if (!isStoreFixed || warehouse.storeId === draft.storeId)
    return movedTo(draft, warehouse);
  return anyWarehouse ? { ...draft, warehouseId: warehouse.id } : draft;
}

function scanPart(draft, unit, bundles) {
  const obstacle = obstacleToTaking(draft, unit);
  if (obstacle) return refused(`${unit.serial} ${obstacle}.`);
  const field = 'componentSerials';
  const line = bundles.find(bundle => roomIn(bundle, field) > 0);
  if (!line) return refused('Every bundle has its parts. Raise the quantity.');
  return taken(
    addSerials(draft, { key: line.key, field }, [unit.serial]),
    `${unit.serial} goes into ${line.product.name}`,
  );
}

function scanUnit(draft, { unit, product }, session) {
  const holdsIt = line =>
    trackedPartsOf(line.product).some(part => part.productId === product.id);
  const bundles = draft.type === 'assembly' ? draft.lines.filter(holdsIt) : [];
  if (bundles.length > 0) return scanPart(draft, unit, bundles);

  const placed = besideUnit(draft, unit, session);
  const obstacle = OBSTACLES[DOCUMENT_TYPES[draft.type].serials](placed, unit);
  if (obstacle) return refused(`${unit.serial} ${obstacle}.`);
  const listed = addProduct(placed, product, 0);
  const slot = { key: listed.currentKey, field: 'serials' };
  const added = addSerials(listed, slot, [unit.serial]);
  return isCount(draft) && unit.warehouseId !== draft.warehouseId
    ? doubted(added, `${unit.serial} is counted, but is not booked here`)
    : taken(added, `${product.name} · ${unit.serial}`);
}

/** A tracked product's barcode says whose serials come next, and they make its quantity. */
function scanProduct(draft, product) {
  const { takesDisabled } = DOCUMENT_TYPES[draft.type];
  const isListed = draft.lines.some(line => line.productId === product.id);
  if (product.status === 'disabled' && !takesDisabled && !isListed)
    return refused(`${product.name} is disabled.`);

  if (takesSerials(draft, product)) {
    return taken(
      addProduct(draft, product, isListed || isCount(draft) ? 0 : 1),
      `${product.name}: now scan its serials`,
    );
  }
  const added = addProduct(draft, product);
  const { qty } = lineOf(added, added.currentKey);
  return taken(added, `${product.name} × ${qty}`);
}

/** The list of the current line that a serial we have never seen belongs in, if any. */
function fieldForNewSerial(draft, { product }) {
  if (draft.type === 'disassembly')
    return trackedPartsOf(product).length > 0 && 'componentSerials';
  return product.serialTracked && 'serials';
}

function scanUnknown(draft, code) {
  const { serials } = DOCUMENT_TYPES[draft.type];
  const takesNew =
    ['new', 'counted'].includes(serials) || draft.type === 'disassembly';
  const { data: serial } = serialField.safeParse(code);
  if (!takesNew || !serial) return refused(`Nothing has the code ${code}.`);

  const line = lineOf(draft, draft.currentKey);
  const field = line && fieldForNewSerial(draft, line);
  if (!field)
    return refused(`${serial} is new. Scan or add its product first.`);
  const added = addSerials(draft, { key: line.key, field }, [serial]);
  return isCount(draft) && !draft.isOpening
    ? doubted(added, `${serial} is new, and is counted as ${line.product.name}`)
    : taken(added, `${line.product.name} · ${serial}`);
}

/**
 * Takes a `code` with the `unit` and `product` that it stands for. Answers the
 * `tone` and `message` for the scanner, and the new `draft` if it changed.
 */
export function applyScan(draft, { code, unit, product }, session) {
  if (hasSerial(draft, unit?.serial ?? code))
    return ignored(`${unit?.serial ?? code} is already listed`);
  if (!product || unit?.isVoid) return scanUnknown(draft, code);
  return unit && takesSerials(draft, product)
    ? scanUnit(draft, { unit, product }, session)
    : scanProduct(draft, product);
}
