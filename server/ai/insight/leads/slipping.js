import { sort } from 'd3-array';
import { gapOf, purchasesOf } from '../purchases.js';
import { hasHabit } from '../standing.js';
import { anotherLike, popularAndMissing } from './wants.js';

const MOST_STAPLES = 2;

/** Only those who keep buying one kind, as a hotel does, are offered more of it. */
const staplesOf = ({ owned }) =>
  sort(owned.values(), ofKind => -ofKind.length)
    .slice(0, MOST_STAPLES)
    .filter(ofKind => hasHabit(purchasesOf(ofKind)))
    .map(ofKind => anotherLike(ofKind.at(-1)));

export function findSlipping(customer, add) {
  const { standing, purchases, lines, today } = customer;
  if (standing !== 'slipping_away') return;
  add({
    kind: 'slipping_away',
    gap: hasHabit(purchases) ? gapOf(purchases) : null,
    age: today - purchases.at(-1).day,
    line: lines.at(-1),
    wants: [...staplesOf(customer), ...popularAndMissing(customer)],
    standsAlone: true,
  });
}
