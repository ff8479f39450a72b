import { Screen } from '../../../components/Screen';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { SavedList } from '../../../components/ai/SavedList';
import { PartyPicker } from '../../../components/pickers/PartyPicker';
import { useToggle } from '../../../utils/useToggle';

export function SavedInsightsScreen({ navigation: { navigate } }) {
  const picker = useToggle();
  return (
    <Screen
      title="Saved insights"
      primary={{ label: 'Analyse a customer', onPress: picker.open }}
    >
      <SavedList
        kind="insight"
        header={<AllowanceNote />}
        empty={{
          title: 'No insights yet',
          message:
            'Each customer or segment that you analyse is kept here, and is free to open again.',
        }}
        onOpen={reportId => navigate('Insight', { reportId })}
      />
      <PartyPicker
        toggle={picker}
        onPick={({ id }) => navigate('Insight', { customerId: id })}
      />
    </Screen>
  );
}
