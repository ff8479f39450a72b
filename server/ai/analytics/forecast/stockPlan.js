import { setImmediate as letOthersRun } from 'node:timers/promises';
import { RESTOCK_DAYS, SLOW_MONTHS } from '@nameplate/common/analytics';
import { addDays, addMonths } from '@nameplate/common/dates';
import { sort, sum } from 'd3-array';
import { historyOf, withoutNewcomers } from './goods.js';
import { fitForecast } from './model/fit.js';
import { YEAR } from './model/season.js';
import { monthsIn } from './months.js';

const MOST_LISTED = 100;
const PRODUCTS_AT_A_TIME = 500;

const over = (months, { expect }) =>
  sum(months, ({ index, share }) => share * expect(index));

/** Enough for what is expected and promised, with the low-stock level or one standard deviation to spare. */
function shortfallOf({ available, promised, lowStockLevel }, expected) {
  const spare = Math.max(Math.sqrt(expected), lowStockLevel);
  return Math.round(expected + spare) + promised - available;
}

function listed(goods, ...ranks) {
  const items = sort(goods, ...ranks, product => product.name).slice(
    0,
    MOST_LISTED,
  );
  return {
    count: goods.length,
    items: items.map(product => ({
      ...product,
      expected: product.expected.toFixed(1),
      soldInYear: sum(product.sold.slice(-YEAR)),
    })),
  };
}

/** Gives each product the units `expected` soon, the `qty` to buy, and its `surplus` in the long run. */
async function weighDemand(goods, { months, ofCategory }, today) {
  const until = to => monthsIn({ from: addDays(today, 1), to });
  const soon = until(addDays(today, RESTOCK_DAYS));
  const eventually = until(addMonths(today, SLOW_MONTHS));
  for (const [place, product] of goods.entries()) {
    if (place % PRODUCTS_AT_A_TIME === 0) await letOthersRun();
    const model = fitForecast(
      historyOf(product, months),
      ofCategory(product.category).factors,
    );
    product.expected = over(soon, model);
    product.qty = shortfallOf(product, product.expected);
    product.surplus = -shortfallOf(product, over(eventually, model));
  }
}

/** Which goods to buy, and which there are too many of. They rank by selling price, so their order tells nothing of cost. */
export async function planStock(context, goods, history) {
  const active = goods.filter(product => product.isActive);
  await weighDemand(active, history, context.today);
  const short = active.filter(({ qty }) => qty > 0);
  const slow = await withoutNewcomers(
    context,
    active.filter(({ surplus }) => surplus > 0),
    history.months,
  );
  return {
    restock: listed(
      short,
      ({ promised, available }) => promised <= available,
      ({ qty, price }) => -qty * price,
    ),
    slowStock: listed(slow, ({ surplus, price }) => -surplus * price),
  };
}
