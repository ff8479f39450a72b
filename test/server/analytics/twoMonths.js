import { sql } from '../../../server/db/sql.js';
import { openShopWithPast } from '../../support/insight.js';
import { line } from '../../support/shop.js';

export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

/**
 * Frost fridges cost 1,873.41 and sell for 3,000. Vista TVs cost 600 and sell for 1,000.
 *
 * 10 Nov  Riverside  Mei  shop    1 fridge, 2 TVs   5,000
 *  5 Dec  Riverside  Sam  shop    2 fridges         6,000
 *  6 Dec  Riverside  Mei  online  2 TVs             2,000, of which one came back on the 8th
 * 20 Dec  Northgate  Mei  trade   1 fridge          3,000
 */
export async function openShopWithTwoMonths(server) {
  const shop = await openShopWithPast(server);
  await server.db.run(
    sql`update companies set plan = 'pro' where id = ${shop.company.id}`,
  );
  const northgate = await shop.addStore();
  const [sam, chen, fridge, tv] = await Promise.all([
    shop.hire('sales'),
    shop.addCustomer(),
    shop.addProduct({
      name: 'Frost 470',
      category: 'Refrigerator',
      brand: 'Frost',
      cost: '1873.41',
      price: '3000',
    }),
    shop.addProduct({
      name: 'Vista 65',
      model: 'VT65',
      category: 'TV',
      brand: 'Vista',
      cost: '600',
      price: '1000',
    }),
  ]);
  await shop.on('2026-11-10', async () => {
    await shop.buy([line(fridge, 4), line(tv, 6)]);
    await shop.buy([line(fridge, 1)], northgate);
    await shop.sell(chen, [line(fridge), line(tv, 2)]);
  });
  await shop.on('2026-12-05', () =>
    sam.postDocument('sale', [line(fridge, 2)], { partyId: chen.id }),
  );
  const online = await shop.on('2026-12-06', () =>
    shop.sell(chen, [line(tv, 2)], { channel: 'online' }),
  );
  await shop.on('2026-12-08', () =>
    shop.follow(online, 'sale_return', [line(tv)]),
  );
  await shop.on('2026-12-20', () =>
    shop.sell(chen, [line(fridge)], { ...northgate, channel: 'trade' }),
  );
  return { shop, northgate, sam, chen, fridge, tv };
}

export const figuresOf = (groups, measure = 'sales') =>
  groups.map(group => [group.name, group[measure].now]);
