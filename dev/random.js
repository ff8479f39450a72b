import { createHash } from 'node:crypto';

/** Chance that repeats: one seed always gives the same choices. */
export function createRandom(seed) {
  let draws = 0;
  const next = () =>
    createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() /
    2 ** 32;
  const between = (least, most) =>
    least + Math.floor(next() * (most - least + 1));
  return {
    next,
    between,
    chance: probability => next() < probability,
    pick: items => items[between(0, items.length - 1)],
    weighted(items, weightOf) {
      const weights = items.map(weightOf);
      let left = next() * weights.reduce((total, weight) => total + weight, 0);
      return items.find((_, index) => (left -= weights[index]) < 0);
    },
    /** A whole number whose average is `mean`. */
    about: mean => Math.floor(mean * (0.4 + 1.2 * next()) + next()),
  };
}
