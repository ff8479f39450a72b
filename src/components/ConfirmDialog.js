import { useSave } from '../api/useSave';
import { Dialog } from './Dialog';

/**
 * A Dialog whose button runs `write`, on the values of its `form` if it has one.
 * Then it closes, shows `done` and gives the answer to `onDone`.
 */
export function ConfirmDialog({
  write,
  form,
  confirmLabel = 'Confirm',
  done,
  onDone,
  ...dialog
}) {
  const { button } = useSave(write, {
    form,
    done,
    onSuccess(answer) {
      dialog.toggle.close();
      onDone?.(answer);
    },
  });
  return <Dialog {...dialog} primary={{ label: confirmLabel, ...button }} />;
}
