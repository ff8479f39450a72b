import { cancellation } from '@nameplate/common/schemas/jobs';
import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useToggle } from '../../utils/useToggle';

export function CancelButton({ job }) {
  const dialog = useToggle();
  const form = useSchemaForm(cancellation, { reason: '' });
  const cancel = useSave(values => api.post(`/jobs/${job.id}/cancel`, values), {
    form,
    done: 'Job cancelled',
    onSuccess: dialog.close,
  });
  return (
    <>
      <Button
        kind="danger"
        icon={Ban}
        label="Cancel this job"
        onPress={dialog.open}
      />
      <Dialog
        toggle={dialog}
        icon={Ban}
        tone="bad"
        title="Cancel this job?"
        message="No fee is charged. A manager can reopen it."
        secondary={{ label: 'Keep it' }}
        primary={{
          label: 'Cancel job',
          isBusy: cancel.isPending,
          onPress: form.handleSubmit(values => cancel.mutate(values)),
        }}
      >
        <TextField form={form} name="reason" label="Reason" />
      </Dialog>
    </>
  );
}

export function ReopenButton({ job }) {
  const dialog = useToggle();
  const reopen = useSave(() => api.post(`/jobs/${job.id}/reopen`), {
    done: 'Job reopened',
    onSuccess: dialog.close,
    onError: dialog.close,
  });
  return (
    <>
      <Button
        kind="link"
        icon={Undo2}
        label="Reopen this job"
        onPress={dialog.open}
      />
      <Dialog
        toggle={dialog}
        icon={Undo2}
        tone="waiting"
        title="Reopen this job?"
        message={
          job.status === 'done' &&
          'Its fee and payment are reversed. Enter them again when you complete it.'
        }
        primary={{
          label: 'Reopen',
          isBusy: reopen.isPending,
          onPress: reopen.mutate,
        }}
      />
    </>
  );
}
