import { Refusal } from '../../../../http/refusals.js';

export const NOT_UNDERSTOOD = 'not_understood';

export const misunderstood = message =>
  new Refusal(422, NOT_UNDERSTOOD, message, { field: 'prompt' });

/** The one key that these tokens agree on, if they name any. */
export function onlyKey(keys, otherwise) {
  if (new Set(keys).size > 1) throw misunderstood(otherwise);
  return keys[0];
}
