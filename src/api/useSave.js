import { useMutation } from '@tanstack/react-query';
import { showError, showSuccess } from '../utils/toast';
import { queryClient } from './queryClient';

/**
 * A write, after which every screen reloads. `done` is the toast on success. A
 * refusal is a toast, and also marks its field if the `form` has that field.
 * `button` is the props of a Button that runs it, on the form's values if they pass.
 */
export function useSave(write, { done, form, onSuccess, onError } = {}) {
  const saving = useMutation({
    mutationFn: values => write(values),
    onSuccess(answer) {
      form?.reset(form.getValues());
      if (done) showSuccess(done);
      onSuccess?.(answer);
      queryClient.invalidateQueries();
    },
    onError(error) {
      if (form && error.field in form.getValues())
        form.setError(error.field, { message: error.message });
      // The note on the allowance then offers the Pro plan.
      if (error.code === 'quota_exceeded')
        queryClient.invalidateQueries({ queryKey: ['/ai/allowance'] });
      showError(error.message);
      onError?.(error);
    },
  });
  const run = values => saving.mutate(values);
  const onPress = form ? form.handleSubmit(run) : run;
  return { ...saving, button: { isBusy: saving.isPending, onPress } };
}
