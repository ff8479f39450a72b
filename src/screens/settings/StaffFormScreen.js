import { staffChange } from '@nameplate/common/schemas/company';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { PositionFields } from './PositionFields';

export function StaffFormScreen({ route }) {
  const { person } = route.params;
  const form = useSchemaForm(staffChange, person);
  return (
    <FormScreen
      title={person.name}
      form={form}
      save={values => api.put(`/staff/${person.id}`, values)}
      done="Changes saved"
    >
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          hint={`Signs in as ${person.authUserId}`}
        />
        <SwitchField
          form={form}
          name="isActive"
          label="Active"
          hint="Turning this off signs them out at once. Their documents stay."
        />
      </Card>
      <PositionFields form={form} />
    </FormScreen>
  );
}
