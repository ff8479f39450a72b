import { checkReachable, runCommand } from '../command.js';
import { openDatabase } from '../db/database.js';
import { readSettings } from '../settings.js';
import { reportOnBooks } from './report.js';

await runCommand(async environment => {
  const { DATABASE_URL } = readSettings(environment, ['DATABASE_URL']);
  const db = openDatabase({ connectionString: DATABASE_URL });
  await checkReachable(db);
  await reportOnBooks(db);
});
