import { z } from 'zod';
import { id, requiredText } from './fields.js';

export const MAX_MESSAGE_LENGTH = 20_000;

const message = requiredText(MAX_MESSAGE_LENGTH).optional();

export const orderMessage = z.object({ text: message, transcript: message });

export const orderWording = z.object({
  name: requiredText(1000),
  productId: id,
});
