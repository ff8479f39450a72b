import { isManager } from '@nameplate/common/roles';
import { listAccounts } from '../accounts/accounts.js';
import { listStores } from './stores.js';
import { listOtherWarehouses, listWarehouses } from './warehouses.js';

/** Who the user is and where they work: what a phone keeps in order to start offline. */
export async function readWorkspace({ db, user, company }) {
  const scope = { db, company, storeIds: user.storeIds };
  const [stores, warehouses, otherWarehouses, accounts] = await Promise.all([
    listStores(scope),
    listWarehouses(scope),
    isManager(user) ? listOtherWarehouses(scope) : [],
    listAccounts(scope),
  ]);
  return { user, company, stores, warehouses, otherWarehouses, accounts };
}
