import { randomInt } from 'node:crypto';
import { addMinutes } from '@nameplate/common/dates';
import { isEmail } from '@nameplate/common/schemas/fields';
import { conflict, invalid } from '../http/refusals.js';

const DIGITS = 8;
const TRIES = 5;

/** A code to send, and what is stored of it. */
export function issueCode({ vault, now }, minutes) {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  return {
    code,
    stored: {
      codeHash: vault.digest(code),
      triesLeft: TRIES,
      expiresAt: addMinutes(now, minutes),
    },
  };
}

export const wrongCode = () =>
  invalid('code', 'That code is wrong or has expired.');

export function senderFor({ mail, sms }, login) {
  const sender = isEmail(login) ? mail : sms;
  if (sender) return sender;
  const messages = isEmail(login) ? 'e-mail' : 'text messages';
  throw conflict(
    'cannot_send',
    `This server is not set up to send ${messages}. Ask whoever runs it to turn that on.`,
    { field: 'login' },
  );
}
