import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import {
  createMailer,
  createSmsGateway,
} from '../../../server/auth/senders.js';
import { startTestServer } from '../../support/server.js';
import { newLogin, openShop } from '../../support/shop.js';

const server = await startTestServer({ mail: undefined, sms: undefined });

async function portOf(listener, t) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  return listener.address().port;
}

test('mail goes out by SMTP', async t => {
  let received;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _, done) {
      received = await text(stream);
      done();
    },
  });
  const mailer = createMailer(
    `smtp://127.0.0.1:${await portOf(smtp.server, t)}`,
    'shop@example.com',
  );
  await mailer.send({
    to: 'sam@example.com',
    subject: 'Join\r\nBcc: x@example.com',
    text: 'Your code is 1.',
  });

  assert.match(received, /^To: sam@example.com\r$.*Your code is 1\./ms);
  assert.doesNotMatch(received, /^Bcc:/m);
});

test('a text message is posted to the gateway, whose refusal is an error', async t => {
  const received = [];
  const gateway = createServer(async (request, response) => {
    received.push([
      request.url,
      request.headers.authorization,
      await json(request),
    ]);
    response
      .writeHead(received.length === 1 ? 202 : 503, { connection: 'close' })
      .end();
  });
  const sms = createSmsGateway(
    `http://shop:p%40ss@127.0.0.1:${await portOf(gateway, t)}/send?from=1`,
  );
  const message = { to: '+8613800138000', text: 'Your code is 1.' };

  await sms.send(message);
  assert.deepEqual(received, [
    ['/send?from=1', `Basic ${btoa('shop:p@ss')}`, message],
  ]);
  await assert.rejects(sms.send(message), /503/);
});

test('a server that cannot send says so', async () => {
  const shop = await openShop(server);
  await assert.rejects(
    shop.post('/invites', { login: newLogin(), role: 'hq', storeIds: [] }),
    /not set up to send e-mail/,
  );
  await assert.rejects(
    shop.post('/auth/send-code', { login: '13800138000' }),
    /not set up to send text messages/,
  );
});
