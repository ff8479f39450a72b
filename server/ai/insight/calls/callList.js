import { sql, when } from '../../../db/sql.js';
import { dayOf } from '../days.js';
import { readHistories } from '../histories.js';
import { profileOf } from '../profile.js';
import { membersOf } from '../segments/members.js';
import { concernsOf } from './background.js';
import { byExpectedValue, suggestFor } from './suggestions.js';

const CALLS_A_WEEK = 30;

// Profiles know nothing of stock, so some candidates turn out to have no offer.
const CANDIDATES_A_CALL = 2;
const MOST_ROUNDS = 5;

const hasReason = (context, reason) =>
  reason === 'service'
    ? sql`exists (${concernsOf(context, sql`c.party_id`)})`
    : sql`${reason} = any(c.reasons)`;

async function readCandidates(context, study, { rules, reason }, limit) {
  const { db, company, today } = context;
  const rows = await db.rows(
    sql`
      select c.party_id ${membersOf(context, study, rules)} and c.call_value is not null
        ${when(reason, sql`and ${hasReason(context, reason)}`)}
        and not exists (
          select from customer_contacts t where t.company_id = ${company.id} and t.party_id = c.party_id
            and coalesce(t.rests_until > ${today}, true))
      order by c.call_value desc, c.party_id limit ${limit}`,
    { replan: true },
  );
  return rows.map(row => row.partyId);
}

async function bestSuggestions(context, study, customerIds, reason) {
  const histories = await readHistories(context, customerIds);
  const profiles = histories.map(history =>
    profileOf(history, study.findings, dayOf(context.today)),
  );
  return (await suggestFor(context, profiles)).flatMap(
    suggestions =>
      suggestions.find(({ kind }) => !reason || kind === reason) ?? [],
  );
}

/** One suggestion for each customer most worth a call, among those whom `rules` and `reason` admit. */
export async function listCalls(
  context,
  study,
  { most = CALLS_A_WEEK, ...filter },
) {
  const round = most * CANDIDATES_A_CALL;
  const waiting = await readCandidates(
    context,
    study,
    filter,
    round * MOST_ROUNDS,
  );
  const calls = [];
  while (waiting.length > 0 && calls.length < most) {
    const ids = waiting.splice(0, round);
    calls.push(...(await bestSuggestions(context, study, ids, filter.reason)));
  }
  return calls.sort(byExpectedValue).slice(0, most);
}
