import { checkBooks } from './checks.js';

/** Prints each check, and makes the process fail if any found a difference. */
export async function reportOnBooks(db) {
  for (const { name, faults } of await checkBooks(db)) {
    console.log(`${faults.length > 0 ? 'FAILED' : 'ok'}  ${name}`);
    if (faults.length > 0) {
      console.table(faults);
      process.exitCode = 1;
    }
  }
  await db.close();
}
