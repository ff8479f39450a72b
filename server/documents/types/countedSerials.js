// How a count of a tracked product is set against its units.
import { codeKey } from '@nameplate/common/text';
import { wasTakenApart } from '../../serials/UnitChanges.js';
import { remarkOnUnit, situationOf } from './goods.js';

const LOST = { status: 'scrapped', warehouseId: null, reservationId: null };

const isHere = (unit, document) =>
  unit.warehouseId === document.warehouseId && !unit.parentId;

const hasMovedSince = (unit, line, document) =>
  unit.movedAt > line.countedAt && unit.lastDocumentId !== document.id;

const isExpected = (unit, line, document) =>
  unit?.productId === line.productId &&
  !unit.isVoid &&
  (isHere(unit, document) || hasMovedSince(unit, line, document));

/** A bundle that was taken apart is on the books as its parts, so its old label brings nothing in. */
const canComeIn = (unit, { productId }) =>
  !unit ||
  unit.isVoid ||
  (unit.productId === productId &&
    unit.status === 'scrapped' &&
    !wasTakenApart(unit));

const flagOn = (unit, situation) => ({
  serial: unit.serial,
  ...remarkOnUnit(unit, situation),
});

/** Answers the missing units as they were. */
function scrapMissing({ effects: { units }, document }, line) {
  const counted = new Set(line.serials.map(codeKey));
  const missing = units
    .looseOf(line.productId)
    .filter(unit => isHere(unit, document) && !counted.has(unit.serialKey))
    .filter(unit => !hasMovedSince(unit, line, document));
  for (const unit of missing) units.change(unit, 'missing', LOST);
  return missing;
}

/** Answers the serials that were `found`, and `flags` on those that cannot come in. */
function takeInUnexpected({ effects: { units }, document }, line) {
  const found = [];
  const flags = [];
  for (const serial of line.serials) {
    const unit = units.find(serial);
    if (isExpected(unit, line, document)) continue;
    if (canComeIn(unit, line)) {
      units.receive(serial, 'found', line.productId, document.warehouse);
      found.push(unit?.serial ?? serial);
    } else if (unit.productId === line.productId) {
      flags.push(flagOn(unit, situationOf(unit, document)));
    } else {
      flags.push(flagOn(unit, 'is booked as another product'));
    }
  }
  return { found, flags };
}

export function compareSerials(posting, line) {
  const missing = scrapMissing(posting, line);
  const { found, flags } = takeInUnexpected(posting, line);
  const promised = missing
    .filter(unit => unit.reservationId)
    .map(unit => flagOn(unit, 'is missing and was reserved'));
  return {
    lost: missing.length,
    gained: found.length,
    heldLost: missing.filter(unit => unit.status === 'returned').length,
    missing: missing.map(unit => unit.serial),
    found,
    flags: [...flags, ...promised],
  };
}
