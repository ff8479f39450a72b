import { isPositive } from '@nameplate/common/money';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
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
        <Row gap="lg" align="flex-start">
          <Column fill>
            <Text variant="caption">Offer</Text>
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
