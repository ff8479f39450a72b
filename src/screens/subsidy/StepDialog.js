import { claimStep } from '@nameplate/common/schemas/subsidy';
import { api } from '../../api/client';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SelectField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useAccountsOf } from '../../store/accounts';
import { optionsOf } from '../../utils/options';
import { useFormat } from '../../utils/useFormat';
import { STEP_WORDS, stepLabel } from './steps';

export function StepDialog({ claim, action, onClose }) {
  const { icon, tone, done, effect } = STEP_WORDS[action];
  const format = useFormat();
  const accounts = useAccountsOf(claim.storeId);
  const form = useSchemaForm(claimStep, {
    note: '',
    accountId: accounts[0].id,
  });
  return (
    <ConfirmDialog
      toggle={{ isOpen: true, close: onClose }}
      icon={icon}
      tone={tone}
      title={`Mark as ${done.toLowerCase()}?`}
      message={effect(format.money(claim.subsidyAmount))}
      form={form}
      confirmLabel={stepLabel(action, claim)}
      write={values =>
        api.post(`/subsidy-orders/${claim.id}/${action}`, values)
      }
      done={`Claim ${done.toLowerCase()}`}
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
    </ConfirmDialog>
  );
}
