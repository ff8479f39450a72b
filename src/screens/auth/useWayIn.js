import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { beginSession } from '../../store/session';

/** A form that ends in a session. `submit` is the props of its Button. */
export function useWayIn(path, schema, defaultValues) {
  const form = useSchemaForm(schema, {
    login: '',
    password: '',
    ...defaultValues,
  });
  const { button } = useSave(values => api.post(path, values), {
    form,
    onSuccess: beginSession,
  });
  return { form, submit: button };
}
