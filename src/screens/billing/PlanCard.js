import { APP_STORE_NAMES } from '@nameplate/common/schemas/billing';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { colors, radius, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';

function termOf({ plan, planExpiresAt, willRenew, appStore }, format) {
  const end = planExpiresAt && format.date(planExpiresAt);
  if (plan === 'free')
    return end
      ? `Pro ended on ${end}`
      : 'One Pro subscription covers every store and all staff';
  if (!end) return 'For every store and all staff, with no end date';
  return willRenew
    ? `Renews on ${end} through ${APP_STORE_NAMES[appStore]}`
    : `Ends on ${end}`;
}

export function PlanCard({ subscription }) {
  const companyName = useSession(session => session.company.name);
  const format = useFormat();
  const isPro = subscription.plan === 'pro';
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Column fill>
          <Text color={colors.mint}>{companyName}</Text>
          <Text variant="display" color={isPro ? colors.amber : colors.white}>
            {isPro ? 'Pro plan' : 'Free plan'}
          </Text>
        </Column>
        <Logo width={56} />
      </Row>
      <Text color={colors.white}>{termOf(subscription, format)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.large,
    backgroundColor: colors.navy,
  },
});
