import { STAFF } from '@nameplate/common/roles';
import { codeQuery } from '@nameplate/common/schemas/scanning';
import { z } from 'zod';
import { string } from '../http/responses.js';
import { readUploadedPhoto } from '../photos/upload.js';
import { product } from '../products/responses.js';
import { unit } from '../serials/responses.js';
import { resolveCode } from './codes.js';
import { asScan, codesIn } from './photos.js';

export const scanningRoutes = [
  {
    route: 'GET /codes',
    summary: 'Find what a serial, barcode, SKU or document number stands for',
    access: STAFF,
    query: codeQuery,
    response: z.object({
      unit: unit.nullable(),
      product: product.nullable(),
      document: z
        .object({ id: string, number: string, type: string })
        .nullable(),
    }),
    handle: (context, { query }) => resolveCode(context, query.code),
  },
  {
    route: 'POST /codes/photo',
    summary: 'Read the barcodes and QR codes in a multipart photo',
    access: STAFF,
    response: z.object({ codes: z.array(string) }),
    ownTransactions: true,
    handle: async (context, request) => ({
      codes: await codesIn(await readUploadedPhoto(request, asScan)),
    }),
  },
];
