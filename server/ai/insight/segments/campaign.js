import { groupThousands } from '@nameplate/common/currencies';
import { CALL_REASONS } from '@nameplate/common/insight';
import { sql } from '../../../db/sql.js';
import { findProducts, toOffer } from '../calls/offers.js';
import { quoteOf, sentences } from '../calls/wording.js';

const MOST_REASONS = 3;

const APPROACHES = {
  best: ['Thank them', 'Thank you for choosing us so often.'],
  new: ['Welcome them back', 'Thank you for your first purchase with us.'],
  slipping_away: ['Win them back', 'It has been a while since we saw you.'],
  quiet: ['Remind them of the shop', 'Much is new since your last visit.'],
};
const KEEP_IN_TOUCH = ['Keep in touch', 'Thank you for shopping with us.'];

async function describeReasons({ db }, members) {
  const rows = await db.rows(
    sql`select unnest(reasons) as reason, count(*) ${members} group by 1 order by 2 desc, 1 limit ${MOST_REASONS}`,
    { replan: true },
  );
  if (rows.length === 0) return 'None of them has anything falling due.';
  const counts = rows.map(
    ({ reason, count }) =>
      `${CALL_REASONS[reason].toLowerCase()} (${groupThousands(count)})`,
  );
  return `The commonest reasons to call: ${counts.join(', ')}.`;
}

/** The accessory in stock that fits most of what the members own. */
async function widestFit(context, { fittingAccessories }) {
  const wants = fittingAccessories.map(({ id, units }) => ({
    productIds: [id],
    units,
  }));
  const products = await findProducts(context, wants);
  const want = wants.find(each => products.get(each).length > 0);
  if (!want) return null;
  const merits = `Fits ${groupThousands(want.units)} of their appliances`;
  return { ...toOffer(products.get(want)[0]), merits };
}

/** One message for a whole segment. It offers no appliance, as some of them may just have bought one. */
export async function campaignFor(context, { standing }, members, preferences) {
  const { user, company } = context;
  const [title, opening] = APPROACHES[standing] ?? KEEP_IN_TOUCH;
  const [reason, offer] = await Promise.all([
    describeReasons(context, members),
    widestFit(context, preferences),
  ]);
  const message = sentences(
    `Hello, it's ${user.name} at ${company.name}.`,
    opening,
    offer && quoteOf(offer, company),
    'Tell me if there is anything you need.',
  );
  return { title, reason, offer, message };
}
