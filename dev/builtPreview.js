import { randomBytes } from 'node:crypto';
import getPort from 'get-port';
import { build, preview } from 'vite';
import { startDevServer } from './server.js';
import { previewConfig } from './vite.js';

/** The server and a bundled preview on free ports, for tests and benchmarks. */
export async function startBuiltPreview(settings) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const server = await startDevServer({
    port: 0,
    dataKey: randomBytes(32),
    publicUrl: url,
    ...settings,
  });
  await build(previewConfig({}));
  const site = await preview(previewConfig({ port, serverUrl: server.url }));
  return { ...server, url, close: () => site.close().then(server.close) };
}
