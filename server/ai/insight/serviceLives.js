import { indexBy } from '@nameplate/common/lists';
import { insertAll, sql } from '../../db/sql.js';
import { applianceInCategory } from './appliances.js';

/** Each category of appliance, with the shop's own years and those that its name suggests. */
export async function listServiceLives({ db, company }) {
  const rows = await db.rows(sql`
    select category, min(life.years) as years
    from products left join service_lives life using (company_id, category)
    where company_id = ${company.id} and category <> '' and not is_accessory
    group by category order by category limit 500`);
  return {
    items: rows.map(row => ({
      ...row,
      usualYears: applianceInCategory(row.category)?.years ?? null,
    })),
  };
}

/** A category given without years goes back to the usual. */
export async function setServiceLives(context, { items }) {
  const { db, company, announce } = context;
  const lives = indexBy(items, 'category');
  const own = [...lives.values()].filter(({ years }) => years !== undefined);
  const shape = { category: 'text', years: 'int' };
  await db.run(sql`
    delete from service_lives where company_id = ${company.id} and category = any(${[...lives.keys()]})`);
  await db.run(sql`
    ${insertAll('service_lives', own, shape, { companyId: company.id })}
    on conflict (company_id, category) do update set years = excluded.years`);
  announce({ topic: 'insight' });
  return listServiceLives(context);
}
