import { newWarehouse } from '@nameplate/common/schemas/company';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';
import { optionsOf } from '../../utils/options';

export function WarehouseFormScreen({ route }) {
  const { warehouse } = route.params;
  const { stores, storeId } = useSession();
  const form = useSchemaForm(newWarehouse, warehouse ?? { name: '', storeId });
  const save = values =>
    warehouse
      ? api.patch(`/warehouses/${warehouse.id}`, values)
      : api.post('/warehouses', values);

  return (
    <FormScreen
      title={warehouse ? 'Rename warehouse' : 'New warehouse'}
      form={form}
      save={save}
      done="Warehouse saved"
    >
      <Card>
        <TextField form={form} name="name" label="Warehouse name" />
        <SelectField
          form={form}
          name="storeId"
          label="Store"
          options={optionsOf(stores)}
          disabled={Boolean(warehouse)}
        />
      </Card>
    </FormScreen>
  );
}
