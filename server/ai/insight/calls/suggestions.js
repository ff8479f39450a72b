// Turns leads into suggestions: each with a product in stock, its evidence and a message.
import { ZERO, compare, toAmount } from '@nameplate/common/money';
import { withKind } from '../appliances.js';
import { callValue } from '../leads/leads.js';
import { readCustomers, readSales } from './background.js';
import { findProducts, toOffer } from './offers.js';
import { wordConcern } from './serviceWording.js';
import { wordLead } from './wording.js';

const MOST_SUGGESTIONS = 4;

const jobEvidence = ({ id, number }) => ({ type: 'job', id, label: number });

function evidenceOf({ line, serial, jobs = [] }, sales) {
  const { number, serials } = sales.get(line);
  return [
    { type: 'document', id: line.saleId, label: number },
    ...(serial ? [serial] : serials).map(id => ({
      type: 'serial',
      id,
      label: id,
    })),
    ...jobs.map(jobEvidence),
  ];
}

/** Gives each lead a product, and no kind twice. A lead that needs one and gets none is dropped. */
function withOffers(leads, customer, products) {
  const keyOf = product => product.kind ?? product.id;
  const taken = new Set(customer.alreadyChosen.map(withKind).map(keyOf));
  const productFor = want =>
    products.get(want).find(product => !taken.has(keyOf(product)));
  return leads.flatMap(lead => {
    const want = lead.wants.find(productFor);
    if (!want) return lead.standsAlone ? { lead, offer: null } : [];
    const offer = toOffer(productFor(want), customer.storeId);
    taken.add(keyOf(offer));
    return { lead, want, offer };
  });
}

/** It keeps the place in the list of the offer that it stands in for. */
const serviceCall = (context, customer, [bestOffer]) => ({
  kind: 'service',
  customer,
  offer: null,
  evidence: [jobEvidence(customer.concern)],
  expectedValue: bestOffer?.expectedValue ?? ZERO,
  ...wordConcern(context, customer),
});

export const byExpectedValue = (a, b) =>
  compare(b.expectedValue, a.expectedValue);

/** For each profile, its suggestions, most valuable first. */
export async function suggestFor(context, profiles) {
  const allLeads = profiles.flatMap(profile => profile.leads);
  const [customers, products, sales] = await Promise.all([
    readCustomers(
      context,
      profiles.map(profile => profile.history),
    ),
    findProducts(
      context,
      allLeads.flatMap(lead => lead.wants),
    ),
    readSales(
      context,
      allLeads.map(lead => lead.line),
    ),
  ]);

  return profiles.map(({ history, leads, prediction }) => {
    const customer = customers.get(history.id);
    const offers = withOffers(leads, customer, products)
      .map(({ lead, want, offer }) => ({
        kind: lead.kind,
        customer,
        evidence: evidenceOf(lead, sales),
        expectedValue: toAmount(
          callValue(lead.kind, offer?.price ?? 0, prediction),
        ),
        ...wordLead(context, customer, { lead, want, offer }),
      }))
      .sort(byExpectedValue);
    return customer.concern
      ? [serviceCall(context, customer, offers)]
      : offers.slice(0, MOST_SUGGESTIONS);
  });
}
