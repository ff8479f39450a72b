import { STANDINGS, describeSegment } from '@nameplate/common/insight';
import { indexBy } from '@nameplate/common/lists';
import { sql } from '../../../db/sql.js';
import { checkStore } from '../../../http/access.js';
import { describeAccuracy } from '../accuracy.js';
import { listCalls } from '../calls/callList.js';
import {
  readPreferences,
  readSpendByCategory,
  shareOf,
} from '../preferences.js';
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

const idsOf = members => sql`select party_id ${members}`;

export async function segmentInsight(outer, asked) {
  const { name, rules } = await resolveSegment(outer, asked);
  const storeIds = rules.storeId ? [rules.storeId] : outer.storeIds;
  const context = { ...outer, storeIds };
  const study = await openProfiles(context);
  const members = membersOf(context, study, rules);
  const [comparison, preferences, categories, suggestions] = await Promise.all([
    compareWithEveryone(context, study, rules),
    readPreferences(context, idsOf(members)),
    readSpendByCategory(context, idsOf(membersOf(context, study))),
    listCalls(context, study, { rules, most: MOST_SUGGESTIONS }),
  ]);
  const { segment: figures, everyone } = comparison;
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
      figures.customers > 0
        ? await campaignFor(context, rules, members, preferences)
        : null,
    suggestions,
  };
}
