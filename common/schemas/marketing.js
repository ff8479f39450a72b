import { z } from 'zod';
import { id, requiredText, wholeNumber } from './fields.js';

export const MARKETING_TYPES = {
  post: 'Social post',
  script: 'Sales script',
  slogan: 'Slogan',
};

export const MARKETING_TONES = {
  friendly: 'Friendly',
  professional: 'Professional',
  playful: 'Playful',
  premium: 'Premium',
  direct: 'Direct',
};

export const MAX_MARKETING_LENGTH = 5000;

const brief = z.object({
  productId: id,
  type: z.enum(Object.keys(MARKETING_TYPES)),
  tone: z.enum(Object.keys(MARKETING_TONES)).nullable().default(null),
});

export const marketingRequest = brief.extend({
  take: wholeNumber(0, 1_000_000)
    .default(0)
    .describe('Each take is worded differently'),
});

export const marketingText = brief.extend({
  text: requiredText(MAX_MARKETING_LENGTH),
});
