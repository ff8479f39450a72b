import { z } from 'zod';
import { id, requiredText } from './fields.js';

export const MAX_PROMPT_LENGTH = 300;

export const forecastRequest = z
  .object({
    category: requiredText(100).nullish(),
    productId: id.nullish(),
  })
  .refine(({ category, productId }) => !(category && productId), {
    path: ['category'],
    error: 'Choose a category or a product, not both.',
  });

export const reportRequest = z.object({
  prompt: requiredText(MAX_PROMPT_LENGTH),
});
