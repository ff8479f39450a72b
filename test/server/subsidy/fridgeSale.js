import { ALL_TIME } from '../../support/money.js';
import { line, openShop } from '../../support/shop.js';

/** Sells Chen a 4,000 fridge. With `withOthers`, also a 2,000 washer and a 100 kettle, which is not eligible. */
export async function sellFridge(server, { withOthers, ...fields }) {
  const shop = await openShop(server);
  const [fridge, washer, kettle, chen] = await Promise.all([
    shop.addProduct({ cost: '3000', price: '4000', subsidyEligible: true }),
    shop.addProduct({
      name: 'Washer',
      cost: '1500',
      price: '2000',
      subsidyEligible: true,
    }),
    shop.addProduct({ name: 'Kettle', cost: '60', price: '100' }),
    shop.addCustomer(),
  ]);
  const lines = (withOthers ? [fridge, washer, kettle] : [fridge]).map(
    product => line(product),
  );
  await shop.buy(lines);
  const sale = await shop.sell(chen, lines, fields);

  return {
    shop,
    fridge,
    washer,
    chen,
    sale,
    claim: sale.claim,
    claimFor: (subsidyAmount, details) =>
      shop.post('/subsidy-orders', {
        documentId: sale.id,
        subsidyAmount,
        ...details,
      }),
    takeBack: (product, paid) =>
      shop.follow(sale, 'sale_return', [line(product)], { paid }),
    /** Who holds or bears the money. */
    position: async () => ({
      customer: await shop.balanceOf(chen),
      scheme: (await shop.get('/subsidy-orders/totals')).owed,
      cash: await shop.cash(),
      expenses: (await shop.get('/profit', ALL_TIME)).expenses,
    }),
  };
}
