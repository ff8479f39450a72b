import { ZERO } from '@nameplate/common/money';
import { sql } from '../../db/sql.js';
import { found } from '../../http/refusals.js';
import { partyVisibleTo } from '../../parties/queries.js';
import { describeAccuracy } from './accuracy.js';
import { latestContacts, refusesContact } from './calls/contacts.js';
import { suggestFor } from './calls/suggestions.js';
import { dayOf } from './days.js';
import { readHistories } from './histories.js';
import { appliancesOf } from './ownership.js';
import { readPreferences } from './preferences.js';
import { profileOf } from './profile.js';
import { openStudy } from './study/study.js';

const NO_PURCHASES = {
  standing: null,
  purchases: 0,
  spent: ZERO,
  firstPurchaseOn: null,
  lastPurchaseOn: null,
  typicalGapDays: null,
  prediction: null,
};

export async function getCustomer({ db, user }, id) {
  const customer = await db.row(sql`
    select p.id, p.name, p.phone from parties p
    where p.id = ${id} and p.type = 'customer' and ${partyVisibleTo(user)}`);
  return found(customer, 'customer');
}

/** Works from the journal, not the stored profile, so that a sale just posted counts. */
async function examine(context, id) {
  const customer = await getCustomer(context, id);
  const [{ findings }, [history], doNotContact] = await Promise.all([
    openStudy(context),
    readHistories(context, [id]),
    refusesContact(context, customer),
  ]);
  const today = dayOf(context.today);
  const profile = history ? profileOf(history, findings, today) : NO_PURCHASES;
  const [suggestions] =
    history && !doNotContact ? await suggestFor(context, [profile]) : [[]];
  return {
    customer: {
      ...customer,
      storeId: history?.lines.at(-1).storeId ?? context.storeIds[0],
      standing: profile.standing,
      doNotContact,
    },
    findings,
    profile,
    appliances: history ? appliancesOf(history, today) : [],
    suggestions,
  };
}

/** What to say to one customer, and what came of earlier calls. */
export async function readCallSheet(context, id) {
  const { customer, appliances, suggestions } = await examine(context, id);
  const contacts = await latestContacts(context, customer);
  return { customer, appliances, suggestions, contacts };
}

export async function customerInsight(context, id) {
  const { customer, findings, profile, appliances, suggestions } =
    await examine(context, id);
  const { purchases, spent, prediction } = profile;
  return {
    name: customer.name,
    storeIds: context.storeIds,
    customer,
    spent,
    purchaseFrequency: profile,
    repeatPurchaseRate: purchases > 0 ? (purchases - 1) / purchases : null,
    ...(await readPreferences(context, sql`${id}`)),
    appliances,
    prediction,
    accuracy: describeAccuracy(findings),
    suggestions,
  };
}
