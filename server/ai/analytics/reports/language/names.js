import { CHANNEL_LABELS } from '@nameplate/common/documentTypes';
import { groupBy } from '@nameplate/common/lists';
import { searchText } from '@nameplate/common/search';
import { codeKey } from '@nameplate/common/text';
import { listStores } from '../../../../company/stores.js';
import { sql } from '../../../../db/sql.js';
import { listProductLabels } from '../../../../products/queries.js';
import { nameKey, wordsOf } from './scan.js';

const MOST_PRODUCTS = 50;

const CHANNEL_WORDINGS = {
  shop: [
    'shop',
    'in store',
    'instore',
    'in shop',
    'shop floor',
    'shop channel',
    'offline',
  ],
  phone: [
    'phone',
    'by phone',
    'over the phone',
    'phone orders',
    'phone channel',
  ],
  online: [
    'online',
    'web',
    'website',
    'internet',
    'ecommerce',
    'e commerce',
    'online store',
    'online shop',
  ],
  trade: ['trade', 'wholesale', 'b2b'],
};

const readStaff = ({ db, user }) =>
  db.rows(sql`
    select id, name from users where company_id = ${user.companyId}
      and (role = 'hq' or id in (select user_id from user_stores where store_id = any(${user.storeIds})))`);

/** Products whose whole name, model or SKU is in the request. */
function readMentioned({ db, company }, prompt) {
  const codes = codeKey(prompt).split(/[\s,?!]+/);
  return db.rows(sql`
    select id, name, model, sku from products
    where company_id = ${company.id} and (sku_key = any(${codes}) or upper(model) = any(${codes})
      or strpos(${searchText(prompt)}, split_part(search_text, ' ', 1)) > 0)
    order by length(name) desc limit ${MOST_PRODUCTS}`);
}

const called = (dimension, key, name, otherWordings = []) =>
  [name, ...otherWordings].map(wording => ({ dimension, key, name, wording }));

/** What this user can ask about, by `nameKey`. Another's store is as unknown as one that does not exist. */
export async function readNames(context, prompt) {
  const [stores, staff, { categories, brands }, products] = await Promise.all([
    listStores({ ...context, storeIds: context.user.storeIds }),
    readStaff(context),
    listProductLabels(context),
    readMentioned(context, prompt),
  ]);
  const names = [
    ...stores.map(({ id, name }) =>
      called('store', id, name, [name.replace(/ (store|shop|branch)$/i, '')]),
    ),
    ...categories.map(name => called('category', name, name)),
    ...brands.map(name => called('brand', name, name)),
    ...Object.entries(CHANNEL_LABELS).map(([key, name]) =>
      called('channel', key, name, CHANNEL_WORDINGS[key]),
    ),
    ...products.map(({ id, name, model, sku }) =>
      called('product', id, name, [model, sku]),
    ),
    ...staff.map(({ id, name }) =>
      called('salesperson', id, name, name.split(' ')),
    ),
  ];
  return groupBy(
    names.flat().filter(({ wording }) => wordsOf(wording).length > 0),
    ({ wording }) => nameKey(wordsOf(wording)),
  );
}
