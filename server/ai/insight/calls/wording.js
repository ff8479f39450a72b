// For each kind of lead: a `title`, a one-line `summary` and further `detail` for
// the staff, and a `pitch` for the customer.
import { formatMoney } from '@nameplate/common/currencies';
import { formatDate } from '@nameplate/common/dates';
import { describeDays } from '@nameplate/common/insight';
import { midSentence, sentences, shopName } from '@nameplate/common/prose';
import { capitalise, countOf } from '@nameplate/common/text';
import { oneOfKind } from '../appliances.js';

const STEP_UP = 1.2;
const HOLD = 'Shall I hold one for you?';

const aged = ({ noun, years }, age) => ({
  summary: `${capitalise(noun)} bought ${describeDays(age)} ago.`,
  detail: `One usually lasts ${countOf(years, 'year')}.`,
});

function questionAbout(want) {
  if (!want) return 'Is there anything you need?';
  return want.isStaple
    ? 'Is it time for another order?'
    : `Might you need ${oneOfKind(want.kind)} too?`;
}

const WORDING = {
  replacement: ({ owned, age, quote }) => ({
    title: `Offer a new ${owned.noun}`,
    ...aged(owned, age),
    pitch: `Your ${owned.noun} is now about ${describeDays(age)} old, so you may be thinking of a new one. ${quote} ${HOLD}`,
  }),
  upgrade: ({ owned, age, quote }) => ({
    title: 'Offer a trade-in',
    ...aged(owned, age),
    pitch: `Your ${owned.noun} is now about ${describeDays(age)} old. Have you thought of trading it in? ${quote} ${HOLD}`,
  }),
  repairs: ({ owned: { noun }, jobs, quote }) => ({
    title: `Offer a new ${noun}`,
    summary: `${capitalise(noun)} needed ${jobs.length} repairs in two years.`,
    pitch: `Your ${noun} has needed ${jobs.length} repairs, and a new one may serve you better. ${quote} ${HOLD}`,
  }),
  warranty: ({ owned: { noun }, endsOn, offer, quote }) => ({
    title: `Check on their ${noun}`,
    summary: `${capitalise(noun)} warranty ends on ${formatDate(endsOn, 'D MMM')}.`,
    pitch: sentences(
      `The warranty on your ${noun} ends on ${formatDate(endsOn, 'D MMMM')}. If anything is not right, please tell me by then.`,
      offer && `Would you like something to go with it? ${quote}`,
    ),
  }),
  accessory: ({ owned: { noun }, quote }) => ({
    title: 'Offer an accessory',
    summary: `No accessory yet for their new ${noun}.`,
    pitch: `I hope you are happy with your new ${noun}. Would you like something to go with it? ${quote} ${HOLD}`,
  }),
  refill: ({ owned: { noun }, age, gap, ownGap, quote }) => ({
    title: 'Offer a refill',
    summary: `${noun} last bought ${describeDays(age)} ago.`,
    detail: `${ownGap ? 'They' : 'Others'} buy it about every ${describeDays(gap)}.`,
    merits: 'The one they bought before',
    pitch: `It has been ${describeDays(age)} since your last refill, so you may need another. ${quote} ${HOLD}`,
  }),
  together: ({ owned, want, quote }) => ({
    title: `Offer ${oneOfKind(want.kind)}`,
    summary: `Bought ${oneOfKind(owned.kind)}. ${want.followers} of ${want.buyers} such buyers added ${oneOfKind(want.kind)}.`,
    pitch: `I hope you are happy with your ${owned.noun}. Our customers often add ${oneOfKind(want.kind)}. ${quote} ${HOLD}`,
  }),
  slipping_away: ({ owned, age, gap, want, quote }) => ({
    title: 'Ask how they are getting on',
    summary: gap
      ? `Bought about every ${describeDays(gap)}; nothing for ${describeDays(age)}.`
      : `Nothing bought for ${describeDays(age)}.`,
    pitch: sentences(
      `It has been a while, and I hope that your ${owned.noun} is serving you well.`,
      questionAbout(want),
      quote,
    ),
  }),
};

export function quoteOf(offer, { currency }) {
  const price = formatMoney(offer.price, currency, { short: true });
  const subsidy = offer.subsidyEligible
    ? ' and qualifies for the trade-in subsidy'
    : '';
  return `The ${midSentence(offer.name)} is ${price}${subsidy}.`;
}

/** A message to many greets nobody by name. */
export const greeting = ({ user, company }, { name, storeName } = {}) =>
  `${sentences('Hello', name)}, it’s ${user.name} at ${shopName(company.name, storeName)}.`;

function meritsOf(offer, want, owned) {
  if (offer.isAccessory) return `Fits their ${owned.noun}`;
  const merits = [
    offer.brand && offer.brand === owned.brand && 'same brand',
    offer.price > STEP_UP * want.price
      ? 'a step up in price'
      : 'in their price range',
    offer.subsidyEligible && 'subsidy eligible',
  ].filter(Boolean);
  return capitalise(merits.join(', '));
}

/** The `offer`, if there is one, answers one `want` of the lead. */
export function wordLead(context, customer, { lead, want, offer }) {
  const owned = lead.line.product;
  const quote = offer && quoteOf(offer, context.company);
  const words = WORDING[lead.kind]({ ...lead, owned, want, offer, quote });
  return {
    title: words.title,
    summary: words.summary,
    reason: sentences(words.summary, words.detail),
    offer: offer && {
      ...offer,
      merits: words.merits ?? meritsOf(offer, want, owned),
    },
    message: sentences(greeting(context, customer), words.pitch),
  };
}
