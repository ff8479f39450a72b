import { companyChange } from '@nameplate/common/schemas/company';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { RegionFields } from '../../components/forms/RegionFields';
import { SwitchField, TextField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';

export function CompanyFormScreen() {
  const company = useSession(session => session.company);
  const form = useSchemaForm(companyChange, company);
  return (
    <FormScreen
      title="Company"
      form={form}
      save={values => api.patch('/company', values)}
      done="Company saved"
    >
      <Card>
        <TextField form={form} name="name" label="Company name" />
        <RegionFields form={form} />
      </Card>
      <Card>
        <SwitchField
          form={form}
          name="crossStoreReturns"
          label="Cross-store returns"
          hint="Any store may take back, exchange or repair what another store sold."
        />
      </Card>
    </FormScreen>
  );
}
