import { DOCUMENT_TYPES, typesOpenTo } from '@nameplate/common/documentTypes';
import { nounOf } from '../../../utils/documentNames';

const TABS = [
  {
    types: ['purchase'],
    about: 'A purchase brings goods in, each unit by its serial.',
  },
  {
    types: ['sales_preorder'],
    about: 'A pre-order takes a deposit on goods to deliver later.',
  },
  {
    types: ['pending_outbound'],
    about: 'A pending outbound reserves goods for a customer.',
  },
  {
    types: ['sale'],
    about: 'A sale hands goods over, and records who owns each unit.',
  },
  {
    label: 'Return',
    noun: 'return',
    types: ['sale_return', 'purchase_return'],
    about:
      'A return takes goods back from a customer, or sends them back to a supplier.',
  },
  {
    types: ['loan_out', 'loan_return'],
    about: 'A loan-out lends goods until they come back or are bought.',
  },
  {
    types: ['transfer'],
    about: 'A transfer moves goods to another warehouse or store.',
  },
  {
    types: ['stocktake'],
    about: 'A stocktake sets the book right by what you count.',
  },
  {
    types: ['assembly'],
    about: 'An assembly makes bundles out of their parts.',
  },
  {
    types: ['disassembly'],
    about: 'A disassembly splits a set into parts to sell.',
  },
];

/** The tabs of the documents list, each with those of its `types` that the user may open. */
export function tabsFor(user) {
  const open = typesOpenTo(user);
  return TABS.map(({ types, ...tab }) => ({
    key: types[0],
    label: DOCUMENT_TYPES[types[0]].label,
    noun: nounOf({ type: types[0] }),
    types: types.filter(type => open.includes(type)),
    ...tab,
  })).filter(tab => tab.types.length > 0);
}

/** For someone who asks for everything about a party or a product. */
export const allTab = user => ({
  key: 'all',
  label: 'All',
  noun: 'document',
  types: typesOpenTo(user),
  about: 'Whatever moves stock is a document.',
});
