import { PARTY_DEFAULTS, newParty } from '@nameplate/common/schemas/parties';
import { capitalise } from '@nameplate/common/text';
import { api } from '../../api/client';
import { addParty } from '../../api/parties';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  SelectField,
  SwitchField,
  TextField,
} from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useSession } from '../../store/session';
import { optionsOf } from '../../utils/options';

export function PartyFormScreen({ route }) {
  const { party, type = party?.type ?? 'customer' } = route.params;
  const { stores, storeId } = useSession();
  const form = useSchemaForm(newParty, {
    ...PARTY_DEFAULTS,
    type,
    name: '',
    ...party,
    storeId: party?.storeId ?? storeId,
  });
  const save = values =>
    party ? api.patch(`/parties/${party.id}`, values) : addParty(values);

  return (
    <FormScreen
      title={`${party ? 'Edit' : 'New'} ${type}`}
      form={form}
      save={save}
      done={`${capitalise(type)} saved`}
    >
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          autoCapitalize="words"
        />
        <TextField form={form} name="phone" label="Phone" inputMode="tel" />
        <TextField form={form} name="address" label="Address" />
        <TextField form={form} name="note" label="Note" multiline />
      </Card>
      <Card>
        <SwitchField
          form={form}
          name="sharedAcrossStores"
          label="Shared across stores"
          hint="If not, only one store and headquarters see them."
        />
        {!form.watch('sharedAcrossStores') && (
          <SelectField
            form={form}
            name="storeId"
            label="Store"
            options={optionsOf(stores)}
          />
        )}
      </Card>
    </FormScreen>
  );
}
