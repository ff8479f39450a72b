import { serialOnly } from '@nameplate/common/schemas/stock';
import Pencil from 'lucide-react-native/icons/pencil';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useToggle } from '../../utils/useToggle';

export function SerialCorrection({ unit, onCorrected }) {
  const dialog = useToggle();
  const form = useSchemaForm(serialOnly, { serial: unit.serial });
  const save = useSave(body => api.post(`/serials/${unit.id}/correct`, body), {
    form,
    done: 'Serial corrected',
    onSuccess({ serial }) {
      dialog.close();
      onCorrected(serial);
    },
  });
  return (
    <>
      <Button
        kind="link"
        icon={Pencil}
        label="Correct a mistyped serial"
        onPress={dialog.open}
      />
      <Dialog
        toggle={dialog}
        icon={Pencil}
        title="Correct the serial"
        message={`Its documents change too. The history keeps ${unit.serial} and your name.`}
        primary={{
          label: 'Correct',
          isBusy: save.isPending,
          onPress: form.handleSubmit(body => save.mutate(body)),
        }}
      >
        <TextField
          form={form}
          name="serial"
          label="Serial on the unit"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Dialog>
    </>
  );
}
