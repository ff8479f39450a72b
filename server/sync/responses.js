import { z } from 'zod';
import { boolean, maybeString, string } from '../http/responses.js';
import { partyDetail } from '../parties/responses.js';
import { product } from '../products/responses.js';
import { unit } from '../serials/responses.js';
import { level } from '../stock/responses.js';

const rowsOf = row => z.array(row).default([]);
const gone = rowsOf(z.object({ id: string }));

export const changes = z.object({
  startsAfresh: boolean.describe('Empty the copy before applying this page'),
  hasMore: boolean,
  cursor: string.describe('For the next page, or for the next sync'),
  products: rowsOf(
    product.omit({ qty: true, available: true, stock: true }).extend({
      searchText: string,
      skuKey: string,
      barcodeKey: maybeString,
      fitIds: z.array(string),
    }),
  ),
  levels: rowsOf(level),
  units: rowsOf(
    unit.pick({
      id: true,
      serial: true,
      status: true,
      productId: true,
      warehouseId: true,
      reservationId: true,
    }),
  ),
  goneUnits: gone,
  parties: rowsOf(
    partyDetail
      .omit({ balance: true })
      .extend({ searchText: string, activeAt: string }),
  ),
  goneParties: gone,
});
