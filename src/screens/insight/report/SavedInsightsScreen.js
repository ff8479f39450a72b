import Bookmark from 'lucide-react-native/icons/bookmark';
import { useList } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { PartyPicker } from '../../../components/pickers/PartyPicker';
import { useFormat } from '../../../utils/useFormat';
import { useToggle } from '../../../utils/useToggle';

export function SavedInsightsScreen({ navigation: { navigate } }) {
  const format = useFormat();
  const picker = useToggle();
  const query = useList('/ai/reports', { kind: 'insight' });

  return (
    <Screen
      title="Saved insights"
      primary={{ label: 'Analyse a customer', onPress: picker.open }}
    >
      <PagedList
        query={query}
        header={<AllowanceNote />}
        empty={{
          icon: Bookmark,
          title: 'No insights yet',
          message:
            'Each customer or segment that you analyse is kept here, and is free to open again.',
        }}
      >
        {({ id, prompt, output, createdAt, createdByName }) => (
          <Card
            title={prompt}
            onPress={() => navigate('Insight', { reportId: id })}
          >
            <Text variant="note">{output}</Text>
            <Text variant="caption">
              {format.dateTime(createdAt)} · {createdByName}
            </Text>
          </Card>
        )}
      </PagedList>
      <PartyPicker
        toggle={picker}
        onPick={({ id }) => navigate('Insight', { customerId: id })}
      />
    </Screen>
  );
}
