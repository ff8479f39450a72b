import { voiding } from '@nameplate/common/schemas/documents';
import { api } from '../api/client';
import { useSave } from '../api/useSave';
import { Dialog } from './Dialog';
import { TextField } from './forms/fields';
import { useSchemaForm } from './forms/useSchemaForm';

/** A Dialog that asks why something is being undone, and posts that `reason` to `path`. */
export function ReasonDialog({ path, confirmLabel, done, ...dialog }) {
  const form = useSchemaForm(voiding, { reason: '' });
  const save = useSave(body => api.post(path, body), {
    form,
    done,
    onSuccess: dialog.toggle.close,
  });
  return (
    <Dialog
      tone="bad"
      {...dialog}
      primary={{
        label: confirmLabel,
        isBusy: save.isPending,
        onPress: form.handleSubmit(body => save.mutate(body)),
      }}
    >
      <TextField form={form} name="reason" label="Reason" />
    </Dialog>
  );
}
