import { z } from 'zod';
import { currency, timeZone } from './company.js';
import { login, requiredText } from './fields.js';

const password = z
  .string('Enter a password.')
  .max(200, 'Use at most 200 characters.');
const newPassword = password.min(8, 'Use at least 8 characters.');
const name = requiredText(80);
const code = requiredText(20).overwrite(typed =>
  typed.normalize('NFKC').replace(/[\s-]/g, ''),
);

export const signIn = z.object({
  login,
  password: password.min(1, 'Enter your password.'),
});

export const registration = z.object({
  name,
  login,
  password: newPassword,
  companyName: name,
  storeName: name,
  currency,
  timeZone,
});

export const joining = z.object({ login, code, name, password: newPassword });
export const codeRequest = z.object({ login });
export const passwordReset = z.object({ login, code, password: newPassword });
export const passwordChange = z.object({
  currentPassword: signIn.shape.password,
  password: newPassword,
});
