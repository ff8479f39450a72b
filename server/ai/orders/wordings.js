// Products that someone picked by hand for a wording, which then means that product.
import { indexBy } from '@nameplate/common/lists';
import { sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { termsOf, wordingKey } from './language/tokens.js';

const LONGEST_KEY = 400;

const keyOf = name =>
  wordingKey(termsOf(name)).slice(0, LONGEST_KEY).toWellFormed();

export async function rememberWording({ db, company }, { name, productId }) {
  const remembered = await db.row(sql`
    insert into order_wordings (company_id, key, product_id)
    select company_id, ${keyOf(name)}, id from products
    where id = ${productId} and company_id = ${company.id} and status = 'active'
    on conflict (company_id, key) do update set product_id = excluded.product_id
    returning key`);
  found(remembered, 'product');
}

export async function withRemembered({ db, company }, lines, catalogue) {
  const keys = lines.map(line => keyOf(line.name));
  const wordings = await db.rows(sql`
    select key, product_id from order_wordings where company_id = ${company.id} and key = any(${keys})`);
  const byKey = indexBy(wordings, 'key');
  return lines.map((line, index) => {
    const product = catalogue.get(byKey.get(keys[index])?.productId);
    return product
      ? {
          ...line,
          product,
          productId: product.id,
          confidence: 1,
          isRemembered: true,
        }
      : line;
  });
}
