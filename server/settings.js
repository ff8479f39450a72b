import { z } from 'zod';
import { readAppleKey, readGoogleKey } from './billing/keys.js';

const isLocal = url =>
  ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);

const address = (protocol, example, canParse = URL.canParse) => {
  const isValid = url => protocol.test(url) && canParse(url);
  const hint = `must be an address such as ${example}`;
  return z.string(hint).refine(isValid, { error: hint, abort: true });
};

const webAddress = example =>
  address(/^https?:\/\//, example).refine(
    url => url.startsWith('https:') || isLocal(url),
    'must use https unless it is on this machine',
  );

const keyFile = (read, hint) =>
  z.string().transform((path, { issues }) => {
    try {
      return read(path);
    } catch {
      issues.push({ code: 'custom', message: `must be the path of ${hint}` });
      return z.NEVER;
    }
  });

const proxy = z.union([
  z.literal('loopback'),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const isProxyList = list =>
  list.split(',').every(item => proxy.safeParse(item.trim()).success);

const KEY_HINT =
  'must be 32 bytes in base64, as `openssl rand -base64 32` prints';
const PORT_HINT = 'must be a port number';

const schema = z.object({
  DATABASE_URL: address(
    /^postgres(ql)?:\/\//,
    'postgresql://user:password@host/nameplate',
    // A socket's address has a user but no host.
    url => URL.canParse(url.replace('@/', '@localhost/')),
  ),
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65535, PORT_HINT),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress('https://shop.example.com').transform(url =>
    url.replace(/\/+$/, ''),
  ),
  DATA_KEY: z
    .base64(KEY_HINT)
    .transform(text => Buffer.from(text, 'base64'))
    .refine(key => key.length === 32, KEY_HINT),
  TRUSTED_PROXIES: z
    .string()
    .refine(isProxyList, 'must be IP addresses or ranges, with commas between')
    .default('loopback'),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info'], 'must be error, warn or info')
    .default('info'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host').optional(),
  MAIL_FROM: z.string().optional(),
  SMS_URL: webAddress('https://sms.example.com/send').optional(),
  APPLE_KEY_FILE: keyFile(
    readAppleKey,
    'a JSON file with issuer_id, key_id and key',
  ).optional(),
  GOOGLE_KEY_FILE: keyFile(
    readGoogleKey,
    "a service account's JSON key",
  ).optional(),
  ALLOW_TEST_PURCHASES: z.stringbool('must be true or false').default(false),
});

export class SettingsError extends Error {}

/** Reads all settings, or only those in `names`. An empty one counts as not set. */
export function readSettings(environment, names = Object.keys(schema.shape)) {
  const wanted = schema.pick(
    Object.fromEntries(names.map(name => [name, true])),
  );
  const result = wanted.safeParse(
    Object.fromEntries(
      names.map(name => [name, environment[name] || undefined]),
    ),
  );
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    issue => `${issue.path[0]} ${issue.message}.`,
  );
  throw new SettingsError(faults.join('\n'));
}
