import { useNavigation } from '@react-navigation/native';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { useState } from 'react';
import { useList } from '../../api/queries';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { ProductIcon } from '../../components/ProductIcon';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../store/session';
import { useSearch } from '../../utils/useSearch';
import { StockPill } from './StockPill';
import { StockTable } from './StockTable';
import { UnitList, UnitRows } from './UnitRows';

const LOW = { lowStock: true };
const FILTERS = [
  { label: 'Active', value: null },
  { label: 'Low stock', value: LOW },
  { label: 'Disabled only', value: { status: 'disabled' } },
];
const UNITS_ABOVE_PRODUCTS = 3;

function FirstUnits({ units, q }) {
  const { navigate } = useNavigation();
  const all = {
    label: 'All matches',
    onPress: () => navigate('SerialTrace', { partial: q }),
  };
  return (
    <Column gap="sm">
      <SectionTitle action={units.length > UNITS_ABOVE_PRODUCTS && all}>
        Serials
      </SectionTitle>
      <UnitRows units={units.slice(0, UNITS_ABOVE_PRODUCTS)} />
      <SectionTitle>Products</SectionTitle>
    </Column>
  );
}

export function StockList({ startsLow }) {
  const { navigate, push } = useNavigation();
  const storeId = useSession(session => session.storeId);
  const { q, box } = useSearch();
  const [filter, setFilter] = useState(startsLow ? LOW : null);
  const products = useList('/products', { q, storeId, ...filter });
  const seeksSerials = Boolean(q) && !filter;
  const units = useList('/serials', { q, storeId }, { enabled: seeksSerials });
  const hasUnits = seeksSerials && units.data?.length > 0;

  return (
    <Screen
      title="Stock lookup"
      toolbar={
        <>
          <SearchBox
            placeholder="Name, model, SKU or serial"
            {...box}
            onScan={() => navigate('Scanner')}
          />
          <ChoiceChips options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      {hasUnits && products.data?.length === 0 ? (
        <UnitList query={units} />
      ) : (
        <PagedList
          query={products}
          isFiltered={Boolean(q || filter)}
          header={hasUnits ? <FirstUnits units={units.data} q={q} /> : null}
          empty={{
            icon: PackageSearch,
            title: 'Nothing to look up yet',
            message: 'Each product shows here with where it is kept.',
            action: {
              label: 'Go to Products',
              onPress: () => navigate('Products'),
            },
          }}
        >
          {product => (
            <Card
              lead={<ProductIcon product={product} />}
              title={product.name}
              aside={<StockPill product={product} />}
              onPress={() => push('StockLookup', { productId: product.id })}
            >
              <StockTable product={product} />
            </Card>
          )}
        </PagedList>
      )}
    </Screen>
  );
}
