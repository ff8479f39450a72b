import { buildServer } from '../server/app.js';
import { openDatabase } from '../server/db/database.js';
import { PUBLIC } from '../server/http/access.js';
import { prepareDatabase } from './postgres.js';
import { appStores } from './standIns/appStores.js';
import { createOutbox } from './standIns/outbox.js';

/** The real server on loopback, with stand-ins handed in and a route for the dev panel. */
export async function startDevServer({
  database,
  port,
  logins = [],
  ...given
}) {
  const db = openDatabase(await prepareDatabase(database));
  const outbox = createOutbox();
  const services = {
    db,
    clock: () => new Date(),
    mail: outbox,
    sms: outbox,
    appStores,
    logger: { level: 'warn' },
    ...given,
  };

  const app = await buildServer(services);
  app.get(
    '/dev/panel',
    { config: { access: PUBLIC }, schema: { hide: true } },
    () => ({ logins, messages: outbox.messages }),
  );
  const url = await app.listen({ host: '127.0.0.1', port });
  return { url, services, close: () => app.close().then(db.close) };
}
