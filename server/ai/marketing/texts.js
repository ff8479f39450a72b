import { MARKETING_TYPES } from '@nameplate/common/schemas/marketing';
import { z } from 'zod';
import { conflict } from '../../http/refusals.js';
import { maybeString, string } from '../../http/responses.js';
import { getProduct } from '../../products/queries.js';
import { saveReport } from '../saved.js';
import { compose } from './compose.js';
import { readFacts } from './facts.js';

const savedBrief = z.object({
  type: string,
  tone: maybeString,
  product: z.object({ id: string, name: string }),
});

export async function writeText(context, { productId, ...brief }) {
  const product = await getProduct(context, productId);
  if (product.status !== 'active')
    throw conflict(
      'product_disabled',
      `${product.name} is disabled, so it cannot be advertised.`,
    );
  return { text: compose(await readFacts(context, product), brief) };
}

export async function saveText(context, { productId, type, tone, text }) {
  const product = await getProduct(context, productId);
  return saveReport(context, {
    kind: 'marketing',
    prompt: `${MARKETING_TYPES[type]}: ${product.name}`,
    output: text,
    content: { type, tone, product },
    schema: savedBrief,
    // It is written for the public, so every store may read it.
    storeIds: [],
  });
}
