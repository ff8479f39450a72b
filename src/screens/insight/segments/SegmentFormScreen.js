import { STANDINGS } from '@nameplate/common/insight';
import { segmentForm } from '@nameplate/common/schemas/insight';
import { api } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { FormScreen } from '../../../components/forms/FormScreen';
import {
  ChoiceField,
  MoneyField,
  NumberField,
  SelectField,
  TextField,
} from '../../../components/forms/fields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useSession } from '../../../store/session';
import { optionsFrom, optionsOf } from '../../../utils/options';

const orAny = options => [{ value: '', label: 'Any' }, ...options];
const anyOf = (labels = []) =>
  orAny(labels.map(label => ({ value: label, label })));

const saveIfNamed = ({ name, ...rules }) =>
  name ? api.post('/ai/segments', { name, ...rules }) : { rules };

function WhoFields({ form }) {
  const { stores } = useSession();
  const { data: labels } = useRecord('/products/labels');
  return (
    <Card>
      <ChoiceField
        form={form}
        name="standing"
        label="Start from"
        options={orAny(optionsFrom(STANDINGS))}
      />
      {stores.length > 1 && (
        <SelectField
          form={form}
          name="storeId"
          label="Store"
          options={orAny(optionsOf(stores))}
        />
      )}
      <SelectField
        form={form}
        name="category"
        label="Category owned"
        options={anyOf(labels?.categories)}
      />
      <SelectField
        form={form}
        name="brand"
        label="Brand owned"
        options={anyOf(labels?.brands)}
      />
      <NumberField
        form={form}
        name="firstYear"
        label="Year of first purchase"
        placeholder="Any"
      />
    </Card>
  );
}

export function SegmentFormScreen({ route, navigation }) {
  const { rules } = route.params;
  const form = useSchemaForm(segmentForm, {
    name: '',
    ...rules,
    ...Object.fromEntries(
      ['standing', 'storeId', 'category', 'brand'].map(choice => [
        choice,
        rules?.[choice] ?? '',
      ]),
    ),
  });

  return (
    <FormScreen
      title="Build a segment"
      form={form}
      save={saveIfNamed}
      saveLabel={form.watch('name') ? 'Save and show' : 'Show customers'}
      onSaved={segment => navigation.replace('Segment', segment)}
    >
      <WhoFields form={form} />
      <Card title="Spent in all">
        <Row align="flex-start">
          <MoneyField fill form={form} name="minSpend" label="At least" />
          <MoneyField fill form={form} name="maxSpend" label="At most" />
        </Row>
      </Card>
      <Card title="Months since their last purchase">
        <Row align="flex-start">
          <NumberField
            fill
            form={form}
            name="silentForMonths"
            label="More than"
          />
          <NumberField
            fill
            form={form}
            name="boughtWithinMonths"
            label="Fewer than"
          />
        </Row>
      </Card>
      <Card>
        <TextField
          form={form}
          name="name"
          label="Name"
          hint="Name it to keep it for next time."
        />
      </Card>
    </FormScreen>
  );
}
