const MAX_ANSWERS = 400;
// In characters, of up to three bytes each.
const MAX_TOTAL_LENGTH = 4_000_000;
const MAX_LENGTH = 500_000;

function keyOf(path, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return `${path}?${JSON.stringify(given.sort())}`;
}

const withoutIdNumbers = (field, value) =>
  /idNumber/i.test(field) ? null : value;

/** The latest answers that screens were shown, so that they reopen offline. */
export class SeenAnswers {
  #shelf;
  // Oldest first.
  #texts = new Map();
  #totalLength = 0;

  constructor(shelf) {
    this.#shelf = shelf;
  }

  async restore() {
    const stored = Object.entries(await this.#shelf.readAll());
    stored.sort(([, a], [, b]) => a.seenAt - b.seenAt);
    for (const [key, { text }] of stored) this.#hold(key, text);
  }

  get(path, params) {
    const text = this.#texts.get(keyOf(path, params));
    return text && JSON.parse(text);
  }

  under(path) {
    return [...this.#texts]
      .filter(([key]) => key.startsWith(path))
      .map(([, text]) => JSON.parse(text));
  }

  async keep(path, params, answer) {
    const key = keyOf(path, params);
    const text = JSON.stringify(answer, withoutIdNumbers);
    if (text.length > MAX_LENGTH) return this.#drop(key);

    const isNew = text !== this.#texts.get(key);
    this.#hold(key, text);
    return Promise.all([
      ...this.#dropOldest(),
      isNew && this.#shelf.write({ [key]: { text, seenAt: Date.now() } }),
    ]);
  }

  forget(path, params) {
    return this.#drop(keyOf(path, params));
  }

  #dropOldest() {
    const removals = [];
    while (
      this.#texts.size > MAX_ANSWERS ||
      this.#totalLength > MAX_TOTAL_LENGTH
    )
      removals.push(this.#drop(this.#texts.keys().next().value));
    return removals;
  }

  #hold(key, text) {
    this.#release(key);
    this.#texts.set(key, text);
    this.#totalLength += text.length;
  }

  #release(key) {
    this.#totalLength -= this.#texts.get(key)?.length ?? 0;
    return this.#texts.delete(key);
  }

  async #drop(key) {
    if (this.#release(key)) await this.#shelf.remove(key);
  }
}
