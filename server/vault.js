import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Everything that depends on DATA_KEY, which the database never sees. */
export function createVault(dataKey) {
  const keyFor = purpose =>
    Buffer.from(hkdfSync('sha256', dataKey, '', purpose, 32));
  const sealKey = keyFor('seal');
  const digestKey = keyFor('digest');

  return {
    /** A keyed hash, so that even a six-digit code cannot be tried out against a stolen table. */
    digest: text => createHmac('sha256', digestKey).update(text).digest(),

    /** Encrypts text or bytes into nonce, tag and ciphertext. */
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, sealKey, nonce);
      const sealed = Buffer.concat([cipher.update(plain), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), sealed]);
    },

    open(sealed) {
      const bodyStart = NONCE_BYTES + TAG_BYTES;
      const decipher = createDecipheriv(
        CIPHER,
        sealKey,
        sealed.subarray(0, NONCE_BYTES),
      );
      decipher.setAuthTag(sealed.subarray(NONCE_BYTES, bodyStart));
      return Buffer.concat([
        decipher.update(sealed.subarray(bodyStart)),
        decipher.final(),
      ]);
    },
  };
}
