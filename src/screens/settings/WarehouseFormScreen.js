import { newWarehouse } from '@nameplate/common/schemas/company';
import { saveRecord } from '../../api/records';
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

  return (
    <FormScreen
      title={warehouse ? 'Rename warehouse' : 'New warehouse'}
      form={form}
      save={values => saveRecord('/warehouses', warehouse, values)}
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
