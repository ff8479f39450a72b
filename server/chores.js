import { deleteExpired } from './auth/expiry.js';
import { recheckSubscriptions } from './billing/recheck.js';
import { createContext } from './http/context.js';
import { publish } from './live/publish.js';

const EVERY_MS = 15 * 60 * 1000;

// Every server process runs these, so each must be safe to run twice at once.
const chores = [deleteExpired, recheckSubscriptions];

export function startChores(app, services) {
  const timer = setInterval(() => {
    const context = createContext(services, null, {
      log: app.log,
      announce: change => publish(context, [change]),
    });
    for (const chore of chores) {
      chore(context).catch(error =>
        app.log.error({ stack: error.stack }, `${chore.name} failed`),
      );
    }
  }, EVERY_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
