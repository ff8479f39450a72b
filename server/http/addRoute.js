import { seesCost } from '@nameplate/common/roles';
import { publish } from '../live/publish.js';
import { PUBLIC, storesInScope } from './access.js';
import { atomically, createContext } from './context.js';
import { answerOnce } from './idempotency.js';
import { withoutCost } from './responses.js';

/**
 * Serves one entry of an area's route table.
 *
 * route     method and path, such as 'GET /products/:id'
 * access    the roles that may call it, or PUBLIC
 * params, query, body, response   zod schemas
 * produces  the media type of a route that answers bytes, in place of `response`
 * handle    (context, request, reply) => answer
 * ownTransactions  for a write that waits on something slow, or whose refusal
 *           must leave a mark; any other write is wrapped in one transaction
 * options   further Fastify route options, such as bodyLimit
 */
export function addRoute(app, services, definition) {
  const {
    route,
    summary,
    access,
    params,
    query,
    body,
    response,
    produces,
    handle,
  } = definition;
  if (!response && !produces) throw new Error(`${route} declares no response.`);
  const [method, url] = route.split(' ');
  const costless = response && withoutCost(response);
  const isWrite = method !== 'GET';

  async function answer(context, request, reply) {
    const result = await handle(context, request, reply);
    if (!response) return result;
    return (context.user && seesCost(context.user) ? response : costless).parse(
      result,
    );
  }

  function write(context, request, reply) {
    const once = inner =>
      response
        ? answerOnce(inner, request, () => answer(inner, request, reply))
        : answer(inner, request, reply);
    return definition.ownTransactions
      ? once(context)
      : atomically(context, once);
  }

  async function handler(request, reply) {
    const changes = [];
    const context = createContext(services, request.session, {
      storeIds: request.session && storesInScope(request),
      ip: request.ip,
      log: request.log,
      announce: change =>
        changes.push({ companyId: context.company?.id, ...change }),
    });
    const result = await (isWrite ? write : answer)(context, request, reply);
    publish(context, changes);
    if (produces) reply.type(produces);
    return result;
  }

  const schemas = Object.entries({
    params,
    querystring: query,
    body,
    response: response && { 200: response },
  });
  app.route({
    ...definition.options,
    method,
    url,
    handler,
    config: { access },
    schema: {
      summary,
      tags: [url.split('/')[1]],
      description:
        access === PUBLIC
          ? 'Needs no sign-in.'
          : `Roles: ${access?.join(', ')}.`,
      security: access === PUBLIC ? [] : [{ token: [] }],
      ...Object.fromEntries(schemas.filter(([, schema]) => schema)),
    },
  });
}
