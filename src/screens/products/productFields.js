import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import {
  ChoiceField,
  MoneyField,
  NumberField,
  SwitchField,
  TextField,
} from '../../components/forms/fields';
import { optionsFrom } from '../../utils/options';
import { BarcodeField } from './BarcodeField';
import { SuggestingField } from './SuggestingField';

const STATUSES = optionsFrom({ active: 'Active', disabled: 'Disabled' });

export function BasicFields({ form, hasMoved }) {
  return (
    <Card>
      <TextField form={form} name="name" label="Name" />
      <Row align="flex-start">
        <MoneyField fill form={form} name="price" label="Price" />
        <MoneyField fill form={form} name="cost" label="Usual cost" />
      </Row>
      <SwitchField
        form={form}
        name="serialTracked"
        label="Track each unit by serial"
        hint={
          hasMoved
            ? 'Fixed, because it has been in stock.'
            : 'This cannot change once it has been in stock.'
        }
        disabled={hasMoved}
      />
    </Card>
  );
}

export function CatalogueFields({ form }) {
  const { data: labels } = useRecord('/products/labels');
  return (
    <Card title="Details">
      <SuggestingField
        form={form}
        name="category"
        label="Category"
        known={labels?.categories}
      />
      <SuggestingField
        form={form}
        name="brand"
        label="Brand"
        known={labels?.brands}
      />
      <Row align="flex-start">
        <TextField
          fill
          form={form}
          name="model"
          label="Model"
          autoCapitalize="characters"
        />
        <TextField
          fill
          form={form}
          name="sku"
          label="SKU"
          placeholder="Automatic"
          autoCapitalize="characters"
        />
      </Row>
      <BarcodeField form={form} />
    </Card>
  );
}

export function SellingFields({ form }) {
  const isSubsidised = form.watch('subsidyEligible');
  return (
    <Card title="Selling">
      <Row align="flex-start">
        <TextField
          fill
          form={form}
          name="unit"
          label="Unit"
          autoCapitalize="none"
        />
        <NumberField
          fill
          form={form}
          name="warrantyMonths"
          label="Warranty, months"
        />
      </Row>
      <NumberField
        form={form}
        name="lowStockLevel"
        label="Low-stock level"
        hint="Home warns at this many or fewer. 0 never warns."
      />
      <SwitchField
        form={form}
        name="subsidyEligible"
        label="Eligible for the trade-in subsidy"
      />
      {isSubsidised && (
        <TextField
          form={form}
          name="subsidyCategory"
          label="Subsidy category"
        />
      )}
      <ChoiceField
        form={form}
        name="status"
        label="Status"
        options={STATUSES}
        hint="A disabled product cannot be bought or sold."
      />
    </Card>
  );
}
