// What a shop's customers tend to do, against which each of them is judged.
import { groupBy } from '@nameplate/common/lists';
import { median, mode, quantile, sort, sum } from 'd3-array';
import {
  accessoriesByProduct,
  appliancesByKind,
  unitPriceOf,
} from '../histories.js';
import { gapOf, purchasesOf } from '../purchases.js';

const BEST_FROM_QUANTILE = 0.8;
const LEAST_EXAMPLES = 3;
const LEAST_SHARE = 0.15;
const MOST_KINDS = 100;
const MOST_FOLLOW_ONS = 3;
const MOST_REFILLS = 300;

const commonest = (groups, most) =>
  sort(groups, ([, items]) => -items.length).slice(0, most);

/**
 * Whoever buys much owns a bit of everything, so a pair must beat what popularity
 * alone would give: by half again, and by more than luck explains.
 */
const beatsChance = (count, expected) =>
  count >= Math.max(1.5 * expected, expected + 3 * Math.sqrt(expected));

/** The kinds that buyers of `kind` tend to add, then or later. */
function followOnsOf(kind, owners, popularity) {
  const added = owners.flatMap(owned =>
    [...owned.keys()].filter(
      other =>
        other !== kind &&
        popularity.has(other) &&
        owned.get(other).at(-1).day >= owned.get(kind)[0].day,
    ),
  );
  const allOthers = sum(popularity.values()) - popularity.get(kind);
  function isTelling([other, { length: count }]) {
    const share = count / owners.length;
    if (count < LEAST_EXAMPLES || share < LEAST_SHARE) return false;
    const expected = (added.length * popularity.get(other)) / allOthers;
    return share > 0.5 || beatsChance(count, expected);
  }
  const telling = [...groupBy(added, other => other)].filter(isTelling);
  return commonest(telling, MOST_FOLLOW_ONS).map(([other, { length }]) => ({
    kind: other,
    buyers: length,
  }));
}

/** The kinds of appliance sold, most widely owned first. */
function kindsOf(histories) {
  const holdings = histories
    .map(({ lines }) => appliancesByKind(lines))
    .flatMap(owned =>
      [...owned].map(([kind, lines]) => ({ kind, owned, line: lines.at(-1) })),
    );
  const kinds = commonest(
    groupBy(holdings, ({ kind }) => kind),
    MOST_KINDS,
  );
  const popularity = new Map(kinds.map(([kind, held]) => [kind, held.length]));
  return kinds.map(([kind, held]) => ({
    kind,
    buyers: held.length,
    category: mode(held, ({ line }) => line.product.category),
    price: median(held, ({ line }) => unitPriceOf(line)),
    followOns: followOnsOf(
      kind,
      held.map(({ owned }) => owned),
      popularity,
    ),
  }));
}

/** The accessories that people come back for, and after how many days. */
function refillsOf(histories) {
  const uses = histories.flatMap(({ lines }) =>
    [...accessoriesByProduct(lines)].map(([productId, bought]) => ({
      productId,
      gap: gapOf(purchasesOf(bought)),
    })),
  );
  const isUsedUp = ([, buyers]) =>
    sum(buyers, ({ gap }) => gap !== null) >=
    Math.max(LEAST_EXAMPLES, LEAST_SHARE * buyers.length);
  return commonest(
    [...groupBy(uses, use => use.productId)].filter(isUsedUp),
    MOST_REFILLS,
  ).map(([productId, buyers]) => [productId, median(buyers, ({ gap }) => gap)]);
}

export function learnHabits(histories) {
  const gaps = histories
    .map(({ purchases }) => gapOf(purchases))
    .filter(Boolean);
  return {
    typicalGap: gaps.length >= LEAST_EXAMPLES ? median(gaps) : null,
    bestSpend:
      quantile(histories, BEST_FROM_QUANTILE, ({ purchases }) =>
        sum(purchases, purchase => purchase.amount),
      ) ?? 0,
    kinds: kindsOf(histories),
    refillGaps: Object.fromEntries(refillsOf(histories)),
  };
}
