import { OUTCOMES } from '@nameplate/common/insight';
import { newContact } from '@nameplate/common/schemas/insight';
import { api } from '../../../api/client';
import { useSave } from '../../../api/useSave';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { ChoiceField, TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';

const OPTIONS = Object.entries(OUTCOMES).map(([value, { label }]) => ({
  value,
  label,
}));

export function OutcomeSheet({ toggle, path, storeId, onSaved }) {
  const form = useSchemaForm(newContact, {
    storeId,
    outcome: 'interested',
    note: '',
  });
  const save = useSave(contact => api.post(path, contact), {
    form,
    done: 'Outcome recorded',
    onSuccess() {
      toggle.close();
      onSaved();
    },
  });
  const { restDays } = OUTCOMES[form.watch('outcome')];
  const rest = restDays
    ? `for ${restDays} days`
    : 'until someone allows calls again';

  return (
    <Sheet toggle={toggle} title="How did it go?">
      <ChoiceField
        form={form}
        name="outcome"
        label="Outcome"
        options={OPTIONS}
        hint={`They stay off the call list ${rest}.`}
      />
      <TextField form={form} name="note" label="Note" multiline />
      <Button label="Save outcome" {...save.button} />
    </Sheet>
  );
}
