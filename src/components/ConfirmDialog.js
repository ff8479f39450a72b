import { useSave } from '../api/useSave';
import { Dialog } from './Dialog';

/** A Dialog whose button runs `write`, on the values of its `form` if it has one, and then closes it. */
export function ConfirmDialog({ write, form, confirmLabel, done, ...dialog }) {
  const { mutate, isPending } = useSave(write, {
    form,
    done,
    onSuccess: dialog.toggle.close,
  });
  const onPress = form ? form.handleSubmit(values => mutate(values)) : mutate;
  return (
    <Dialog
      {...dialog}
      primary={{ label: confirmLabel, isBusy: isPending, onPress }}
    />
  );
}
