// What a document says on paper. The server lays it out as a PDF, and the app as a preview.
import { formatMoney, groupThousands } from '../currencies.js';
import { formatDate, localTime } from '../dates.js';
import { DOCUMENT_TYPES, priceFieldOf } from '../documentTypes.js';
import { capitalise } from '../text.js';
import { tableOfLines } from './lines.js';
import { totalsOf } from './totals.js';

const MARKS = { draft: 'Draft', voided: 'Voided' };

export const letterheadOf = (company, store, header = '') =>
  [
    company.name,
    [store.name, store.address, store.phone].filter(Boolean).join(' · '),
    header,
  ].filter(Boolean);

function partyFacts({ type, partyName }, party) {
  const role = DOCUMENT_TYPES[type].party;
  return (
    role && {
      [capitalise(role)]: partyName ?? 'Walk-in',
      Phone: party?.phone,
      Address: party?.address,
    }
  );
}

const placeFacts = document =>
  document.toWarehouseName
    ? {
        From: `${document.storeName} · ${document.warehouseName}`,
        To: `${document.toStoreName} · ${document.toWarehouseName}`,
      }
    : { Warehouse: document.warehouseName };

function factsOf(document, party, timeZone) {
  const { type, savedAt, dueDate, sources } = document;
  const facts = {
    ...partyFacts(document, party),
    Date: formatDate(localTime(savedAt, timeZone), 'D MMM YYYY, HH:mm'),
    ...placeFacts(document),
    'Made by': document.createdByName,
    [type === 'loan_out' ? 'Return by' : 'Due by']:
      dueDate && formatDate(dueDate),
    Follows: sources.map(source => source.number).join(', '),
  };
  return Object.entries(facts)
    .map(([label, value]) => ({ label, value }))
    .filter(fact => fact.value);
}

export function printoutOf(document, { company, store, party, template }) {
  const type = DOCUMENT_TYPES[document.type];
  const isPriced = template.showsPrices && priceFieldOf(document);
  const money = amount => formatMoney(amount, company.currency);
  const sum = isPriced ? totalsOf(document) : [];
  return {
    paper: template.paper,
    title: document.isOpening ? 'Opening stock' : type.label,
    number: document.number,
    mark: MARKS[document.status],
    letterhead: letterheadOf(company, store, template.header),
    facts: factsOf(document, party, company.timeZone),
    ...tableOfLines(document, isPriced && money),
    totals: [
      { label: 'Quantity', value: groupThousands(document.qty) },
      ...sum.map(({ amount, ...line }) => ({ ...line, value: money(amount) })),
    ],
    notes: [
      document.note,
      document.voidReason &&
        `Voided by ${document.voidedByName}: ${document.voidReason}`,
    ].filter(Boolean),
    signatures: type.party
      ? ['For the store', capitalise(type.party)]
      : ['Made by', 'Checked by'],
    footer: template.footer,
  };
}
