import { BEST_SELLER_DAYS } from '@nameplate/common/analytics';
import { addDays } from '@nameplate/common/dates';
import { notFound } from '../../../http/refusals.js';
import { saveReport } from '../../saved.js';
import { forecast as forecastSchema } from '../responses.js';
import { BEST_SELLERS, readFigures } from '../sales/figures.js';
import { daysEarlier } from '../sales/periods.js';
import { nameOfStores } from '../sales/stores.js';
import { historyOf, readGoods } from './goods.js';
import { readHistory } from './history.js';
import { YEAR } from './model/season.js';
import { outlookOf } from './outlook.js';
import { planStock } from './stockPlan.js';
import { describeBasis, summarise } from './wording.js';

async function readBestSellers(context, { category, productId }) {
  if (productId) return [];
  const { today } = context;
  const period = { from: addDays(today, 1 - BEST_SELLER_DAYS), to: today };
  const question = {
    period,
    before: daysEarlier(period, BEST_SELLER_DAYS),
    measures: ['sales', 'units'],
    filters: category ? { category: [category] } : {},
  };
  const { products } = await readFigures(context, question, {
    products: BEST_SELLERS,
  });
  return products;
}

/** A product is forecast in units, and anything wider in money. */
function seriesOf({ category, productId }, [product], history) {
  if ((category || productId) && !product)
    throw notFound(productId ? 'product' : 'category');
  if (productId) {
    return {
      name: product.name,
      measure: 'units',
      sold: new Map(
        historyOf(product, history.months).map(({ index, value }) => [
          index,
          value,
        ]),
      ),
      borrowed: history.ofCategory(product.category).factors,
    };
  }
  return {
    name: category ?? 'All products',
    measure: 'sales',
    ...(category ? history.ofCategory(category) : history.everything),
  };
}

/** Forecasts a `subject` (a category, a product or neither) for the stores in scope, and saves it. */
export async function makeForecast(context, subject) {
  const { company, storeIds, today } = context;
  const history = await readHistory(context);
  // Across a catalogue, the last year is all that is read of each product.
  const months = history.months.slice(subject.productId ? 0 : -YEAR - 1);
  const [goods, bestSellers, place] = await Promise.all([
    readGoods(context, subject, months),
    readBestSellers(context, subject),
    nameOfStores(context),
  ]);
  const series = seriesOf(subject, goods, history);
  const outlook = outlookOf(series, history.months, today);
  const content = {
    ...outlook,
    ...(await planStock(context, goods, { ...history, months })),
    storeId: storeIds.length === 1 ? storeIds[0] : null,
    productId: subject.productId ?? null,
    basis: describeBasis(outlook),
    bestSellers,
  };
  return saveReport(context, {
    kind: 'forecast',
    prompt: `${series.name} · ${place}`,
    output: summarise(content, company.currency),
    content,
    schema: forecastSchema,
  });
}
