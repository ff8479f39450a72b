import { line, openShop } from './shop.js';

/** A shop with TVs A1 and A2 (cost 2,000, price 2,999), ten cables (cost 10, price 25) and a customer. */
export async function openStockedShop(server) {
  const shop = await openShop(server);
  const [tv, cable, chen] = await Promise.all([
    shop.addProduct({
      name: 'Vista TV',
      serialTracked: true,
      subsidyEligible: true,
      warrantyMonths: 24,
    }),
    shop.addProduct({ name: 'HDMI cable', cost: '10', price: '25' }),
    shop.addCustomer('Chen Yu', { phone: '138 0013 8000' }),
  ]);
  const purchase = await shop.buy([line(tv, ['A1', 'A2']), line(cable, 10)]);
  return { shop, tv, cable, chen, purchase };
}
