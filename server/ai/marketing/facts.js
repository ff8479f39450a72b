import { formatMoney } from '@nameplate/common/currencies';
import { isPositive } from '@nameplate/common/money';
import { midSentence, shopName } from '@nameplate/common/prose';
import { sql } from '../../db/sql.js';
import { seasonOf } from './seasons.js';
import { themeOf } from './themes/index.js';

/** "a 3-year warranty", "an 18-month warranty" */
function warrantyOf(months) {
  const term = months % 12 === 0 ? `${months / 12}-year` : `${months}-month`;
  return (
    months > 0 && `${/^(8|11-|18-)/.test(term) ? 'an' : 'a'} ${term} warranty`
  );
}

/** The two dearest of the linked products that are still sold. */
async function namesOf({ db }, links) {
  const products = await db.rows(sql`
    select name from products where id = any(${links.map(link => link.productId)}) and status = 'active'
    order by price desc, name limit 2`);
  return products.map(({ name }) => midSentence(name));
}

/** All that a text may state. A fact that does not hold is falsy. */
export async function readFacts(context, product) {
  const { db, company, storeIds, today, user } = context;
  const [accessories, fits, store] = await Promise.all([
    namesOf(context, product.accessories),
    namesOf(context, product.fits),
    storeIds.length === 1
      ? db.row(
          sql`select name, address, phone from stores where id = ${storeIds[0]}`,
        )
      : {},
  ]);
  return {
    today,
    theme: themeOf(product),
    season: seasonOf(today, company.timeZone),
    name: midSentence(product.name),
    brand: product.brand,
    category: product.category,
    price:
      isPositive(product.price) &&
      formatMoney(product.price, company.currency, { short: true }),
    warranty: warrantyOf(product.warrantyMonths),
    hasSubsidy: product.subsidyEligible,
    isInStock: product.available > 0,
    accessories: accessories.join(' and the '),
    fits: fits.join(' and the '),
    fitsEither: fits.join(' or the '),
    company: company.name,
    shop: shopName(company.name, store.name),
    address: store.address,
    phone: store.phone,
    seller: user.name,
  };
}
