import { isManager } from '@nameplate/common/roles';
import { page } from '../../../db/paging.js';
import { sql, valuesOf } from '../../../db/sql.js';
import { forbidden, found } from '../../../http/refusals.js';

const FIELDS = sql`id, name, rules, created_by`;

const visibleTo = user => sql`
  select ${FIELDS} from customer_segments where company_id = ${user.companyId}
    and coalesce((rules ->> 'storeId')::uuid = any(${user.storeIds}), true)`;

export const listSegments = ({ db, user }, query) =>
  page(db, visibleTo(user), query, { orderBy: { name: 'name', id: 'id' } });

export const getSegment = async ({ db, user }, id) =>
  found(await db.row(sql`${visibleTo(user)} and id = ${id}`), 'segment');

export function saveSegment({ db, user, announce }, { name, ...rules }) {
  const segment = {
    companyId: user.companyId,
    name,
    rules,
    createdBy: user.id,
  };
  announce({ topic: 'insight' });
  return db.row(
    sql`insert into customer_segments ${valuesOf(segment)} returning ${FIELDS}`,
  );
}

export async function deleteSegment(context, id) {
  const { db, user, announce } = context;
  const segment = await getSegment(context, id);
  if (segment.createdBy !== user.id && !isManager(user)) throw forbidden();
  await db.run(sql`delete from customer_segments where id = ${id}`);
  announce({ topic: 'insight' });
}
