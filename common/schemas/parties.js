import { z } from 'zod';
import { id, listQuery, requiredText, text } from './fields.js';

const partyType = z.enum(
  ['customer', 'supplier'],
  'Choose customer or supplier.',
);

export const PARTY_DEFAULTS = {
  phone: '',
  address: '',
  note: '',
  sharedAcrossStores: true,
};

const name = requiredText(120);

export const partyChange = z
  .object({
    name,
    phone: text(40),
    address: text(300),
    note: text(1000),
    sharedAcrossStores: z.boolean(),
    storeId: id.nullable(),
  })
  .partial();

// A phone makes the id itself, so that a sale can name a customer added offline.
export const newParty = partyChange.extend({
  id: id.optional(),
  type: partyType,
  name,
});

export const partyQuery = listQuery.extend({ type: partyType.optional() });
