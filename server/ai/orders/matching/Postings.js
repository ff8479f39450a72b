const NONE = Object.freeze([]);

/** Where a value is, or belongs, in a sorted list. */
function placeIn(list, value) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** For each key, the sorted numbers that are filed under it. */
export class Postings {
  #lists = new Map();

  get(key) {
    return this.#lists.get(key) ?? NONE;
  }

  add(key, number) {
    const list = this.#lists.get(key);
    if (!list) this.#lists.set(key, [number]);
    else if (list.at(-1) < number) list.push(number);
    else list.splice(placeIn(list, number), 0, number);
  }

  remove(key, number) {
    const list = this.#lists.get(key);
    if (list.length === 1) this.#lists.delete(key);
    else list.splice(placeIn(list, number), 1);
  }

  /** Whether some number is filed under every one of the keys. */
  overlap(keys) {
    const [shortest = NONE, ...others] = keys
      .map(key => this.get(key))
      .sort((a, b) => a.length - b.length);
    return shortest.some(number =>
      others.every(list => list[placeIn(list, number)] === number),
    );
  }
}
