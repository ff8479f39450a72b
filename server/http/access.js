// The one place that decides who may call a route, and for which stores.
import { findSession } from '../auth/sessions.js';
import { forbidden, signedOut } from './refusals.js';

export const PUBLIC = 'public';

/** Runs before the body is read, so a stranger cannot make us parse anything. */
export async function admit(request, services) {
  if (request.is404) return;
  const { access } = request.routeOptions.config;
  if (access === PUBLIC) return;
  if (!access) throw forbidden('This route declares no access rule.');

  const [, token] =
    /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  request.session = token && (await findSession(services, token));
  if (!request.session) throw signedOut();
  if (!access.includes(request.session.user.role)) throw forbidden();
}

export function checkStore(user, storeId) {
  if (!user.storeIds.includes(storeId))
    throw forbidden('You do not have access to that store.');
}

/** The stores that a request covers: the one in its query, or all of the user's. */
export function storesInScope({ session: { user }, query, params, body }) {
  for (const storeId of [query.storeId, params.storeId, body?.storeId]) {
    if (storeId) checkStore(user, storeId);
  }
  return query.storeId ? [query.storeId] : user.storeIds;
}
