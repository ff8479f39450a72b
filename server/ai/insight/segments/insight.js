import { STANDINGS, describeSegment } from '@nameplate/common/insight';
import { indexBy } from '@nameplate/common/lists';
import { sql } from '../../../db/sql.js';
import { checkStore } from '../../../http/access.js';
import { describeAccuracy } from '../accuracy.js';
import { listCalls } from '../calls/callList.js';
import { preferencesOf, shareOf } from '../preferences.js';
import { openProfiles } from '../study/study.js';
import { campaignFor } from './campaign.js';
import { compareWithEveryone, membersOf } from './members.js';
import { getSegment } from './saved.js';

const MOST_SUGGESTIONS = 8;

/** A segment is asked for as "all", a standing, a saved segment's id, or rules. */
async function resolveSegment(context, asked) {
  if (asked === 'all') return resolveSegment(context, {});
  if (typeof asked === 'string') {
    return asked in STANDINGS
      ? resolveSegment(context, { standing: asked })
      : getSegment(context, asked);
  }
  const { db, user, company } = context;
  if (asked.storeId) checkStore(user, asked.storeId);
  const store =
    asked.storeId &&
    (await db.row(sql`select name from stores where id = ${asked.storeId}`));
  const names = { currency: company.currency, storeName: store?.name };
  return { name: describeSegment(asked, names), rules: asked };
}

const salesByProduct = ({ storeIds }, members) => sql`
  from (
    select product_id, sum(qty) as qty, sum(revenue) as spent from sales_entries
    where store_id = any(${storeIds}) and party_id in (select party_id ${members})
    group by product_id having sum(qty) > 0
  ) sold join products p on p.id = sold.product_id`;

/** All that the members bought, as one line for each product. */
async function readLines(context, members) {
  const rows = await context.db.rows(
    sql`select sold.*, p.category, p.brand, p.is_accessory ${salesByProduct(context, members)}`,
    { replan: true },
  );
  return rows.map(({ productId, qty, spent, ...product }) => ({
    productId,
    qty,
    spent,
    product,
  }));
}

const readCategories = (context, members) =>
  context.db.rows(
    sql`select p.category, sum(spent) as spent ${salesByProduct(context, members)} group by 1`,
    { replan: true },
  );

export async function segmentInsight(outer, asked) {
  const { name, rules } = await resolveSegment(outer, asked);
  const storeIds = rules.storeId ? [rules.storeId] : outer.storeIds;
  const context = { ...outer, storeIds };
  const study = await openProfiles(context);
  const members = membersOf(context, study, rules);
  const [comparison, lines, categories, suggestions] = await Promise.all([
    compareWithEveryone(context, study, rules),
    readLines(context, members),
    readCategories(context, membersOf(context, study)),
    listCalls(context, study, { rules, most: MOST_SUGGESTIONS }),
  ]);
  const { segment: figures, everyone } = comparison;
  const preferences = preferencesOf(lines);
  const everyones = indexBy(categories, 'category');

  return {
    name,
    storeIds,
    segment: rules,
    comparison,
    spent: figures.spent,
    purchaseFrequency: figures,
    repeatPurchaseRate: figures.repeatPurchaseRate,
    ...preferences,
    preferredCategories: preferences.preferredCategories.map(category => ({
      ...category,
      everyoneShare: shareOf(
        everyones.get(category.name)?.spent ?? 0,
        everyone.spent,
      ),
    })),
    prediction: figures.chanceOfBuying === null ? null : figures,
    accuracy: describeAccuracy(study.findings),
    campaign:
      lines.length > 0
        ? await campaignFor(context, rules, members, lines)
        : null,
    suggestions,
  };
}
