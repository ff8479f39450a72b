// Mail and SMS share one interface: send({ to, subject, text }).
import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMailer(smtpUrl, from) {
  const url = new URL(smtpUrl);
  for (const limit of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(limit, TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from });
  return { send: message => transport.sendMail(message) };
}

/** Posts `{ to, text }` as JSON. A user and password in the address are sent as Basic authorisation. */
export function createSmsGateway(gatewayUrl) {
  const { username, password, origin, pathname, search } = new URL(gatewayUrl);
  const credentials = Buffer.from(
    decodeURIComponent(`${username}:${password}`),
  ).toString('base64');
  return {
    async send({ to, text }) {
      const response = await fetch(origin + pathname + search, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(username && { authorization: `Basic ${credentials}` }),
        },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok)
        throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
