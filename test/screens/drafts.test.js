import { randomUUID } from 'node:crypto';
import { blankDraft, copying, following } from '../../src/store/editor/draft';
import { faultIn } from '../../src/store/editor/faults';
import { figuresOf, needsParty, settled } from '../../src/store/editor/figures';
import {
  addProduct,
  changeLine,
  removeLine,
  stampCounts,
} from '../../src/store/editor/lines';
import { applyScan } from '../../src/store/editor/scanning';
import {
  addSerials,
  removeSerial,
  splitSerials,
} from '../../src/store/editor/serials';

const newWarehouse = () => ({ id: randomUUID(), storeId: randomUUID() });
const [main, north] = [newWarehouse(), newWarehouse()];
const allStores = { warehouses: [main, north], storeId: null };

const cable = {
  id: 'cable',
  name: 'Cable',
  price: '25.00',
  cost: '10.00',
  components: [],
};
const tv = {
  ...cable,
  id: 'tv',
  name: 'TV',
  price: '2999.00',
  serialTracked: true,
  subsidyEligible: true,
};
const firstLine = { key: 0, field: 'serials' };

const blank = (type, fields) => ({
  ...blankDraft(
    'draft',
    { type, storeId: main.storeId, warehouseId: main.id },
    '2027-01-07',
  ),
  ...fields,
});

const unit = (serial, fields) => ({
  code: serial,
  product: tv,
  unit: {
    serial,
    status: 'in_stock',
    warehouseId: main.id,
    reservationId: null,
    ...fields,
  },
});

const scanAll = (draft, reads, session = allStores) =>
  reads.reduce(
    (before, read) => applyScan(before, read, session).draft ?? before,
    draft,
  );

/** Two TVs for 5,800 are left of it. */
const posted = (type, { serials = [], ...fields } = {}) => ({
  ...blank(type),
  id: 'source',
  partyId: 'chen',
  partyName: 'Chen Yu',
  deposit: '0.00',
  lines: [
    {
      seq: 1,
      productId: tv.id,
      product: tv,
      qty: 2,
      unitPrice: tv.price,
      discount: '198.00',
      serials,
      leftQty: 2,
      leftNet: '5800.00',
      leftSerials: serials,
    },
  ],
  ...fields,
});

describe('scanning', () => {
  test('a unit scanned twice is on the line once', () => {
    const draft = scanAll(blank('sale'), [unit('A2'), unit('A2')]);
    expect(draft.lines).toMatchObject([{ qty: 1, serials: ['A2'] }]);
    expect(figuresOf(draft).total).toBe('2999.00');
  });

  test('a barcode adds one each time, and leaves other lines as they are', () => {
    const before = scanAll(blank('sale'), [unit('A1')]);
    const barcode = { code: '123', product: cable };
    const after = scanAll(before, [barcode, barcode]);
    expect(after.lines[0]).toBe(before.lines[0]);
    expect(after.lines[1].qty).toBe(2);
  });

  test('new serials go to the product scanned before them', () => {
    const reads = [
      { code: 'EARLY' },
      { code: '456', product: tv },
      { code: 'N1' },
      { code: '456', product: tv },
      { code: 'N2' },
    ];
    expect(scanAll(blank('purchase'), reads).lines).toMatchObject([
      { qty: 2, serials: ['N1', 'N2'] },
    ]);
  });

  test.each([
    ['sale', { status: 'sold', warehouseId: null }, 'A1 is already sold.'],
    ['sale', { reservationId: 'other' }, 'A1 is reserved.'],
    ['transfer', { parentId: 'kit' }, 'A1 is inside a bundle.'],
    ['purchase', {}, 'A1 is already on record.'],
    ['sale_return', {}, 'A1 is not with a buyer.'],
    ['loan_return', {}, 'A1 is not on loan.'],
  ])('a %s turns away a unit with %j', (type, state, message) => {
    expect(applyScan(blank(type), unit('A1', state), allStores)).toEqual({
      tone: 'bad',
      message,
    });
  });

  test('the sale of a loan takes a unit that is on loan', () => {
    const draft = following(blank('sale'), posted('loan_out'));
    const lent = unit('A1', { status: 'loaned', warehouseId: null });
    expect(scanAll(draft, [lent]).lines[0].serials).toEqual(['A1']);
  });

  test('an empty sale goes to its first unit, but a chosen store stays the seller', () => {
    const reads = [unit('N1', { warehouseId: north.id })];
    const atMain = { ...allStores, storeId: main.storeId };
    expect(scanAll(blank('sale'), reads)).toMatchObject({
      storeId: north.storeId,
      warehouseId: north.id,
    });
    expect(scanAll(blank('sale'), reads, atMain)).toMatchObject({
      storeId: main.storeId,
      warehouseId: north.id,
    });
  });
});

describe('serials', () => {
  test('a list splits at line ends and punctuation, and never into a range', () => {
    expect(splitSerials(' 001\r\n2401-2405,C/1\tD 1；E，F、G;;\n')).toEqual([
      '001',
      '2401-2405',
      'C/1',
      'D 1',
      'E',
      'F',
      'G',
    ]);
  });

  test('repeats are ignored whatever their case or width', () => {
    const draft = addSerials(addProduct(blank('purchase'), tv), firstLine, [
      'A1',
      'a1',
      'Ａ１',
      'A2',
    ]);
    expect(draft.lines).toMatchObject([{ qty: 2, serials: ['A1', 'A2'] }]);
  });

  test.each([
    ['sale', 1],
    ['stocktake', 0],
  ])('without its last serial, a line of a %s holds %i', (type, qty) => {
    const draft = scanAll(blank(type), [unit('A1')]);
    expect(removeSerial(draft, firstLine, 'A1').lines).toMatchObject([
      { qty, serials: [] },
    ]);
  });

  test('a faulty unit keeps a line to itself', () => {
    const sold = serial => unit(serial, { status: 'sold' });
    const faulty = changeLine(scanAll(blank('sale_return'), [sold('A1')]), 0, {
      faulty: true,
    });
    expect(scanAll(faulty, [sold('A2')]).lines).toMatchObject([
      { serials: ['A1'], faulty: true },
      { serials: ['A2'], faulty: false },
    ]);
  });

  test('a copy keeps the terms, and neither serials nor payment', () => {
    const original = posted('sale', { serials: ['A1', 'A2'], paid: '100.00' });
    expect(copying(blank('sale'), original)).toMatchObject({
      partyId: 'chen',
      paid: '0.00',
      lines: [{ qty: 2, discount: '198.00', serials: [] }],
    });
  });
});

test('each line of a count keeps the time of its own last change', () => {
  const at = (now, before, after) => stampCounts(after, before, now);
  const empty = blank('stocktake');
  const morning = at('10:00', empty, addProduct(empty, cable, 10));
  const noon = at('12:00', morning, scanAll(morning, [unit('A1')]));
  const timesOf = draft => draft.lines.map(line => line.countedAt);

  expect(timesOf(noon)).toEqual(['10:00', '12:00']);
  expect(timesOf(at('17:00', noon, removeLine(noon, 1)))).toEqual(['10:00']);
  expect(timesOf(at('17:00', noon, addProduct(noon, cable)))).toEqual([
    '17:00',
    '12:00',
  ]);
});

describe('figures', () => {
  test('paid in full follows the total, the discount and the subsidy', () => {
    const draft = addProduct(
      blank('sale', { discount: '24.00', subsidyAmount: '600.00' }),
      tv,
    );
    const kept = settled(draft, figuresOf(draft));
    expect(figuresOf(addProduct(kept, cable))).toMatchObject({
      total: '3000.00',
      eligible: '2975.20',
      paid: '2400.00',
      due: '0.00',
    });
  });

  test('a purchase is paid on the spot only until it has a supplier', () => {
    const draft = addProduct(blank('purchase'), cable);
    const kept = settled(draft, figuresOf(draft));
    expect(kept.paid).toBe('10.00');
    expect(figuresOf({ ...kept, partyId: 'frost' }).paid).toBe('0.00');
  });

  test('a part delivery keeps the agreed price and uses the deposit', () => {
    const order = posted('sales_preorder', { deposit: '1000.00' });
    const draft = changeLine(following(blank('sale'), order), 0, { qty: 1 });
    expect(figuresOf(draft)).toMatchObject({
      total: '2900.00',
      offset: '1000.00',
      paid: '1900.00',
    });
  });

  test("an exchange counts its return's credit once, and refunds the rest", () => {
    const returned = posted('sale_return', { deposit: '100.00' });
    const sale = blank('sale', { useCredit: true, refundsCredit: true });
    const draft = addProduct(following(sale, returned), cable);
    expect(figuresOf(draft, { freeCredit: '110.00' })).toMatchObject({
      paid: '0.00',
      refund: '85.00',
    });
  });

  test('slips are caught before a draft is queued', () => {
    const faultOf = draft => faultIn(draft, figuresOf(draft));
    const draft = addProduct(blank('sale', { isPaidInFull: false }), cable);
    expect(faultOf(draft)).toBeNull();
    expect(faultOf(addProduct(draft, tv)).line).toBe(2);
    for (const field of ['discount', 'subsidyAmount', 'paid'])
      expect(faultOf({ ...draft, [field]: '25.01' }).field).toBe(field);
  });

  test('a walk-in can neither owe nor own a serial', () => {
    const needsOne = draft => needsParty(draft, figuresOf(draft));
    const draft = addProduct(blank('sale'), cable);
    expect(needsOne(draft)).toBe(false);
    expect(needsOne({ ...draft, isPaidInFull: false })).toBe(true);
    expect(needsOne(scanAll(draft, [unit('A1')]))).toBe(true);
  });
});
