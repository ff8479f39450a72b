import { z } from 'zod';
import { CALL_REASONS, OUTCOMES, STANDINGS } from '../insight.js';
import { exceeds } from '../money.js';
import {
  amount,
  id,
  listOf,
  listQuery,
  requiredText,
  storeQuery,
  text,
  wholeNumber,
} from './fields.js';

const keyOf = table => z.enum(Object.keys(table), 'Choose one.');

/** A field that a form may leave empty. */
const omissible = field =>
  z.preprocess(
    value => (value === '' || value === null ? undefined : value),
    field.optional(),
  );

// Rules also travel in a query string, where a number is text.
const number = (least, most) =>
  z.coerce.number('Enter a whole number.').pipe(wholeNumber(least, most));

const RULES = {
  standing: omissible(keyOf(STANDINGS)),
  storeId: omissible(id),
  category: omissible(text(80)),
  brand: omissible(text(80)),
  minSpend: omissible(amount),
  maxSpend: omissible(amount),
  boughtWithinMonths: omissible(number(1, 600)),
  silentForMonths: omissible(number(1, 600)),
  firstYear: omissible(number(1970, 2199)),
};

const rulesWith = fields =>
  z
    .strictObject({ ...RULES, ...fields })
    .refine(
      ({ minSpend, maxSpend }) =>
        !minSpend || !maxSpend || !exceeds(minSpend, maxSpend),
      {
        path: ['maxSpend'],
        error: 'Enter no less than the lower limit.',
        when: ({ issues }) => issues.length === 0,
      },
    );

export const segmentRules = rulesWith({});
export const segmentForm = rulesWith({ name: text(80) });
export const newSegment = rulesWith({ name: requiredText(80) });
export const membersQuery = rulesWith(listQuery.omit({ q: true }).shape);

export const insightRequest = z
  .object({
    customerId: id.optional(),
    segment: z
      .union(
        [z.enum(['all', ...Object.keys(STANDINGS)]), id, segmentRules],
        `Give all, ${Object.keys(STANDINGS).join(', ')}, the id of a saved segment, or rules.`,
      )
      .optional(),
  })
  .refine(({ customerId, segment }) => !customerId !== !segment, {
    path: ['customerId'],
    error: 'Give either a customerId or a segment.',
  });

export const callListQuery = storeQuery.extend({
  reason: keyOf(CALL_REASONS).optional(),
});

export const newContact = z.object({
  storeId: id,
  outcome: keyOf(OUTCOMES),
  note: text(500).default(''),
});

export const serviceLives = z.object({
  items: listOf(
    z.object({
      category: requiredText(80),
      years: omissible(wholeNumber(0, 50)),
    }),
    500,
  ),
});
