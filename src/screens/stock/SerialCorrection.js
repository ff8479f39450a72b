import { serialOnly } from '@nameplate/common/schemas/stock';
import Pencil from 'lucide-react-native/icons/pencil';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useToggle } from '../../utils/useToggle';

export function SerialCorrection({ unit, onCorrected }) {
  const dialog = useToggle();
  const form = useSchemaForm(serialOnly, { serial: unit.serial });
  return (
    <>
      <Button
        kind="link"
        icon={Pencil}
        label="Correct a mistyped serial"
        onPress={dialog.open}
      />
      <ConfirmDialog
        toggle={dialog}
        icon={Pencil}
        title="Correct the serial"
        message={`Its documents change too. The history keeps ${unit.serial} and your name.`}
        confirmLabel="Correct"
        form={form}
        write={body => api.post(`/serials/${unit.id}/correct`, body)}
        done="Serial corrected"
        onDone={({ serial }) => onCorrected(serial)}
      >
        <TextField
          form={form}
          name="serial"
          label="Serial on the unit"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ConfirmDialog>
    </>
  );
}
