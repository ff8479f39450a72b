import Info from 'lucide-react-native/icons/info';
import { useRecord } from '../../api/queries';
import { Banner } from '../../components/Banner';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { AiUseCard } from './AiUseCard';
import { PlanCard } from './PlanCard';
import { ProFeatures } from './ProFeatures';
import { usePurchase } from './usePurchase';

export function SubscriptionScreen() {
  const subscription = useRecord('/subscription');
  const allowance = useRecord('/ai/allowance');
  const { buttons, obstacle } = usePurchase(subscription.data);
  const refresh = () =>
    Promise.all([subscription.refetch(), allowance.refetch()]);

  return (
    <Screen title="Subscription" {...buttons}>
      <Loaded query={subscription}>
        {plan => (
          <Page onRefresh={refresh}>
            <PlanCard subscription={plan} />
            {obstacle && (
              <Banner icon={Info} tone="neutral">
                {obstacle}
              </Banner>
            )}
            <Loaded query={allowance}>
              {use => <AiUseCard allowance={use} />}
            </Loaded>
            <ProFeatures />
            <Text variant="caption" align="center">
              Stock, sales, accounts and after-sales are always free. Your app
              store shows Pro’s price before you pay, and renews it until you
              cancel there.
            </Text>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
