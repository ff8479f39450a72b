import { MANAGERS, STAFF } from './roles.js';

/**
 * What the editor shows and the server expects for each type of document.
 *
 * party        whom it is made out to; `walkIn` lets that be nobody, if paid in full
 * price        the product field that a new line's price starts from
 * paidLabel    what `paid` means; absent where no money changes hands
 * serials      what a tracked line lists: 'new' units, units in 'stock', 'sold'
 *              or 'loaned' ones, or whatever was 'counted'; absent for none
 * follows      the types that it may name as its source
 * staysOpen    it waits for following documents to use it up
 * anyWarehouse it may take goods from another of the user's stores
 * takesDisabled  it accepts disabled products
 */
export const DOCUMENT_TYPES = {
  purchase: {
    label: 'Purchase',
    prefix: 'PU',
    roles: MANAGERS,
    party: 'supplier',
    walkIn: true,
    price: 'cost',
    paidLabel: 'Paid',
    serials: 'new',
    follows: [],
  },
  purchase_return: {
    label: 'Purchase return',
    prefix: 'PR',
    roles: MANAGERS,
    party: 'supplier',
    walkIn: true,
    price: 'cost',
    paidLabel: 'Refunded',
    serials: 'stock',
    follows: ['purchase'],
    takesDisabled: true,
  },
  sales_preorder: {
    label: 'Sales pre-order',
    prefix: 'SO',
    roles: STAFF,
    party: 'customer',
    price: 'price',
    paidLabel: 'Deposit',
    follows: [],
    staysOpen: true,
    anyWarehouse: true,
  },
  pending_outbound: {
    label: 'Pending outbound',
    prefix: 'OB',
    roles: STAFF,
    party: 'customer',
    price: 'price',
    paidLabel: 'Deposit',
    serials: 'stock',
    serialsOptional: true,
    follows: ['sales_preorder'],
    staysOpen: true,
    anyWarehouse: true,
  },
  sale: {
    label: 'Sale',
    prefix: 'SA',
    roles: STAFF,
    party: 'customer',
    walkIn: true,
    price: 'price',
    paidLabel: 'Paid',
    serials: 'stock',
    follows: ['sales_preorder', 'pending_outbound', 'loan_out', 'sale_return'],
    anyWarehouse: true,
  },
  sale_return: {
    label: 'Sale return',
    prefix: 'SR',
    roles: STAFF,
    party: 'customer',
    walkIn: true,
    price: 'price',
    paidLabel: 'Refunded',
    serials: 'sold',
    follows: ['sale'],
    takesDisabled: true,
  },
  loan_out: {
    label: 'Loan-out',
    prefix: 'LO',
    roles: STAFF,
    party: 'customer',
    price: 'price',
    serials: 'stock',
    follows: [],
    staysOpen: true,
  },
  loan_return: {
    label: 'Loan return',
    prefix: 'LR',
    roles: STAFF,
    party: 'customer',
    serials: 'loaned',
    follows: ['loan_out'],
    takesDisabled: true,
  },
  transfer: {
    label: 'Transfer',
    prefix: 'TR',
    roles: MANAGERS,
    serials: 'stock',
    follows: [],
    takesDisabled: true,
  },
  stocktake: {
    label: 'Stocktake',
    prefix: 'ST',
    roles: MANAGERS,
    serials: 'counted',
    follows: [],
    takesDisabled: true,
  },
  assembly: {
    label: 'Assembly',
    prefix: 'AS',
    roles: MANAGERS,
    serials: 'new',
    follows: [],
  },
  disassembly: {
    label: 'Disassembly',
    prefix: 'DA',
    roles: MANAGERS,
    serials: 'stock',
    follows: [],
    takesDisabled: true,
  },
};

export const CHANNEL_LABELS = {
  shop: 'Shop',
  phone: 'Phone',
  online: 'Online',
  trade: 'Trade',
};

export const DEFAULT_LOAN_DAYS = 14;

export const typesOpenTo = user =>
  Object.keys(DOCUMENT_TYPES).filter(type =>
    DOCUMENT_TYPES[type].roles.includes(user.role),
  );

/** 'price', 'cost' or nothing. Opening stock is the one count that takes a cost. */
export const priceFieldOf = ({ type, isOpening }) =>
  type === 'stocktake' && isOpening ? 'cost' : DOCUMENT_TYPES[type].price;

/** A transfer belongs to the store that receives it too. */
export const canOpenDocument = (user, { type, storeId, toStoreId }) =>
  DOCUMENT_TYPES[type].roles.includes(user.role) &&
  [storeId, toStoreId].some(id => user.storeIds.includes(id));
