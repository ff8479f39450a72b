import { BEST_SELLER_DAYS } from '@nameplate/common/analytics';
import { isManager } from '@nameplate/common/roles';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/session';
import { AnswerScreen } from '../AnswerScreen';
import { BestSellers } from '../BestSellers';
import { ComingMonths, Season } from './Outlook';
import { StockPlan } from './StockPlan';
import { useDraftPurchase } from './useDraftPurchase';

export function ForecastScreen({ navigation: { push }, route }) {
  const user = useSession(session => session.user);
  const drafting = useDraftPurchase();

  const footerFor = ({ content }) =>
    isManager(user) &&
    content.restock.count > 0 && {
      primary: {
        label: 'Draft the purchase',
        isBusy: drafting.isPending,
        onPress: () => drafting.mutate(content),
      },
    };

  return (
    <AnswerScreen id={route.params.id} kind="forecast" footerFor={footerFor}>
      {({ prompt, output, content: { productId, ...forecast } }) => (
        <>
          <Card
            title={productId ? `${prompt}\u00A0›` : prompt}
            onPress={productId && (() => push('Product', { id: productId }))}
          >
            <Text>{output}</Text>
          </Card>
          {forecast.method !== 'none' && (
            <>
              <ComingMonths forecast={forecast} />
              <Season season={forecast.season} />
              <Card title="How far to trust it">
                <Text variant="note">{forecast.basis}</Text>
              </Card>
            </>
          )}
          <StockPlan forecast={forecast} />
          <BestSellers
            title={`Best sellers, last ${BEST_SELLER_DAYS} days`}
            products={forecast.bestSellers}
          />
        </>
      )}
    </AnswerScreen>
  );
}
