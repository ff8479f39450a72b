import { randomBytes } from 'node:crypto';
import { after } from 'node:test';
import dotenv from 'dotenv';
import { dropDatabase, prepareDatabase } from '../../dev/postgres.js';
import { createClock } from '../../dev/standIns/clock.js';
import { createOutbox } from '../../dev/standIns/outbox.js';
import { buildServer } from '../../server/app.js';
import { openDatabase } from '../../server/db/database.js';

dotenv.config({ quiet: true });

/** The real server on loopback, with a database of its own until the test file ends. */
export async function startTestServer(overrides = {}) {
  const name = `nameplate_test_${randomBytes(6).toString('hex')}`;
  const db = openDatabase(await prepareDatabase(name));
  const outbox = createOutbox();
  const services = {
    db,
    clock: createClock(),
    mail: outbox,
    sms: outbox,
    dataKey: randomBytes(32),
    publicUrl: 'http://localhost',
    logger: { level: 'error' },
    ...overrides,
  };
  const app = await buildServer(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  after(async () => {
    await app.close();
    await db.close();
    await dropDatabase(name);
  });
  return {
    app,
    url,
    db,
    services,
    clock: services.clock,
    outbox,
    codeSentTo: outbox.lastCodeFor,
  };
}
