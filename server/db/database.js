import pg from 'pg';

const { builtins, getTypeParser } = pg.types;
const parseInstant = getTypeParser(builtins.TIMESTAMPTZ);

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseInstant(text).toISOString(),
);

const SESSION_SETTINGS = [
  // Compiling a query costs more than any of ours takes to run.
  'jit=off',
  // The default assumes a spinning disk.
  'random_page_cost=1.1',
  // Sums by product or customer then stay in memory.
  'work_mem=32MB',
];

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

const camelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

function toRecord(names, values) {
  const record = {};
  names.forEach((name, index) => {
    record[name] = values[index];
  });
  return record;
}

const preparedStatements = new Map();

function prepared(text) {
  if (!preparedStatements.has(text))
    preparedStatements.set(text, { name: `s${preparedStatements.size}` });
  return preparedStatements.get(text);
}

/** Queries take a `sql` template and answer records with camelCase fields. */
function queriesOn(send) {
  /** Statements are prepared once. `replan` is for those whose best plan depends on the values. */
  async function rows({ text, values }, { replan = false } = {}) {
    const statement = replan ? {} : prepared(text);
    const result = await send({
      name: statement.name,
      text,
      values,
      rowMode: 'array',
    });
    statement.fields ??= result.fields.map(field => camelCase(field.name));
    return result.rows.map(row => toRecord(statement.fields, row));
  }
  return {
    rows,
    row: async (...query) => (await rows(...query))[0],
    run: rows,
  };
}

const ignore = () => {};

async function inTransaction(pool, work) {
  const client = await pool.connect();
  let hasEnded = false;
  let firstFailure;
  async function send(query) {
    // Work that outlives a failed sibling must not run outside the transaction.
    if (hasEnded) throw new Error('The transaction has ended.');
    try {
      return await client.query(query);
    } catch (error) {
      // Queries behind a failed one say only that the transaction is aborted.
      throw (firstFailure ??= error);
    }
  }
  const db = { ...queriesOn(send), transaction: inner => inner(db) };
  let isBroken = false;
  try {
    const [, result] = await Promise.all([
      client.query('begin'),
      Promise.resolve(db).then(work),
    ]).finally(() => (hasEnded = true));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** `connection` is whatever `pg` takes: `{ connectionString }` or its parts. */
export function openDatabase(connection) {
  const pool = new pg.Pool({
    ...connection,
    types,
    // Queries started together on one transaction share a round trip, and run in order.
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  });
  // The pool drops an idle connection that breaks, and opens another on demand.
  pool.on('error', ignore);
  // One that breaks while in use fails its next query, which is where it is reported.
  pool.on('connect', client => client.on('error', ignore));

  async function transaction(work, attempt = 1) {
    try {
      return await inTransaction(pool, work);
    } catch (error) {
      if (error.code !== DEADLOCK || attempt === ATTEMPTS) throw error;
      return transaction(work, attempt + 1);
    }
  }

  return {
    ...queriesOn(query => pool.query(query)),
    transaction,
    connection,
    close: () => pool.end(),
  };
}
