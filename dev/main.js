import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'vite';
import { runCommand } from '../server/command.js';
import { loadDemo } from './demo/load.js';
import { DEMO_LOGINS } from './demo/people.js';
import { DEV_DATABASE, prepareDatabase } from './postgres.js';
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
  const settings = { dataKey: devDataKey(), publicUrl };
  const connection = await prepareDatabase(DEV_DATABASE);
  console.log('Bringing the demo company up to today…');
  // Whoever has been trying the app may have changed what the demo counts on.
  await loadDemo(connection, settings).catch(error =>
    console.error(`The demo company stays behind: ${error.message}`),
  );

  const server = await startDevServer({
    ...settings,
    database: DEV_DATABASE,
    port: Number(PORT),
    logins: DEMO_LOGINS,
  });
  const preview = await createServer(
    previewConfig({ port: Number(PREVIEW_PORT), serverUrl: server.url }),
  );
  await preview.listen();
  console.log(`Nameplate is at ${publicUrl}\nIts API is at ${server.url}/api`);
});
