import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { dropDatabase, prepareDatabase } from '../../../dev/postgres.js';
import { openShop } from '../../support/shop.js';

dotenv.config({ quiet: true });

const entry = fileURLToPath(
  new URL('../../../server/main.js', import.meta.url),
);

const startMain = settings =>
  spawn(process.execPath, [entry], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://shop.example.com',
      DATA_KEY: randomBytes(32).toString('base64'),
      LOG_LEVEL: 'info',
      APPLE_KEY_FILE: '',
      GOOGLE_KEY_FILE: '',
      ...settings,
    },
  });

async function addressOf(child) {
  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (url) return url;
  }
  throw new Error(await text(child.stderr));
}

test('a wrong setting stops start-up with one line that names it', async () => {
  const child = startMain({ DATABASE_URL: 'nameplate' });
  const [message, [code]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);
  assert.match(message, /^DATABASE_URL must .*\n$/);
  assert.equal(code, 1);
});

test('the production entry serves with no stand-in, and stops when asked', async t => {
  const database = `nameplate_test_main_${process.pid}`;
  const { connectionString } = await prepareDatabase(database);
  const child = startMain({ DATABASE_URL: connectionString });
  t.after(() => child.kill('SIGKILL'));
  t.after(() => dropDatabase(database));

  const shop = await openShop({ url: await addressOf(child) });
  const previewReceipt = {
    appStore: 'apple',
    token: `paid.${shop.company.id}`,
  };
  await assert.rejects(shop.post('/subscription/receipts', previewReceipt), {
    code: 'not_on_sale',
  });
  assert.equal((await shop.get('/subscription')).isOnSale, false);

  child.kill('SIGTERM');
  assert.deepEqual(await once(child, 'exit'), [0, null]);
});
