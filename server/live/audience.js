import { isDeepStrictEqual } from 'node:util';
import { TOPICS } from '@nameplate/common/live';
import { HEADQUARTERS } from '@nameplate/common/roles';

/** For a phone that may have missed something. */
async function catchUp(subscriber) {
  await subscriber.checkAccess();
  subscriber.tell(TOPICS);
}

/** Anyone's change of access is announced to all, but matters only to them and to headquarters. */
async function rescope(subscriber) {
  const before = subscriber.user;
  await subscriber.checkAccess();
  if (!isDeepStrictEqual(before, subscriber.user)) subscriber.tell(TOPICS);
  else if (subscriber.mayHear({ roles: HEADQUARTERS }))
    subscriber.tell(['access']);
}

/** The phones connected to this process, by company. */
export function createAudience() {
  const companies = new Map();

  return {
    /** Answers the function that takes the subscriber out again. */
    add(subscriber) {
      const { companyId } = subscriber.user;
      const subscribers = companies.get(companyId) ?? new Set();
      companies.set(companyId, subscribers.add(subscriber));
      catchUp(subscriber);
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) companies.delete(companyId);
      };
    },

    relay(change) {
      for (const subscriber of companies.get(change.companyId) ?? []) {
        if (change.topic === 'access') rescope(subscriber);
        else if (subscriber.mayHear(change)) subscriber.tell([change.topic]);
      }
    },

    catchUpAll() {
      for (const subscribers of companies.values())
        subscribers.forEach(catchUp);
    },
  };
}
