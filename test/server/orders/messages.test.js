import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { linesIn } from '../../../server/ai/orders/lines.js';
import { shopCatalogue } from './catalogue.js';
import { CHATS } from './chats.js';
import { MESSAGES } from './messages.js';

const GROUPS = Object.entries({ ...MESSAGES, ...CHATS });

const summarise = lines =>
  lines.map(line => `${line.qty} ${line.productId ?? '?'}`).join(', ');

for (const [group, cases] of GROUPS) {
  describe(group, () => {
    for (const [message, expected] of cases) {
      test(JSON.stringify(message), async () => {
        assert.equal(
          summarise(await linesIn(message, shopCatalogue)),
          expected,
        );
      });
    }
  });
}

test('a line quotes each count that went into it', async () => {
  const [{ qty, wording }] = await linesIn(
    '2 toasters, 1 microwave, 3 toasters',
    shopCatalogue,
  );
  assert.deepEqual([qty, wording], [5, '2 toasters … 3 toasters']);
});

test('any jumble of words gives well-formed lines', async () => {
  const words = GROUPS.flatMap(([, cases]) =>
    cases.flatMap(([message]) => message.match(/\w+|[^\w ]{1,3}/gu)),
  );
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 9 },
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const isWellFormed = async (pieces, space) => {
    for (const line of await linesIn(pieces.join(space), shopCatalogue)) {
      assert.ok(line.name.trim());
      assert.ok(Number.isInteger(line.qty) && line.qty > 0);
      assert.equal(line.productId !== null, line.confidence >= 0.6);
      assert.ok(line.confidence >= 0 && line.confidence <= 1);
    }
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(piece, { minLength: 3, maxLength: 20 }),
      fc.constantFrom('', ' '),
      isWellFormed,
    ),
    { seed: 1, numRuns: 1000 },
  );
});
