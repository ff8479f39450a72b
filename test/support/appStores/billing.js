import { addMinutes } from '@nameplate/common/dates';
import { connectToApple } from '../../../server/billing/apple.js';
import { connectToGoogle } from '../../../server/billing/google.js';
import { readAppleKey, readGoogleKey } from '../../../server/billing/keys.js';
import { recheckSubscriptions } from '../../../server/billing/recheck.js';
import { createContext } from '../../../server/http/context.js';
import { startTestServer } from '../server.js';
import { startApple } from './apple.js';
import { startGoogle } from './google.js';

export const redeem = (person, receipt) =>
  person.post('/subscription/receipts', receipt);
export const subscriptionOf = person => person.get('/subscription');
export const planOf = async person => (await subscriptionOf(person)).plan;

/** The real server and its real store clients, which call the two local stores. */
export async function startBilling() {
  const apple = await startApple();
  const google = await startGoogle();
  const server = await startTestServer({
    appStores: {
      apple: connectToApple(readAppleKey(apple.keyFile), apple.hosts),
      google: connectToGoogle(readGoogleKey(google.keyFile), google.url),
    },
  });
  const contextWith = extras =>
    createContext(server.services, null, { log: server.app.log, ...extras });

  return {
    server,
    apple,
    google,
    contextWith,
    inDays: days => addMinutes(server.clock(), days * 24 * 60),
    recheckAfter(time) {
      server.clock.advance(time);
      return recheckSubscriptions(contextWith());
    },
  };
}

/** Switches one of a store's troubles on for as long as `work` takes. */
export async function during({ trouble }, name, work) {
  trouble[name] = true;
  await work().finally(() => (trouble[name] = false));
}
