import { createUser } from '../company/staff.js';
import { createStore } from '../company/stores.js';
import { sql, valuesOf } from '../db/sql.js';
import { atomically } from '../http/context.js';
import { hashPassword } from './passwords.js';
import { welcome } from './signIn.js';
import { limitFailures, throttle } from './throttle.js';

const REGISTRATIONS_PER_ADDRESS = { most: 500, minutes: 60 };

async function createCompany(
  context,
  { companyName, currency, timeZone, storeName, ...owner },
) {
  const company = await context.db.row(sql`
    insert into companies ${valuesOf({ name: companyName, currency, timeZone })} returning id`);
  await createStore(
    { ...context, company, announce: () => {} },
    { name: storeName },
  );
  const userId = await createUser(context.db, {
    ...owner,
    companyId: company.id,
    role: 'hq',
    storeIds: [],
  });
  return welcome(context, userId);
}

export async function register(context, { password, ...form }) {
  await throttle(
    context,
    `registrations from ${context.ip}`,
    REGISTRATIONS_PER_ADDRESS,
  );
  return limitFailures(context, form.login, async () => {
    const passwordHash = await hashPassword(password);
    return atomically(context, inner =>
      createCompany(inner, { ...form, passwordHash }),
    );
  });
}
