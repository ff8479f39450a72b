import { STAFF } from '@nameplate/common/roles';
import { storeQuery } from '@nameplate/common/schemas/fields';
import {
  marketingRequest,
  marketingText,
} from '@nameplate/common/schemas/marketing';
import { z } from 'zod';
import { string } from '../../http/responses.js';
import { asAiCall } from '../allowance.js';
import { savedReport } from '../responses.js';
import { saveText, writeText } from './texts.js';

export const marketingRoutes = [
  {
    route: 'POST /ai/marketing',
    summary: 'Compose a social post, sales script or slogan for a product',
    access: STAFF,
    query: storeQuery,
    body: marketingRequest,
    response: z.object({ text: string }),
    handle: (context, { body }) =>
      asAiCall(context, () => writeText(context, body)),
  },
  {
    route: 'POST /ai/marketing/saved',
    summary: 'Save a marketing text, as composed or edited',
    access: STAFF,
    body: marketingText,
    response: savedReport,
    handle: (context, { body }) => saveText(context, body),
  },
];
