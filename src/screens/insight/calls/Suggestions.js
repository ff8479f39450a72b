import { ZERO, isPositive } from '@nameplate/common/money';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../utils/useFormat';
import { SuggestionCard } from './SuggestionCard';

/** One customer's suggestions, or why there are none. */
export function Suggestions({ customer, suggestions, action }) {
  const format = useFormat();
  const overdueDebt = suggestions[0]?.customer.overdueDebt ?? ZERO;
  return (
    <>
      <SectionTitle action={action}>
        {suggestions.length > 1
          ? 'Suggested next steps'
          : 'Suggested next step'}
      </SectionTitle>
      {isPositive(overdueDebt) && (
        <Banner icon={CircleAlert} tone="bad">
          They owe {format.money(overdueDebt)} that is overdue.
        </Banner>
      )}
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={index}
          suggestion={suggestion}
          ownButtons={index > 0}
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
