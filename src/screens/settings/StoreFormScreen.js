import { newStore } from '@nameplate/common/schemas/company';
import { saveRecord } from '../../api/records';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';

const BLANK = { name: '', code: '', address: '', phone: '', isActive: true };

export function StoreFormScreen({ route }) {
  const { store } = route.params;
  const form = useSchemaForm(newStore, store ?? BLANK);

  return (
    <FormScreen
      title={store ? 'Edit store' : 'New store'}
      form={form}
      save={values => saveRecord('/stores', store, values)}
      done="Store saved"
    >
      <Card>
        <TextField form={form} name="name" label="Store name" />
        <TextField
          form={form}
          name="code"
          label="Code"
          placeholder="Automatic"
          hint="Part of every document number, so it is fixed after the first."
          autoCapitalize="characters"
        />
        <TextField form={form} name="address" label="Address" />
        <TextField form={form} name="phone" label="Phone" inputMode="tel" />
      </Card>
      {store && (
        <Card>
          <SwitchField
            form={form}
            name="isActive"
            label="Active"
            hint="An inactive store keeps its history and refuses postings."
          />
        </Card>
      )}
    </FormScreen>
  );
}
