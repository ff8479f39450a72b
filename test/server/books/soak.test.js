import assert from 'node:assert/strict';
import { test } from 'node:test';
import { soak } from '../../../bench/soak/soak.js';

test('two servers lose and repeat nothing while one is killed and connections are cut', async () => {
  const tally = await soak({
    documents: 400,
    clients: 32,
    faults: 2,
    minutes: 3,
  });
  assert.deepEqual(
    Object.keys(tally).filter(kind => tally[kind] === 0),
    [],
  );
});
