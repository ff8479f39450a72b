// A repair request from the public page. Whatever it matches among our customers
// and serials, the visitor is told the same.
import { addMinutes, localDate } from '@nameplate/common/dates';
import { digitsOf } from '@nameplate/common/schemas/jobs';
import { PARTY_DEFAULTS } from '@nameplate/common/schemas/parties';
import { partySearchText } from '@nameplate/common/search';
import { throttle } from '../auth/throttle.js';
import { matches, sql, valuesOf } from '../db/sql.js';
import { atomically } from '../http/context.js';
import { lockSoldUnit, objectionTo } from './units.js';
import { insertJob } from './write.js';

const PER_ADDRESS = { most: 5, minutes: 60 };
const PER_STORE = { most: 60, minutes: 60 };
const REPEAT_MINUTES = 10;

/** The customer with that phone number; of a family who share one, the unit's owner. */
function findByPhone({ db, company }, { storeId, phone }, unit) {
  const digits = digitsOf(phone);
  return db.row(
    sql`
      select id from parties
      where company_id = ${company.id} and type = 'customer'
        and (shared_across_stores or store_id = ${storeId})
        and ${matches(sql`search_text`, digits)} and regexp_replace(phone, '[^0-9]', '', 'g') = ${digits}
      order by id = ${unit?.customerId ?? null} desc, created_at limit 1`,
    { replan: true },
  );
}

function addCustomer({ db, company, now, announce }, request) {
  const { requestedBy: name, phone, address } = request;
  const customer = {
    ...PARTY_DEFAULTS,
    companyId: company.id,
    type: 'customer',
    name,
    phone,
    address,
    searchText: partySearchText({ name, phone }),
    createdAt: now,
  };
  announce({ companyId: company.id, topic: 'parties' });
  return db.row(sql`insert into parties ${valuesOf(customer)} returning id`);
}

/** A store's requests take turns, so that a double tap makes one job and one customer. */
async function isRepeat(
  { db, now },
  { storeId, phone, appliance, serial, note },
) {
  await db.run(sql`select from stores where id = ${storeId} for no key update`);
  return db.row(sql`
    select from service_jobs
    where store_id = ${storeId} and is_open and created_at > ${addMinutes(now, -REPEAT_MINUTES)}
      and (phone, appliance, serial, note) = (${phone}, ${appliance}, ${serial}, ${note})`);
}

async function openRequest(context, request) {
  if (await isRepeat(context, request)) return;
  const unit = await lockSoldUnit(context, request.serial);
  const customer =
    (await findByPhone(context, request, unit)) ??
    (await addCustomer(context, request));
  const job = { ...request, type: 'repair', customerId: customer.id };
  // Staff see the objection on the job, and cannot dispatch it as it stands.
  const isObjectedTo = objectionTo(job, unit, context.company);
  await insertJob(context, job, isObjectedTo ? null : unit);
}

export async function requestRepair(
  context,
  { company, store },
  { name, ...form },
) {
  await throttle(context, `repair requests from ${context.ip}`, PER_ADDRESS);
  await throttle(context, `repair requests to ${store.id}`, PER_STORE);
  const today = localDate(context.now, company.timeZone);
  await atomically({ ...context, company, today }, inner =>
    openRequest(inner, { ...form, requestedBy: name, storeId: store.id }),
  );
}
