import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { createRandom } from '../../../dev/random.js';
import { sql } from '../../../server/db/sql.js';
import { assertBooksWhole, assertFields } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line } from '../../support/shop.js';
import { openStockedShop } from '../../support/stockedShop.js';
import { openBusyShop } from './busyShop.js';
import { jsonSchemaOf, sampleRequest, send, walkedRoutes } from './requests.js';

// Set these to search further.
const { SEED = 'bad input', TRIES = 3 } = process.env;

const server = await startTestServer();

// So that one test's failed sign-ins do not hold up the next.
afterEach(() => server.clock.advance({ minutes: 16 }));

const cursorOf = values =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

const ILL_FORMED = [
  null,
  true,
  -1,
  0,
  0.005,
  2 ** 31,
  1e308,
  '',
  ' ',
  '\0',
  '\ud800',
  '\u200b',
  '%_\\',
  "'; --",
  '<b>',
  '__proto__',
  'constructor',
  'NaN',
  '1e9',
  '-5',
  '9999999999.99',
  '0000-00-00',
  '2027-02-30',
  '1970-01-01',
  '2199-12-31',
  '冰箱😀',
  'x'.repeat(3000),
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  cursorOf(['x']),
  cursorOf(['\0', {}]),
  cursorOf([1e99, 1e99, 1e99]),
  cursorOf({}),
];

/** The path to every field of a JSON schema, by way of each list's first item. */
function pathsIn(schema) {
  const { properties, items } = (schema.anyOf ?? schema.oneOf)?.[0] ?? schema;
  return Object.entries(items ? { 0: items } : (properties ?? {})).flatMap(
    ([key, inner]) => [[key], ...pathsIn(inner).map(path => [key, ...path])],
  );
}

function withValueAt(record, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValueAt(record?.[key], rest, value);
  return key === '0' ? [inner] : { ...record, [key]: inner };
}

test('no ill-formed value in any field of any route fails the server', async () => {
  const random = createRandom(SEED);
  const { shop, ids } = await openBusyShop(server);
  await server.db.run(sql`update companies set plan = 'pro'`);
  const failures = [];

  for (const definition of walkedRoutes) {
    const paths = ['params', 'query', 'body']
      .filter(part => definition[part])
      .flatMap(part =>
        pathsIn(jsonSchemaOf(definition[part])).map(path => [part, ...path]),
      );
    if (definition.body) paths.push(['body']);

    // An id is kept for as long as the route finds it.
    const candidates = Object.values(ids);
    for (const path of paths.flatMap(one => Array(Number(TRIES)).fill(one))) {
      const value = random.pick(ILL_FORMED);
      const request = withValueAt(
        sampleRequest(definition, { ...ids, id: candidates[0] }),
        path,
        value,
      );
      const { status } = await send(shop, definition, request);
      if (status === 404) candidates.push(candidates.shift());
      if (status >= 500)
        failures.push([definition.route, path.join('.'), value]);
    }
  }
  assert.deepEqual(failures, []);
  assert.equal((await shop.get('/me')).user.role, 'hq');
  await assertBooksWhole(server);
});

test('a malformed field is named, with its line', async () => {
  const { shop, cable } = await openStockedShop(server);
  await assert.rejects(shop.buy([line(cable), line(cable, 1.5)]), {
    status: 400,
    field: 'lines.1.qty',
    line: 2,
  });
  await assert.rejects(
    shop.buy([line(cable, 1e6, { unitPrice: '9999999999' })]),
    { status: 400, field: 'lines' },
  );
  for (const price of ['1.999', '1,5', '-1', '1e3', 0.1 + 0.2]) {
    await assert.rejects(shop.addProduct({ price }), {
      status: 400,
      field: 'price',
    });
  }
});

test('a document holds 1,000 lines and 10,000 serials, and no more', async () => {
  const { shop, tv, cable } = await openStockedShop(server);
  const full = Array.from({ length: 1000 }, () =>
    line(
      tv,
      Array.from({ length: 10 }, () => randomUUID()),
    ),
  );

  await assert.rejects(shop.buy([...full, line(cable)]), {
    field: 'lines',
    message: /at most 1000/,
  });
  await assert.rejects(
    shop.buy(full.with(0, line(tv, [...full[0].serials, 'X']))),
    { field: 'lines', message: /at most 10000 serials/ },
  );
  await assert.rejects(shop.addProduct({ name: 'x'.repeat(1_100_000) }), {
    status: 413,
  });
  assertFields(await shop.buy(full), { qty: 10_000, total: '20000000.00' });
});
