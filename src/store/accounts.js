import { useSession } from './session';

/** The payment accounts of one store. */
export const useAccountsOf = storeId =>
  useSession(session => session.accounts).filter(
    account => account.storeId === storeId,
  );
