import dotenv from 'dotenv';
import { sql } from './db/sql.js';
import { SettingsError } from './settings.js';

/** Runs a command-line entry point. A wrong setting ends it with a message and no stack. */
export async function runCommand(command) {
  dotenv.config({ quiet: true });
  try {
    await command(process.env);
  } catch (error) {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
  }
}

export const checkReachable = db =>
  db.run(sql`select`).catch(error => {
    throw new SettingsError(
      `DATABASE_URL cannot be reached: ${error.message || error.code}.`,
    );
  });
