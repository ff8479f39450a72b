import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they spell the same accented or full-width letter.
const asTyped = password => password.normalize('NFKC');

export const hashPassword = password => hash(asTyped(password));

const decoyHash = await hashPassword(randomUUID());

/** Takes as long without a user as with one, so its timing tells nothing. */
export const isPasswordOf = (user, password) =>
  verify(user?.passwordHash ?? decoyHash, asTyped(password));
