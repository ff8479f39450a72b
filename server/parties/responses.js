import { z } from 'zod';
import { boolean, maybeString, money, string } from '../http/responses.js';

export const party = z.object({
  id: string,
  companyId: string,
  storeId: maybeString,
  type: string,
  name: string,
  phone: string,
  address: string,
  note: string,
  sharedAcrossStores: boolean,
  balance: money,
});

export const partyDetail = party.extend({
  balances: z.array(
    z.object({ storeId: string, balance: money, credit: money }),
  ),
});
