// The fields and choices that the forms for money share.
import { unique } from '@nameplate/common/lists';
import { Card } from '../../../components/Card';
import {
  DateField,
  SelectField,
  TextField,
} from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useSession } from '../../../store/session';
import { optionsOf } from '../../../utils/options';
import { useFormat } from '../../../utils/useFormat';

/** The stores that take entries, the one on show first, and their accounts in that order. */
export function useActiveStores() {
  const session = useSession();
  const isShown = store => store.id === session.storeId;
  const stores = session.stores
    .filter(store => store.isActive)
    .sort((a, b) => isShown(b) - isShown(a));
  const accountsOf = storeId =>
    session.accounts.filter(account => account.storeId === storeId);
  return {
    stores,
    accounts: stores.flatMap(({ id, name }) =>
      accountsOf(id).map(account => ({ ...account, storeName: name })),
    ),
  };
}

/** A form for a voucher, dated today. */
export const useVoucherForm = (schema, values) =>
  useSchemaForm(schema, { date: useFormat().today(), note: '', ...values });

export function DateAndNote({ form, dateHint }) {
  return (
    <Card>
      <DateField form={form} name="date" label="Date" hint={dateHint} />
      <TextField form={form} name="note" label="Note" placeholder="Optional" />
    </Card>
  );
}

export function StoreField({ form }) {
  const { stores } = useActiveStores();
  if (stores.length === 1) return null;
  return (
    <SelectField
      form={form}
      name="storeId"
      label="Store"
      options={optionsOf(stores)}
    />
  );
}

/** Names each account's store, where they are of several. */
export function AccountField({ accounts, ...field }) {
  const spansStores =
    unique(accounts.map(account => account.storeId)).length > 1;
  const options = accounts.map(({ id, name, storeName }) => ({
    value: id,
    label: spansStores ? `${name} · ${storeName}` : name,
  }));
  return <SelectField options={options} {...field} />;
}
