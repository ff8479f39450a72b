import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOCUMENT_TYPES } from '@nameplate/common/documentTypes';
import { createRandom } from '../../../dev/random.js';
import { join, raw, sql } from '../../../server/db/sql.js';
import { assertBooksWhole } from '../../support/assertions.js';
import { startTestServer } from '../../support/server.js';
import { line, openShop } from '../../support/shop.js';
import { documentMoves } from './documentMoves.js';
import { moneyMoves } from './moneyMoves.js';

// Set these to search further.
const { SEED = 'books', STEPS = 600 } = process.env;

const MOVES = [...documentMoves, ...moneyMoves];

const TABLES = [
  'documents',
  'document_lines',
  'document_counters',
  'line_uses',
  'stock_levels',
  'serial_units',
  'accounts',
  'party_balances',
  'sales_entries',
  'profit_entries',
  'subsidy_orders',
  'subsidy_steps',
  'vouchers',
  'open_items',
];

const server = await startTestServer();

async function openWorld() {
  const shop = await openShop(server);
  await shop.patch('/company', { crossStoreReturns: true });
  const add = (name, fields) =>
    shop.addProduct({ name, cost: '33.33', subsidyEligible: true, ...fields });
  const [tv, cable] = [
    await add('TV', { serialTracked: true }),
    await add('Cable'),
  ];
  return {
    shop,
    random: createRandom(SEED),
    places: [shop.place, await shop.addWarehouse(), await shop.addStore()],
    products: {
      tv,
      cable,
      kit: await add('Kit', {
        serialTracked: true,
        components: [line(tv), line(cable)],
      }),
      pair: await add('Pair', { components: [line(cable, 2)] }),
    },
    customers: [await shop.addCustomer('Chen'), await shop.addCustomer('Dan')],
    supplier: await shop.supplier(),
    documents: [],
  };
}

const fingerprint = () =>
  server.db.rows(
    join(
      TABLES.map(
        table => sql`select sum(hashtext(t::text)) from ${raw(table)} t`,
      ),
      ' union all ',
    ),
  );

test('the books are whole after every random posting and void, and a refusal changes nothing', async () => {
  const world = await openWorld();
  const happened = new Set();

  for (let step = 0; step < STEPS; step += 1) {
    const [move] = world.random.weighted(MOVES, ([, weight]) => weight);
    const before = await fingerprint();
    try {
      happened.add(await move(world));
    } catch (error) {
      if (!(error.status < 500)) throw error;
      happened.add('refusal');
      assert.deepEqual(await fingerprint(), before, error.message);
    }
    await assertBooksWhole(server);
  }

  const expected = [
    ...Object.keys(DOCUMENT_TYPES),
    'refusal',
    'close',
    'void of purchase',
    'void of sale',
    'receipt',
    'refund',
    'reversal',
    'settle',
    'undo',
  ];
  assert.deepEqual(
    expected.filter(kind => !happened.has(kind)),
    [],
  );
});
