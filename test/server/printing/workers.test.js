import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inWorker } from '../../../server/workers.js';

test('a worker turns away what does not fit in its queue, and takes more once that is done', async () => {
  const double = inWorker(new URL('double.js', import.meta.url));
  const results = await Promise.allSettled(
    Array.from({ length: 40 }, (_, n) => double(n)),
  );
  assert.equal(results[31].value, 62);
  assert.equal(results[39].reason.status, 429);
  assert.equal(await double(50), 100);
});
