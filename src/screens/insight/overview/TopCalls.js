import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { CallCard } from '../calls/CallCard';

const CALLS_SHOWN = 4;

export function TopCalls({ storeId }) {
  const { navigate } = useNavigation();
  const query = useRecord('/ai/calls', { storeId });
  return (
    <>
      <SectionTitle
        action={{ label: 'See all', onPress: () => navigate('CallList') }}
      >
        Worth a call this week
      </SectionTitle>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text variant="note">Nobody is due a call this week.</Text>
            </Card>
          ) : (
            items
              .slice(0, CALLS_SHOWN)
              .map(call => (
                <CallCard
                  key={call.customer.id}
                  suggestion={call}
                  storeId={storeId}
                />
              ))
          )
        }
      </Loaded>
    </>
  );
}
