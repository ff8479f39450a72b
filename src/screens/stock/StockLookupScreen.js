import { ProductStock } from './ProductStock';
import { StockList } from './StockList';

export function StockLookupScreen({ route }) {
  const { productId, lowStock } = route.params;
  return productId ? (
    <ProductStock productId={productId} />
  ) : (
    <StockList startsLow={lowStock} />
  );
}
