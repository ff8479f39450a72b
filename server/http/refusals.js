/**
 * A request that we decline, with a sentence for the user. `place` may say where
 * the fault is: the `field` of a form, or the `line` number in a document.
 */
export class Refusal extends Error {
  constructor(status, code, message, place = {}) {
    super(message);
    Object.assign(this, { status, code, place });
  }
}

export const invalid = (field, message, place) =>
  new Refusal(400, 'invalid', message, { field, ...place });

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (message = 'Your role does not allow this.') =>
  new Refusal(403, 'forbidden', message);

export const notFound = (thing, place) =>
  new Refusal(404, 'not_found', `That ${thing} was not found.`, place);

/** Well formed, but a rule of the business stands in the way. */
export const conflict = (code, message, place) =>
  new Refusal(409, code, message, place);

export function found(record, thing, place) {
  if (!record) throw notFound(thing, place);
  return record;
}
