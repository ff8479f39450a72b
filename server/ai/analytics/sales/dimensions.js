import { CHANNEL_LABELS } from '@nameplate/common/documentTypes';
import { nameFrom, sql } from '../../../db/sql.js';

const record = (field, table) => ({ field, name: nameFrom(table, 'g.key') });

const productLabel = (field, whenEmpty) => ({
  field,
  isOfProduct: true,
  name: sql`coalesce(nullif(g.key, ''), ${whenEmpty})`,
});

/**
 * What sales can be grouped and filtered by. Entries `e` are summed by `field`,
 * which is their column, their product's or what `derive` makes. `name` words the
 * key of a group `g`.
 */
export const DIMENSIONS = {
  store: record('storeId', 'stores'),
  salesperson: record('salespersonId', 'users'),
  customer: record('partyId', 'parties'),
  product: record('productId', 'products'),
  category: productLabel('category', 'No category'),
  brand: productLabel('brand', 'No brand'),
  channel: {
    field: 'channel',
    name: sql`${JSON.stringify(CHANNEL_LABELS)}::jsonb ->> g.key`,
  },
  weekday: {
    field: 'weekday',
    derive: () => sql`extract(isodow from e.date)::int`,
    // Counted from a Sunday.
    name: sql`to_char(date '2000-01-02' + g.key, 'FMDay')`,
  },
  // The index of the last of the `starts` that the date has reached.
  part: {
    field: 'part',
    derive: ({ starts }) => sql`width_bucket(e.date, ${starts}::date[]) - 1`,
    name: sql`''`,
  },
};

export const isAboutGoods = dimension =>
  dimension === 'product' || Boolean(DIMENSIONS[dimension]?.isOfProduct);
