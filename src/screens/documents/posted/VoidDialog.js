import { voiding } from '@nameplate/common/schemas/documents';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { labelOf, nounOf } from '../../../utils/documentNames';

export function VoidDialog({ toggle, document }) {
  const navigation = useNavigation();
  const { id, type, number } = document;
  const form = useSchemaForm(voiding, { reason: '' });
  const save = useSave(body => api.post(`/documents/${id}/void`, body), {
    form,
    // The toast with the obstacle would lie under the dialog.
    onError: toggle.close,
  });

  function redo() {
    toggle.close();
    navigation.push('DocumentEditor', { start: { type, copyOf: id } });
  }

  if (save.isSuccess) {
    return (
      <Dialog
        toggle={toggle}
        icon={CircleCheck}
        tone="good"
        title={`${labelOf(document)} voided`}
        message={`${number} has been reversed.`}
        secondary={{ label: 'Enter it again', onPress: redo }}
        primary={{ label: 'Done', onPress: toggle.close }}
      />
    );
  }
  return (
    <Dialog
      toggle={toggle}
      icon={Ban}
      tone="bad"
      title={`Void this ${nounOf(document)}?`}
      message={`All that ${number} did to stock and money is reversed, dated today. This cannot be undone.`}
      primary={{
        label: 'Confirm',
        isBusy: save.isPending,
        onPress: form.handleSubmit(body => save.mutate(body)),
      }}
    >
      <TextField form={form} name="reason" label="Reason" />
    </Dialog>
  );
}
