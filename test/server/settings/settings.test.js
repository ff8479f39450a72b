import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { readSettings } from '../../../server/settings.js';
import { writeKeyFile } from '../../support/appStores/local.js';
import { assertFields } from '../../support/assertions.js';

const key = randomBytes(32);
const required = {
  DATABASE_URL: 'postgresql://nameplate@localhost/nameplate',
  PORT: '3000',
  PUBLIC_URL: 'https://shop.example.com/',
  DATA_KEY: key.toString('base64'),
};

const assertNamed = (environment, names) =>
  assert.throws(
    () => readSettings(environment),
    ({ message }) => {
      assert.deepEqual(message.match(/^\w+(?= must )/gm), names);
      return true;
    },
  );

test('four settings are enough, and the rest default to what is safe', () => {
  assertFields(readSettings({ ...required, SMTP_URL: '' }), {
    PORT: 3000,
    HOST: '127.0.0.1',
    PUBLIC_URL: 'https://shop.example.com',
    DATA_KEY: key,
    SMTP_URL: undefined,
    ALLOW_TEST_PURCHASES: false,
  });
});

test('each missing setting is named', () => {
  assertNamed({}, Object.keys(required));
  for (const name of Object.keys(required))
    assertNamed({ ...required, [name]: '' }, [name]);
});

test('each wrong setting is named', () => {
  const noKey = writeKeyFile({ issuer_id: 'a', key_id: 'b', key: 'not a key' });
  const wrong = {
    DATABASE_URL: ['mysql://localhost/nameplate'],
    PORT: ['http', '70000', '30.5'],
    PUBLIC_URL: ['shop.example.com', 'https://', 'http://shop.example.com'],
    DATA_KEY: ['not base64!', randomBytes(16).toString('base64')],
    TRUSTED_PROXIES: ['my proxy', '10.0.0.0/8, everyone'],
    LOG_LEVEL: ['loud'],
    SMTP_URL: ['mail.example.com', 'smtp://mail.example.com:port'],
    SMS_URL: ['http://sms.example.com'],
    APPLE_KEY_FILE: ['missing.json', noKey],
    GOOGLE_KEY_FILE: ['missing.json', noKey],
    ALLOW_TEST_PURCHASES: ['perhaps'],
  };
  for (const [name, values] of Object.entries(wrong)) {
    for (const value of values)
      assertNamed({ ...required, [name]: value }, [name]);
  }
});

test('plain HTTP is for this machine only', () => {
  const PUBLIC_URL = 'http://localhost:3000';
  assertFields(readSettings({ ...required, PUBLIC_URL }), { PUBLIC_URL });
  assertNamed({ ...required, PUBLIC_URL: 'http://localhost.example.com' }, [
    'PUBLIC_URL',
  ]);
});
