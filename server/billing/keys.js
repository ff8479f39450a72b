import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const filled = z.string().min(1);
const readJson = (path, shape) =>
  z.object(shape).parse(JSON.parse(readFileSync(path)));

export function readAppleKey(path) {
  const file = readJson(path, {
    issuer_id: filled,
    key_id: filled,
    key: filled,
  });
  return {
    issuerId: file.issuer_id,
    keyId: file.key_id,
    privateKey: createPrivateKey(file.key),
  };
}

export function readGoogleKey(path) {
  const file = readJson(path, {
    client_email: filled,
    private_key: filled,
    token_uri: z.url(),
  });
  return {
    email: file.client_email,
    tokenUrl: file.token_uri,
    privateKey: createPrivateKey(file.private_key),
  };
}
