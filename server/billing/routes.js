import { HEADQUARTERS, STAFF } from '@nameplate/common/roles';
import { receipt } from '@nameplate/common/schemas/billing';
import { z } from 'zod';
import { boolean, done, maybeString, string } from '../http/responses.js';
import { redeemReceipt } from './receipts.js';
import { readSubscription } from './subscriptions.js';

const subscription = z.object({
  plan: string,
  planExpiresAt: maybeString,
  appStore: maybeString,
  willRenew: boolean,
  isOnSale: boolean.describe('Whether this server can check a purchase'),
});

export const billingRoutes = [
  {
    route: 'GET /subscription',
    summary: "The company's plan",
    access: STAFF,
    response: subscription,
    handle: readSubscription,
  },
  {
    route: 'POST /subscription/receipts',
    summary:
      'Check a new or restored purchase with its app store, and grant Pro',
    access: HEADQUARTERS,
    body: receipt,
    response: done,
    ownTransactions: true,
    handle: (context, { body }) => redeemReceipt(context, body),
  },
];
