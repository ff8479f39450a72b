import { ProductFormScreen } from './ProductFormScreen';
import { ProductScreen } from './ProductScreen';
import { ProductsScreen } from './ProductsScreen';

export const productsScreens = {
  Products: ProductsScreen,
  Product: ProductScreen,
  ProductForm: ProductFormScreen,
};
