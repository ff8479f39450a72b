import { isHeadquarters } from '@nameplate/common/roles';
import { api, isRefusal } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useIsOnline } from '../../store/connection';
import { useDevice } from '../../store/device';
import { useSession } from '../../store/session';
import { showSuccess } from '../../utils/toast';

// "Try again" would read as "pay again" to someone who has just been charged.
const redeem = receipt =>
  api.post('/subscription/receipts', receipt).catch(error => {
    if (isRefusal(error)) throw error;
    throw new Error(
      'Your purchase could not be confirmed yet. Tap Restore purchase in a few minutes.',
    );
  });

function obstacleTo({ user, billing, subscription }) {
  if (!isHeadquarters(user)) return 'Only headquarters can change the plan.';
  if (!billing)
    return 'Purchases are not available in this build of Nameplate.';
  if (!subscription.isOnSale)
    return 'Your server is not set up for purchases yet.';
  return null;
}

/** The Screen's `buttons` for buying and restoring Pro, or else the `obstacle` in words. */
export function usePurchase(subscription) {
  const user = useSession(session => session.user);
  const billing = useDevice(device => device.billing);
  const isOnline = useIsOnline();

  const buy = useSave(
    async () => {
      // There is no receipt if the buyer closed the app store's sheet.
      const receipt = await billing.purchasePro({ companyId: user.companyId });
      return receipt && redeem(receipt);
    },
    { onSuccess: isBought => isBought && showSuccess('Welcome to Pro') },
  );
  const restore = useSave(
    async () => {
      const receipt = await billing.restore();
      if (!receipt)
        throw new Error('This app store account has no purchase to restore.');
      return redeem(receipt);
    },
    { done: 'Pro is restored' },
  );

  if (!subscription) return {};
  const obstacle = obstacleTo({ user, billing, subscription });
  if (obstacle) return { obstacle };

  const button = (label, action, other) => ({
    label,
    ...action.button,
    disabled: !isOnline || other.isPending,
  });
  return {
    buttons: {
      secondary: button('Restore purchase', restore, buy),
      primary:
        subscription.plan === 'free' && button('Upgrade to Pro', buy, restore),
    },
  };
}
