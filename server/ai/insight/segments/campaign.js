import { groupThousands } from '@nameplate/common/currencies';
import { inWords, sentences } from '@nameplate/common/prose';
import { sql } from '../../../db/sql.js';
import { applianceNamedIn } from '../appliances.js';
import { findProducts, toOffer } from '../calls/offers.js';
import { greeting, quoteOf } from '../calls/wording.js';

const MOST_REASONS = 3;

// Those who have stopped coming are not won back with an accessory.
const APPROACHES = {
  best: { title: 'Thank them', opening: 'Thank you for choosing us again.' },
  new: { title: 'Welcome them', opening: 'Thank you for choosing us.' },
  slipping_away: {
    title: 'Win them back',
    opening: 'It has been a while, and I hope that all is running well.',
    makesNoOffer: true,
  },
  quiet: {
    title: 'Remind them of the shop',
    opening: 'It has been a long time, and we would be glad to see you again.',
    makesNoOffer: true,
  },
  regular: {
    title: 'Keep in touch',
    opening: 'Thank you for shopping with us.',
  },
};

const NEEDS = {
  replacement: 'a replacement due',
  repairs: 'an often repaired appliance',
  upgrade: 'an appliance old enough to trade in',
  together: 'a likely next appliance',
  warranty: 'a warranty ending',
  refill: 'a refill due',
  accessory: 'an accessory missing',
};

async function describeNeeds({ db }, members) {
  const rows = await db.rows(
    sql`
      select reason, count(*) from (select unnest(reasons) as reason ${members}) lead
      where reason = any(${Object.keys(NEEDS)})
      group by 1 order by 2 desc, 1 limit ${MOST_REASONS}`,
    { replan: true },
  );
  if (rows.length === 0) return 'None of them has anything falling due.';
  const counts = rows.map(
    ({ reason, count }) => `${groupThousands(count)} with ${NEEDS[reason]}`,
  );
  return `They include ${inWords(counts)}.`;
}

/** The accessory in stock that fits most of what the members own. */
async function widestFit(context, { fittingAccessories }) {
  const wants = fittingAccessories.map(fit => ({
    ...fit,
    productIds: [fit.id],
  }));
  const products = await findProducts(context, wants);
  const want = wants.find(each => products.get(each).length > 0);
  if (!want) return null;
  return {
    ...toOffer(products.get(want)[0]),
    merits: `Fits ${groupThousands(want.units)} of their appliances`,
    fits: applianceNamedIn(want.applianceName)?.noun ?? 'appliance',
  };
}

/** One message for a whole segment. It offers no appliance, as some of them may just have bought one. */
export async function campaignFor(context, rules, members, preferences) {
  const { title, opening, makesNoOffer } =
    APPROACHES[rules.standing ?? 'regular'];
  const [reason, offer] = await Promise.all([
    describeNeeds(context, members),
    makesNoOffer ? null : widestFit(context, preferences),
  ]);
  const message = sentences(
    greeting(context),
    opening,
    'If anything needs repairing or replacing, just reply and I will help.',
    offer &&
      `Need something for your ${offer.fits}? ${quoteOf(offer, context.company)}`,
  );
  return { title, reason, offer, message };
}
