// The words of customer insight, for the server's sentences and the app's screens.
import { formatMoney } from './currencies.js';
import { capitalise, countOf } from './text.js';

export const STANDINGS = {
  best: 'Best',
  regular: 'Regular',
  new: 'New',
  slipping_away: 'Slipping away',
  quiet: 'Quiet',
};

export const CALL_REASONS = {
  replacement: 'Replacement due',
  repairs: 'Repaired often',
  upgrade: 'Subsidy upgrade',
  slipping_away: 'Slipping away',
  together: 'Goes together',
  warranty: 'Warranty ending',
  refill: 'Refill due',
  accessory: 'Accessory',
  service: 'Service first',
};

/** What came of a call, and for how many days it takes the customer off the list. */
export const OUTCOMES = {
  interested: { label: 'Interested', restDays: 7, wasReached: true },
  not_interested: { label: 'Not interested', restDays: 90, wasReached: true },
  no_answer: { label: 'No answer', restDays: 2 },
  snoozed: { label: 'Snoozed', restDays: 30 },
  do_not_contact: { label: 'Do not contact', restDays: null },
};

export const DAYS_A_YEAR = 365.25;

/** The share of its service life from which an appliance is due for replacement. */
export const WORN_OUT = 0.9;

/** A length of time as people say it: "6 weeks", "14 months", "2½ years". */
export function describeDays(days) {
  if (days < 14) return countOf(Math.round(days), 'day');
  if (days < 120) return countOf(Math.round(days / 7), 'week');
  const months = Math.round((12 * days) / DAYS_A_YEAR);
  if (months < 24) return countOf(months, 'month');
  const hasHalf = months < 60 && Math.round(months / 6) % 2 === 1;
  return hasHalf
    ? `${Math.floor(months / 12)}½ years`
    : `${Math.round(days / DAYS_A_YEAR)} years`;
}

/** A segment's rules as a name: "Best customers, Laundry owners, spent ¥5,000 or more". */
export function describeSegment(rules, { currency, storeName }) {
  const money = amount => formatMoney(amount, currency, { short: true });
  const phrases = {
    standing: standing =>
      standing === 'slipping_away'
        ? 'customers slipping away'
        : `${standing} customers`,
    storeId: () => `at ${storeName}`,
    category: category => `${category} owners`,
    brand: brand => `${brand} owners`,
    minSpend: least => `spent ${money(least)} or more`,
    maxSpend: most => `spent up to ${money(most)}`,
    boughtWithinMonths: months => `bought within ${countOf(months, 'month')}`,
    silentForMonths: months => `nothing for ${countOf(months, 'month')}`,
    firstYear: year => `first bought in ${year}`,
  };
  const limits = Object.entries(phrases)
    .filter(([rule]) => rules[rule])
    .map(([rule, phrase]) => phrase(rules[rule]));
  return capitalise(limits.join(', ')) || 'All customers';
}
