import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

export function listenUntilTestsEnd(app) {
  after(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

export function createKeyPair(type, options) {
  const { publicKey, privateKey } = generateKeyPairSync(type, options);
  return {
    publicKey,
    privateKey,
    pem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
}

export function writeKeyFile(content) {
  const folder = mkdtempSync(join(tmpdir(), 'nameplate-'));
  after(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'key.json');
  writeFileSync(path, JSON.stringify(content));
  return path;
}
