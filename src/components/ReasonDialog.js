import { voiding } from '@nameplate/common/schemas/documents';
import { api } from '../api/client';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './forms/fields';
import { useSchemaForm } from './forms/useSchemaForm';

/** A Dialog that asks why something is being undone, and posts that `reason` to `path`. */
export function ReasonDialog({ path, ...dialog }) {
  const form = useSchemaForm(voiding, { reason: '' });
  return (
    <ConfirmDialog
      tone="bad"
      form={form}
      write={body => api.post(path, body)}
      {...dialog}
    >
      <TextField form={form} name="reason" label="Reason" />
    </ConfirmDialog>
  );
}
