import { isPositive } from '@nameplate/common/money';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Facts';
import { Text } from '../../../components/Text';
import { ReasonPill } from '../pills';
import { useFigures } from '../useFigures';

/** Whom to call and why. Unless it `isBrief`, it also names the offer. */
export function CallCard({ suggestion, storeId, isBrief }) {
  const { navigate } = useNavigation();
  const format = useFigures();
  const { kind, customer, summary, offer, expectedValue } = suggestion;
  return (
    <Card
      title={customer.name}
      aside={<ReasonPill kind={kind} />}
      onPress={() =>
        navigate('Call', { customerId: customer.id, kind, storeId })
      }
    >
      <Text variant="note">{summary}</Text>
      {offer && !isBrief && (
        <Facts>
          <Fact label="Offer" value={offer.name} />
          <Fact
            label="Expected value"
            value={format.roughMoney(expectedValue)}
          />
        </Facts>
      )}
      {isPositive(customer.overdueDebt) && (
        <Text variant="tag" tone="bad">
          {format.money(customer.overdueDebt)} overdue
        </Text>
      )}
    </Card>
  );
}
