import { z } from 'zod';
import { requiredText } from './fields.js';

export const MAX_CODE_LENGTH = 500;

export const codeQuery = z.object({ code: requiredText(MAX_CODE_LENGTH) });
