// Dev, tests and benchmarks use a PostgreSQL server that is already running, and
// touch only databases of their own on it.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { migrate } from '../server/db/migrate.js';
import { SettingsError } from '../server/settings.js';

// Debian's and Homebrew's. Left alone, `pg` picks TCP, where Debian wants a password.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

export const DEV_DATABASE = 'nameplate_dev';

export function databaseUrl(name) {
  const { DATABASE_URL, PGHOST, PGPORT = 5432, PGUSER } = process.env;
  if (DATABASE_URL)
    return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socket = SOCKET_FOLDERS.find(folder =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const settings = {
    host: PGHOST ?? socket ?? 'localhost',
    user: PGUSER ?? userInfo().username,
  };
  return `postgresql:///${name}?${new URLSearchParams(settings)}`;
}

async function administer(work) {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    throw new SettingsError(
      `PostgreSQL cannot be used: ${error.message || error.code}.\n` +
        'Start it and run `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL.',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, migrates it, and answers how to connect. */
export async function prepareDatabase(name) {
  await administer(async client => {
    const { rowCount } = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount > 0) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  });
  const connection = { connectionString: databaseUrl(name) };
  await migrate(connection);
  return connection;
}

export const dropDatabase = name =>
  administer(client =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
