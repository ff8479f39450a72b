import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { startChores } from './chores.js';
import { PUBLIC, admit } from './http/access.js';
import { addRoute } from './http/addRoute.js';
import { answerError } from './http/errors.js';
import { notFound } from './http/refusals.js';
import { serveLiveUpdates } from './live/sockets.js';
import { publicPages } from './public/routes.js';
import { apiRoutes } from './routes.js';
import { createVault } from './vault.js';

const openapi = {
  info: { title: 'Nameplate', version: '1.0.0' },
  components: {
    securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
  },
};

// The route and not the address, which may hold a rating token or a searched name.
const logRequest = request => ({
  method: request.method,
  route: request.routeOptions.url,
  ip: request.ip,
});

/** Builds the server from what an entry point hands in. `mail` and `sms` may be absent. */
export async function buildServer({
  dataKey,
  logger,
  trustProxy = false,
  ...given
}) {
  const services = { ...given, vault: createVault(dataKey) };
  const app = Fastify({
    logger: logger && { ...logger, serializers: { req: logRequest } },
    frameworkErrors: answerError,
    trustProxy,
  });

  app.setValidatorCompiler(validatorCompiler);
  // addRoute has already cut each answer down to what the caller's role may see.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw notFound('address');
  });
  app.decorateRequest('session', null);

  await app.register(helmet);
  await app.register(compress, { global: false });
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  await serveLiveUpdates(app, services);
  app.addHook('onRequest', request => admit(request, services));

  await app.register(
    async api => {
      acceptEmptyJson(api);
      await api.register(multipart);
      for (const route of apiRoutes) addRoute(api, services, route);
      api.get(
        '/openapi.json',
        { config: { access: PUBLIC }, schema: { hide: true } },
        () => app.swagger(),
      );
    },
    { prefix: '/api' },
  );

  await app.register(
    async pages => {
      await pages.register(formbody);
      for (const route of publicPages) addRoute(pages, services, route);
    },
    { prefix: '/public' },
  );

  startChores(app, services);
  return app;
}

// Many clients label a request as JSON even when it has no body.
function acceptEmptyJson(api) {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text ? parse(request, text, done) : done(null, undefined),
  );
}
