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

export async function administer(...query) {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(...query);
  } catch (error) {
    throw new SettingsError(
      `PostgreSQL cannot be used: ${error.message || error.code}.\n` +
        'Start it and run `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL.',
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name) {
  const { rowCount } = await administer(
    'select from pg_database where datname = $1',
    [name],
  );
  return rowCount > 0;
}

/** Creates the database if it is missing, migrates it, and answers how to connect. */
export async function prepareDatabase(name, migrationOptions) {
  if (!(await hasDatabase(name))) {
    await administer(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const connection = { connectionString: databaseUrl(name) };
  await migrate(connection, migrationOptions);
  return connection;
}

export const dropDatabase = name =>
  administer(`drop database if exists ${pg.escapeIdentifier(name)}`);
