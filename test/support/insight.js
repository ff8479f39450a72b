// Shops with a past. The clock only ever goes back from TODAY, so sign-ins stay valid.
import { randomUUID } from 'node:crypto';
import { addDays, instantAt } from '@nameplate/common/dates';
import { sumOf } from '@nameplate/common/money';
import { line, openShop } from './shop.js';

export const TODAY = '2027-01-07';
export const daysAgo = days => addDays(TODAY, -days);

export async function openShopWithPast(server) {
  const setDate = date =>
    server.clock.set(instantAt(`${date}T12:00`, 'Asia/Shanghai'));
  setDate(TODAY);
  const shop = await openShop(server);

  async function on(date, act) {
    if (date === TODAY) return act();
    const resumeAt = server.clock();
    setDate(date);
    return act().finally(() => server.clock.set(resumeAt));
  }

  const lineOf = (product, qty = 1) =>
    line(
      product,
      product.serialTracked
        ? Array.from({ length: qty }, () => randomUUID())
        : qty,
    );

  return {
    ...shop,
    on,
    insightOn: customer =>
      shop.post('/ai/customer-insight', { customerId: customer.id }),
    suggestionsFor: async customer =>
      (await shop.get(`/ai/customers/${customer.id}/calls`)).suggestions,

    /** Adds a product, with `qty` of it in stock. */
    async stock(name, price, { qty = 0, ...fields } = {}) {
      const product = await shop.addProduct({
        name,
        price,
        cost: '1',
        ...fields,
      });
      if (qty > 0) await shop.buy([lineOf(product, qty)]);
      return product;
    },

    /** Buys in and sells one of each product, paid in full, leaving the stock as it was. */
    sellOn: (date, customer, products, { place, ...fields } = {}) =>
      on(date, async () => {
        const lines = products.map(product => lineOf(product));
        await shop.buy(lines, place);
        const paid = sumOf(products, 'price');
        return shop.sell(customer, lines, { paid, ...place, ...fields });
      }),
  };
}
