import { isHeadquarters } from '@nameplate/common/roles';

export const ROLE_HINTS = {
  hq: 'Sees every store, and manages staff and the subscription.',
  manager:
    'Buys, counts, dispatches jobs and keeps the accounts of their stores.',
  sales: 'Sells, lends and completes jobs. Never sees cost or profit.',
};

/** The names of the stores where a person works, or is invited to. */
export const workplacesOf = (position, stores) =>
  isHeadquarters(position)
    ? 'All stores'
    : stores
        .filter(store => position.storeIds.includes(store.id))
        .map(store => store.name)
        .join(', ');
