import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { linesIn } from '../../../server/ai/orders/lines.js';
import { shopCatalogue } from './catalogue.js';
import { MESSAGES } from './messages.js';

const summarise = lines =>
  lines.map(line => `${line.qty} ${line.productId ?? '?'}`).join(', ');

for (const [group, cases] of Object.entries(MESSAGES)) {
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
