import { claimStep } from '@nameplate/common/schemas/subsidy';
import { api } from '../../api/client';
import { useSave } from '../../api/useSave';
import { Dialog } from '../../components/Dialog';
import { SelectField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';
import { optionsOf } from '../../utils/options';
import { useFormat } from '../../utils/useFormat';
import { STEP_WORDS, stepLabel } from './steps';

export function StepDialog({ claim, action, onClose }) {
  const { icon, tone, done, effect } = STEP_WORDS[action];
  const format = useFormat();
  const accounts = useSession(session => session.accounts).filter(
    account => account.storeId === claim.storeId,
  );
  const form = useSchemaForm(claimStep, {
    note: '',
    accountId: accounts[0].id,
  });
  const step = useSave(
    values => api.post(`/subsidy-orders/${claim.id}/${action}`, values),
    { form, done: `Claim ${done.toLowerCase()}`, onSuccess: onClose },
  );
  return (
    <Dialog
      toggle={{ isOpen: true, close: onClose }}
      icon={icon}
      tone={tone}
      title={`Mark as ${done.toLowerCase()}?`}
      message={effect(format.money(claim.subsidyAmount))}
      primary={{
        label: stepLabel(action, claim),
        isBusy: step.isPending,
        onPress: form.handleSubmit(values => step.mutate(values)),
      }}
    >
      {action === 'settle' && (
        <SelectField
          form={form}
          name="accountId"
          label="Paid into"
          options={optionsOf(accounts)}
        />
      )}
      <TextField form={form} name="note" label="Note" placeholder="Optional" />
    </Dialog>
  );
}
