import Ban from 'lucide-react-native/icons/ban';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ReasonDialog } from '../../components/ReasonDialog';
import { useToggle } from '../../utils/useToggle';

export function CancelButton({ job }) {
  const dialog = useToggle();
  return (
    <>
      <Button
        kind="danger"
        icon={Ban}
        label="Cancel this job"
        onPress={dialog.open}
      />
      <ReasonDialog
        toggle={dialog}
        icon={Ban}
        title="Cancel this job?"
        message="No fee is charged. A manager can reopen it."
        path={`/jobs/${job.id}/cancel`}
        confirmLabel="Cancel job"
        secondary={{ label: 'Keep it' }}
        done="Job cancelled"
      />
    </>
  );
}

export function ReopenButton({ job }) {
  const dialog = useToggle();
  return (
    <>
      <Button
        kind="link"
        icon={Undo2}
        label="Reopen this job"
        onPress={dialog.open}
      />
      <ConfirmDialog
        toggle={dialog}
        icon={Undo2}
        tone="waiting"
        title="Reopen this job?"
        message={
          job.status === 'done' &&
          'Its fee and payment are reversed. Enter them again when you complete it.'
        }
        confirmLabel="Reopen"
        write={() => api.post(`/jobs/${job.id}/reopen`)}
        done="Job reopened"
      />
    </>
  );
}
