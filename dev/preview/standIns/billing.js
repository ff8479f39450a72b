import { useSwitches } from './switches';

const STORAGE_KEY = 'receipt';

/** An app store that takes no money. Only dev/standIns/appStores.js accepts its receipts. */
export const billing = {
  async purchasePro({ companyId }) {
    if (useSwitches.getState().failsPurchase)
      throw new Error('The payment was declined.');
    const receipt = { appStore: 'apple', token: `paid.${companyId}` };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(receipt));
    return receipt;
  },

  restore: async () => JSON.parse(localStorage.getItem(STORAGE_KEY)),
};
