import { ZERO } from '../money.js';
import { printoutOf } from './document.js';

const line = (seq, name, unitPrice, serials) => ({
  seq,
  product: { name, sku: `SKU-${seq}` },
  qty: 1,
  unitPrice,
  discount: ZERO,
  serials,
});

const SALE = {
  type: 'sale',
  status: 'posted',
  number: 'TEST-PAGE',
  partyName: 'Customer name',
  sources: [],
  lines: [
    line(1, 'Fridge', '2999.00', ['SN-0001']),
    line(2, 'Water filter', '80.00', []),
  ],
  qty: 2,
  discount: ZERO,
  total: '3079.00',
  creditUsed: ZERO,
  refund: ZERO,
  paid: '3000.00',
  due: '79.00',
};

/** An example sale, to show what a template does. */
export const testPageOf = (setting, now) =>
  printoutOf({ ...SALE, savedAt: now }, setting);
