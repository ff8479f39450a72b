import { setImmediate as letOthersRun } from 'node:timers/promises';
import { RESTOCK_DAYS, SLOW_MONTHS } from '@nameplate/common/analytics';
import { addDays, addMonths } from '@nameplate/common/dates';
import { sort, sum } from 'd3-array';
import { unitsByMonth, withoutNewcomers } from './goods.js';
import { fitForecast } from './model/fit.js';
import { YEAR } from './model/season.js';
import { monthsIn, withValues } from './months.js';

const MOST_LISTED = 100;
const PRODUCTS_AT_A_TIME = 500;

const over = (months, { expect }) =>
  sum(months, ({ index, share }) => share * expect(index));

/** Enough for what is expected and promised, with the low-stock level or one standard deviation to spare. */
function shortfallOf({ available, promised, lowStockLevel }, expected) {
  const spare = Math.max(Math.sqrt(expected), lowStockLevel);
  return Math.round(expected + spare) + promised - available;
}

// By selling price, so that the order of a list tells nothing of cost.
const listed = (items, ...ranks) => ({
  count: items.length,
  items: sort(items, ...ranks, item => item.name).slice(0, MOST_LISTED),
});

/** Which of the `goods` to buy, and which there are too many of. */
export async function planStock(context, goods, { months, ofCategory }) {
  const { today } = context;
  const until = to => monthsIn({ from: addDays(today, 1), to });
  const soon = until(addDays(today, RESTOCK_DAYS));
  const eventually = until(addMonths(today, SLOW_MONTHS));
  const [short, slow] = [[], []];

  for (const [place, product] of goods.entries()) {
    if (place % PRODUCTS_AT_A_TIME === 0) await letOthersRun();
    if (!product.isActive) continue;
    const history = withValues(months, unitsByMonth(product, months));
    const model = fitForecast(history, ofCategory(product.category).factors);
    const expected = over(soon, model);
    const qty = shortfallOf(product, expected);
    const surplus = -shortfallOf(product, over(eventually, model));
    if (qty > 0) short.push({ ...product, qty, expected: expected.toFixed(1) });
    if (surplus > 0) {
      const soldInYear = sum(history.slice(-YEAR), month => month.value);
      slow.push({ ...product, surplus, soldInYear });
    }
  }
  return {
    restock: listed(
      short,
      item => item.promised <= item.available,
      item => -item.qty * item.price,
    ),
    slowStock: listed(
      await withoutNewcomers(context, slow, months),
      item => -item.surplus * item.price,
    ),
  };
}
