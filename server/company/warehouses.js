import { sql, valuesOf } from '../db/sql.js';
import { found } from '../http/refusals.js';

const warehousesWhere = condition => sql`
  select w.id, w.store_id, w.name, s.name as store_name
  from warehouses w join stores s on s.id = w.store_id
  where ${condition} order by s.position, w.position`;

export const listWarehouses = ({ db, storeIds }) =>
  db.rows(warehousesWhere(sql`s.id = any(${storeIds})`));

export const listOtherWarehouses = ({ db, company, storeIds }) =>
  db.rows(
    warehousesWhere(
      sql`s.company_id = ${company.id} and s.is_active and s.id <> all(${storeIds})`,
    ),
  );

export async function getWarehouse({ db, storeIds }, id) {
  return found(
    await db.row(
      warehousesWhere(sql`w.id = ${id} and s.id = any(${storeIds})`),
    ),
    'warehouse',
  );
}

export async function createWarehouse({ db, company, announce }, form) {
  const { id } = await db.row(
    sql`insert into warehouses ${valuesOf({ ...form, companyId: company.id })} returning id`,
  );
  announce({ topic: 'company' });
  return getWarehouse({ db, storeIds: [form.storeId] }, id);
}

export async function renameWarehouse(context, id, { name }) {
  const warehouse = await getWarehouse(context, id);
  await context.db.run(
    sql`update warehouses set name = ${name} where id = ${id}`,
  );
  context.announce({ topic: 'company' });
  return { ...warehouse, name };
}
