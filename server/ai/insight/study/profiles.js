// A study keeps a row for each customer, so that overviews and lists are plain SQL.
import { addDays } from '@nameplate/common/dates';
import { indexBy, unique } from '@nameplate/common/lists';
import { max } from 'd3-array';
import { insertAll, sql } from '../../../db/sql.js';
import { dayOf } from '../days.js';
import { callValue } from '../leads/leads.js';
import { profileOf } from '../profile.js';

const BATCH_SIZE = 250;

const SHAPE = {
  partyId: 'uuid',
  events: 'int',
  standing: 'text',
  purchases: 'int',
  spent: 'numeric',
  firstPurchaseOn: 'date',
  lastPurchaseOn: 'date',
  typicalGapDays: 'real',
  chanceOfBuying: 'float',
  expectedPurchases: 'float',
  expectedSpend: 'numeric',
  categories: 'text[]',
  brands: 'text[]',
  reasons: 'text[]',
  callValue: 'real',
};

/** A refit holds this advisory lock alone; those who only catch up share it. */
export const lockOf = scope => sql`hashtextextended(${scope}, 0)`;

/**
 * Counts each customer's sales entries and finished repairs from the eve of a
 * study on. Both only grow, so a count that differs marks a profile as behind.
 */
export function eventsSince({ company, storeIds }, madeOn) {
  const eve = addDays(madeOn, -1);
  return sql`
    select party_id, count(*) as events from (
      select party_id from sales_entries
      where store_id = any(${storeIds}) and date >= ${eve} and party_id is not null
      union all
      select customer_id from service_jobs
      where company_id = ${company.id} and status = 'done' and listed_at >= ${eve}
        and type = 'repair' and store_id = any(${storeIds})
    ) event group by party_id`;
}

function toRow({ history, leads, prediction, ...facts }, events) {
  const labels = field =>
    unique(history.lines.map(line => line.product[field]));
  return Object.assign(facts, prediction, {
    partyId: history.id,
    events: events.get(history.id)?.events ?? 0,
    categories: labels('category'),
    brands: labels('brand'),
    reasons: unique(leads.map(lead => lead.kind)),
    callValue: max(leads, ({ kind, wants }) =>
      callValue(kind, wants[0]?.price ?? 0, prediction),
    ),
  });
}

/**
 * Reads the customers' histories with `read` and stores their profiles. `events`
 * are the rows of `eventsSince`, which must have been read first. Two batches are
 * under way at a time, so that the database and this thread both keep busy.
 */
export function writeProfiles({ db, today }, study, { ids, events, read }) {
  const day = dayOf(today);
  const eventsById = indexBy(events, 'partyId');
  let next = 0;
  async function lane() {
    while (next < ids.length) {
      const histories = await read(ids.slice(next, (next += BATCH_SIZE)));
      const rows = histories.map(history =>
        toRow(profileOf(history, study.findings, day), eventsById),
      );
      await db.run(
        sql`${insertAll('customer_profiles', rows, SHAPE, { studyId: study.id })} on conflict do nothing`,
      );
    }
  }
  return Promise.all([lane(), lane()]);
}
