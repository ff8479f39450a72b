import {
  PRODUCT_DEFAULTS,
  newProduct,
} from '@nameplate/common/schemas/products';
import { saveRecord } from '../../api/records';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FitsFields, RecipeFields } from './linkFields';
import { BasicFields, CatalogueFields, SellingFields } from './productFields';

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
    saveRecord('/products', product, {
      ...values,
      fits: values.isAccessory ? values.fits : [],
    });

  return (
    <FormScreen
      title={product ? 'Edit product' : 'New product'}
      form={form}
      save={save}
      done="Product saved"
    >
      <BasicFields form={form} hasMoved={product?.hasMoved} />
      <CatalogueFields form={form} />
      <SellingFields form={form} />
      <FitsFields form={form} />
      <RecipeFields form={form} />
    </FormScreen>
  );
}
