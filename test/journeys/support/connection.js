import { expect } from './fixtures.js';

export const setOffline = (phone, isOffline) =>
  phone.page.evaluate(switches => window.standIns.set(switches), { isOffline });

/** Closes the app and opens it again, on Home. */
export const restart = phone => phone.page.reload();

/** Every key and value that the app has stored, as one text. */
export const storedOn = async phone =>
  JSON.stringify(await phone.page.context().storageState({ indexedDB: true }));

/** Signs in, and waits until the phone has its copy to work offline from. */
export async function signInWithCopy(phone, shop, person) {
  await phone.signIn(shop, person);
  await expect.poll(() => storedOn(phone)).toContain('syncedAt');
}
