// The kinds of field that requests are made of. A form and its route share one
// schema, so each message is written to stand under a field.
import { z } from 'zod';
import { toAmount } from '../money.js';
import { cleanCode } from '../text.js';

export const MAX_QTY = 1_000_000;

// PostgreSQL can store neither NUL nor half a surrogate pair.
const isStorable = value => !/[\0\p{Cs}]/u.test(value);

export const text = maxLength =>
  z
    .string('Enter text.')
    .trim()
    .max(maxLength, {
      error: `Use at most ${maxLength} characters.`,
      abort: true,
    })
    .refine(isStorable, 'Remove the unreadable character.');

export const requiredText = maxLength =>
  text(maxLength).min(1, 'Fill this in.');

export const id = z.guid('Choose one.').toLowerCase();

const AMOUNT_HINT = 'Enter an amount such as 2999 or 29.90.';

export const amount = z
  .union([z.string(), z.number()], AMOUNT_HINT)
  .transform(value => String(value).normalize('NFKC').trim())
  .pipe(z.string().regex(/^(\d{1,10}(\.\d{0,2})?|\.\d{1,2})$/, AMOUNT_HINT))
  .transform(toAmount);

export const positiveAmount = amount.refine(
  value => value !== '0.00',
  'Enter more than zero.',
);

export const wholeNumber = (least, most) =>
  z
    .int('Enter a whole number.')
    .min(least, `Enter ${least} or more.`)
    .max(most, `Enter ${most} or less.`);

const isPlausibleYear = value => value >= '1970' && value < '2200';

export const date = z.iso
  .date('Pick a date.')
  .refine(isPlausibleYear, 'Pick a date from 1970 to 2199.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Pick a date and time.' })
  .refine(isPlausibleYear, 'Pick a date from 1970 to 2199.')
  .transform(value => new Date(value).toISOString());

export const serial = text(64).overwrite(cleanCode).min(1, 'Enter a serial.');

/** Checks the length first, so that an oversized list is refused unread. */
export const listOf = (item, most) =>
  z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > most) {
      context.addIssue({ code: 'custom', message: `List at most ${most}.` });
    }
    return value;
  }, z.array(item).max(most));

export const byId = z.object({ id });

/** "true" or "false" in a query string. */
export const flag = z.stringbool();

export const storeQuery = z.object({ storeId: id.optional() });

export const listQuery = storeQuery.extend({
  q: text(100).optional(),
  cursor: text(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export const isEmail = address => address.includes('@');

/** A phone number or e-mail address, in one spelling however it was typed. */
export const login = text(254)
  .overwrite(typed => {
    const plain = cleanCode(typed.normalize('NFKC')).toLowerCase();
    return isEmail(plain) ? plain : plain.replace(/[\s\-.()]/g, '');
  })
  .refine(
    value => (isEmail(value) ? z.regexes.email : /^\+?\d{6,15}$/).test(value),
    'Enter a phone number or an e-mail address.',
  );
