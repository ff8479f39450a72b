import { readWorkspace } from '../company/workspace.js';
import { sql } from '../db/sql.js';
import { Refusal } from '../http/refusals.js';
import { isPasswordOf } from './passwords.js';
import { findSession, startSession } from './sessions.js';
import { limitFailures } from './throttle.js';

export const findActiveUser = (db, login) =>
  db.row(
    sql`select id, company_id, password_hash from users where auth_user_id = ${login} and is_active`,
  );

/** Starts a session, and answers all that the app needs to open. */
export async function welcome(context, userId) {
  const token = await startSession(context, userId);
  const session = await findSession(context, token);
  return { token, ...(await readWorkspace({ ...context, ...session })) };
}

export const signIn = (context, { login, password }) =>
  limitFailures(context, login, async () => {
    const user = await findActiveUser(context.db, login);
    if (!(await isPasswordOf(user, password))) {
      throw new Refusal(
        401,
        'wrong_credentials',
        'The phone number, e-mail or password is wrong.',
      );
    }
    return welcome(context, user.id);
  });
