import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useList } from '../../api/queries';
import { availableIn } from '../../utils/stock';
import { useFormat } from '../../utils/useFormat';
import { useSearch } from '../../utils/useSearch';
import { ProductIcon } from '../ProductIcon';
import { SearchSheet } from './SearchSheet';

/** Picks an active product, showing what is available in `warehouseId` or in all. `filter` adds to the query. */
export function ProductPicker({
  toggle,
  warehouseId,
  priceField = 'price',
  filter,
  ...sheet
}) {
  const format = useFormat();
  const search = useSearch();
  const query = useList(
    '/products',
    { q: search.q, ...filter },
    { enabled: toggle.isOpen },
  );
  return (
    <SearchSheet
      toggle={toggle}
      title="Choose a product"
      placeholder="Name, model or SKU"
      search={search}
      query={query}
      empty={{
        icon: Refrigerator,
        title: 'No products yet',
        message: 'Add them under Products.',
      }}
      rowOf={product => ({
        lead: <ProductIcon product={product} />,
        title: product.name,
        note: `${product.sku} · ${format.count(availableIn(product, warehouseId))} available`,
        value: format.money(product[priceField]),
      })}
      {...sheet}
    />
  );
}
