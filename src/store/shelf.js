import { takingTurns } from '../utils/turns';
import { useDevice } from './device';

// A slow write must not land on top of a later one.
const inTurn = takingTurns();

const withStorage = work => inTurn(() => work(useDevice.getState().storage));

/** The values that the phone keeps under one name, such as a user's drafts. */
export function shelf(...name) {
  const prefix = `${name.join('/')}/`;
  const keysIn = async storage =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    read: key =>
      withStorage(storage => storage.getItem(prefix + key)).then(JSON.parse),

    readAll: () =>
      withStorage(async storage => {
        const values = {};
        for (const key of await keysIn(storage))
          values[key.slice(prefix.length)] = JSON.parse(
            await storage.getItem(key),
          );
        return values;
      }),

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
