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
const LEAST_FOLLOW_ON_SHARE = 0.15;
const MOST_KINDS = 100;
const MOST_FOLLOW_ONS = 3;
const MOST_REFILLS = 300;

const commonest = (groups, most) =>
  sort(groups, ([, items]) => -items.length).slice(0, most);

/** The kinds that buyers of `kind` added, then or later, more often than customers at large. */
function followOnsOf(kind, owners, shareOwning) {
  const added = owners.flatMap(owned =>
    [...owned.keys()].filter(
      other =>
        other !== kind && owned.get(other).at(-1).day >= owned.get(kind)[0].day,
    ),
  );
  const telling = [...groupBy(added, other => other)].filter(
    ([other, { length }]) =>
      length >= LEAST_EXAMPLES &&
      length / owners.length >=
        Math.max(shareOwning.get(other) ?? Infinity, LEAST_FOLLOW_ON_SHARE),
  );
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
  const shareOwning = new Map(
    kinds.map(([kind, { length }]) => [kind, length / histories.length]),
  );
  return kinds.map(([kind, held]) => ({
    kind,
    buyers: held.length,
    category: mode(held, ({ line }) => line.product.category),
    price: median(held, ({ line }) => unitPriceOf(line)),
    followOns: followOnsOf(
      kind,
      held.map(({ owned }) => owned),
      shareOwning,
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
    Math.max(LEAST_EXAMPLES, LEAST_FOLLOW_ON_SHARE * buyers.length);
  return commonest(
    [...groupBy(uses, use => use.productId)].filter(isUsedUp),
    MOST_REFILLS,
  ).map(([productId, buyers]) => ({
    productId,
    gap: median(buyers, ({ gap }) => gap),
  }));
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
    refills: refillsOf(histories),
  };
}
