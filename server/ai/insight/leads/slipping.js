import { sort } from 'd3-array';
import { isAppliance } from '../histories.js';
import { gapOf, purchasesOf } from '../purchases.js';
import { hasHabit } from '../standing.js';
import { anotherLike, followOnsFor, popularAndMissing } from './wants.js';

const MOST_STAPLES = 2;

/** Only those who keep buying one kind, as a hotel does, are offered more of it. */
const staplesOf = ({ owned }) =>
  sort(owned.values(), ofKind => -ofKind.length)
    .slice(0, MOST_STAPLES)
    .filter(ofKind => hasHabit(purchasesOf(ofKind)))
    .map(ofKind => ({ ...anotherLike(ofKind.at(-1)), isStaple: true }));

export function findSlipping(customer, add) {
  const { standing, purchases, lines, today } = customer;
  if (standing !== 'slipping_away') return;
  const line = lines.findLast(isAppliance) ?? lines.at(-1);
  add({
    kind: 'slipping_away',
    gap: hasHabit(purchases) ? gapOf(purchases) : null,
    age: today - purchases.at(-1).day,
    line,
    wants: [
      ...staplesOf(customer),
      ...followOnsFor(customer, line),
      ...popularAndMissing(customer),
    ],
    standsAlone: true,
  });
}
