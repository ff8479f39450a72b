import { addMinutes } from '@nameplate/common/dates';

const PAID_MINUTES = 30 * 24 * 60;

/** Accepts the receipts of the preview's billing stand-in, which read "paid.<company id>". */
export const appStores = {
  apple: {
    async lookUp(token) {
      const [state, companyId] = token.split('.');
      if (state !== 'paid') return null;
      const paidUntil = addMinutes(new Date(), PAID_MINUTES);
      return { token, companyId, paidUntil, willRenew: true, isTest: false };
    },
  },
};
