import { HEADQUARTERS, ROLE_LABELS } from '@nameplate/common/roles';
import { createUser } from '../company/staff.js';
import { assignments, sql, valuesOf } from '../db/sql.js';
import { checkStore } from '../http/access.js';
import { atomically } from '../http/context.js';
import { conflict, found } from '../http/refusals.js';
import { issueCode, senderFor, wrongCode } from './codes.js';
import { hashPassword } from './passwords.js';
import { welcome } from './signIn.js';
import { limitFailures, throttle } from './throttle.js';

const INVITE_DAYS = 7;
const INVITES_PER_COMPANY = { most: 100, minutes: 24 * 60 };

const FIELDS = sql`id, login, role, store_ids, expires_at`;

export const listInvites = ({ db, company, now }) =>
  db.rows(sql`
    select ${FIELDS} from invites
    where company_id = ${company.id} and expires_at > ${now} and tries_left > 0
    order by expires_at desc`);

/** Inviting someone again replaces their code. */
export async function invite(context, { login, role, storeIds }) {
  const { db, user, company } = context;
  storeIds.forEach(storeId => checkStore(user, storeId));
  const sender = senderFor(context, login);
  if (
    await db.row(
      sql`select from users where auth_user_id = ${login} and company_id = ${company.id}`,
    )
  ) {
    throw conflict('already_exists', 'This person is already on your staff.', {
      field: 'login',
    });
  }
  await throttle(context, `invites by ${company.id}`, INVITES_PER_COMPANY);

  const { code, stored } = issueCode(context, INVITE_DAYS * 24 * 60);
  try {
    await sender.send({
      to: login,
      subject: `Join ${company.name} on Nameplate`,
      text: `${user.name} invites you to ${company.name} on Nameplate (${ROLE_LABELS[role]}). Open the app and choose "Use an invite code". Your code is ${code}. It works once, for ${INVITE_DAYS} days.`,
    });
  } catch (error) {
    context.log.error({ reason: error.message }, 'invite not sent');
    throw conflict(
      'not_sent',
      'The invite could not be sent. Check the address and try again.',
      { field: 'login' },
    );
  }

  const terms = { role, storeIds, ...stored };
  return db.row(sql`
    insert into invites ${valuesOf({ companyId: company.id, login, ...terms })}
    on conflict (login, company_id) do update set ${assignments(terms)}
    returning ${FIELDS}`);
}

export async function withdrawInvite({ db, company }, id) {
  found(
    await db.row(
      sql`delete from invites where id = ${id} and company_id = ${company.id} returning id`,
    ),
    'invite',
  );
}

export const join = (context, { login, code, name, password }) =>
  limitFailures(context, `the invite of ${login}`, async () => {
    const tried = await context.db.rows(sql`
      update invites set tries_left = tries_left - 1
      where login = ${login} and tries_left > 0 and expires_at > ${context.now}
      returning id`);
    const passwordHash = await hashPassword(password);

    return atomically(context, async inner => {
      const terms = await inner.db.row(sql`
        delete from invites
        where id = any(${tried.map(row => row.id)}) and code_hash = ${context.vault.digest(code)}
        returning company_id, role, store_ids`);
      if (!terms) throw wrongCode();
      const userId = await createUser(inner.db, {
        ...terms,
        login,
        name,
        passwordHash,
      });
      context.announce({
        companyId: terms.companyId,
        topic: 'company',
        roles: HEADQUARTERS,
      });
      return welcome(inner, userId);
    });
  });
