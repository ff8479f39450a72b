import { isPositive } from '@nameplate/common/money';
import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useSession } from '../../../store/session';
import { useFormat } from '../../../utils/useFormat';
import { SuggestionCard } from './SuggestionCard';

function OverdueDebt({ customer: { id, overdueDebt } }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const seesAccounts = isManager(useSession(session => session.user));
  if (!isPositive(overdueDebt)) return null;
  const openStatement = () => navigate('Statement', { partyId: id });
  return (
    <Banner
      icon={CircleAlert}
      tone="bad"
      onPress={seesAccounts ? openStatement : undefined}
    >
      {format.money(overdueDebt)} is overdue.
      {seesAccounts && ' See their statement\u00A0›'}
    </Banner>
  );
}

/** One customer's suggestions, or why there are none. */
export function Suggestions({ customer, suggestions, action }) {
  return (
    <>
      <SectionTitle action={action}>
        {suggestions.length > 1
          ? 'Suggested next steps'
          : 'Suggested next step'}
      </SectionTitle>
      {suggestions.length > 0 && (
        <OverdueDebt customer={suggestions[0].customer} />
      )}
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={index}
          suggestion={suggestion}
          ownButtons={suggestions.length > 1}
        />
      ))}
      {customer.doNotContact && (
        <Banner icon={PhoneOff}>
          They have asked not to be contacted, so nothing is suggested.
        </Banner>
      )}
      {!customer.doNotContact && suggestions.length === 0 && (
        <Card title="No reason to call just now">
          <Text variant="note">
            Nothing that they own is wearing out, near the end of its warranty,
            or missing something that you have in stock.
          </Text>
        </Card>
      )}
    </>
  );
}
