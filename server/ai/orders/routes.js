import { STAFF } from '@nameplate/common/roles';
import {
  orderMessage,
  orderWording,
} from '@nameplate/common/schemas/orderEntry';
import { z } from 'zod';
import {
  boolean,
  done,
  integer,
  maybeString,
  string,
} from '../../http/responses.js';
import { asAiCall } from '../allowance.js';
import { proposeOrder } from './proposal.js';
import { rememberWording } from './wordings.js';

const product = z.object({ id: string, name: string, sku: string });

const proposedLine = z.object({
  name: string.describe('The product, as the message put it'),
  wording: string.describe('The same, with its quantity'),
  productId: maybeString.describe('Null below a confidence of 0.6'),
  product: product.nullable(),
  qty: integer,
  confidence: z.number(),
  isRemembered: boolean.default(false),
  closest: z.array(product),
});

export const orderEntryRoutes = [
  {
    route: 'POST /ai/order-lines',
    summary: 'Propose lines from a text, a transcript or a multipart photo',
    access: STAFF,
    body: orderMessage.nullish(),
    response: z.object({
      text: string.describe('What was read'),
      lines: z.array(proposedLine),
    }),
    ownTransactions: true,
    handle: (context, request) =>
      asAiCall(context, () => proposeOrder(context, request)),
  },
  {
    route: 'PUT /ai/order-wordings',
    summary: 'Remember which product a wording means',
    access: STAFF,
    body: orderWording,
    response: done,
    handle: (context, { body }) => rememberWording(context, body),
  },
];
