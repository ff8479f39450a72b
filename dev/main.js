import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'vite';
import { runCommand } from '../server/command.js';
import { DEV_DATABASE } from './postgres.js';
import { startDevServer } from './server.js';
import { previewConfig } from './vite.js';

function devDataKey() {
  const file = new URL('../.dev/data-key', import.meta.url);
  if (!existsSync(file)) {
    mkdirSync(new URL('.', file), { recursive: true });
    writeFileSync(file, randomBytes(32), { mode: 0o600 });
  }
  return readFileSync(file);
}

await runCommand(async ({ PORT = 3000, PREVIEW_PORT = 5173 }) => {
  const publicUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
  const server = await startDevServer({
    database: DEV_DATABASE,
    port: Number(PORT),
    dataKey: devDataKey(),
    publicUrl,
  });
  const preview = await createServer(
    previewConfig({ port: Number(PREVIEW_PORT), serverUrl: server.url }),
  );
  await preview.listen();
  console.log(`Nameplate is at ${publicUrl}\nIts API is at ${server.url}/api`);
});
