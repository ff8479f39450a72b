import { isManager } from '@nameplate/common/roles';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useList } from '../../api/queries';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/Chips';
import { Fact, Facts } from '../../components/Facts';
import { PagedList } from '../../components/PagedList';
import { ProductIcon } from '../../components/ProductIcon';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { useSearch } from '../../utils/useSearch';
import { StockPill } from '../stock/StockPill';

const FILTERS = [
  { label: 'Active', value: null },
  { label: 'Disabled only', value: { status: 'disabled' } },
  { label: 'Accessories', value: { accessories: true } },
  { label: 'Bundles', value: { bundles: true } },
];

export function ProductsScreen({ navigation: { navigate } }) {
  const { user, storeId } = useSession();
  const format = useFormat();
  const search = useSearch();
  const [filter, setFilter] = useState(null);
  const query = useList('/products', { q: search.q, storeId, ...filter });
  const isFiltered = Boolean(search.q || filter);
  const add = isManager(user) && {
    label: 'Add a product',
    onPress: () => navigate('ProductForm'),
  };

  return (
    <Screen
      title="Products"
      roundButton={
        add && (isFiltered || query.data?.length > 0) && { ...add, icon: Plus }
      }
      toolbar={
        <>
          <SearchBox
            placeholder="Name, model or SKU"
            {...search.box}
            onScan={() => navigate('Scanner')}
          />
          <ChoiceChips options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        query={query}
        isFiltered={isFiltered}
        empty={{
          icon: PackagePlus,
          title: 'No products yet',
          message: 'What you sell is listed here.',
          action: add,
        }}
      >
        {product => (
          <Card
            lead={<ProductIcon product={product} />}
            title={product.name}
            aside={<StockPill product={product} />}
            onPress={() => navigate('Product', { id: product.id })}
          >
            <Facts>
              <Fact label="SKU" value={product.sku} />
              <Fact label="Price" value={format.money(product.price)} />
              <Fact label="Category" value={product.category || 'None'} />
              <Fact label="Stock" value={format.count(product.qty)} />
            </Facts>
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
