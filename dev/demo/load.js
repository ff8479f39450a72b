// Makes the demo company by living its days through the real API, on a server
// whose clock is set to each day in turn.
import { readdirSync } from 'node:fs';
import {
  addDays,
  daysBetween,
  instantAt,
  localDate,
} from '@nameplate/common/dates';
import { buildServer } from '../../server/app.js';
import { openDatabase } from '../../server/db/database.js';
import { sql } from '../../server/db/sql.js';
import { createClient } from '../../test/support/client.js';
import { createRandom } from '../random.js';
import { createOutbox } from '../standIns/outbox.js';
import { foundCompany } from './founding.js';
import { DEMO_LOGINS, TIME_ZONE } from './people.js';
import { sellAppliance, trade } from './trade.js';
import { readWorld } from './world.js';

const TRADING_DAYS = 3 * 365;
const SIGN_IN_EVERY_DAYS = 85;

// The shop's first years, as [years ago, category], so that some units are due for replacing.
const EARLY_SALES = [
  [12.7, 'Refrigerator'],
  [10.1, 'Washing machine'],
  [9.8, 'Air conditioner'],
  [7.2, 'TV'],
];
const SALES_PER_EARLY_DAY = 6;

const AREAS = new URL('areas/', import.meta.url);

/** Runs through a day's opening hours, a little with each request, and never past the real time. */
function createShopClock() {
  let time;
  let closing;
  const clock = () => new Date((time += Math.max((closing - time) / 40, 1)));
  clock.open = date => {
    closing = Math.min(
      Date.parse(instantAt(`${date}T21:00`, TIME_ZONE)),
      Date.now() - 5000,
    );
    time = Math.max(
      Date.parse(instantAt(date, TIME_ZONE)),
      closing - 12 * 3_600_000,
    );
  };
  return clock;
}

async function withServer(services, work) {
  const outbox = createOutbox();
  const app = await buildServer({
    ...services,
    mail: outbox,
    logger: { level: 'error' },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return work({ outbox, clientFor: token => createClient(url, token) }).finally(
    () => app.close(),
  );
}

/** In one transaction, so that an interrupted start leaves no half of a company. */
const found = services =>
  services.db.transaction(async db => {
    const company = await withServer(
      { ...services, db: { ...services.db, ...db } },
      foundCompany,
    );
    await db.run(
      sql`update companies set plan = 'pro' where id = ${company.id}`,
    );
  });

async function live({ clock, db }, clientFor, lastDate, today) {
  const areas = await Promise.all(
    readdirSync(AREAS).map(file => import(new URL(file, AREAS))),
  );
  const daysToLive = Math.min(
    lastDate ? daysBetween(lastDate, today) : Infinity,
    TRADING_DAYS + 1,
  );
  const isTopUp = daysToLive <= TRADING_DAYS;
  let world;

  async function open(daysAgo) {
    const date = addDays(today, -daysAgo);
    const isLongAgo = daysAgo > TRADING_DAYS;
    const isFirst = daysAgo === TRADING_DAYS;
    clock.open(date);
    if (!world || isLongAgo || isFirst || daysAgo % SIGN_IN_EVERY_DAYS === 1)
      world = await readWorld(clientFor);
    return {
      ...world,
      date,
      daysAgo,
      isLongAgo,
      isFirst,
      isTopUp,
      random: createRandom(date),
      posted: [],
    };
  }

  for (const [years, category] of lastDate ? [] : EARLY_SALES) {
    const day = await open(Math.round(years * 365));
    for (let count = 0; count < SALES_PER_EARLY_DAY; count += 1)
      await sellAppliance(day, category);
  }
  for (let daysAgo = daysToLive - 1; daysAgo >= 0; daysAgo -= 1) {
    const day = await open(daysAgo);
    await trade(day);
    for (const area of areas) await area.eachDay(day);
  }
  if (!isTopUp) await db.run(sql`analyze`);
}

/** Makes the demo company if it is missing, and brings its trade up to today. */
export async function loadDemo(connection, settings) {
  const db = openDatabase(connection);
  const services = { ...settings, db, clock: createShopClock() };
  const today = localDate(Date.now(), TIME_ZONE);
  try {
    const existing = await db.row(sql`
      select (select max(posted_at) from documents d where d.company_id = u.company_id) as last_posted_at
      from users u where auth_user_id = ${DEMO_LOGINS[0].login}`);
    if (!existing) {
      services.clock.open(addDays(today, -13 * 365));
      await found(services);
    }
    const lastDate =
      existing?.lastPostedAt && localDate(existing.lastPostedAt, TIME_ZONE);
    await withServer(services, ({ clientFor }) =>
      live(services, clientFor, lastDate, today),
    );
  } finally {
    await db.close();
  }
}
