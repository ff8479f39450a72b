import PhoneOff from 'lucide-react-native/icons/phone-off';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { SuggestionCard } from './SuggestionCard';

/** One customer's suggestions, or why there are none. */
export function Suggestions({ customer, suggestions, action }) {
  return (
    <>
      <SectionTitle action={action}>
        {suggestions.length > 1
          ? 'Suggested next steps'
          : 'Suggested next step'}
      </SectionTitle>
      {suggestions.map((suggestion, index) => (
        <SuggestionCard key={index} suggestion={suggestion} />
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
