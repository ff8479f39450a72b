// A lead is a reason to call, found in a history alone: its `kind`, the `line`
// behind it, and `wants`: the sorts of product that would answer it, best first.
import { appliancesByKind } from '../histories.js';
import {
  findMissingAccessories,
  findDueRefills,
  findFollowOns,
} from './additions.js';
import { findAged, findOftenRepaired, findEndingWarranty } from './ageing.js';
import { findSlipping } from './slipping.js';

// Where two leads want the same kind of product, the earlier gets it.
const FINDERS = [
  findOftenRepaired,
  findAged,
  findDueRefills,
  findMissingAccessories,
  findFollowOns,
  findEndingWarranty,
  findSlipping,
];

// The share of such calls taken to end in a sale. These are assumptions, and only set the order.
const TAKE_UP = {
  repairs: 0.3,
  replacement: 0.2,
  upgrade: 0.1,
  refill: 0.5,
  accessory: 0.25,
  together: 0.06,
  slipping_away: 0.1,
  warranty: 0.1,
};

export function findLeads(
  { lines, purchases, repairs },
  { habits, standing, today },
) {
  const owned = appliancesByKind(lines);
  const customer = {
    lines,
    purchases,
    repairs,
    owned,
    habits,
    standing,
    today,
  };
  const leads = [];
  for (const find of FINDERS) find(customer, lead => leads.push(lead));
  return leads;
}

/** The price times the take-up, halved for the least likely buyer and raised by half for the likeliest. */
export const callValue = (kind, price, prediction) =>
  price * TAKE_UP[kind] * (prediction ? 0.5 + prediction.chanceOfBuying : 1);
