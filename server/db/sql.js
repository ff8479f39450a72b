// Pieces for building statements. Values always travel as parameters; `raw` is
// only ever given names from our own source.
import { pick } from '@nameplate/common/lists';
import { searchWords } from '@nameplate/common/search';
import { codeKey } from '@nameplate/common/text';
import sql, { empty, join, raw } from 'sql-template-tag';

export { empty, join, raw, sql };

const columnNames = new Map();

function snakeCase(field) {
  if (!columnNames.has(field))
    columnNames.set(field, field.replace(/[A-Z]/g, '_$&').toLowerCase());
  return columnNames.get(field);
}

export const column = field => raw(snakeCase(field));
export const columns = fields => raw(fields.map(snakeCase).join(', '));

/** The fragment if there is a value to filter by. */
export const when = (value, fragment) => (value ? fragment : empty);

const givenFields = record =>
  Object.entries(record).filter(([, value]) => value !== undefined);

/** `(a, b) values ($1, $2)` */
export function valuesOf(record) {
  const given = givenFields(record);
  return sql`(${columns(given.map(([field]) => field))}) values (${join(given.map(([, value]) => value))})`;
}

/** `a = $1, b = $2` */
export const assignments = record =>
  join(
    givenFields(record).map(
      ([field, value]) => sql`${column(field)} = ${value}`,
    ),
  );

/**
 * Records as a table named `given`, sent as one parameter so that the statement
 * is the same for any number of them. `shape` maps each field to its SQL type.
 */
export function tableOf(records, shape) {
  const fields = Object.keys(shape);
  const definition = fields
    .map(field => `"${field}" ${shape[field]}`)
    .join(', ');
  return sql`rows from (jsonb_to_recordset(${JSON.stringify(records.map(record => pick(record, fields)))}) as (${raw(definition)}))
    as given (${columns(fields)})`;
}

/** Inserts records, each with the values in `shared` added. */
export function insertAll(table, records, shape, shared) {
  const fields = [...Object.keys(shared), ...Object.keys(shape)];
  return sql`insert into ${raw(table)} (${columns(fields)})
    select ${join(Object.values(shared))}, given.* from ${tableOf(records, shape)}`;
}

const literally = text => text.replace(/[\\%_]/g, '\\$&');

export const containing = text => `%${literally(text)}%`;

/** True where a serial or number holds the query. One or two characters are in most, so must start it. */
export function holdsCode(codeColumn, query) {
  const code = codeKey(query);
  return code.length < 3
    ? sql`${codeColumn} like ${`${literally(code)}%`}`
    : sql`${codeColumn} || '' like ${containing(code)}`;
}

/** True where the search column holds every word of the query. */
export const matches = (searchColumn, query) =>
  join(
    [
      raw('true'),
      ...searchWords(query).map(
        word => sql`${searchColumn} like ${containing(word)}`,
      ),
    ],
    ' and ',
  );

/** A subquery's rows as a JSON list. Name its columns in camelCase, and cast money to text. */
export const jsonList = subquery =>
  sql`(select coalesce(json_agg(item), '[]') from (${subquery}) item)`;

/** A subquery's only row as a JSON object, or null. */
export const jsonRecord = subquery =>
  sql`(select to_json(item) from (${subquery}) item)`;

/** A timestamp inside JSON, spelled as the pool spells those in columns. */
export const isoInstant = timestamp =>
  sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const nameFrom = (table, idColumn) =>
  raw(`(select name from ${table} where id = ${idColumn})`);
