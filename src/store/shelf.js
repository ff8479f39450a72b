import { takingTurns } from '../utils/turns';
import { useDevice } from './device';

// A slow write must not land on top of a later one.
const inTurn = takingTurns();

const withStorage = work => inTurn(() => work(useDevice.getState().storage));

const readKey = key =>
  withStorage(storage => storage.getItem(key)).then(JSON.parse);

/** The values that the phone keeps under one name, such as a user's drafts. */
export function shelf(...name) {
  const prefix = `${name.join('/')}/`;
  const keysIn = async storage =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  /** One at a time, so that a large shelf holds up neither the screen nor a save. */
  async function readEach(take) {
    for (const key of await withStorage(keysIn))
      take(key.slice(prefix.length), await readKey(key));
  }

  return {
    read: key => readKey(prefix + key),

    readEach,

    async readAll() {
      const values = {};
      await readEach((key, value) => (values[key] = value));
      return values;
    },

    /** Stores all of the values or none. */
    write(values) {
      const texts = Object.entries(values).map(([key, value]) => [
        prefix + key,
        JSON.stringify(value),
      ]);
      return withStorage(storage => storage.setMany(Object.fromEntries(texts)));
    },

    remove: key => withStorage(storage => storage.removeItem(prefix + key)),

    clear: () =>
      withStorage(async storage => storage.removeMany(await keysIn(storage))),
  };
}
