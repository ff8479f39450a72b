// For each kind of lead: a one-line `summary` and further `detail` for the staff,
// and a `pitch` for the customer.
import { formatMoney } from '@nameplate/common/currencies';
import { formatDate } from '@nameplate/common/dates';
import { describeDays } from '@nameplate/common/insight';
import { capitalise, countOf } from '@nameplate/common/text';
import { oneOfKind } from '../appliances.js';

const HOLD = 'Shall I hold one for you?';

export const sentences = (...parts) => parts.filter(Boolean).join(' ');

const aged = ({ line: { product }, age }, quote) => ({
  summary: `${capitalise(product.noun)} bought ${describeDays(age)} ago.`,
  detail: `One usually lasts ${countOf(product.years, 'year')}.`,
  pitch: `Your ${product.noun} is now about ${describeDays(age)} old. ${quote} ${HOLD}`,
});

const WORDING = {
  replacement: aged,
  upgrade: aged,
  repairs: ({ line: { product }, jobs }, quote) => ({
    summary: `${capitalise(product.noun)} needed ${jobs.length} repairs in two years.`,
    pitch: `Your ${product.noun} has needed ${jobs.length} repairs, and a new one may serve you better. ${quote} ${HOLD}`,
  }),
  warranty: ({ line: { product }, endsOn }, quote) => ({
    title: `Check on their ${product.noun}`,
    summary: `${capitalise(product.noun)} warranty ends on ${formatDate(endsOn, 'D MMM')}.`,
    pitch: sentences(
      `The warranty on your ${product.noun} ends on ${formatDate(endsOn, 'D MMMM')}. If anything is not right, tell me before then.`,
      quote && `In case it is of use: ${quote}`,
    ),
  }),
  accessory: ({ line: { product } }, quote) => ({
    summary: `No accessory yet for their new ${product.noun}.`,
    pitch: `I hope you are enjoying your ${product.noun}. ${quote} It fits your model. ${HOLD}`,
  }),
  refill: ({ line: { product }, age, gap, ownGap }, quote) => ({
    summary: `Last bought ${product.name} ${describeDays(age)} ago.`,
    detail: `${ownGap ? 'They' : 'Others'} buy it about every ${describeDays(gap)}.`,
    pitch: `It is ${describeDays(age)} since your last refill. ${quote} ${HOLD}`,
  }),
  together: ({ line: { product }, buyers, followOn }, quote) => ({
    summary: `Bought ${oneOfKind(product.kind)}. ${followOn.buyers} of ${buyers} such buyers added ${oneOfKind(followOn.kind)}.`,
    pitch: `I hope you are enjoying your ${product.noun}. Customers who have one often add ${oneOfKind(followOn.kind)}. ${quote} ${HOLD}`,
  }),
  slipping_away: ({ age, gap }, quote) => ({
    title: 'Ask how they are getting on',
    summary: gap
      ? `Bought about every ${describeDays(gap)}; nothing for ${describeDays(age)}.`
      : `Nothing bought for ${describeDays(age)}.`,
    pitch: sentences(
      'It has been a while, and I hope that everything is running well.',
      quote,
      'Is there anything you need?',
    ),
  }),
};

export function quoteOf(offer, { currency }) {
  const price = formatMoney(offer.price, currency, { short: true });
  const subsidy = offer.subsidyEligible
    ? ' and qualifies for the trade-in subsidy'
    : '';
  return `The ${offer.name} is ${price}${subsidy}.`;
}

const greeting = ({ user }, customer) =>
  `Hello ${customer.name}, it's ${user.name} at ${customer.storeName}.`;

function meritsOf(offer, { line }) {
  const merits = [
    offer.brand && offer.brand === line.product.brand && 'same brand',
    !offer.isAccessory && 'in their price range',
    offer.subsidyEligible && 'subsidy eligible',
  ].filter(Boolean);
  return capitalise(merits.join(', '));
}

export function wordLead(context, customer, lead, offer) {
  const quote = offer && quoteOf(offer, context.company);
  const { title, summary, detail, pitch } = WORDING[lead.kind](lead, quote);
  return {
    title: title ?? `Offer the ${offer.name}`,
    summary,
    reason: sentences(summary, detail),
    offer: offer && { ...offer, merits: meritsOf(offer, lead) },
    message: sentences(greeting(context, customer), pitch),
  };
}

export function wordConcern(context, customer) {
  const { type, rating } = customer.concern;
  const job = type === 'install' ? 'installation' : 'repair';
  const summary = rating
    ? `Rated their ${job} ${rating} of 5.`
    : `Their ${job} is still open.`;
  const pitch = rating
    ? `I am sorry that your ${job} fell short. May I call you, so that we can put it right?`
    : `I am following up on your ${job}. Is there anything you need from us meanwhile?`;
  return {
    title: rating ? 'Put the service right first' : `Follow up on the ${job}`,
    summary,
    reason: `${summary} Offers wait until that is settled.`,
    message: sentences(greeting(context, customer), pitch),
  };
}
