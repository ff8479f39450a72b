import {
  PRODUCT_DEFAULTS,
  newProduct,
} from '@nameplate/common/schemas/products';
import { api } from '../../api/client';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  ChoiceField,
  MoneyField,
  NumberField,
  SwitchField,
  TextField,
} from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { optionsFrom } from '../../utils/options';

const STATUSES = optionsFrom({ active: 'Active', disabled: 'Disabled' });
const BLANK = {
  ...PRODUCT_DEFAULTS,
  name: '',
  price: '',
  fits: [],
  components: [],
};

export function ProductFormScreen({ route }) {
  const { product } = route.params;
  const form = useSchemaForm(newProduct, product ?? BLANK);
  const save = values =>
    product
      ? api.patch(`/products/${product.id}`, values)
      : api.post('/products', values);

  return (
    <FormScreen
      title={product ? 'Edit product' : 'New product'}
      form={form}
      save={save}
      done="Product saved"
    >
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
          disabled={product?.hasMoved}
        />
      </Card>
      <Card title="Details">
        <TextField form={form} name="category" label="Category" />
        <Row align="flex-start">
          <TextField fill form={form} name="brand" label="Brand" />
          <TextField fill form={form} name="model" label="Model" />
        </Row>
        <TextField
          form={form}
          name="sku"
          label="SKU"
          hint="Leave it empty to have one made."
          autoCapitalize="characters"
        />
        <Row align="flex-start">
          <NumberField
            fill
            form={form}
            name="lowStockLevel"
            label="Low-stock level"
          />
          <NumberField
            fill
            form={form}
            name="warrantyMonths"
            label="Warranty, months"
          />
        </Row>
        <ChoiceField
          form={form}
          name="status"
          label="Status"
          options={STATUSES}
        />
      </Card>
    </FormScreen>
  );
}
