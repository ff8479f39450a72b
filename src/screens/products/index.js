import { ProductFormScreen } from './ProductFormScreen';
import { ProductsScreen } from './ProductsScreen';

export const productsScreens = {
  Products: ProductsScreen,
  ProductForm: ProductFormScreen,
};
