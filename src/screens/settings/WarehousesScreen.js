import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { Fragment } from 'react';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../store/session';

export function WarehousesScreen({ navigation: { navigate } }) {
  const { stores, warehouses } = useSession();
  return (
    <Screen
      title="Warehouses"
      roundButton={{
        icon: Plus,
        label: 'Add a warehouse',
        onPress: () => navigate('WarehouseForm'),
      }}
    >
      <Page>
        {stores.map(store => (
          <Fragment key={store.id}>
            <SectionTitle>{store.name}</SectionTitle>
            <RowCard>
              {warehouses
                .filter(warehouse => warehouse.storeId === store.id)
                .map(warehouse => (
                  <ListRow
                    key={warehouse.id}
                    icon={Warehouse}
                    title={warehouse.name}
                    onPress={() => navigate('WarehouseForm', { warehouse })}
                  />
                ))}
            </RowCard>
          </Fragment>
        ))}
      </Page>
    </Screen>
  );
}
