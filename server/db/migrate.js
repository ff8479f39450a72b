import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the database up to date. Servers that start together take turns. */
export const migrate = (connection, { count } = {}) =>
  runner({
    databaseUrl: connection,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    count,
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
