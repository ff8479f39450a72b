import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { z } from 'zod';
import { PUBLIC } from '../http/access.js';
import { Refusal } from '../http/refusals.js';

const HTML = 'text/html; charset=utf-8';

// Eta escapes whatever a template prints with <%= %>.
const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
});

// No script may run. Helmet's default policy would also send a form on localhost to HTTPS.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    imgSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
};

export function show(reply, view, data, status = 200) {
  reply.code(status).header('cache-control', 'no-store');
  return eta.render(view, { values: {}, errors: {}, ...data });
}

/** Either the form's `data`, or the `errors` by field to show with what was typed. */
export function readForm(schema, values) {
  const { data, error } = schema.safeParse(values);
  return { data, errors: error && z.flattenError(error).fieldErrors };
}

const NOTICES = {
  badLink: {
    title: 'This link does not work',
    message: 'Check that you have all of it, or ask the store for a new one.',
  },
  failure: {
    title: 'That did not go through',
    message: 'Go back and try again, or call the store.',
  },
};

function errorHandler(error, request, reply) {
  const status =
    (error instanceof Refusal ? error.status : error.statusCode) ?? 500;
  if (status >= 500) request.log.error({ stack: error.stack }, 'page failed');
  const isBadLink = status === 404 || error.validationContext === 'params';
  const page = isBadLink
    ? show(reply, 'notice', NOTICES.badLink, 404)
    : show(reply, 'notice', NOTICES.failure, status);
  return reply.type(HTML).send(page);
}

/** What the route of every page declares. */
export const PAGE = {
  access: PUBLIC,
  produces: HTML,
  options: {
    errorHandler,
    helmet: { contentSecurityPolicy },
    bodyLimit: 32 * 1024,
  },
};

export const FORM_PAGE = {
  ...PAGE,
  body: z.record(z.string(), z.string()),
  ownTransactions: true,
};
