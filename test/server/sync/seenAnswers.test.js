import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SeenAnswers } from '../../../src/store/SeenAnswers.js';

function memoryShelf() {
  const values = {};
  return {
    readAll: async () => values,
    write: async written => Object.assign(values, written),
    remove: async key => delete values[key],
  };
}

test('an answer comes back after a restart, without ID numbers', async () => {
  const shelf = memoryShelf();
  await new SeenAnswers(shelf).keep(
    '/claims',
    { status: 'open', storeId: 'one', cursor: null },
    { items: [{ buyerName: 'Chen Yu', idNumberEnding: '002X' }] },
  );
  const restarted = new SeenAnswers(shelf);
  await restarted.restore();
  assert.deepEqual(
    restarted.get('/claims', { storeId: 'one', status: 'open' }),
    {
      items: [{ buyerName: 'Chen Yu', idNumberEnding: null }],
    },
  );
});

test('the answers opened longest ago make way, by number and by size', async () => {
  const shelf = memoryShelf();
  const seen = new SeenAnswers(shelf);
  const open = (id, note) => seen.keep(`/jobs/${id}`, undefined, { id, note });
  const storedCount = async () => Object.keys(await shelf.readAll()).length;

  for (let id = 1; id <= 400; id++) await open(id);
  await open(1);
  await open(401);
  assert.deepEqual(seen.get('/jobs/1'), { id: 1 });
  assert.equal(seen.get('/jobs/2'), undefined);
  assert.equal(await storedCount(), 400);

  for (let id = 1; id <= 10; id++) await open(id, 'x'.repeat(450_000));
  assert.equal(await storedCount(), 8);
});
