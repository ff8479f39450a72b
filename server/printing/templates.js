import { TEMPLATE_DEFAULTS } from '@nameplate/common/schemas/printing';
import { assignments, sql, valuesOf } from '../db/sql.js';

export async function readTemplate({ db }, storeId) {
  const saved = await db.row(sql`
    select paper, header, footer, shows_prices from printer_templates where store_id = ${storeId}`);
  return saved ?? TEMPLATE_DEFAULTS;
}

export function saveTemplate({ db, company, announce }, storeId, template) {
  announce({ topic: 'company', storeIds: [storeId] });
  return db.row(sql`
    insert into printer_templates ${valuesOf({ ...template, storeId, companyId: company.id })}
    on conflict (store_id) do update set ${assignments(template)} returning *`);
}
