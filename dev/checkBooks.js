// Checks the database that DATABASE_URL names, or else the one of `npm run dev`.
import dotenv from 'dotenv';
import { DEV_DATABASE, databaseUrl } from './postgres.js';

dotenv.config({ quiet: true });
process.env.DATABASE_URL ||= databaseUrl(DEV_DATABASE);
await import('../server/books/main.js');
