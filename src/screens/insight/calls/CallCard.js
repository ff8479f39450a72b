import { isPositive } from '@nameplate/common/money';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { ReasonPill } from '../pills';
import { useInsightFormat } from '../useInsightFormat';

/** Whom to call, why, and with what offer. */
export function CallCard({ suggestion, storeId }) {
  const { navigate } = useNavigation();
  const format = useInsightFormat();
  const { kind, customer, summary, offer, expectedValue } = suggestion;
  return (
    <Card
      lead={<Avatar name={customer.name} />}
      title={customer.name}
      aside={<ReasonPill kind={kind} />}
      onPress={() =>
        navigate('Call', { customerId: customer.id, kind, storeId })
      }
    >
      <Text variant="note">{summary}</Text>
      {offer && (
        <Row gap="lg" align="flex-start">
          <Column fill>
            <Text variant="caption">
              Offer, at {format.shortMoney(offer.price)}
            </Text>
            <Text variant="strong">{offer.name}</Text>
          </Column>
          <Column>
            <Text variant="caption" align="right">
              Expected value
            </Text>
            <Text variant="strong" align="right">
              {format.roughMoney(expectedValue)}
            </Text>
          </Column>
        </Row>
      )}
      {isPositive(customer.overdueDebt) && (
        <Text variant="tag" tone="bad">
          {format.money(customer.overdueDebt)} overdue
        </Text>
      )}
    </Card>
  );
}
