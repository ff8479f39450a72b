import { pack, unpack } from './packing.js';

/**
 * Rows in memory, each belonging to a numbered piece that is stored as a whole.
 * `sortKeyOf` gives a row's place in a list, and must differ from row to row.
 */
export class Table {
  #slots = new Map();
  #pieces = [];
  #unsaved = new Set();
  #firstWithRoom = 0;

  constructor({ pieceSize, sortKeyOf, idOf = row => row.id }) {
    Object.assign(this, { pieceSize, sortKeyOf, idOf });
  }

  get size() {
    return this.#slots.size;
  }

  get(id) {
    return this.#slots.get(id)?.row;
  }

  /** Calls `visit(row, sortKey)` for each row, in no order. */
  forEach(visit) {
    this.#slots.forEach(slot => visit(slot.row, slot.sortKey));
  }

  filter(test) {
    const rows = [];
    this.forEach((row, sortKey) => test(row, sortKey) && rows.push(row));
    return rows;
  }

  put(row) {
    const number =
      this.#slots.get(this.idOf(row))?.number ?? this.#pieceWithRoom();
    this.#place(row, number);
    this.#unsaved.add(number);
  }

  delete(id) {
    if (!this.#slots.has(id)) return;
    const { number } = this.#slots.get(id);
    this.#slots.delete(id);
    this.#pieces[number].delete(id);
    this.#unsaved.add(number);
    this.#firstWithRoom = Math.min(this.#firstWithRoom, number);
  }

  clear() {
    for (const id of [...this.#slots.keys()]) this.delete(id);
  }

  loadPiece(number, packed) {
    for (const row of unpack(packed)) this.#place(row, number);
  }

  /** `[number, packed]` for each piece that has changed since `markSaved`. */
  unsavedPieces() {
    return [...this.#unsaved].map(number => [
      number,
      pack([...this.#pieces[number]].map(id => this.get(id))),
    ]);
  }

  markSaved() {
    this.#unsaved.clear();
  }

  #pieceWithRoom() {
    while (this.#pieces[this.#firstWithRoom]?.size >= this.pieceSize)
      this.#firstWithRoom += 1;
    return this.#firstWithRoom;
  }

  #place(row, number) {
    const id = this.idOf(row);
    this.#slots.set(id, { row, number, sortKey: this.sortKeyOf?.(row) });
    (this.#pieces[number] ??= new Set()).add(id);
  }
}
