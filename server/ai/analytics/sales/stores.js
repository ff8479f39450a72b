import { inWords } from '@nameplate/common/prose';
import { isHeadquarters } from '@nameplate/common/roles';
import { listStores } from '../../../company/stores.js';

/** What to call the stores in scope. */
export async function nameOfStores(context) {
  const { user, storeIds } = context;
  const isWholeChain =
    isHeadquarters(user) &&
    storeIds.length > 1 &&
    storeIds.length === user.storeIds.length;
  if (isWholeChain) return 'All stores';
  return inWords((await listStores(context)).map(store => store.name));
}
