import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../api/queries';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { ProductIcon } from '../../components/ProductIcon';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { FaultyGoods } from './FaultyGoods';
import { ProductUnits } from './ProductUnits';
import { StockCard } from './StockCard';

function Summary({ product }) {
  const { navigate } = useNavigation();
  const { count } = useFormat();
  return (
    <>
      <RowCard>
        <ListRow
          lead={<ProductIcon product={product} />}
          title={product.name}
          note={`${count(product.qty)} on hand · ${count(product.available)} available`}
          onPress={() => navigate('Product', { id: product.id })}
        />
      </RowCard>
      <StockCard product={product} />
    </>
  );
}

/** One product's stock. Faulty goods without serials are settled here, and the others on their trace. */
export function ProductStock({ productId }) {
  const user = useSession(session => session.user);
  const query = useRecord(`/products/${productId}`);
  return (
    <Screen title="Stock lookup">
      <Loaded query={query}>
        {product =>
          product.serialTracked ? (
            <ProductUnits productId={productId} onRefresh={query.refetch}>
              <Summary product={product} />
            </ProductUnits>
          ) : (
            <Page onRefresh={query.refetch}>
              <Summary product={product} />
              {isManager(user) &&
                product.stock
                  .filter(level => level.held > 0)
                  .map(level => (
                    <FaultyGoods key={level.warehouseId} goods={level} />
                  ))}
            </Page>
          )
        }
      </Loaded>
    </Screen>
  );
}
