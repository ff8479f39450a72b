import { ZERO, add, negate, portion } from '@nameplate/common/money';

const COUNTS = ['qty', 'reserved', 'held', 'loaned'];
const VALUES = ['value', 'loanedValue'];

const NOTHING = {
  qty: 0,
  reserved: 0,
  held: 0,
  loaned: 0,
  value: ZERO,
  loanedValue: ZERO,
};

/** A place is anything with a productId and a warehouseId. */
export const placeKey = place => place.productId + place.warehouseId;

/** Movements yet to be written, over a working copy of the levels that they change. */
export class StockChanges {
  movements = [];
  #levels;

  constructor(levels) {
    this.#levels = new Map(levels.map(level => [placeKey(level), level]));
  }

  level(place) {
    const { productId, warehouseId } = place;
    return (
      this.#levels.get(placeKey(place)) ?? {
        productId,
        warehouseId,
        ...NOTHING,
      }
    );
  }

  available(place) {
    const { qty, reserved, held } = this.level(place);
    return qty - reserved - held;
  }

  move(place, change) {
    const level = { ...this.level(place) };
    const movement = {
      productId: level.productId,
      warehouseId: level.warehouseId,
      ...NOTHING,
      ...change,
    };
    for (const field of COUNTS) level[field] += movement[field];
    for (const field of VALUES)
      level[field] = add(level[field], movement[field]);
    this.#levels.set(placeKey(place), level);
    this.movements.push(movement);
  }

  /** Takes goods out at the average, and answers their cost. The last unit takes what is left. */
  takeOut(place, qty, change = {}) {
    const level = this.level(place);
    const cost = portion(level.value, qty, level.qty);
    this.move(place, { qty: -qty, value: negate(cost), ...change });
    return cost;
  }

  get changedLevels() {
    return [...new Set(this.movements.map(movement => this.level(movement)))];
  }
}
