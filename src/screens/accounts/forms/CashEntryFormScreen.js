import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { newCashEntry } from '@nameplate/common/schemas/accounts';
import { api } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  MoneyField,
  TextField,
  useField,
} from '../../../components/forms/fields';
import {
  AccountField,
  DateAndNote,
  useActiveStores,
  useVoucherForm,
} from './fields';

function CategoryField({ form, kind }) {
  const { data } = useRecord('/cash-entries/categories', { kind });
  const { value, onChange } = useField(form, 'category');
  const options = (data?.items ?? []).map(label => ({ label, value: label }));
  return (
    <>
      <TextField
        form={form}
        name="category"
        label="Category"
        placeholder="Pick below, or type a new one"
      />
      <ChoiceChips options={options} value={value} onChange={onChange} />
    </>
  );
}

export function CashEntryFormScreen({ route }) {
  const { kind } = route.params;
  const { accounts } = useActiveStores();
  const form = useVoucherForm(newCashEntry, {
    kind,
    amount: '',
    category: '',
    accountId: accounts[0]?.id,
  });
  return (
    <FormScreen
      title={`New ${kind}`}
      form={form}
      save={values => api.post('/cash-entries', values)}
      done={`${VOUCHER_KINDS[kind].label} recorded`}
    >
      <Card>
        <MoneyField form={form} name="amount" label="Amount" />
        <CategoryField form={form} kind={kind} />
        <AccountField
          form={form}
          name="accountId"
          label={kind === 'income' ? 'Paid into' : 'Paid from'}
          accounts={accounts}
        />
      </Card>
      <DateAndNote form={form} dateHint="It counts in that day’s profit." />
    </FormScreen>
  );
}
