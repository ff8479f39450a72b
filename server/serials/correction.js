import { codeKey } from '@nameplate/common/text';
import { sql } from '../db/sql.js';
import { found, invalid } from '../http/refusals.js';
import { UnitChanges } from './UnitChanges.js';
import { traceSerial } from './trace.js';
import { lockUnits, writeUnits } from './units.js';

/** Gives a unit the serial that is really on it, on its documents too. The trace keeps the old one. */
export async function correctSerial(context, id, serial) {
  const { db, storeIds, now } = context;
  const [unit] = await lockUnits(
    context,
    sql`u.id = ${id} and u.store_id = any(${storeIds})`,
  );
  if (found(unit, 'unit').serial === serial)
    throw invalid('serial', 'That is already its serial.');

  const corrected = list => sql`(
    select coalesce(jsonb_agg(case item when ${unit.serial} then ${serial} else item end order by place), '[]')
    from jsonb_array_elements_text(${list}) with ordinality as listed (item, place))`;
  const units = new UnitChanges([unit], {
    storeId: unit.storeId,
    movedAt: now,
  });
  units.set(
    unit,
    'corrected',
    {},
    `From ${unit.serial} to ${serial}, by ${context.user.name}`,
  );

  await Promise.all([
    db.run(
      sql`update serial_units set serial = ${serial}, serial_key = ${codeKey(serial)} where id = ${id}`,
    ),
    db.run(sql`
      update document_lines
      set serials = ${corrected(sql`serials`)}, component_serials = ${corrected(sql`component_serials`)}
      where document_id in (select document_id from serial_events where unit_id = ${id})
        and (serials || component_serials) ? ${unit.serial}`),
    writeUnits(context, units),
  ]);
  context.announce({ topic: 'stock', storeIds: [unit.storeId] });
  return traceSerial(context, serial);
}
