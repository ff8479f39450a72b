import { sort } from 'd3-array';
import { findProducts, toOffer } from '../calls/offers.js';
import { quoteOf } from '../calls/wording.js';
import { isAppliance } from '../histories.js';

const FAVOURITES = 10;

const APPROACHES = {
  best: ['Thank them with first pick', 'Thank you for choosing us so often.'],
  new: ['Welcome them back', 'Thank you for your first purchase with us.'],
  slipping_away: ['Win them back', 'It has been a while since we saw you.'],
  quiet: ['Remind them of the shop', 'Much is new since your last visit.'],
};
const KEEP_IN_TOUCH = ['Keep in touch', 'Thank you for shopping with us.'];

/** One message for a whole segment, about a favourite of theirs that is in stock. */
export async function campaignFor(context, { standing }, lines, priceRange) {
  if (lines.length === 0) return null;
  const favourites = sort(lines.filter(isAppliance), line => -line.qty).slice(
    0,
    FAVOURITES,
  );
  const want = {
    productIds: favourites.map(line => line.productId),
    price: priceRange.typical,
  };
  const [product] = (await findProducts(context, [want])).get(want);
  const offer = product ? { ...toOffer(product), merits: '' } : null;
  const [title, opening] = APPROACHES[standing] ?? KEEP_IN_TOUCH;
  const { user, company } = context;
  return {
    title,
    reason: offer
      ? 'Of their best sellers in stock, this is the nearest to what they usually pay. Leave out whoever has just bought one.'
      : 'None of the appliances that they favour is in stock.',
    offer,
    message: [
      `Hello, it's ${user.name} at ${company.name}.`,
      opening,
      ...(offer ? [quoteOf(offer, company)] : []),
      'Tell me if there is anything you need.',
    ].join(' '),
  };
}
