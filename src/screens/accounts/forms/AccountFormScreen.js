import { newAccount } from '@nameplate/common/schemas/accounts';
import { api } from '../../../api/client';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { StoreField, useActiveStores } from './fields';

export function AccountFormScreen({ route, navigation }) {
  const { account } = route.params;
  const { stores } = useActiveStores();
  const form = useSchemaForm(
    newAccount,
    account ?? { name: '', storeId: stores[0]?.id },
  );
  const purpose = account
    ? {
        title: 'Rename account',
        save: ({ name }) => api.patch(`/accounts/${account.id}`, { name }),
      }
    : {
        title: 'New account',
        save: values => api.post('/accounts', values),
        onSaved: ({ id }) => navigation.replace('Ledger', { id }),
      };

  return (
    <FormScreen form={form} done="Account saved" {...purpose}>
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          hint="Such as Bank, Card terminal or WeChat Pay."
        />
        {!account && <StoreField form={form} />}
      </Card>
    </FormScreen>
  );
}
