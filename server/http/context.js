import { localDate } from '@nameplate/common/dates';

/**
 * What every rule is given: the services, the time and, for someone signed in,
 * `user`, `company`, `today` and the `storeIds` that the request may cover.
 */
export function createContext(services, session, extras = {}) {
  const now = services.clock().toISOString();
  const context = { ...services, now, announce: () => {} };
  if (session) {
    Object.assign(context, session, {
      today: localDate(now, session.company.timeZone),
      storeIds: session.user.storeIds,
    });
  }
  return Object.assign(context, extras);
}

/** Runs `work` with a context whose queries share one transaction. */
export const atomically = (context, work) =>
  context.db.transaction(db => work({ ...context, db }));
