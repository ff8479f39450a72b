import { assignments, sql, valuesOf } from '../db/sql.js';
import { atomically } from '../http/context.js';
import { invalid } from '../http/refusals.js';
import { issueCode, senderFor, wrongCode } from './codes.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSessionsOf } from './sessions.js';
import { findActiveUser, welcome } from './signIn.js';
import { limitFailures, throttle } from './throttle.js';

const CODE_MINUTES = 15;
const CODES_PER_LOGIN = { most: 5, minutes: 60 };
const CODES_PER_ADDRESS = { most: 50, minutes: 60 };

/** Answers alike whether or not the account exists. */
export async function sendSignInCode(context, { login }) {
  const sender = senderFor(context, login);
  await throttle(context, `codes from ${context.ip}`, CODES_PER_ADDRESS);
  await throttle(context, `codes for ${login}`, CODES_PER_LOGIN);
  // Not awaited: a slower or failed answer would give the account away.
  deliverCode(context, sender, login).catch(error =>
    context.log.error({ reason: error.message }, 'sign-in code not sent'),
  );
}

async function deliverCode(context, sender, login) {
  const user = await findActiveUser(context.db, login);
  if (!user) return;
  const { code, stored } = issueCode(context, CODE_MINUTES);
  await context.db.run(sql`
    insert into sign_in_codes ${valuesOf({ userId: user.id, ...stored })}
    on conflict (user_id) do update set ${assignments(stored)}`);
  await sender.send({
    to: login,
    subject: 'Your Nameplate sign-in code',
    text: `Your Nameplate sign-in code is ${code}. It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.`,
  });
}

async function replacePassword(context, user, password) {
  const passwordHash = await hashPassword(password);
  return atomically(context, async inner => {
    await inner.db.run(
      sql`update users set password_hash = ${passwordHash} where id = ${user.id}`,
    );
    await endSessionsOf(inner, user);
    return welcome(inner, user.id);
  });
}

// Counted apart from sign-ins: whoever forgot a password has often just used those up.
export const resetPassword = (context, { login, code, password }) =>
  limitFailures(context, `the code of ${login}`, async () => {
    const { db, vault, now } = context;
    const user = await db.row(sql`
      update sign_in_codes set tries_left = tries_left - 1 from users u
      where u.id = user_id and u.auth_user_id = ${login} and u.is_active
        and tries_left > 0 and expires_at > ${now}
      returning u.id, u.company_id`);
    const spent = await db.row(sql`
      delete from sign_in_codes where user_id = ${user?.id} and code_hash = ${vault.digest(code)}
      returning user_id`);
    if (!spent) throw wrongCode();
    return replacePassword(context, user, password);
  });

export const changePassword = (context, { currentPassword, password }) =>
  limitFailures(context, context.user.authUserId, async () => {
    const user = await findActiveUser(context.db, context.user.authUserId);
    if (!(await isPasswordOf(user, currentPassword))) {
      throw invalid('currentPassword', 'That is not your current password.');
    }
    return replacePassword(context, user, password);
  });
