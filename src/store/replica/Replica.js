import { PARTIES_ON_PHONE } from '@nameplate/common/schemas/sync';
import { codeKey } from '@nameplate/common/text';
import { Table } from './Table.js';

export const byName = row => `${row.name.toLowerCase()}\0${row.id}`;

export const levelId = (productId, warehouseId) => productId + warehouseId;

// Most serials are their own key, and folding 200,000 of them would slow the start.
const serialKeyOf = ({ serial }) =>
  /^[0-9A-Z-]+$/.test(serial) ? serial : codeKey(serial);

// Android reads no stored value over 2 MB. A piece of the longest rows stays under that.
const TABLES = {
  products: { pieceSize: 25, sortKeyOf: byName },
  levels: {
    pieceSize: 1000,
    idOf: level => levelId(level.productId, level.warehouseId),
  },
  units: { pieceSize: 1000, sortKeyOf: serialKeyOf },
  parties: { pieceSize: 150, sortKeyOf: byName },
};
const NAMES = Object.keys(TABLES);

/** The phone's copy of what `GET /sync` sends: `products`, `levels`, `units` and `parties`. */
export class Replica {
  constructor() {
    for (const name of NAMES) this[name] = new Table(TABLES[name]);
  }

  apply(page) {
    for (const name of NAMES) {
      if (page.startsAfresh) this[name].clear();
      for (const row of page[name]) this[name].put(row);
    }
    for (const { id } of page.goneUnits) this.units.delete(id);
    for (const { id } of page.goneParties) this.parties.delete(id);
    if (this.parties.size > PARTIES_ON_PHONE) this.#forgetOldestParties();
  }

  /** The pieces that have changed, under the keys that `loadPiece` takes. */
  unsavedPieces() {
    return Object.fromEntries(
      NAMES.flatMap(name =>
        this[name]
          .unsavedPieces()
          .map(([number, packed]) => [`${name}.${number}`, packed]),
      ),
    );
  }

  markSaved() {
    for (const name of NAMES) this[name].markSaved();
  }

  loadPiece(key, packed) {
    const [name, number] = key.split('.');
    this[name].loadPiece(Number(number), packed);
  }

  #forgetOldestParties() {
    const newestFirst = this.parties
      .filter(Boolean)
      .sort((a, b) => (a.activeAt < b.activeAt ? 1 : -1));
    for (const { id } of newestFirst.slice(PARTIES_ON_PHONE))
      this.parties.delete(id);
  }
}
