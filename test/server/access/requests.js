// Makes well-formed requests from a route's own schemas, so that tests cover new routes by themselves.
import { addDays, localDate } from '@nameplate/common/dates';
import { z } from 'zod';
import { apiRoutes } from '../../../server/routes.js';

// Signing out would end the walk.
export const walkedRoutes = apiRoutes.filter(
  ({ route }) => route !== 'POST /auth/sign-out',
);

const daysFromNow = days => addDays(localDate(Date.now(), 'UTC'), days);

const TEXTS = {
  serial: 'A1',
  code: 'A1',
  login: 'nobody@example.com',
  password: 'long enough',
  currency: 'CNY',
  timeZone: 'UTC',
  from: daysFromNow(-30),
  text: '1 TV',
  prompt: 'sales this month',
};
// Optional in a schema, yet needed to get past its other rules.
const USUALLY_NEEDED = ['customerId', 'jobId', 'text', 'from', 'to'];

function sampleOf(schema, ids, name) {
  if (schema.anyOf ?? schema.oneOf)
    return sampleOf((schema.anyOf ?? schema.oneOf)[0], ids, name);
  if (schema.enum)
    return schema.enum.includes('sale') ? 'sale' : schema.enum[0];
  if (schema.format === 'uuid') return ids[name] ?? ids.accountId;
  if (name in TEXTS) return TEXTS[name];
  if (schema.format === 'date') return daysFromNow(1);
  if (schema.format === 'date-time') return new Date().toISOString();
  if (schema.type === 'array')
    return [sampleOf(schema.items, ids, name.replace(/s$/, ''))];
  if (schema.type !== 'object')
    return (
      schema.const ??
      { integer: Math.max(schema.minimum, 1), number: 60, boolean: true }[
        schema.type
      ] ??
      '1'
    );

  const wanted = [...(schema.required ?? []), ...USUALLY_NEEDED];
  const fields = Object.entries(schema.properties ?? {}).filter(([field]) =>
    wanted.includes(field),
  );
  return Object.fromEntries(
    fields.map(([field, inner]) => [field, sampleOf(inner, ids, field)]),
  );
}

export const jsonSchemaOf = schema =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/** The `params`, `query` and `body` of a request to a route, naming the records in `ids`. */
export function sampleRequest(definition, ids) {
  const parts = ['params', 'query', 'body'].filter(part => definition[part]);
  return Object.fromEntries(
    parts.map(part => [part, sampleOf(jsonSchemaOf(definition[part]), ids)]),
  );
}

export function send(client, { route }, { params, query, body }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.request(method, `${path}?${new URLSearchParams(query)}`, body);
}

/** Calls every route as `client`; one that takes an id, with the id of each record in turn. */
export async function walk(client, ids, routes = walkedRoutes) {
  const calls = [];
  for (const definition of routes) {
    for (const id of definition.route.includes(':id')
      ? Object.values(ids)
      : [undefined]) {
      const request = sampleRequest(definition, { ...ids, id });
      const { status, body } = await send(client, definition, request);
      calls.push({
        ...definition,
        status,
        sent: JSON.stringify(request),
        answer: body,
      });
    }
  }
  return calls;
}
