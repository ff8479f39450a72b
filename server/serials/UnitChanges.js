import { groupBy, indexBy, pick } from '@nameplate/common/lists';
import { codeKey } from '@nameplate/common/text';
import { v7 as uuid } from 'uuid';

/** All that an event can change about a unit, with each field's SQL type. */
export const UNIT_STATE = {
  productId: 'uuid',
  status: 'text',
  storeId: 'uuid',
  warehouseId: 'uuid',
  customerId: 'uuid',
  saleId: 'uuid',
  soldAt: 'timestamptz',
  reservationId: 'uuid',
  parentId: 'uuid',
  lastDocumentId: 'uuid',
  isVoid: 'boolean',
  movedAt: 'timestamptz',
};

const STATE_FIELDS = Object.keys(UNIT_STATE);
const SHARED_WITH_PARTS = [
  'status',
  'storeId',
  'warehouseId',
  'customerId',
  'saleId',
  'soldAt',
];

export const isInStock = (unit, warehouseId) =>
  unit.status === 'in_stock' && unit.warehouseId === warehouseId;

/** Returned as faulty, and waiting for a manager's decision. */
export const isHeld = (unit, warehouseId) =>
  unit.status === 'returned' && unit.warehouseId === warehouseId;

export const isWithSupplier = unit =>
  unit.status === 'returned' && !unit.warehouseId;

export const wasTakenApart = unit =>
  unit.status === 'scrapped' && unit.lastDocument?.type === 'disassembly';

/** The state of a unit that is ours and for sale by itself. */
export const onShelf = warehouse => ({
  status: 'in_stock',
  storeId: warehouse.storeId,
  warehouseId: warehouse.id,
  customerId: null,
  saleId: null,
  soldAt: null,
  reservationId: null,
  parentId: null,
  isVoid: false,
});

/** Changes to units yet to be written, each with its event for the trace. */
export class UnitChanges {
  added = [];
  changed = new Map();
  events = [];
  #bySerial;
  #byParent;
  #byProduct;

  constructor(units, { documentId = null, jobId = null, storeId, movedAt }) {
    this.origin = { documentId, jobId, storeId, movedAt };
    this.#bySerial = indexBy(units, 'serialKey');
    this.#byParent = groupBy(units, unit => unit.parentId);
    this.#byProduct = groupBy(units, unit => unit.productId);
  }

  #current = unit => this.changed.get(unit.id) ?? unit;

  find(serial) {
    const unit = this.#bySerial.get(codeKey(serial));
    return unit && this.#current(unit);
  }

  /** A product's units that are not inside a bundle. */
  looseOf(productId) {
    return (this.#byProduct.get(productId) ?? [])
      .map(this.#current)
      .filter(unit => !unit.parentId);
  }

  partsOf(unit) {
    return (this.#byParent.get(unit.id) ?? []).map(this.#current);
  }

  /** Sets a unit's state as given, and leaves its parts alone. */
  set(unit, kind, state, note) {
    const before = this.#current(unit);
    const after = { ...before, ...state };
    this.changed.set(unit.id, after);
    this.events.push({
      unitId: unit.id,
      kind,
      note,
      before: pick(before, STATE_FIELDS),
    });
    return after;
  }

  /** Moves a unit, along with whatever is still inside it. */
  change(unit, kind, change) {
    const { documentId, movedAt } = this.origin;
    const before = this.#current(unit);
    const changesPlace = ['warehouseId', 'parentId'].some(
      field => field in change && change[field] !== before[field],
    );
    const after = this.set(unit, kind, {
      ...change,
      lastDocumentId: documentId,
      ...(changesPlace && { movedAt }),
    });
    for (const part of this.partsOf(unit)) {
      if (part.parentId)
        this.change(part, kind, pick(after, SHARED_WITH_PARTS));
    }
  }

  /** Puts a serial on the shelf, as a new unit or as the one that had it before. */
  receive(serial, kind, productId, warehouse) {
    const known = this.find(serial);
    if (known) {
      this.change(known, kind, { ...onShelf(warehouse), productId });
      return known;
    }
    const unit = {
      id: uuid(),
      productId,
      warehouseId: warehouse.id,
      serial,
      serialKey: codeKey(serial),
    };
    this.added.push(unit);
    this.events.push({ unitId: unit.id, kind });
    return unit;
  }
}
