// Histories count days from 1970 as plain numbers: a refit compares millions of them.
import { sql } from '../../db/sql.js';

const DAY_MS = 24 * 60 * 60 * 1000;

export const dayOf = date => Date.parse(date) / DAY_MS;
export const dateOf = day => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const dayInSql = date => sql`${date} - date '1970-01-01'`;
