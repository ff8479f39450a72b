import { isManager } from '@nameplate/common/roles';
import Boxes from 'lucide-react-native/icons/boxes';
import Files from 'lucide-react-native/icons/files';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRecord } from '../../api/queries';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { StockCard } from '../stock/StockCard';
import { LinkedProducts } from './LinkedProducts';
import { ProductFacts } from './ProductFacts';

export function ProductScreen({ route, navigation: { navigate } }) {
  const { id } = route.params;
  const canManage = isManager(useSession(session => session.user));
  const query = useRecord(`/products/${id}`);
  const product = query.data;
  const isActive = product?.status === 'active';

  const start = type => () =>
    navigate('DocumentEditor', {
      start: { type, lines: [{ productId: id, product, qty: 1 }] },
    });
  const edit = {
    icon: Pencil,
    label: 'Edit product',
    onPress: () => navigate('ProductForm', { product }),
  };
  const lookUp = {
    label: 'Stock lookup',
    onPress: () => navigate('StockLookup', { productId: id }),
  };

  return (
    <Screen
      title="Product"
      action={canManage && product && edit}
      secondary={
        isActive && canManage && { label: 'Buy', onPress: start('purchase') }
      }
      primary={isActive && { label: 'Sell', onPress: start('sale') }}
    >
      <Loaded query={query}>
        {({ name, components, fits, accessories }) => (
          <Page onRefresh={query.refetch}>
            <ProductFacts product={product} />
            <SectionTitle action={lookUp}>Stock</SectionTitle>
            <StockCard product={product} />
            <LinkedProducts title="Parts" links={components} />
            <LinkedProducts title="Fits" links={fits} />
            <LinkedProducts title="Accessories" links={accessories} />
            <RowCard>
              <ListRow
                icon={Files}
                title="Its documents"
                onPress={() => navigate('Documents', { product: { id, name } })}
              />
              {isActive && canManage && components.length > 0 && (
                <ListRow
                  icon={Boxes}
                  title="Assemble from its parts"
                  onPress={start('assembly')}
                />
              )}
              {isActive && (
                <ListRow
                  icon={Megaphone}
                  title="Write marketing text"
                  onPress={() => navigate('Marketing', { productId: id })}
                />
              )}
            </RowCard>
          </Page>
        )}
      </Loaded>
    </Screen>
  );
}
