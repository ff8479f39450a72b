// What a job does to the unit whose serial it names.
import { codeKey } from '@nameplate/common/text';
import {
  soldByAnotherStore,
  soldToAnotherCustomer,
} from '../documents/posting/sources.js';
import { conflict } from '../http/refusals.js';
import { UnitChanges } from '../serials/UnitChanges.js';
import { lockUnits, withSerials, writeUnits } from '../serials/units.js';

const AT_SERIAL = { field: 'serial' };

export async function lockUnit(context, serial) {
  const units = serial ? await lockUnits(context, withSerials([serial])) : [];
  return units.find(unit => unit.serialKey === codeKey(serial));
}

/** Nothing for a serial that we never sold, which a job keeps only as text. */
export async function lockSoldUnit(context, serial) {
  const unit = await lockUnit(context, serial);
  return unit?.saleId ? unit : null;
}

/** Why this store may not repair the unit for this customer. As for a return, the store comes first. */
export function objectionTo(job, unit, { crossStoreReturns }) {
  if (!unit?.saleId || job.type !== 'repair') return null;
  if (unit.storeId !== job.storeId && !crossStoreReturns)
    return soldByAnotherStore(AT_SERIAL);
  if (unit.customerId !== job.customerId)
    return soldToAnotherCustomer(AT_SERIAL);
  return null;
}

const holdsUnit = job =>
  Boolean(job.serialUnitId) &&
  job.type === 'repair' &&
  job.status === 'in_progress';

function statusAfter(unit, before, after) {
  if (holdsUnit(before) === holdsUnit(after)) return unit.status;
  if (holdsUnit(before)) return 'sold';
  if (!unit.saleId) {
    throw conflict(
      'unit_returned',
      `${unit.serial} is no longer the customer's. Cancel or complete this job.`,
    );
  }
  if (unit.status === 'in_repair') {
    throw conflict(
      'already_in_repair',
      `${unit.serial} is already being repaired on another job.`,
    );
  }
  return 'in_repair';
}

/** Puts a job's step in the unit's trace. The unit is in repair for as long as the work goes on. */
export function recordOnUnit(context, unit, before, after) {
  const units = new UnitChanges([unit], {
    jobId: after.id,
    storeId: after.storeId,
  });
  const status = statusAfter(unit, before, after);
  units.set(unit, after.type, { status }, after.outcome || after.note || null);
  return writeUnits(context, units);
}
