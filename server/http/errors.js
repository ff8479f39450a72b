import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal, conflict, invalid, notFound } from './refusals.js';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// Text that is no UUID, date or number, or a number too large for its column.
const UNUSABLE_VALUE = ['22003', '22007', '22008', '22021', '22P02'];

const REPEATS = {
  account_name_once: [
    'name',
    'This store already has an account of that name.',
  ],
  barcode_once: ['barcode', 'Another product has this barcode.'],
  login_once: [
    'login',
    'This phone number or e-mail cannot be used. If it is yours, sign in.',
  ],
  one_live_claim: ['documentId', 'This sale already has a subsidy claim.'],
  serial_once: ['serial', 'That serial is already on record.'],
  sku_once: ['sku', 'Another product has this SKU.'],
  store_code_once: ['code', 'Another store has this code.'],
  warehouse_name_once: [
    'name',
    'This store already has a warehouse of that name.',
  ],
};

function fromValidation({ validation: [issue], validationContext }) {
  const path = issue.instancePath.split('/').filter(Boolean);
  const field = path.join('.') || validationContext;
  const line = path[0] === 'lines' && path[1] ? Number(path[1]) + 1 : undefined;
  return invalid(field, `${field}: ${issue.message}`, { line });
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return fromValidation(error);
  if (error.code === UNIQUE_VIOLATION) {
    const [field, message = 'That record already exists.'] =
      REPEATS[error.constraint] ?? [];
    return conflict('already_exists', message, { field });
  }
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound('linked record');
  if (UNUSABLE_VALUE.includes(error.code)) {
    return invalid(undefined, 'A value in this request is out of range.');
  }
  // Fastify's own: a body that is too large, not JSON, and the like.
  if (error.statusCode < 500)
    return new Refusal(error.statusCode, 'invalid', error.message, {
      field: 'body',
    });
  return null;
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error);
  if (refusal) {
    const { status, code, message, place } = refusal;
    return reply.code(status).send({ code, message, ...place });
  }
  // Not the whole error: PostgreSQL's detail quotes the row, secrets and all.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return reply.code(500).send({
    code: 'server_error',
    message: 'The server ran into a problem. Try again.',
  });
}
