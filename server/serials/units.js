import { codeKey } from '@nameplate/common/text';
import { column, columns, insertAll, join, sql, tableOf } from '../db/sql.js';
import { UNIT_STATE } from './UnitChanges.js';

const STATE_FIELDS = Object.keys(UNIT_STATE);
const stateOf = table =>
  join(STATE_FIELDS.map(field => sql`${table}.${column(field)}`));

const NEW_UNIT = {
  id: 'uuid',
  productId: 'uuid',
  warehouseId: 'uuid',
  serial: 'text',
  serialKey: 'text',
};
const EVENT = { unitId: 'uuid', kind: 'text', note: 'text', before: 'jsonb' };

export const withSerials = serials =>
  sql`u.serial_key = any(${serials.map(codeKey)})`;

/** Locks the units `u` that meet the condition, and all that is inside them. */
export async function lockUnits(context, condition) {
  const units = await context.db.rows(sql`
    select u.id, u.serial, u.serial_key, ${stateOf(sql`u`)},
      p.name as product_name, p.cost as product_cost,
      (select json_build_object(
         'id', d.id, 'number', d.number, 'type', d.type, 'storeId', d.store_id, 'toStoreId', d.to_store_id)
       from documents d where d.id = u.last_document_id) as last_document,
      (select true from serial_units part where part.parent_id = u.id limit 1) as has_parts
    from serial_units u join products p on p.id = u.product_id
    where u.company_id = ${context.company.id} and (${condition})
    order by u.id for no key update of u`);

  const bundleIds = units.filter(unit => unit.hasParts).map(unit => unit.id);
  if (bundleIds.length === 0) return units;
  const parts = await lockUnits(context, sql`u.parent_id = any(${bundleIds})`);
  const partIds = new Set(parts.map(part => part.id));
  return [...units.filter(unit => !partIds.has(unit.id)), ...parts];
}

export function writeUnits(
  { db, company, now },
  { added, changed, events, origin },
) {
  const { documentId, jobId, storeId, movedAt } = origin;
  const shared = { companyId: company.id, storeId };
  const arrival = {
    ...shared,
    status: 'in_stock',
    lastDocumentId: documentId,
    isVoid: false,
    movedAt,
  };
  return Promise.all([
    added.length > 0 &&
      db.run(insertAll('serial_units', added, NEW_UNIT, arrival)),
    changed.size > 0 &&
      db.run(sql`
        update serial_units u set (${columns(STATE_FIELDS)}) = (${stateOf(sql`given`)})
        from ${tableOf([...changed.values()], { id: 'uuid', ...UNIT_STATE })} where u.id = given.id`),
    events.length > 0 &&
      db.run(
        insertAll('serial_events', events, EVENT, {
          ...shared,
          documentId,
          jobId,
          createdAt: now,
        }),
      ),
  ]);
}
