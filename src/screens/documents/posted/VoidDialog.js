import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Dialog } from '../../../components/Dialog';
import { ReasonDialog } from '../../../components/ReasonDialog';
import { labelOf, nounOf } from '../../../utils/documentNames';
import { useToggle } from '../../../utils/useToggle';

export function VoidDialog({ toggle, document }) {
  const navigation = useNavigation();
  const { id, type, number } = document;
  const voided = useToggle();

  function redo() {
    voided.close();
    navigation.push('DocumentEditor', { start: { type, copyOf: id } });
  }

  return (
    <>
      <ReasonDialog
        toggle={toggle}
        icon={Ban}
        title={`Void this ${nounOf(document)}?`}
        message={`All that ${number} did to stock and money is reversed, dated today. This cannot be undone.`}
        path={`/documents/${id}/void`}
        onDone={voided.open}
      />
      <Dialog
        toggle={voided}
        icon={CircleCheck}
        tone="good"
        title={`${labelOf(document)} voided`}
        message={`${number} has been reversed.`}
        secondary={{ label: 'Enter it again', onPress: redo }}
        primary={{ label: 'Done', onPress: voided.close }}
      />
    </>
  );
}
